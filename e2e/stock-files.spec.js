// CSV import, CSV export, and backup and restore, all with no network.
const { unzipSync, zipSync } = require('fflate');
const { test, expect, expectAccessible, checkRecord, itemRecord, posting } = require('./support');

const SHEET = [
  'Jo’s closet;;;;;;;',
  ';;;;;;;',
  'Item;Paid;Price;Bought;Listed on;Sold for;Date sold;Rack',
  'Wool coat;7,99 $;60;03/04/2024;eBay, Posh;;;R1',
  'Band tee;2;18;05/04/2024;;;;R2',
  'Band tee;2;18;05/04/2024;;;;R2',
  'Leather boots;12,50;55;06/04/2024;Depop;48;02/05/2024;',
  'Lamp;ask Jo;20;;;;;',
  'Total;24,49;;;;;;',
].join('\r\n');

const file = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
// By part of its name, since a menu row's name takes in its detail.
const control = (page, name) => page.getByRole('button', { name });

async function openOffline(page, rowName) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await control(page, rowName).click();
}

test('a spreadsheet is previewed, settled and imported, and importing it again adds nothing', async ({
  page,
  openApp,
  phone,
}) => {
  const { user } = await openApp();
  await openOffline(page, 'Import a spreadsheet');
  await expectAccessible(page);

  await phone.pickFiles(
    control(page, 'Choose a CSV file'),
    file('stock.xlsx', zipSync({ 'xl/workbook.xml': new Uint8Array(9) })),
  );
  await expect(page.getByRole('alert')).toContainText('Save the sheet as “CSV UTF-8”');

  await phone.pickFiles(control(page, 'Choose another file'), file('stock.csv', SHEET));
  await expect(control(page, '1 question to answer')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Apr 3, 2024' }).click();
  await expect(page.getByRole('group', { name: 'Import totals' })).toHaveText(/4Draft2Live1Sold1.*\$24\.49/);
  await expect(page.getByText('Paid $7.99 on Apr 3, 2024')).toBeVisible();

  await page.getByRole('tab', { name: 'Left out 2' }).click();
  await expect(page.getByText('Row 8 · Lamp')).toBeVisible();
  await expect(page.getByText('Paid “ask Jo” isn’t an amount')).toBeVisible();

  await page.getByRole('tab', { name: 'Columns' }).click();
  await control(page, /^Rack/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Bin' }).click();
  await expect(control(page, /^Rack/)).toContainText('Read as Bin');
  await expectAccessible(page);
  expect(await phone.storedRecords(user, 'items')).toEqual([]);

  await control(page, 'Import 4 items').click();
  await expect(page.getByText('2 rows were left out')).toBeVisible();
  await expectAccessible(page);
  expect(await phone.storedRecords(user, 'items')).toContainEqual(
    expect.objectContaining({ title: 'Wool coat', cost: 799, bin: 'R1', state: 'live' }),
  );
  await control(page, 'See inventory').click();
  await expect(page.getByRole('tab', { name: 'Live 1' })).toBeVisible();

  await openOffline(page, 'Import a spreadsheet');
  await phone.pickFiles(control(page, 'Choose a CSV file'), file('stock.csv', SHEET));
  await page.getByRole('radio', { name: 'Apr 3, 2024' }).click();
  await expect(page.getByText('4 items are already in your stock')).toBeVisible();
  await expect(control(page, /^Import \d/)).toHaveCount(0);
  await page.getByRole('checkbox', { name: /again anyway/ }).click();
  await expect(control(page, 'Import 4 items')).toBeVisible();
});

test('a sheet with its own word for the title is imported, stopped, and finished', async ({
  page,
  openApp,
  phone,
}) => {
  const { user } = await openApp();
  await openOffline(page, 'Import a spreadsheet');
  await phone.pickFiles(
    control(page, 'Choose a CSV file'),
    file('finds.csv', `Find,Cost,Price\n${'Tee,2,9\n'.repeat(600)}`),
  );
  await expect(page.getByText('No column holds the titles')).toBeVisible();
  await expectAccessible(page);
  await control(page, /^Find/).click();
  await page.getByRole('radio', { name: 'Title' }).click();

  await page.evaluate(() => {
    const { storage } = window.flipwrenDev.services;
    const multiSet = storage.multiSet.bind(storage);
    const released = new Promise((resolve) => (window.releaseStorage = resolve));
    storage.multiSet = (rows) => {
      window.isWriting = true;
      return released.then(() => multiSet(rows));
    };
  });
  await control(page, 'Import 600 items').click();
  await page.waitForFunction(() => window.isWriting);
  await expect(page.getByRole('progressbar', { name: 'Saving your items' })).toBeVisible();
  await expectAccessible(page);
  await control(page, 'Stop').click();
  await page.evaluate(() => window.releaseStorage());

  await expect(page.getByText('250 items are already in your stock')).toBeVisible();
  await expectAccessible(page);
  await control(page, 'Import 350 items').click();
  await expect(page.getByRole('heading', { name: 'Your stock is in' })).toBeVisible();
  expect(await phone.storedRecords(user, 'items')).toHaveLength(600);
});

test('a year’s sales are exported for tax time', async ({ page, openApp, phone }) => {
  const sale = { soldAt: '2024-06-15T12:00:00.000Z', soldPrice: 4000, soldMarket: 'ebay', soldFee: 560 };
  const items = [
    itemRecord('denim-jacket', { title: '=Jacket', cost: 500, ...sale }),
    itemRecord('flannel-shirt'),
  ];
  await openApp({ records: { items } });
  await openOffline(page, 'Export a spreadsheet');
  await expect(control(page, 'Sales in 2024')).toContainText('1 sale · Profit $29.40');
  await expectAccessible(page);

  const { name, bytes } = await phone.shared(control(page, 'Sales in 2024'));
  expect(name).toBe('flipwren-sales-2024.csv');
  expect(bytes.toString().trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/"'=Jacket".*eBay,40\.00,5\.60,No,0\.00,0\.00,29\.40/),
  ]);

  await control(page, 'Export a spreadsheet').click();
  const everything = await phone.shared(control(page, 'All items and sales'));
  await control(page, 'Import a spreadsheet').click();
  await phone.pickFiles(control(page, 'Choose a CSV file'), file(everything.name, everything.bytes));
  await expect(page.getByText('2 items are already in your stock')).toBeVisible();
});

test('a backup brings records, photos, fees and reminders to another account', async ({
  page,
  openApp,
  phone,
}) => {
  const sale = { soldAt: new Date().toISOString(), soldPrice: 4000, soldMarket: 'ebay', soldFee: 560 };
  const items = [
    itemRecord('denim-jacket', { ...sale, postings: [posting('depop')] }),
    itemRecord('flannel-shirt'),
  ];
  const first = await openApp({ records: { items, checks: [checkRecord('flannel-shirt')] } });
  await openOffline(page, /Back up and restore.*No backup yet/);
  await expectAccessible(page);
  const backup = await phone.shared(control(page, 'Back up now'));
  await expect(page.getByText(/^2 items, 3 photos/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Did you save the file?' })).toBeVisible();
  await expectAccessible(page);
  await control(page, 'Yes, it’s saved').click();
  await expect(page.getByRole('heading', { name: 'Last backup: Today' })).toBeVisible();
  const saved = await phone.storedRecords(first.user, 'items');

  await page.context().setOffline(false);
  const { user } = await openApp({ settings: { ownFees: {} } });
  await openOffline(page, 'Back up and restore');
  await phone.pickFiles(
    control(page, 'Restore from a backup'),
    file(backup.name, backup.bytes.subarray(0, -500)),
  );
  await expect(page.getByRole('dialog')).toContainText('damaged or incomplete');
  await page.getByRole('dialog').getByRole('button', { name: 'OK' }).click();

  await phone.pickFiles(control(page, 'Restore from a backup'), file(backup.name, backup.bytes));
  await expect(page.getByText('Another account made this backup')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Use the backup’s settings' })).toBeChecked();
  await expectAccessible(page);
  expect([await phone.storedRecords(user, 'items'), await phone.storedPhotos(user)]).toEqual([[], []]);

  await control(page, /^Restore$/).click();
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
  await expectAccessible(page);
  expect(await phone.storedRecords(user, 'items')).toEqual(expect.arrayContaining(saved));
  await expect.poll(() => phone.reminders()).toHaveLength(1);

  await control(page, 'See inventory').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(control(page, 'Selling fees')).toContainText('Your own for eBay');
  await control(page, /Back up and restore.*Last backup: Today/).click();
  const photosIn = ({ bytes }) => unzipSync(bytes, { filter: ({ name }) => name.includes('/photos/') });
  expect(photosIn(await phone.shared(control(page, 'Back up now')))).toEqual(photosIn(backup));
});
