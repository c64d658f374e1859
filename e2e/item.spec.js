const { test, expect, expectAccessible } = require('./support');
const { listedShirt, partsOf } = require('./support/inventory');

let user;

test.beforeEach(async ({ page, context, openApp }) => {
  const { tab, rows } = partsOf(page);
  ({ user } = await openApp({ records: { items: [listedShirt(['depop', 'mercari'])] } }));
  await tab('Inventory').click();
  await context.setOffline(true);
  await rows.click();
});

test('cost, bin and purchase date are edited, and bad input is named beside its field', async ({
  page,
  phone,
}) => {
  const { button, field, card, dialog } = partsOf(page);
  await expect(card('Listed on')).toContainText('Mercari');
  await expectAccessible(page);
  await button('Edit stock details').click();
  await field('What you paid').fill('100000.01');
  await field('Bin').fill(' Shelf B ');
  await field('Date bought').fill('2/30/26');
  await button('Save').click();
  await expect(dialog.getByRole('alert')).toHaveText([/up to \$100,000/, /month, day and year/]);
  await expectAccessible(page);

  await field('What you paid').fill('7,99');
  await field('Date bought').fill('2/28/26');
  await button('Save').click();
  await expect(card('Stock details')).toContainText('Cost$7.99BoughtFeb 28, 2026BinShelf B');
  expect(await phone.storedRecords(user, 'items')).toMatchObject([{ cost: 799, bin: 'Shelf B' }]);
});

test('an item opens in the listing editor', async ({ page }) => {
  const { button, field } = partsOf(page);
  await button('Edit listing').click();
  await expect(field('Title')).toHaveValue('Flannel shirt');
});

test('deleting the last posting returns the item to Draft', async ({ page, phone }) => {
  const { button, card, dialog } = partsOf(page);
  await button('Delete the Depop posting').click();
  await button('Delete posting').click();
  await expect(card('Listed on')).not.toContainText('Depop');
  await button('Delete the Mercari posting').click();
  await expect(dialog).toContainText('goes back to Draft');
  await button('Delete posting').click();
  await expect(card('Not listed')).toBeVisible();
  expect(await phone.storedRecords(user, 'items')).toMatchObject([{ state: 'draft', postings: [] }]);
});

test('deleting a live item first names where it is still listed', async ({ page, phone }) => {
  const { button, dialog } = partsOf(page);
  await button('Delete item').click();
  await expect(dialog).toContainText('It is still listed on Depop and Mercari.');
  await expectAccessible(page);
  await button('Cancel').click();
  expect(await phone.storedRecords(user, 'items')).toHaveLength(1);

  await button('Delete item').click();
  await button('Delete').click();
  await expect(page.getByText('Your inventory is empty')).toBeVisible();
  await expect.poll(() => phone.storedPhotos(user)).toEqual([]);
});

test('a sale that can’t be stored says so, and keeps what was typed', async ({ page }) => {
  const { button, field, chip, dialog, profit } = partsOf(page);
  await button('Mark sold').click();
  await field('Sale price').fill('25');
  await button('Other…').click();
  await chip('Somewhere else').click();
  await page.evaluate(() => {
    const { storage } = window.flipwrenDev.services;
    const { multiSet } = storage;
    storage.multiSet = async () => {
      storage.multiSet = multiSet;
      throw new Error('database or disk is full');
    };
  });
  await button('Save sale').click();
  await expect(dialog.getByRole('alert')).toContainText('couldn’t be saved');
  await button('Save sale').click();
  await expect(profit).toHaveText('Your profit$20.00');
});
