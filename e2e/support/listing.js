// Steps through the listing editor, the guides and the gift post.
const { expect } = require('@playwright/test');
const { haulRecord, itemRecord, photoName } = require('./records');
const { button, openTab } = require('./steps');

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** An item that is ready to post. Its cost of $7.31 is easy to spot where it doesn't belong. */
function readyItem(fields) {
  const [front, tag, flaw] = ['flannel-shirt', 'sharp-tag', 'stained-cuff'].map(photoName);
  return itemRecord('flannel-shirt', {
    cost: 731,
    title: 'Alder & Finch Men’s Red Plaid Flannel Shirt Long Sleeve Size M',
    description: 'Plaid flannel shirt with a button front and two chest pockets.',
    category: 'Men > Shirts',
    condition: 'good',
    brand: 'Alder & Finch',
    size: 'M',
    measurements: 'Chest 21 in',
    askingPrice: 2450,
    styleTags: ['flannel', 'plaid', 'workwear'],
    photos: Object.entries({ front, tag, flaw }).map(([kind, name]) => ({ name, kind })),
    flaws: [{ name: 'Small stain', location: 'Left cuff', photo: flaw }],
    ...fields,
  });
}

/** `openApp`'s records for one item in the haul. */
function inHaul(item) {
  const haul = haulRecord();
  return { hauls: [haul], items: [{ ...item, haulId: haul.id }] };
}

async function openFromHaul(page) {
  await openTab(page, 'Haul');
  await page.getByRole('button', { name: /Paid \$/ }).click();
}

async function startListing(page) {
  await openTab(page, 'Inventory');
  await button(page, 'Add item').click();
}

/** Fills empty slots from the library, as in `{ front: 'flannel-shirt' }`. */
async function addPhotos(page, phone, pictures) {
  for (const [kind, picture] of Object.entries(pictures)) {
    await button(page, `Add ${kind} photo`).click();
    await phone.pickPhotos(button(page, 'Choose from library'), picture);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
}

async function writeListing(page) {
  await button(page, 'Write listing').click();
  await expect(page.getByText(/to confirm/)).toBeVisible({ timeout: 40_000 });
}

async function openGuide(page, name) {
  await button(page, 'Copy for…').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Presses a Copy button, sees it confirm, and gives what is on the clipboard. */
async function copy(page, what) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await Promise.all([button(page, `Copied ${what}`).waitFor(), button(page, `Copy ${what}`).click()]);
  return page.evaluate(() => navigator.clipboard.readText());
}

module.exports = {
  field,
  readyItem,
  inHaul,
  openFromHaul,
  startListing,
  addPhotos,
  writeListing,
  openGuide,
  copy,
};
