// Fees and the verdict.
import { marketById } from '@flipwren/common/markets';

// Percentages are scaled to whole numbers, so that no fee depends on floating-point rounding.
const PERCENT_SCALE = 1000;
const WHOLE = 100 * PERCENT_SCALE;

function publishedRate(market, price, kind) {
  const applies = (rate) =>
    (!rate.kind || rate.kind === kind) && price >= (rate.from ?? 0) && price <= (rate.upTo ?? Infinity);
  return market.rates?.find(applies) ?? market;
}

/** round(price × percent + fixed), half up. The seller's own fee replaces every published rate. */
export function feeFor(marketId, price, { kind, ownFee } = {}) {
  const { percent, fixed } = ownFee ?? publishedRate(marketById(marketId), price, kind);
  return Math.floor((price * Math.round(percent * PERCENT_SCALE) + WHOLE / 2) / WHOLE) + fixed;
}

export const leastForMaybe = (minProfit) => Math.ceil(minProfit / 2);

export function verdictFor(profit, minProfit) {
  if (profit >= minProfit) return 'buy';
  return profit >= leastForMaybe(minProfit) ? 'maybe' : 'pass';
}

/** Why a marketplace doesn't take such an item, or null when it does. */
export function refusalOf(marketId, { kind, vintage }) {
  const { takes } = marketById(marketId);
  if (!takes) return null;
  const refused =
    (takes.vintageOnly && !vintage) || takes.except?.includes(kind) || takes.only?.includes(kind) === false;
  return refused ? takes.reason : null;
}

/** A percentage from 0 to 100 as people type it ("13.25", "13,25 %"), or null. */
export function percentFromText(text) {
  const digits = text.replace(/[\s%]/g, '').replace(',', '.');
  return /^(\d+\.?\d{0,3}|\.\d{1,3})$/.test(digits) && Number(digits) <= 100 ? Number(digits) : null;
}
