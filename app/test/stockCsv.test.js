// Finding the table in a CSV file, however it was saved.
import fc from 'fast-check';
import Papa from 'papaparse';
import { rowBatches } from '../src/utils/csv/table';
import { readStockCsv } from '../src/utils/stockCsv';

const CLEAN = [
  ['Title', 'Brand', 'Cost', 'Price', 'Purchase date'],
  ['Café jacket', "Levi's", '7.99', '1250', '2024-03-14'],
  ['Boots, black', 'Frye', '12.5', '60', '2024-04-02'],
];
const csv = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });
const titles = (text, answers) => readStockCsv(text, answers).items.map((item) => item.title);
const problems = (text) => readStockCsv(text).problems.map(({ row, message }) => [row, message]);

test('items have the Item’s field names, with money in cents', () => {
  const { items, problems: found } = readStockCsv(
    'SKU,Item,Brand,Size,Bin,COGS,Price\nA-17,Wool coat,Pendleton,M,B2,$7.99,"$1,200"',
  );
  expect(found).toEqual([]);
  expect(items).toMatchObject([
    {
      stockCode: 'A-17',
      title: 'Wool coat',
      brand: 'Pendleton',
      size: 'M',
      bin: 'B2',
      cost: 799,
      askingPrice: 120000,
      state: 'draft',
      purchasedAt: null,
    },
  ]);
});

test.each([
  ['Excel’s UTF-8 mark and Windows line ends', `\ufeff${csv(CLEAN, { newline: '\r\n' })}\r\n`],
  ['old Mac line ends', csv(CLEAN, { newline: '\r' })],
  ['mixed line ends', csv(CLEAN).replace('\n', '\r\n')],
  ['tabs', csv(CLEAN, { delimiter: '\t' })],
  [
    'semicolons and decimal commas',
    csv(CLEAN, { delimiter: ';' }).replaceAll('.', ',').replace('1250', '1.250'),
  ],
  ['a line that names the separator', `sep=;\n${csv(CLEAN, { delimiter: ';' })}`],
  ['a space after each comma', CLEAN.map((row) => row.map((cell) => `"${cell}"`).join(', ')).join('\n')],
  ['a title and notes above the header', `My stock; 2024\nName,Jo’s Closet\n\n${csv(CLEAN)}`],
  ['empty rows', `${csv(CLEAN).replaceAll('\n', '\n,,,,\n  \n')}\n\n,,,,\n`],
  ['columns in another order', csv(CLEAN.map((row) => [...row].reverse()))],
  [
    'a separator at the end of each row of data',
    csv([CLEAN[0], ...CLEAN.slice(1).map((row) => [...row, ''])]),
  ],
  [
    'other header spellings',
    csv([[' ITEM_NAME ', 'brand', 'Paid ($)', 'listPrice', 'Date Bought:'], ...CLEAN.slice(1)]),
  ],
  [
    'accents stored apart, and stray control characters',
    csv(CLEAN).normalize('NFD').replace(' jacket', '\u00a0jacket\0'),
  ],
])('a file with %s reads as the clean one', (_, text) => {
  expect(readStockCsv(text)).toMatchObject({ items: readStockCsv(csv(CLEAN)).items, problems: [] });
});

test.each([
  ['', /empty/],
  ['Title,Cost\n', /no rows/],
  ['Coat,5\nHat,3', /No header row/],
  ['PK\x03\x04\x14\0\x06\0[Content_Types].xml', /workbook.*CSV UTF-8/],
  [Buffer.from('\ufeffTitle,Cost\nCoat,5', 'utf16le').toString(), /UTF-8/],
  [Buffer.from('Title,Cost\nCoat,5', 'utf16le').toString(), /UTF-8/],
  ['Title,Cost (€)\nCoat,5', /“Cost \(€\)” isn’t in US dollars/],
  ['Title,Price,Price\nCoat,5,40', /Two columns are called “Price”/],
  ['What,Cost,Price\nCoat,5,40', /No column holds the titles/],
])('file %# gives no items, and says why', (text, cause) => {
  expect(readStockCsv(text)).toMatchObject({
    items: [],
    problems: [{ row: null, message: expect.stringMatching(cause) }],
  });
});

test('the limits are 50,000 rows and 20 MB', () => {
  expect(readStockCsv(`Title\n${'Hat\n'.repeat(50_000)}`).items).toHaveLength(50_000);
  expect(problems(`Title\n${'Hat\n'.repeat(50_001)}`)).toEqual([[null, expect.stringContaining('50,000')]]);
  expect(problems(`Title,Qty\n${'Hat,500\n'.repeat(101)}`)).toEqual([
    [null, expect.stringContaining('50,000')],
  ]);
  expect(problems('x'.repeat(21 * 1024 * 1024))).toEqual([[null, expect.stringContaining('20 MB')]]);
});

test('a row that is no item is named by its number in the spreadsheet, and the rest still come in', () => {
  const text = [
    'Stock',
    '',
    'Title,Cost,Price',
    '"Two-line\ncoat",5,',
    '"Jaws" poster,2,20',
    'Total Gym,40,150',
    'Sofa,1,200,',
    'Boots, black,5,30',
    ',3,9',
    'Title,Cost,Price',
    `${Buffer.from('Café sign', 'latin1')},1,5`,
    '"Never closed,1,2',
    '12" ruler,1,4',
    'March total:,52,218',
  ].join('\n');
  expect(titles(text)).toEqual(['Two-line coat', 'Total Gym', '12" ruler']);
  expect(problems(text)).toEqual(
    [
      [5, 'quotation mark'],
      [7, 'more cells'],
      [8, 'more cells'],
      [9, 'no title'],
      [10, 'repeats'],
      [11, 'CSV UTF-8'],
      [12, 'quotation mark'],
      [14, 'totals'],
    ].map(([row, words]) => [row, expect.stringContaining(words)]),
  );
});

test('a second table is not read with the first one’s columns', () => {
  const text = 'Title,Cost\nCoat,5\n\nItem,Sold for,Sold date\nHat,30,\n\nTitle,Cost,\nMug,1';
  expect(titles(text)).toEqual(['Coat', 'Mug']);
  expect(problems(text)[1]).toEqual([5, expect.stringContaining('second table')]);
});

test('totals are known by their label in any column', () => {
  expect(problems('SKU,Title,Cost\n101.0,Coat,5\nTotal,1,5')).toEqual([
    [3, expect.stringContaining('totals')],
  ]);
});

test('a stock code that a spreadsheet wrote as a decimal is whole again', () => {
  expect(readStockCsv('SKU,Title\n101.0,Coat').items[0].stockCode).toBe('101');
});

test('the cells decide what a loose header means', () => {
  const fields = (text) =>
    readStockCsv(text)
      .columns.map(({ field }) => field)
      .slice(1);
  expect(fields('Item,Bought,Listed,Sold\nHat,3.00,3/14/2024,25')).toEqual(['cost', 'listedAt', 'soldPrice']);
  expect(fields('Item,Bought,Listed,Sold\nHat,3/14/24,eBay,No')).toEqual([
    'purchasedAt',
    'listedOn',
    'isSold',
  ]);
  expect(fields('Item,Purchased at,Listed on,Sold on,Platform\nHat,Goodwill,eBay,3/14/24,Depop')).toEqual([
    null,
    'listedOn',
    'soldAt',
    'soldMarket',
  ]);
  expect(fields('Description,Item #,Fee %,Cost (cents),Notes\nHat,7,13,300,torn')).toEqual([
    'stockCode',
    null,
    null,
    null,
  ]);
  expect(fields(',Purchase,,Sale,\nItem,Date,Price,Date,Price\nHat,3/14/24,3,4/20/24,25')).toEqual([
    'purchasedAt',
    'cost',
    'soldAt',
    'soldPrice',
  ]);
});

test('the user’s word on a column outranks its header', () => {
  const { items } = readStockCsv('What,Price,Price,Brand\nCoat,5,40,x', {
    columns: { 0: 'title', 1: 'cost', 3: null },
  });
  expect(items).toMatchObject([{ title: 'Coat', cost: 500, askingPrice: 4000, brand: null }]);
});

const awkwardCell = fc.string({
  unit: fc.constantFrom('a', '1', ' ', ',', '"', '\n', 'é', '👕'),
  maxLength: 60,
  size: 'max',
});

test('reading in windows gives the rows that were written', () => {
  const rows = fc.array(fc.tuple(awkwardCell, awkwardCell, awkwardCell), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(rows, fc.constantFrom('', '\n'), (written, end) => {
      const read = [...rowBatches(csv(written) + end, ',')].flatMap((batch) => batch.rows);
      expect(read.map(({ cells }) => cells)).toEqual(written);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('every filled row becomes an item or a problem', () => {
  const cell = fc.oneof(
    awkwardCell,
    fc.constantFrom('', '5', '1.234', '3/4/24', '3/14/24', 'eBay', 'Sold', 'Total', '-1'),
  );
  const header = ['Title', 'Cost', 'Date', 'Status', 'Listed on', 'Sold price', 'Sold date'];
  fc.assert(
    fc.property(fc.array(fc.array(cell, { minLength: 7, maxLength: 7 }), { minLength: 1 }), (rows) => {
      const read = readStockCsv(csv([header, ['Hat', '', '', '', '', '', ''], ...rows]));
      expect(read.items.length + read.problems.length).toBe(
        1 + rows.filter((row) => row.join('').trim()).length,
      );
    }),
    { seed: 5, numRuns: 200 },
  );
});
