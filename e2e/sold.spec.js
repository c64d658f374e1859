const { test, expect, expectAccessible, posting } = require('./support');
const { listedShirt, soldShirt, partsOf } = require('./support/inventory');

async function openOffline(page, openApp, item) {
  const { tab, rows } = partsOf(page);
  const session = await openApp({ records: { items: [item] } });
  await tab('Inventory').click();
  await page.context().setOffline(true);
  await rows.click();
  return session;
}

test('acceptance 9: a $40 sale on eBay shows its profit, and reminds about Depop until that is ticked', async ({
  page,
  phone,
  openApp,
}) => {
  const { button, chip, field, tick, banner, profit } = partsOf(page);
  const item = listedShirt(['ebay', 'depop'], { askingPrice: 4500 });

  // Four taps from Inventory: the row, then these three. The digits replace the asking price with no tap.
  await openOffline(page, openApp, item);
  await button('Mark sold').click();
  await expect(field('Sale price')).toBeFocused();
  await expect.poll(() => page.evaluate(() => String(window.getSelection()))).toBe('45.00');
  await page.keyboard.type('40');
  await chip('eBay').click();
  await expectAccessible(page);
  await button('Save sale').click();

  // $40 − (13.25% + $0.30) − $5
  await expect(profit).toHaveText('Your profit$29.40');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(tick('Depop')).not.toBeChecked();
  await expect.poll(phone.reminders).toMatchObject([{ id: item.id, title: 'Still listed on Depop' }]);
  await expectAccessible(page);

  await button('Done').click();
  await expect(banner).toHaveText('A sold item is still listed on Depop');
  await button('Take it down').click();
  await tick('Depop').click();
  await expect.poll(phone.reminders).toEqual([]);
  await button('Done').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a sale needs a price and a marketplace', async ({ page, openApp }) => {
  const { button, dialog } = partsOf(page);
  await openOffline(page, openApp, listedShirt(['ebay', 'depop']));
  await button('Mark sold').click();
  await button('Save sale').click();
  await expect(dialog.getByRole('alert')).toHaveText(['Enter an amount.', 'Choose where it sold.']);
});

test('the real fee, shipping, other costs, cost and date are entered on the summary', async ({
  page,
  openApp,
}) => {
  const { button, field, chip, tick, profit } = partsOf(page);
  async function edit(line, values, save = 'Save') {
    await button(line).click();
    for (const [label, text] of Object.entries(values)) await field(label).fill(text);
    await expectAccessible(page);
    await button(save).click();
  }
  await openOffline(page, openApp, soldShirt(['ebay', 'poshmark']));

  await edit(/^Fee, estimated/, { 'Fee you were charged': '7.10' });
  await expect(profit).toHaveText('Your profit$27.90');
  await edit(/^Shipping and other/, { 'Shipping you paid': '8', 'Other costs': '.5' });
  await edit(/^Cost/, { 'What you paid': '30' });
  await edit(/^Sold on eBay/, { 'Date sold': '12/24/25' }, 'Save sale');
  await expect(button(/^Sold on eBay/)).toContainText('Dec 24, 2025');
  await expect(profit).toHaveText('Your loss−$5.60');
  await edit(/^Fee −/, {}, 'Use the estimate');
  await expect(profit).toHaveText('Your loss−$4.10');

  await button(/^Sold on eBay/).click();
  await chip('Poshmark').click();
  await button('Save sale').click();
  await expect(button(/^Fee, estimated/)).toContainText('−$8.00');
  await expect(tick('eBay')).not.toBeChecked();
});

test('undoing a slip puts the item back as it was', async ({ page, phone, openApp }) => {
  const { button, chip, card } = partsOf(page);
  const item = listedShirt(['ebay', 'depop'], { askingPrice: 4000 });
  const { user } = await openOffline(page, openApp, item);
  await button('Mark sold').click();
  await chip('eBay').click();
  await button('Save sale').click();
  await button('Undo').click();
  await expectAccessible(page);
  await button('It never sold').click();

  await expect(card('Listed on')).toContainText(/eBay.*Depop/);
  expect(await phone.storedRecords(user, 'items')).toEqual([{ ...item, updatedAt: expect.any(String) }]);
  await expect.poll(phone.reminders).toEqual([]);
});

test('a returned item is live only where its listing is still up', async ({ page, openApp }) => {
  const { button, card, tick } = partsOf(page);
  await openOffline(page, openApp, soldShirt(['ebay', 'depop', 'mercari']));
  await tick('Depop').click();
  await expect(tick('Depop')).toBeChecked();
  await button('Undo').click();
  await button('Returned or refunded').click();
  await expect(card('Listed on').getByRole('link')).toHaveAccessibleName('Open Mercari');
  await expect(card('Listed on')).toContainText('No longer on eBay and Depop.');
});

test('the checklist links to the marketplace', async ({ page, openApp }) => {
  await openOffline(page, openApp, soldShirt(['mercari']));
  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await page.getByRole('link', { name: 'Open Mercari' }).click();
  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toBe('https://www.mercari.com/mypage/listings/active/');
});

test('offline, a listing that the app published is ticked only on the seller’s word', async ({
  page,
  openApp,
}) => {
  const { button, tick, dialog } = partsOf(page);
  const postings = [posting('ebay', { externalId: '1100' })];
  await openOffline(page, openApp, soldShirt([], { soldMarket: 'depop', postings }));
  await button('End listing on eBay').click();
  await expect(dialog).toContainText('Buyers may still see it.');
  await expectAccessible(page);
  await button('Cancel').click();
  await expect(tick('eBay')).not.toBeChecked();

  await tick('eBay').click();
  await button('I ended it myself').click();
  await expect(tick('eBay')).toBeChecked();
});
