// The figures above the Sold list.
import { addMonths, startOfMonth } from 'date-fns';
import { estimatedPrice } from './outlook.js';
import { soldProfit } from './sales.js';

export const CHART_MONTHS = 6;
export const SALES_TO_COMPARE = 5;
// Within this many percent either way, the estimates run neither high nor low.
const EVEN_WITHIN = 3;

/** Profit and sales in each of the months that end with `lastMonth`'s, and whether any sale is earlier. */
export function profitByMonth(sold, lastMonth) {
  const startOf = (index) => addMonths(startOfMonth(lastMonth), index + 1 - CHART_MONTHS).getTime();
  const months = Array.from({ length: CHART_MONTHS }, (_, index) => ({
    start: startOf(index),
    end: startOf(index + 1),
    profit: 0,
    sales: 0,
  }));
  const total = { profit: 0, sales: 0 };
  let hasEarlier = false;
  for (const item of sold) {
    const at = Date.parse(item.soldAt);
    const month = months.find(({ start, end }) => at >= start && at < end);
    hasEarlier ||= at < months[0].start;
    for (const tally of month ? [month, total] : []) {
      tally.profit += soldProfit(item);
      tally.sales += 1;
    }
  }
  return { months, total, hasEarlier };
}

function median(values) {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/**
 * How the model's own likely price, on the marketplace where each item sold, compared with the sale price.
 * `miss` is the median gap in percent of the sale price; it and `lean` are null until there are enough sales.
 */
export function estimateRecord(sold) {
  const gaps = sold
    .filter((item) => item.estimate && item.soldPrice > 0)
    .map(({ estimate, soldMarket, soldPrice }) => {
      const expected = estimatedPrice(estimate, soldMarket) ?? estimate.priceLikely;
      return (100 * (expected - soldPrice)) / soldPrice;
    });
  if (gaps.length < SALES_TO_COMPARE) return { sales: gaps.length, miss: null, lean: null };
  const bias = median(gaps);
  const side = bias > 0 ? 'high' : 'low';
  return {
    sales: gaps.length,
    miss: Math.round(median(gaps.map(Math.abs))),
    lean: Math.abs(bias) <= EVEN_WITHIN ? 'even' : side,
  };
}
