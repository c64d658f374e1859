// What an item stands to make: price, fee and profit on each marketplace, and the verdict that follows.
// A "priced" record is a check or an item. Both carry the model's `estimate` and the user's `ownPrice`.
import { MARKET_IDS } from '@flipwren/common/markets';
import { feeFor, refusalOf, verdictFor } from './profit.js';

const SPEEDS = {
  fast: { price: 'priceFast', wait: 'waitFast' },
  likely: { price: 'priceLikely', wait: 'waitLikely' },
  top: { price: 'priceTop', wait: 'waitTop' },
};

const scaled = (price, numerator, denominator) =>
  denominator > 0 ? Math.round((price * numerator) / denominator) : price;

/** The model's own likely price on a marketplace, or null when it gave none. */
export const estimatedPrice = (estimate, market) =>
  (market === 'ebay' ? estimate?.priceLikely : estimate?.marketPrices[market]) ?? null;

/** A corrected price moves the other marketplaces with it; otherwise the model's figure would win there. */
export function likelyPrice({ estimate, ownPrice }, market) {
  if (ownPrice?.market === market) return ownPrice.price;
  const price = estimatedPrice(estimate, market);
  if (!ownPrice || price === null) return price;
  return scaled(price, ownPrice.price, estimatedPrice(estimate, ownPrice.market) ?? estimate.priceLikely);
}

function rowFor(priced, market, cost, settings, speed) {
  const { estimate } = priced;
  const refusal = estimate ? refusalOf(market, estimate) : null;
  const likely = likelyPrice(priced, market);
  if (refusal || likely === null) return { market, price: null, fee: null, profit: null, refusal };

  const price = estimate ? scaled(likely, estimate[SPEEDS[speed].price], estimate.priceLikely) : likely;
  const fee = feeFor(market, price, { kind: estimate?.kind, ownFee: settings.ownFees[market] });
  return { market, price, fee, profit: price - fee - cost, refusal };
}

const rank = (row) => (row.refusal ? 2 : Number(row.price === null));

function rowsFor(priced, markets, cost, settings, speed) {
  return markets
    .map((market) => rowFor(priced, market, cost, settings, speed))
    .sort((a, b) => rank(a) - rank(b) || b.profit - a.profit);
}

const bestOf = (rows) => rows.find((row) => row.price !== null) ?? null;

/** The most profitable of the user's marketplaces at the likely price, or null when none has a price. */
export const bestLikely = (priced, cost, settings) =>
  bestOf(rowsFor(priced, settings.marketplaces, cost, settings, 'likely'));

/** The figures at one selling speed: the user's marketplaces, then the others, each best first. */
export function figuresAt(speed, priced, cost, settings) {
  const rows = rowsFor(priced, settings.marketplaces, cost, settings, speed);
  const unused = MARKET_IDS.filter((market) => !settings.marketplaces.includes(market));
  return {
    rows,
    otherRows: rowsFor(priced, unused, cost, settings, speed),
    best: bestOf(rows),
    waitDays: priced.estimate?.[SPEEDS[speed].wait] ?? null,
  };
}

/**
 * A check's verdict, or null while it has no price at all. `mostToPay` is the highest tag price that is
 * still a Buy, and null when not even a free item would be.
 */
export function judge(check, settings) {
  if (!check.estimate && !check.ownPrice) return null;
  const best = bestLikely(check, check.tagPrice, settings);
  if (!best) return { verdict: 'pass', best, mostToPay: null };
  const mostToPay = best.price - best.fee - settings.minProfit;
  return {
    verdict: verdictFor(best.profit, settings.minProfit),
    best,
    mostToPay: mostToPay >= 0 ? mostToPay : null,
  };
}
