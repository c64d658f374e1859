import fc from 'fast-check';
import { KINDS } from '@flipwren/common/goods';
import { MARKET_IDS } from '@flipwren/common/markets';
import { feeFor, percentFromText, verdictFor } from '../src/utils/profit';

const price = fc.integer({ min: 0, max: 10_000_000 });

test.each([
  ['ebay', [166, 380, 2080]],
  ['poshmark', [295, 500, 3000]],
  ['mercari', [100, 250, 1500]],
  ['depop', [78, 128, 540]],
  ['grailed', [283, 335, 1923]],
  ['etsy', [140, 283, 1470]],
  ...['facebook', 'offerup', 'craigslist', 'nextdoor', 'vinted'].map((market) => [market, [0, 0, 0]]),
])('%s charges %j on $10, $25 and $150', (market, fees) => {
  expect([1000, 2500, 15_000].map((cents) => feeFor(market, cents))).toEqual(fees);
});

test.each([
  ['poshmark', 1499, undefined, 295],
  ['poshmark', 1500, undefined, 300],
  ['ebay', 1001, undefined, 176],
  ['ebay', 1_000_000, undefined, 107_915],
  ['ebay', 1000, 'media', 183],
  ['ebay', 2000, 'media', 346],
  ['ebay', 2000, 'vinyl', 312],
  ['ebay', 14_999, 'sneakers', 2080],
  ['ebay', 15_000, 'sneakers', 1200],
  ['ebay', 200_000, 'handbags', 30_040],
  ['ebay', 300_000, 'handbags', 27_040],
  ['ebay', 10_000, 'jewelry', 1540],
  ['ebay', 200_000, 'watches', 21_540],
  ['ebay', 1_000_000, 'watches', 64_790],
  ['ebay', 10_000, 'cards', 1365],
  ['ebay', 10_000, 'guitars', 710],
  ['grailed', 10_000, undefined, 998],
  ['grailed', 12_000, undefined, 1548],
])('%s on %i cents of kind %s charges %i', (market, cents, kind, fee) => {
  expect(feeFor(market, cents, { kind })).toBe(fee);
});

test("the seller's own fee replaces every band, and rounds half up exactly", () => {
  expect(feeFor('ebay', 2500, { ownFee: { percent: 13.25, fixed: 30 } })).toBe(361);
  const isExact = (market, kind, cents, hundredths, fixed) => {
    const exact = Number((BigInt(cents) * BigInt(hundredths) + 5000n) / 10_000n) + fixed;
    return feeFor(market, cents, { kind, ownFee: { percent: hundredths / 100, fixed } }) === exact;
  };
  const inputs = [
    fc.constantFrom(...MARKET_IDS),
    fc.constantFrom(...KINDS),
    price,
    fc.nat(10_000),
    fc.nat(500),
  ];
  fc.assert(fc.property(...inputs, isExact), { seed: 3, numRuns: 2000 });
});

test.each([
  [1000, 1000, 'buy'],
  [999, 1000, 'maybe'],
  [500, 1000, 'maybe'],
  [499, 1000, 'pass'],
  [500, 1001, 'pass'],
  [0, 0, 'buy'],
  [-1, 0, 'pass'],
])('a profit of %i against a minimum of %i is a %s', (profit, minProfit, verdict) => {
  expect(verdictFor(profit, minProfit)).toBe(verdict);
});

test('a percentage is read as people type it', () => {
  expect(['13.25', ' 13,25 % ', '.5', '100', '101', '', '-1', 'ten'].map(percentFromText)).toEqual([
    13.25,
    13.25,
    0.5,
    100,
    null,
    null,
    null,
    null,
  ]);
});
