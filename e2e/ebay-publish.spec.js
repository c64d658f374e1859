// The publish screen: what it asks, what it refuses, and how it gets through a bad connection.
const { test, expect, expectAccessible, photoName, button } = require('./support');
const {
  input,
  jacket,
  openAsSeller,
  openEditor,
  openPublish,
  pick,
  publish,
  shown,
} = require('./support/ebay');

test('a complete listing takes two taps from the editor, and is then revised and ended', async ({
  page,
  openApp,
  stack,
  phone,
}) => {
  const seller = await openAsSeller({ page, openApp, stack }, [jacket()]);
  await openEditor(page);
  await button(page, 'Publish to eBay').click();
  await publish(page);
  const [{ listingId }] = seller.live();
  await button(page, 'Done').click();

  await button(page, 'Update on eBay').click();
  await input(page, 'Price').fill('35');
  await expectAccessible(page);
  await button(page, 'Update listing').click();
  await expect(shown(page, 'Updated on eBay')).toBeVisible();
  expect(seller.live()).toMatchObject([{ listingId, price: '35.00' }]);
  await button(page, 'Done').click();

  await button(page, 'Update on eBay').click();
  await button(page, 'End listing').click();
  await button(page.getByRole('dialog'), 'End listing').click();
  await expect(button(page, 'Publish to eBay')).toBeVisible();
  expect(seller.live()).toEqual([]);
  expect(await phone.storedRecords(seller.user, 'items')).toMatchObject([
    { state: 'draft', askingPrice: 3500 },
  ]);
});

test("what the item doesn't settle is asked, in eBay's own terms", async ({ page, openApp, stack }) => {
  const item = jacket({ title: 'Work shacket', brand: null, size: '3XL' });
  const seller = await openAsSeller({ page, openApp, stack }, [item], { shipping: { kind: 'calculated' } });
  await openPublish(page, item.title);
  await button(page, 'Category: Choose').click();
  await page.getByLabel('What is it?').fill('jacket or shirt');
  await expect(page.getByRole('radio', { name: 'Shirts & Tops' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Shirts & Tops' }).click();

  await pick(page, 'Size Type', 'Regular');
  await button(page, 'Publish').click();
  await expect(shown(page, 'eBay needs this.')).toBeInViewport();
  await expect(shown(page, 'On eBay, 3XL needs Size Type to be Big & Tall.')).toBeVisible();
  await expect(shown(page, 'Enter the packed weight')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Brand: Choose').click();
  await input(page, 'Search, or type your own').fill('Big Mac');
  await expectAccessible(page);
  await button(page, 'Use “Big Mac”').click();
  await pick(page, 'Size Type', 'Big & Tall');
  await pick(page, 'Color', 'Blue');
  await pick(page, 'Department', /^Men/);
  await button(page, 'Show 1 optional specific').click();
  await button(page, 'Material: Optional').click();
  for (const name of ['Cotton', 'Wool']) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  const parcel = {
    'Weight, lb': '1',
    'and oz': '8',
    'Length, in': '14',
    'Width, in': '10',
    'Height, in': '3',
  };
  for (const [name, text] of Object.entries(parcel)) await input(page, name).fill(text);
  await button(page, 'Returns: 30-day returns').evaluate((field) => field.scrollIntoView());
  await expectAccessible(page);

  await publish(page);
  expect(seller.live()).toMatchObject([
    {
      aspects: { Brand: ['Big Mac'], Size: ['3XL'], Material: ['Cotton', 'Wool'] },
      parcel: { weight: { value: 24 } },
    },
  ]);
});

test("eBay's refusal stands beside its field, and its outage offers Retry", async ({
  page,
  openApp,
  stack,
}) => {
  const item = jacket({ title: 'Replica Mens Blue Jacket' });
  const seller = await openAsSeller({ page, openApp, stack }, [item]);
  await openPublish(page, item.title);
  await expect(shown(page, 'The title may contain improper words.')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'eBay title').fill('Mens Blue Jacket');

  stack.ebay.fail('publishOffer', 500);
  await button(page, 'Publish').click();
  await expect(shown(page, 'eBay isn’t answering properly')).toBeVisible();
  await expectAccessible(page);
  await publish(page, 'Retry');
  expect(seller.live()).toMatchObject([{ title: 'Mens Blue Jacket' }]);
});

test('a slow upload shows its progress, and carries on after the signal drops', async ({
  page,
  context,
  openApp,
  stack,
}) => {
  const photos = Array.from({ length: 8 }, () => ({ name: photoName('denim-jacket'), kind: 'other' }));
  const seller = await openAsSeller({ page, openApp, stack }, [jacket({ photos })]);
  const stalled = [];
  await page.route(`**/photos/${photos[7].name}`, (route) => stalled.push(route), { times: 1 });
  await openPublish(page);
  await expect(shown(page, 'Sending photos: 7 of 8')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await stalled[0].abort();
  await expect(shown(page, 'You’re offline, and eBay needs a connection.')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(shown(page, '−$0.35')).toBeVisible();
  await publish(page);
  expect(seller.live()[0].imageUrls).toHaveLength(8);
  expect(stack.ebay.calls.filter((call) => call === 'createImageFromFile')).toHaveLength(8);
});

test('a publish whose reply never reached the phone is found on the next opening', async ({
  page,
  openApp,
  stack,
  phone,
}) => {
  const seller = await openAsSeller({ page, openApp, stack }, [jacket()]);
  await page.route('**/ebay/publish', (route) => route.fetch().then(() => route.abort()));
  await openPublish(page);
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.reload();
  await expect
    .poll(() => phone.storedRecords(seller.user, 'items'))
    .toMatchObject([{ state: 'live', postings: [{ externalId: seller.live()[0].listingId }] }]);
});
