// From what a file's row said to a whole Item, and what a set of them adds up to.
import { isSameDay } from 'date-fns/isSameDay';
import { newItem } from '../items.js';
import { estimatedFee } from '../sales.js';

function feeOf(item, settings) {
  if (!item.soldAt || item.soldFee !== null) return null;
  if (!item.soldMarket) return { soldFee: 0, soldFeeIsEstimate: false };
  return { soldFee: estimatedFee(item, item.soldMarket, item.soldPrice, settings), soldFeeIsEstimate: true };
}

// A row of our export has no photos, so it is dated just before its item: that item's copy in a backup then
// replaces it, while an older copy doesn't.
const justBefore = (date, now) => new Date(Math.min(Date.parse(date) - 1, Date.parse(now))).toISOString();

/** Fills in what the row didn't give: a stock code, the fee of a sale, and the day that a listing went up. */
export function importedItem({ stockCode, postings, ...fields }, { keepsId, newId, now, settings }) {
  const id = keepsId ? fields.id : newId();
  // A day is read as its noon, which on the day itself may not have come.
  const past = (date) => (date > now && isSameDay(date, now) ? now : date);
  return newItem({
    ...fields,
    ...feeOf(fields, settings),
    ...(stockCode && { stockCode }),
    id,
    createdAt: now,
    updatedAt: keepsId && fields.updatedAt ? justBefore(fields.updatedAt, now) : now,
    purchasedAt: past(fields.purchasedAt),
    soldAt: past(fields.soldAt),
    postings: postings.map(({ market, externalId, postedAt, removed }) => ({
      id: newId(),
      itemId: id,
      market,
      // eBay knows a listing by its item's id, so a copy under a new id has none.
      externalId: (keepsId && externalId) || null,
      postedAt: past(postedAt ?? fields.soldAt ?? now),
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
