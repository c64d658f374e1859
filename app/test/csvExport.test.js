// Exporting stock as CSV, and reading that file back.
import { CONDITIONS } from '@flipwren/common/goods';
import { MARKET_IDS } from '@flipwren/common/markets';
import fc from 'fast-check';
import Papa from 'papaparse';
import { salesYears } from '../src/utils/csv/export';
import { openPostings } from '../src/utils/postings';
import {
  anItem,
  backUp,
  exportCsv,
  importCsv,
  previewCsv,
  put,
  restore,
  startFilesPhone,
  stockOf,
} from './support/stockFiles';

const rowsOf = ({ bytes }) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
const titlesOf = (phone) => stockOf(phone).map(({ title }) => title);
const sale = (soldAt, fields) => ({
  soldAt: soldAt.toISOString(),
  soldPrice: 4000,
  soldMarket: 'ebay',
  soldFee: 584,
  ...fields,
});

describe('export', () => {
  test('it has what Excel needs, and a loss stays a number', async () => {
    const phone = await startFilesPhone();
    await put(phone, 'items', [
      anItem({
        title: 'Café “sign”, 12"',
        cost: 5000,
        ...sale(new Date(2024, 11, 31, 23, 30), { soldShipping: 410 }),
      }),
    ]);
    const file = await exportCsv(phone);
    expect(file.bytes.toString()).toMatch(/^\ufeffStock code,Title,[^\n]*\r\n[^\n]*\r\n$/);
    expect(rowsOf(file)).toMatchObject([
      {
        Title: 'Café “sign”, 12"',
        Status: 'Sold',
        Cost: '50.00',
        'Sold date': '2024-12-31',
        'Sold on': 'eBay',
        Fee: '5.84',
        Profit: '-19.94',
      },
    ]);
  });

  test('no text can run as a formula, or be turned into a date or number', async () => {
    const texts = [
      '=HYPERLINK("http://example.com")',
      '+1+1',
      '-2+3',
      '@SUM(A1)',
      '\t=1',
      '\r=1',
      ' =1',
      '\0=1',
      '＝1',
      "'=1",
      '=1\n=2',
      '10-12',
      '7 1/2',
      '004217',
      '12E345',
      'MAR5',
    ];
    const fields = {
      title: 'Title',
      brand: 'Brand',
      size: 'Size',
      bin: 'Bin',
      stockCode: 'Stock code',
      category: 'Category',
      measurements: 'Measurements',
      description: 'Description',
    };
    const phone = await startFilesPhone();
    await put(
      phone,
      'items',
      texts.map((text) => anItem(Object.fromEntries(Object.keys(fields).map((field) => [field, text])))),
    );
    const rows = rowsOf(await exportCsv(phone));
    for (const column of Object.values(fields)) {
      expect(rows.map((row) => row[column])).toEqual(
        texts.map((text) => `'${text.replace('\0', '').trim()}`),
      );
    }
  });

  test('a year’s file holds that year’s sales, in order', async () => {
    const phone = await startFilesPhone();
    await put(phone, 'items', [
      anItem({ title: 'Last', ...sale(new Date(2023, 11, 31, 23, 59)) }),
      anItem({ title: 'Next year', ...sale(new Date(2024, 0, 1, 0, 1)) }),
      anItem({ title: 'Unsold' }),
      anItem({ title: 'First', ...sale(new Date(2023, 0, 1)) }),
    ]);
    const file = await exportCsv(phone, { year: 2023 });
    expect([file.name, rowsOf(file).map((row) => row.Title)]).toEqual([
      'flipwren-sales-2023.csv',
      ['First', 'Last'],
    ]);
    expect(salesYears(stockOf(phone))).toEqual([
      { year: 2024, count: 1, profit: 3416 },
      { year: 2023, count: 2, profit: 6832 },
    ]);
  });

  test('a file that can’t be finished is discarded', async () => {
    const phone = await startFilesPhone();
    phone.services.files.failsWrite = () => true;
    await expect(exportCsv(phone)).rejects.toThrow('Free up some space');
    expect(phone.services.files).toMatchObject({ shared: [], discarded: [expect.stringMatching(/\.csv$/)] });
  });
});

describe('export, then import', () => {
  const word = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'aZ09=+-@\'",;|/$.é'.split(''), '👕'), minLength: 1 }),
    fc.constantFrom('Total', 'Title', 'N/A', '10-12', '007', 'eBay', 'Sold'),
  );
  const text = (mark) => fc.array(word, { maxLength: 3 }).map((words) => words.join(mark));
  const cents = fc.integer({ min: 0, max: 10_000_000 });
  const date = fc
    .date({ min: new Date(2015, 0), max: new Date(2025, 0), noInvalidDate: true })
    .map((at) => at.toISOString());
  const market = fc.constantFrom(...MARKET_IDS);
  const described = {
    ...Object.fromEntries(['title', 'bin', 'category'].map((field) => [field, text(' ')])),
    stockCode: word,
    brand: fc.option(word),
    size: fc.option(word),
    condition: fc.constantFrom('', ...CONDITIONS),
    measurements: text('\n'),
    description: text('\n\n'),
    cost: cents,
    askingPrice: fc.option(cents),
  };
  const sold = {
    soldPrice: cents,
    soldMarket: fc.option(market),
    soldFee: cents,
    soldFeeIsEstimate: fc.boolean(),
    soldShipping: cents,
    soldOtherCosts: cents,
  };
  const postings = fc.uniqueArray(fc.record({ market, postedAt: date, removed: fc.boolean() }), {
    selector: (one) => one.market,
  });
  const item = fc
    .tuple(
      fc.record({ ...described, postings, purchasedAt: fc.option(date) }),
      fc.option(fc.record({ ...sold, soldAt: date }), { freq: 2 }),
    )
    .map(([fields, saleFields]) => anItem({ ...fields, ...saleFields }));

  const day = (at) => at && new Date(at).toDateString();
  const bookOf = (phone) =>
    Object.fromEntries(
      stockOf(phone).map((one) => [
        one.id,
        {
          ...Object.fromEntries(
            ['state', ...Object.keys({ ...described, ...sold })].map((field) => [field, one[field]]),
          ),
          days: [day(one.purchasedAt), day(one.soldAt)],
          listed: openPostings(one).map((posting) => [posting.market, day(posting.postedAt)]),
        },
      ]),
    );

  test('gives the same stock on another phone, and adds nothing on either', () =>
    fc.assert(
      fc.asyncProperty(fc.array(item, { minLength: 1 }), async (items) => {
        const [first, second] = [await startFilesPhone(), await startFilesPhone()];
        await put(first, 'items', items);
        const { bytes } = await exportCsv(first);
        expect(await importCsv(second, bytes)).toMatchObject({ problems: [], questions: [], notes: [] });
        await second.restart();
        expect(bookOf(second)).toEqual(bookOf(first));
        for (const phone of [first, second]) expect((await previewCsv(phone, bytes)).fresh).toEqual([]);
      }),
      { seed: 5, numRuns: 100 },
    ));

  test('a row that was copied, ID and all, to start a new item is new', async () => {
    const phone = await startFilesPhone();
    await put(phone, 'items', [anItem({ title: 'Coat' })]);
    const [head, row] = (await exportCsv(phone)).bytes.toString().split('\r\n');
    const edited = [head, row.replace('Coat', 'Scarf'), row].join('\n');
    await importCsv(phone, edited);
    await importCsv(phone, edited);
    expect(titlesOf(phone)).toEqual(['Coat', 'Scarf']);
  });

  test('an export without its ID column is still recognised', async () => {
    const phone = await startFilesPhone();
    await put(phone, 'items', [anItem({ title: 'Coat' })]);
    const rows = rowsOf(await exportCsv(phone)).map(({ 'Flipwren ID': id, ...row }) => row);
    expect(await previewCsv(phone, Papa.unparse(rows))).toMatchObject({
      fresh: [],
      known: [{ title: 'Coat' }],
    });
  });

  test('a backup restored afterwards brings those items their photos, but undoes no later sale', async () => {
    const [first, second] = [await startFilesPhone(), await startFilesPhone()];
    await first.account.photos.write('a.jpg', Uint8Array.of(1));
    const items = [
      anItem({ title: 'Coat', photos: [{ name: 'a.jpg', kind: 'front' }] }),
      anItem({ title: 'Hat' }),
    ];
    const [coat, hat] = await put(first, 'items', items, '2024-05-01T00:00:00.000Z');
    const backup = await backUp(first);
    await put(first, 'items', [{ ...hat, ...sale(new Date(2024, 5, 1)) }]);
    await importCsv(second, (await exportCsv(first)).bytes);
    await restore(second, backup.bytes);
    expect(stockOf(second)).toEqual([coat, expect.objectContaining({ id: hat.id, state: 'sold' })]);
  });
});
