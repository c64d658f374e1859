import fc from 'fast-check';
import { KINDS } from '@flipwren/common/goods';
import { MARKET_IDS } from '@flipwren/common/markets';
import { FIXED_ESTIMATE } from '../../dev/app/fakeBackend';
import { figuresAt, judge } from '../src/utils/outlook';
import { doneCheck, settingsWith } from './support/finds';

const check = doneCheck(1);

test('rows run from best to worst, then no estimate, then not taken', () => {
  const settings = settingsWith({ marketplaces: ['etsy', 'grailed', 'facebook', 'ebay', 'depop'] });
  const { rows, otherRows } = figuresAt('likely', check, 300, settings);
  expect(rows.map(({ market, profit, refusal }) => [market, profit ?? refusal])).toEqual([
    ['depop', 1976],
    ['ebay', 1820],
    ['facebook', 1200],
    ['grailed', null],
    ['etsy', 'Vintage only'],
  ]);
  expect(otherRows).toHaveLength(6);
});

test('fast scales each price in proportion, with its own fee and wait', () => {
  const { best, waitDays } = figuresAt('fast', check, 300, settingsWith({ marketplaces: ['poshmark'] }));
  expect(best).toMatchObject({ price: 2016, fee: 403, profit: 1313 });
  expect(waitDays).toBe(7);
});

test("an item that none of the user's marketplaces takes is a Pass", () => {
  expect(judge(check, settingsWith({ marketplaces: ['etsy'] }))).toEqual({
    verdict: 'pass',
    best: null,
    mostToPay: null,
  });
});

test('a corrected price moves every marketplace with it', () => {
  const corrected = { ...check, ownPrice: { market: 'depop', price: 1200 } };
  const settings = settingsWith({ marketplaces: ['ebay', 'depop'] });
  expect(figuresAt('likely', corrected, 300, settings).rows.map((row) => row.price)).toEqual([1200, 1250]);
  expect(judge(corrected, settings).verdict).toBe('maybe');
});

test("the user's own price gives a verdict with no estimate", () => {
  const waiting = { ...check, status: 'queued', estimate: null };
  expect(judge(waiting, settingsWith())).toBeNull();
  const { verdict, best } = judge({ ...waiting, ownPrice: { market: 'ebay', price: 4000 } }, settingsWith());
  expect([verdict, best.fee, best.profit]).toEqual(['buy', 584, 3116]);
});

test('the most to pay is a Buy, and one cent more is not', () => {
  const price = fc.integer({ min: 5000, max: 2_000_000 });
  const holds = (priceLikely, other, kind, markets, minProfit) => {
    const marketPrices = Object.fromEntries(MARKET_IDS.map((id) => [id, other]));
    const priced = { ...check, estimate: { ...FIXED_ESTIMATE, priceLikely, marketPrices, kind } };
    const settings = settingsWith({ marketplaces: [...new Set(['ebay', ...markets])], minProfit });
    const { mostToPay, best } = judge(priced, settings);
    expect(settings.marketplaces).toContain(best.market);
    expect(judge({ ...priced, tagPrice: mostToPay }, settings).verdict).toBe('buy');
    expect(judge({ ...priced, tagPrice: mostToPay + 1 }, settings).verdict).not.toBe('buy');
  };
  fc.assert(
    fc.property(price, price, fc.constantFrom(...KINDS), fc.subarray(MARKET_IDS), fc.nat(3000), holds),
    { seed: 4 },
  );
});
