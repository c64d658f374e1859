// What each data format's version of the app stored, backed up and exported. Every later version must open it,
// so these files are never edited: a new format gets a migration and a folder of its own.
import fs from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { doubtAbout } from '../src/utils/listingEdits';
import { DATA_FORMAT } from '../src/utils/recordFormat';
import { soldProfit } from '../src/utils/sales';
import { isWritten } from '../src/utils/writtenListing';
import { contentsOf, importCsv, previewCsv, restore, startFilesPhone, stockOf } from './support/stockFiles';

const FORMATS = Array.from({ length: DATA_FORMAT }, (_, index) => index + 1);

describe.each(FORMATS)('format %i', (format) => {
  const fixture = (name) => fs.readFileSync(path.join(__dirname, 'fixtures', `format-${format}`, name));

  function expectStockBook(phone) {
    const [shirt, jacket, coat, lamp] = ['Shirt', 'Jacket', 'coat', 'lamp'].map((word) =>
      stockOf(phone).find(({ title }) => title.includes(word)),
    );
    expect(stockOf(phone)).toHaveLength(4);
    expect([shirt, jacket, coat, lamp].map(({ state }) => state)).toEqual(['sold', 'draft', 'live', 'sold']);
    expect([shirt, lamp].map(soldProfit)).toEqual([2600 - 412 - 300, 4000 - 1250]);
    expect(coat).toMatchObject({ stockCode: 'C-17', bin: 'B2', cost: 799, postings: [{ market: 'depop' }] });
    return { shirt, jacket };
  }

  async function expectEverything(phone) {
    const { records } = phone.account;
    const { shirt, jacket } = expectStockBook(phone);
    expect(records.store.getState()).toMatchObject({ loadError: null, setAside: 0 });
    expect(records.settings()).toMatchObject({
      minProfit: 1200,
      ownFees: { ebay: { percent: 13.25, fixed: 30 } },
    });
    expect(records.all('checks')).toHaveLength(2);
    expect(records.get('checks', shirt.checkId)).toMatchObject({
      tagPrice: 300,
      estimate: { priceLikely: 2500 },
    });
    expect(records.get('hauls', shirt.haulId)).toMatchObject({ archived: false });
    expect([isWritten(shirt), shirt.flaws[0].name]).toEqual([true, 'Small stain']);
    expect(shirt.ebay.orders).toEqual({ [shirt.ebay.saleOrderId]: 'placed' });
    expect(doubtAbout(jacket, 'brand')).toMatch(/tag/);
    expect(await phone.services.reminders.pending()).toMatchObject([{ id: shirt.id }]);
    for (const name of ['imported.csv', 'export.csv']) {
      expect(await previewCsv(phone, fixture(name))).toMatchObject({ fresh: [], problems: [] });
    }
  }

  test('its stored data opens', async () => {
    const phone = await startFilesPhone();
    const rows = Object.entries(JSON.parse(fixture('stored.json')));
    await phone.services.storage.multiSet(
      rows.map(([key, value]) => [`flipwren/${phone.account.id}/${key}`, JSON.stringify(value)]),
    );
    await phone.restart();
    await expectEverything(phone);
  });

  test('its backup restores', async () => {
    const phone = await startFilesPhone();
    await restore(phone, fixture('backup.zip'));
    await phone.restart();
    await expectEverything(phone);
    const photos = Object.entries(unzipSync(new Uint8Array(fixture('backup.zip'))))
      .filter(([name]) => name.endsWith('.jpg'))
      .map(([name, bytes]) => [path.basename(name), Buffer.from(bytes).toString('hex')]);
    expect([photos.length, contentsOf(phone).photos]).toEqual([6, Object.fromEntries(photos)]);
  });

  test('its export imports', async () => {
    const phone = await startFilesPhone();
    await importCsv(phone, fixture('export.csv'));
    expectStockBook(phone);
  });
});
