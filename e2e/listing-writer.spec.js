// Having a listing written, with the real tag reader and a model that names a brand and size whatever it is shown.
const { Tones } = require('../app/src/constants/theme.js');
const { listingAnswer } = require('../dev/samples/listing-answers');
const { samplePicture } = require('../dev/samples/pictures');
const { test, expect, expectAccessible, button, itemRecord, goBack } = require('./support');
const {
  field,

  inHaul,
  openFromHaul,
  startListing,
  addPhotos,
  writeListing,
} = require('./support/listing');

const KEYWORDS = "Men's Plaid Flannel Shirt Long Sleeve";
const HIGHLIGHT = `rgb(${[...Buffer.from(Tones.warning.backgroundColor.slice(1), 'hex')].join(', ')})`;
const bought = (fields) => ({
  records: inHaul(itemRecord('flannel-shirt', { needsConfirm: ['title'], ...fields })),
});

test('acceptance 6: a blurred tag leaves brand and size empty and highlighted, and Publish disabled', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await startListing(page);
  await addPhotos(page, phone, { front: 'flannel-shirt', tag: 'blurred-tag' });
  await writeListing(page);

  for (const name of ['Brand', 'Size']) {
    await expect(field(page, name)).toHaveValue('');
    await expect(field(page, name).locator('..')).toHaveCSS('background-color', HIGHLIGHT);
  }
  await expect(field(page, 'Title')).toHaveValue(KEYWORDS);
  await expect(button(page, 'Publish to eBay')).toBeDisabled();
  await expect(button(page, 'Copy for…')).toBeDisabled();
  await expect(page.getByText('To post, confirm the title, brand and size.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'See the tag large').last().click();
  await button(page.getByRole('dialog', { name: 'Tag photo' }), 'Zoom in').click();
  await expect(button(page, 'Zoom out')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await field(page, 'Brand').pressSequentially('Pine Ridge');
  await button(page, 'L').click();
  await expect(field(page, 'Title')).toHaveValue(`Pine Ridge ${KEYWORDS} Size L`);
  await expect(button(page, 'Publish to eBay')).toBeDisabled();
  await button(page, 'Title looks right').click();
  await expect(button(page, 'Publish to eBay')).toBeEnabled();
});

test('a sharp tag fills brand and size, and the cost stays on the phone', async ({
  page,
  openApp,
  phone,
  stack,
}) => {
  await openApp(bought({ cost: 731 }));
  await openFromHaul(page);
  await addPhotos(page, phone, { tag: 'sharp-tag' });
  await writeListing(page);

  await expect(field(page, 'Brand')).toHaveValue('Alder & Finch');
  await expect(field(page, 'Size')).toHaveValue('M');
  await expect(field(page, 'Title')).toHaveValue(`Alder & Finch ${KEYWORDS} Size M`);
  await expect(button(page, 'Publish to eBay')).toBeEnabled();
  await expect(page.getByText('Your cost: $7.31')).toBeVisible();
  // $26.00, less 13.25% + $0.30, less the cost.
  await expect(page.getByText('Profit on eBay').locator('..')).toContainText('$14.94');
  expect(stack.model.requests[0].texts.join()).not.toMatch(/7\.?31/);
});

test('acceptance 7: a flaw photo gives a flaw with its name and location', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await startListing(page);
  await addPhotos(page, phone, { front: 'flannel-shirt', flaw: 'stained-cuff' });
  await writeListing(page);

  await button(page, 'Small stain Lower front, near the hem').click();
  await field(page, 'Where it is').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByText('Say where it is on the item.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Where it is').fill('Left cuff');
  await button(page, 'Save').click();
  await expect(button(page, 'Small stain Left cuff')).toBeVisible();
});

test('a free user’s second listing opens the paywall', async ({ page, openApp, phone, stack }) => {
  await openApp(bought());
  await openFromHaul(page);
  await writeListing(page);
  await goBack(page);

  await startListing(page);
  await addPhotos(page, phone, { front: 'flannel-shirt' });
  await button(page, 'Write listing').click();
  await expect(page.getByRole('heading', { name: 'Flipwren Pro' })).toBeVisible();
  expect(stack.model.callCount()).toBe(1);
});

test('a lost reply is fetched for free after a reload', async ({ page, openApp, stack }) => {
  await openApp(bought());
  await openFromHaul(page);
  await page.evaluate(() => {
    const { api } = window.flipwrenDev.services;
    const { send } = api;
    const lose = () => new Promise(() => (window.replyLost = true));
    api.send = (...call) => (call[1] === '/listings/write' ? send(...call).then(lose) : send(...call));
  });
  await button(page, 'Write listing').click();
  await page.waitForFunction(() => window.replyLost);

  await page.reload();
  await openFromHaul(page);
  await expect(page.getByText('The writing didn’t finish')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(field(page, 'Title')).toHaveValue(KEYWORDS);
  expect(stack.model.callCount()).toBe(1);
});

test('a failed write can be retried, and its listing is kept after the seller has left', async ({
  page,
  openApp,
  stack,
}) => {
  await openApp(bought());
  await openFromHaul(page);
  stack.model.set({ failure: 'unauthorized' });
  await button(page, 'Write listing').click();
  await expect(page.getByRole('alert')).toContainText('The listing wasn’t written');
  await expectAccessible(page);

  let answer;
  stack.model.set({ failure: null, until: new Promise((resolve) => (answer = resolve)) });
  await button(page, 'Retry').click();
  await expect(page.getByText('Writing your listing…')).toBeVisible();
  await goBack(page);
  await expect(field(page, 'Title')).toHaveCount(0);
  answer();
  await expect(page.getByRole('button', { name: `${KEYWORDS} Paid` })).toBeVisible();
});

test('writing replaces the seller’s own text only when they say so', async ({ page, openApp, phone }) => {
  await openApp({ pro: true, ...bought({ title: 'Grandpa’s shirt', needsConfirm: [] }) });
  await openFromHaul(page);
  await writeListing(page);
  await field(page, 'Description').fill('Very soft.');
  await button(page, 'No size').click();
  await addPhotos(page, phone, { tag: 'sharp-tag' });
  await button(page, 'Write again').click();

  await expect(page.getByText('Kept your own title, size and description.')).toBeVisible({ timeout: 40_000 });
  await expect(field(page, 'Brand')).toHaveValue('Alder & Finch');
  await expect(field(page, 'Title')).toHaveValue('Grandpa’s shirt');
  await button(page, 'Compare').click();
  await page.getByRole('checkbox', { name: 'Use the written title' }).click();
  await expectAccessible(page);
  await button(page, 'Replace 1').click();
  await expect(field(page, 'Title')).toHaveValue(`Alder & Finch ${KEYWORDS}`);
  await expect(field(page, 'Description')).toHaveValue('Very soft.');
});

test('each doubt is settled with a tap: text seen on the tag, a flaw photo, a condition and a price', async ({
  page,
  openApp,
  phone,
  stack,
}) => {
  const answer = await listingAnswer({ texts: [], images: [await samplePicture('flannel-shirt')] });
  stack.model.set({
    answer: { ...answer, title: KEYWORDS, brand: null, needsConfirm: ['condition', 'price'] },
  });
  await openApp(bought());
  await openFromHaul(page);
  await addPhotos(page, phone, { tag: 'sharp-tag', flaw: 'stained-cuff' });
  await writeListing(page);
  await expect(
    page.getByText('To post, confirm the title, brand, flaws, condition and asking price.'),
  ).toBeVisible();
  await button(page, /^alder ?& ?finch$/i).click();
  await expect(field(page, 'Title')).toHaveValue(/^alder/i);

  await button(page, 'Condition looks right').click();
  await expectAccessible(page);
  await button(page, /^What is this flaw/).click();
  await field(page, 'What it is').fill('Ink spot');
  await field(page, 'Where it is').fill('Right cuff');
  await button(page, 'Save').click();
  await button(page, 'Asking price looks right').click();
  await button(page, 'Title looks right').click();
  await expect(page.getByText('Nothing left to confirm')).toBeVisible();
});
