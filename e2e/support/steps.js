// Steps through the app's screens that many specs share.
const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Types a price such as '7.99' on the open price pad, and submits it. */
async function enterTagPrice(page, price) {
  const pad = page.getByRole('dialog', { name: 'Tag price' });
  for (const key of price) await button(pad, key === '.' ? 'Decimal point' : key).click();
  await button(pad, /^(Check price|Add to scan)$/).click();
}

async function snap(page, price) {
  await button(page, 'Take photo').click();
  await enterTagPrice(page, price);
}

module.exports = { button, enterTagPrice, snap };
