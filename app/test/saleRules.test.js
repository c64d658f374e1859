import fc from 'fast-check';
import { MARKET_IDS } from '@flipwren/common/markets';
import { stateOf } from '../src/utils/items';
import { openPostings } from '../src/utils/postings';
import { obviousMarket, soldProfit, withEnteredSale, withoutSale } from '../src/utils/sales';
import { estimateRecord, profitByMonth } from '../src/utils/salesFigures';
import { settingsWith } from './support/finds';
import { NEW_YEAR, soldItem, stockItem } from './support/stock';

const SETTINGS = settingsWith({ marketplaces: ['ebay', 'depop'] });
const RUNS = { seed: 5, numRuns: 300 };
const price = fc.integer({ min: 0, max: 10_000_000 });
const market = fc.constantFrom(...MARKET_IDS);
const anyItem = fc
  .uniqueArray(fc.record({ market, removed: fc.boolean() }), { selector: (posting) => posting.market })
  .map((on) => stockItem(1, { on }));
const anySale = fc.record({ price, market: fc.option(market), at: fc.constant(NEW_YEAR) });
const listedOn = (item) => openPostings(item).map((posting) => posting.market);

test('profit is the price less the fee, the cost, shipping and other costs', () => {
  const sold = withEnteredSale(stockItem(1), { price: 4000, market: 'ebay', at: NEW_YEAR }, SETTINGS);
  expect(soldProfit(sold)).toBe(2916);
  expect(soldProfit({ ...sold, soldShipping: 3000, soldOtherCosts: 16 })).toBe(-100);
});

test('undoing a slip gives back exactly the item that was there', () => {
  const losesNothing = (item, sale) =>
    expect(withoutSale(withEnteredSale(item, sale, SETTINGS), { slip: true })).toEqual(item);
  fc.assert(fc.property(anyItem, anySale, losesNothing), RUNS);
});

test('after a return the item is live only where it neither sold nor was taken down', () => {
  const claimsNoMore = (item, sale) => {
    const returned = withoutSale(withEnteredSale(item, sale, SETTINGS));
    const stillUp = item.postings.filter((posting) => !posting.removed && posting.market !== sale.market);
    expect(listedOn(returned)).toEqual(stillUp.map((posting) => posting.market));
    expect(stateOf(returned)).toBe(stillUp.length > 0 ? 'live' : 'draft');
  };
  fc.assert(fc.property(anyItem, anySale, claimsNoMore), RUNS);
});

test.each([
  ['a new date keeps an estimate made at an older rate', true, {}, [600, true]],
  ['a new price is estimated again', true, { price: 2500 }, [380, true]],
  ['a new price keeps a real fee', false, { price: 2500 }, [600, false]],
  ['another marketplace replaces even a real fee', false, { market: 'poshmark' }, [800, true]],
  ['a sale on no marketplace has no fee', true, { market: null }, [0, false]],
])('correcting a sale: %s', (_, soldFeeIsEstimate, change, expected) => {
  const sale = { price: 4000, market: 'ebay', at: '2026-12-30T12:00:00.000Z', ...change };
  const corrected = withEnteredSale(soldItem(1, { soldFeeIsEstimate }), sale, SETTINGS);
  expect([corrected.soldFee, corrected.soldFeeIsEstimate]).toEqual(expected);
});

test('a marketplace is chosen for the seller only when there is no other it could be', () => {
  const takenDown = { market: 'etsy', removed: true };
  expect(obviousMarket(stockItem(1, { on: ['mercari', takenDown] }), SETTINGS)).toBe('mercari');
  expect(obviousMarket(stockItem(1), settingsWith({ marketplaces: ['depop'] }))).toBe('depop');
  expect(obviousMarket(stockItem(1, { on: ['ebay', 'depop'] }), SETTINGS)).toBeUndefined();
  expect(obviousMarket(stockItem(1), SETTINGS)).toBeUndefined();
});

describe('profit by month', () => {
  const END_OF_MARCH = new Date(2027, 2, 31);

  test('a sale at either edge of a month counts in that month, on the phone’s own calendar', () => {
    const moments = [new Date(2026, 9, 1), new Date(2026, 11, 31, 23, 59, 59), new Date(2027, 0, 1)];
    const sold = moments.map((moment, id) => soldItem(id, { soldAt: moment.toISOString() }));
    const { months, hasEarlier } = profitByMonth(sold, END_OF_MARCH);
    expect(months.map((month) => month.profit)).toEqual([2900, 0, 2900, 2900, 0, 0]);
    expect(hasEarlier).toBe(false);
  });

  test('two half years count every sale of the year once', () => {
    const soldAt = fc.date({ min: new Date(2026, 3, 1), max: END_OF_MARCH, noInvalidDate: true });
    const sales = fc.array(fc.record({ soldAt: soldAt.map((at) => at.toISOString()), soldPrice: price }));
    const addsUp = (fields) => {
      const sold = fields.map((sale, id) => soldItem(id, sale));
      const [late, early] = [END_OF_MARCH, new Date(2026, 8, 30)].map((last) => profitByMonth(sold, last));
      expect(late.total.profit + early.total.profit).toBe(
        fields.reduce((sum, sale) => sum + sale.soldPrice - 1100, 0),
      );
      expect(late.hasEarlier).toBe(early.total.sales > 0);
    };
    fc.assert(fc.property(sales, addsUp), RUNS);
  });
});

describe('estimates against real prices', () => {
  const estimatedAt = (priceLikely, fields) =>
    soldItem(1, { estimate: { priceLikely, marketPrices: { depop: 2000 } }, ...fields });

  test.each([
    [[4400, 4800, 5000, 3600, 40_000], 20, 'high'],
    [[3000, 3200, 3600, 2000, 4000, 4400], 15, 'low'],
    [[2000, 3000, 4000, 5000, 6000], 25, 'even'],
    [[4400, 4800, 5000, 3600], null, null],
  ])('estimates of %j for $40 sales miss by %s%% and run %s', (estimates, miss, lean) => {
    expect(estimateRecord(estimates.map((cents) => estimatedAt(cents)))).toEqual({
      sales: estimates.length,
      miss,
      lean,
    });
  });

  test('it takes the model’s price for the marketplace of the sale, never the seller’s correction', () => {
    const sale = estimatedAt(9000, { soldMarket: 'depop', ownPrice: { market: 'depop', price: 4000 } });
    expect(estimateRecord(Array(5).fill(sale))).toEqual({ sales: 5, miss: 50, lean: 'low' });
  });

  test('unchecked items and gifts don’t count', () => {
    expect(estimateRecord([soldItem(1), estimatedAt(4000, { soldPrice: 0 })]).sales).toBe(0);
  });
});
