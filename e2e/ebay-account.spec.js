// Connecting eBay, setting it up, and reconnecting it.
const { test, expect, expectAccessible, button } = require('./support');
const {
  TITLE,
  consent,
  input,
  jacket,
  newUsername,
  openAsSeller,
  openEditor,
  openPublish,
  publish,
  shown,
} = require('./support/ebay');

async function openEbaySettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'eBay connection' }).click();
}

test('a first-time seller connects, sets up, reviews the fees and publishes', async ({
  page,
  openApp,
  stack,
  phone,
}) => {
  const { user } = await openApp({ records: { items: [jacket()] } });
  const username = newUsername();
  await openEditor(page);
  await consent(page, button(page, 'Publish to eBay'), username);

  await button(page, 'Save and continue').click();
  await expect(shown(page, 'Enter a five-digit ZIP code.')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'ZIP code you ship from').fill('97202');
  await input(page, 'Flat shipping price').fill('7,50');
  await button(page, 'Save and continue').click();

  const fees = page.getByRole('group', { name: 'Fees and profit' });
  await expect(fees).toContainText(
    'Listing fee−$0.35Selling fee, estimated−$5.87Your cost−$3.00Profit$32.78',
  );
  await expect(button(page, 'Shipping: Buyer pays $7.50')).toBeVisible();
  await expectAccessible(page);
  expect(stack.ebay.liveListings(username)).toEqual([]);

  await button(page, 'Publish').dblclick();
  await expect(shown(page, 'It’s live on eBay')).toBeVisible();
  const listings = stack.ebay.liveListings(username);
  expect(listings).toMatchObject([{ title: TITLE, price: '42.00', conditionName: 'Pre-owned - Excellent' }]);
  expect(listings[0].description).toContain('Small stain (left cuff)');
  await expect(shown(page, listings[0].listingId)).toBeVisible();
  await expectAccessible(page);
  expect(await phone.storedRecords(user, 'items')).toMatchObject([
    { state: 'live', postings: [{ market: 'ebay', externalId: listings[0].listingId }] },
  ]);
});

test('an expired eBay sign-in asks to reconnect, with the draft and its answers intact', async ({
  page,
  openApp,
  stack,
  phone,
}) => {
  const seller = await openAsSeller({ page, openApp, stack }, [jacket()]);
  await openPublish(page);
  await expect(shown(page, '−$0.35')).toBeVisible();
  await Promise.all([page.waitForResponse(/\/ebay\/quote/), input(page, 'Price').fill('39')]);
  stack.ebay.expireSignIn(seller.username);
  await button(page, 'Publish').click();

  await expect(shown(page, 'Your eBay sign-in has ended')).toBeVisible();
  await expectAccessible(page);
  expect(await phone.storedRecords(seller.user, 'items')).toMatchObject([{ state: 'draft', postings: [] }]);
  await consent(page, button(page, 'Reconnect eBay'), seller.username);
  await publish(page);
  expect(seller.live()).toMatchObject([{ price: '39.00' }]);
});

test('Settings connects, explains what eBay is waiting for, and disconnects', async ({
  page,
  openApp,
  stack,
}) => {
  await openApp();
  const username = newUsername();
  const atEbay = Object.assign(stack.ebay.seller(username), { registered: false, slowOptIn: true });
  await openEbaySettings(page);
  await consent(page, button(page, 'Connect eBay'), username, 'Not now');
  await expectAccessible(page);
  await consent(page, button(page, 'Connect eBay'), username);

  await expect(shown(page, 'Finish signing up as a seller')).toBeVisible();
  await expectAccessible(page);
  atEbay.registered = true;
  await button(page, 'Check again').click();
  await expect(shown(page, 'eBay is getting your account ready')).toBeVisible();
  await expectAccessible(page);
  atEbay.optIn = 'applied';
  await button(page, 'Check again').click();
  await expect(shown(page, `Connected as ${username}`)).toBeVisible();

  await button(page, 'Disconnect').click();
  await button(page.getByRole('dialog'), 'Disconnect').click();
  await expect(button(page, 'Connect eBay')).toBeVisible();
});

test('shipping that is set up from the publish screen is used on return', async ({
  page,
  openApp,
  stack,
}) => {
  await openAsSeller({ page, openApp, stack }, [jacket()]);
  await openPublish(page);
  await button(page, 'Shipping: Buyer pays $7.50').click();
  await button(page, 'Set up another').click();
  await expect(page.getByRole('radio', { name: 'Buyer pays $7.50' })).toBeChecked();
  await page.getByRole('radio', { name: 'Free shipping' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Shipping: Free shipping')).toBeVisible();
});
