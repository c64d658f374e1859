// A seller with a jacket to list, and the steps through eBay's screens that the specs share.
const { randomUUID } = require('node:crypto');
const { expect } = require('@playwright/test');
const { agentFor } = require('../../server/test/support/client');
const { CHOICES, connect } = require('../../server/test/support/ebay');
const { itemRecord, photoName } = require('./records');
const { button } = require('./steps');

const TITLE = "Levi's Men's Blue Denim Trucker Jacket Size M";

const newUsername = () => `shop_${randomUUID().slice(0, 8)}`;
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const input = (page, name) => page.getByRole('textbox', { name, exact: true });

const jacket = (fields) =>
  itemRecord('denim-jacket', {
    title: TITLE,
    description: 'Button front with two chest pockets.',
    brand: "Levi's",
    size: 'M',
    condition: 'excellent',
    askingPrice: 4200,
    flaws: [{ name: 'Small stain', location: 'left cuff', photo: null }],
    photos: [
      { name: photoName('denim-jacket'), kind: 'front' },
      { name: photoName('stained-cuff'), kind: 'flaw' },
    ],
    ...fields,
  });

/** Opens the app for a seller who has already connected eBay and set it up. */
async function openAsSeller({ page, openApp, stack }, items, choices) {
  const { token, user } = await openApp({ records: { items } });
  const api = agentFor(stack.apiUrl, token);
  const username = newUsername();
  await connect(api, username);
  await api
    .put('/ebay/setup')
    .send({ ...CHOICES, ...choices })
    .expect(200);
  await Promise.all([page.waitForResponse(/\/ebay\/sales/), page.reload()]);
  return { user, username, live: () => stack.ebay.liveListings(username) };
}

async function openItem(page, segment, title = TITLE) {
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await page.getByRole('tab', { name: segment }).click();
  await page.getByRole('button', { name: title }).click();
}

async function openEditor(page, segment = 'Draft', title = TITLE) {
  await openItem(page, segment, title);
  await button(page, 'Edit listing').click();
}

async function openPublish(page, title) {
  await openEditor(page, 'Draft', title);
  await button(page, 'Publish to eBay').click();
}

async function publish(page, label = 'Publish') {
  await button(page, label).click();
  await expect(shown(page, 'It’s live on eBay')).toBeVisible();
}

/** Presses `opener`, and answers the consent page that it opens. */
async function consent(page, opener, username, answer = 'Agree and continue') {
  const [popup] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  await popup.getByLabel('eBay username').fill(username);
  await Promise.all([popup.waitForEvent('close'), button(popup, answer).dispatchEvent('click')]);
}

async function pick(page, field, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}: `) }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

module.exports = {
  TITLE,
  newUsername,
  shown,
  input,
  jacket,
  openAsSeller,
  openItem,
  openEditor,
  openPublish,
  publish,
  consent,
  pick,
};
