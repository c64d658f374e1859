// Reading a CSV row's amounts, dates, listings and sale, and asking where the file doesn't say.
import { format } from 'date-fns/format';
import { readStockCsv } from '../src/utils/stockCsv';

const day = (date) => date && format(date, 'yyyy-MM-dd');
const sheet = (header, cells, mark = ',') =>
  [`Title${mark}${header}`, ...cells.map((cell) => `Hat${mark}"${cell}"`)].join('\n');
const costs = (cells, mark, answers) =>
  readStockCsv(sheet('Cost', cells, mark), answers).items.map(({ cost }) => cost);
const days = (cells, answers) =>
  readStockCsv(sheet('Date', cells), answers).items.map((item) => day(item.purchasedAt));
const messages = (text, answers) => readStockCsv(text, answers).problems.map(({ message }) => message);
const asked = (text) => readStockCsv(text).questions.map(({ id }) => id);
const markets = (item) => item.postings.map(({ market }) => market);

describe('amounts', () => {
  test.each([
    ['7.99', 799],
    ['7,99', 799],
    ['$ 1,234.50', 123450],
    ['1.234,50 $', 123450],
    ['1\u00a0234,5', 123450],
    ['1,200', 120000],
    ['12 USD', 1200],
    ['.5', 50],
    ['50¢', 50],
    ['７．９９', 799],
    ['3.333333333', 333],
    ['0.125', 13],
    ['7.99E+00', 799],
    ['$ -', 0],
    ['Free', 0],
  ])('%s is %i cents', (cell, cents) => expect(costs([cell])).toEqual([cents]));

  test.each([
    ['about 5', /Cost “about 5” isn’t an amount/],
    ['#REF!', /isn’t an amount/],
    ['NaN', /isn’t an amount/],
    ['5-10', /isn’t an amount/],
    ['$5 $100', /isn’t an amount/],
    ['€5', /isn’t in US dollars/],
    ['C$5', /isn’t in US dollars/],
    ['-5', /negative/],
    ['($5.00)', /negative/],
    ['100000.01', /over \$100,000/],
  ])('%s is refused', (cell, cause) =>
    expect(messages(sheet('Cost', [cell]))).toEqual([expect.stringMatching(cause)]),
  );

  test('other rows settle what a mark before three digits means; failing that, the user does', () => {
    expect(costs(['1.250', '7,99'], ';')).toEqual([125000, 799]);
    expect(costs(['1.250', '7.99'])).toEqual([125, 799]);
    expect(costs(['$1,250', '7,99'])).toEqual([125000, 799]);
    for (const text of [
      sheet('Cost', ['1.250']),
      sheet('Cost', ['1,250'], ';'),
      sheet('Cost', ['1,250', '7,99']),
    ]) {
      expect(readStockCsv(text)).toMatchObject({
        problems: [{ row: 2, waiting: true }],
        questions: [{ id: 'decimalMark' }],
      });
    }
    expect(costs(['1.250'], ',', { decimalMark: 'comma' })).toEqual([125000]);
  });

  test('a missing cost is $0, and is noted', () => {
    expect(readStockCsv(sheet('Cost', ['', 'n/a', '0']))).toMatchObject({
      items: [{ cost: 0 }, { cost: 0 }, { cost: 0 }],
      notes: [{ id: 'cost', row: 2, count: 2 }],
    });
  });
});

describe('dates', () => {
  test.each([
    '2024-03-14',
    '2024/3/14',
    '20240314',
    '3/14/2024',
    '03-14-24',
    '14/3/2024',
    '14.03.24',
    '14 Mar 2024',
    '14-Mar-24',
    'March 14th, 2024',
    'Thursday, March 14, 2024',
    'Mar-14-24 09:30:00 PDT',
    '3/14/2024 11:45 PM',
    '2024-03-14T23:45:00',
    '45365',
  ])('%s is March 14, 2024', (cell) => expect(days([cell])).toEqual(['2024-03-14']));

  test('a time with its zone is kept exactly', () => {
    expect(readStockCsv(sheet('Date', ['2024-03-14T20:00:00-07:00'])).items[0].purchasedAt).toBe(
      '2024-03-15T03:00:00.000Z',
    );
  });

  test.each([
    '2/30/2024',
    '3/14',
    'March 2024',
    'Mar-24',
    'last week',
    '3/14/2204',
    '2024',
    '2024-13-01T10:00Z',
  ])('%s is refused', (cell) => {
    expect(messages(sheet('Date', [cell]))).toEqual([
      expect.stringContaining(`Date “${cell}” isn’t a real date`),
    ]);
  });

  test('other rows settle whether the month comes first; failing that, the user does', () => {
    expect(days(['3/4/2024', '3/14/2024'])[0]).toBe('2024-03-04');
    expect(days(['3/4/2024', '14/3/2024'])[0]).toBe('2024-04-03');
    expect(days(['3/4/2024', '5/5/2024'])).toEqual(['2024-05-05']);
    expect(asked(sheet('Date', ['3/4/2024', '3/14/2024', '14/3/2024']))).toEqual(['dateOrder']);
    expect(days(['3/4/2024'], { dateOrder: 'dayFirst' })).toEqual(['2024-04-03']);
  });
});

describe('listings', () => {
  test('listed stock arrives live, on its marketplaces and date', () => {
    const [item] = readStockCsv(
      'Title,Listed on,Date listed\nHat,"EBAY, Posh & FB Marketplace",3/14/2024',
    ).items;
    expect([item.state, markets(item)]).toEqual(['live', ['ebay', 'poshmark', 'facebook']]);
    expect(item.postings.map(({ postedAt }) => day(postedAt))).toEqual(Array(3).fill('2024-03-14'));
  });

  test('a column for each marketplace holds ticks, dates or links', () => {
    const { items } = readStockCsv(
      'Title,eBay,Poshmark,Depop\nHat,x,FALSE,3/14/24\nCap,ended,https://posh.mk/a,✔️\nTie,,no,',
    );
    expect(items.map(markets)).toEqual([['ebay', 'depop'], ['poshmark', 'depop'], []]);
  });

  test('a draft stays a draft, whatever marketplace it is meant for', () => {
    expect(readStockCsv('Title,Status,Platform\nHat,Draft,eBay').items).toMatchObject([
      { state: 'draft', postings: [] },
    ]);
  });

  test.each([
    ['Title,Status\nHat,Active', 'listedOn', 'mercari', ['mercari']],
    ['Title,Listed on\nHat,eBay/Whatnot', 'otherMarket', 'keep', ['ebay']],
    ['Title,Status\nHat,Donated', 'otherStatus', 'keep', []],
  ])('%j waits for an answer', (text, question, answer, listedOn) => {
    expect(readStockCsv(text)).toMatchObject({
      items: [],
      problems: [{ waiting: true }],
      questions: [{ id: question }],
    });
    expect(readStockCsv(text, { [question]: answer }).items.map(markets)).toEqual([listedOn]);
  });

  test('rows that the user leaves out are still named', () => {
    expect(readStockCsv('Title,Status\nHat,Donated', { otherStatus: 'skip' })).toMatchObject({
      items: [],
      problems: [{ row: 2, label: 'Hat', waiting: false }],
    });
  });
});

describe('sales', () => {
  const HEADER = 'Title,Price,Date,Status,Listed on,Sold price,Sold date,Sold on,Fees,Shipping';
  const read = (row, answers) => readStockCsv(`${HEADER}\n${row}`, answers);

  test('a sale keeps its figures, and leaves nothing to take down', () => {
    const [item] = read('Hat,45,,,eBay; Depop,40,3/14/24,Depop,-5.84,(4.10)').items;
    expect(item).toMatchObject({
      state: 'sold',
      soldPrice: 4000,
      soldMarket: 'depop',
      soldFee: 584,
      soldShipping: 410,
    });
    expect([day(item.soldAt), item.postings.map(({ removed }) => removed)]).toEqual([
      '2024-03-14',
      [true, true],
    ]);
  });

  test('the marketplace is the only one listed, or is left blank until the user says', () => {
    expect(read('Hat,,,,Etsy,40,3/14/24,,,').items[0].soldMarket).toBe('etsy');
    expect(read('Hat,,,,Etsy,40,3/14/24,In person,,').items[0].soldMarket).toBeNull();
    expect(read('Hat,,,,Etsy/eBay,40,3/14/24,,,').items[0].soldMarket).toBeNull();
    expect(read('Hat,,,,,40,3/14/24,,,', { soldMarket: 'ebay' }).items[0].soldMarket).toBe('ebay');
  });

  test('a tick under Listed, or an ended listing, doesn’t contradict a sale', () => {
    const { items } = readStockCsv(
      'Title,Listed?,Status,Sold for,Sold date\nA,Y,,9,3/14/24\nB,N,Ended,9,3/14/24',
    );
    expect(items.map(({ state }) => state)).toEqual(['sold', 'sold']);
  });

  test('a formula’s $0.00 is no sale', () => {
    expect(read('Hat,45,,,eBay,$0.00,,,$0.00,').items).toMatchObject([{ state: 'live', soldPrice: null }]);
  });

  test('a missing price or date is asked about, not made up', () => {
    const row = 'Hat,45,3/14/24,Sold,eBay,,,,,';
    expect(read(row)).toMatchObject({ items: [], questions: [{ id: 'soldPrice' }, { id: 'soldAt' }] });
    const [item] = read(row, { soldPrice: 'asking', soldAt: 'latest' }).items;
    expect([item.soldPrice, day(item.soldAt)]).toEqual([4500, '2024-03-14']);
  });

  test.each([
    ['Hat,,,Sold,eBay,,3/14/24,,,', /no sold price/],
    ['Hat,,,Active,eBay,40,3/14/24,,,', /status says that it isn’t sold/],
    ['Hat,,,,,40,3/14/24,eBay/Depop,,', /more than one marketplace/],
  ])('%s is refused', (row, cause) =>
    expect(read(row).problems).toMatchObject([{ message: expect.stringMatching(cause) }]),
  );
});

describe('quantities', () => {
  const shares = (text, answers) => readStockCsv(text, answers).items.map(({ cost }) => cost);

  test('a row of three is three items, once it is known what the cost covers', () => {
    expect(asked('Title,Cost,Qty\nSock,10,3')).toEqual(['costOf']);
    expect(shares('Title,Cost,Qty\nSock,10,3')).toEqual([]);
    expect(shares('Title,Cost,Qty\nSock,10,3', { costOf: 'lot' })).toEqual([334, 333, 333]);
    expect(shares('Title,Unit cost,Qty\nSock,10,3\nHat,2,')).toEqual([1000, 1000, 1000, 200]);
    expect(shares('Title,Total cost,Quantity on hand\nSock,10,2')).toEqual([500, 500]);
  });

  test('a quantity that can’t be followed is named', () => {
    expect(messages('Title,Qty,Sold price,Sold date\nA,0,,\nB,1.5,,\nC,2,9,3/14/24\nD,0,9,3/14/24')).toEqual(
      ['quantity is 0', 'whole number', 'each sale its own row'].map((words) =>
        expect.stringContaining(words),
      ),
    );
  });
});

test('a seller’s shorthand for condition is understood, and any other is noted', () => {
  expect(readStockCsv('Title,Cost,Condition\nA,1,NWT\nB,1,euc\nC,1,Loved')).toMatchObject({
    items: [{ condition: 'newWithTags' }, { condition: 'excellent' }, { condition: '' }],
    notes: [{ id: 'condition', example: 'Loved', row: 4 }],
  });
});
