// From what a file's row said to a whole Item, and what a set of them adds up to.
import { newItem } from '../items.js';
import { estimatedFee } from '../sales.js';

function feeOf(item, settings) {
  if (!item.soldAt || item.soldFee !== null) return null;
  if (!item.soldMarket) return { soldFee: 0, soldFeeIsEstimate: false };
  return { soldFee: estimatedFee(item, item.soldMarket, item.soldPrice, settings), soldFeeIsEstimate: true };
}

/** Fills in what the row didn't give: a stock code, the fee of a sale, and the day that a listing went up. */
export function importedItem({ stockCode, postings, ...fields }, { id, newId, now, settings }) {
  return newItem({
    ...fields,
    ...feeOf(fields, settings),
    ...(stockCode && { stockCode }),
    id,
    createdAt: now,
    postings: postings.map(({ market, postedAt, removed }) => ({
      id: newId(),
      itemId: id,
      market,
      externalId: null,
      postedAt: postedAt ?? fields.soldAt ?? now,
      removed,
    })),
  });
}

export function importTotals(items) {
  const totals = { count: items.length, cost: 0, draft: 0, live: 0, sold: 0 };
  for (const { state, cost } of items) {
    totals[state] += 1;
    totals.cost += cost;
  }
  return totals;
}
