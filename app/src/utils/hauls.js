// Which haul is current, and what a haul adds up to.
import { newestFirst } from './checks.js';
import { totalCost } from './items.js';
import { bestLikely } from './outlook.js';

/** The newest haul that isn't archived. A restored backup can bring a second one, which counts as past. */
export const currentHaul = (hauls) => newestFirst(hauls).find((haul) => !haul.archived) ?? null;

export const itemsOfHaul = (items, haul) =>
  haul ? newestFirst(items.filter((item) => item.haulId === haul.id)) : [];

/** An item's best profit at the likely price, or null when none of the user's marketplaces has a price. */
export const expectedProfit = (item, settings) => bestLikely(item, item.cost, settings)?.profit ?? null;

export function haulTotals(items, settings) {
  return {
    count: items.length,
    cost: totalCost(items),
    profit: items.reduce((sum, item) => sum + (expectedProfit(item, settings) ?? 0), 0),
  };
}

/** Every earlier haul that still has items, newest first, with its totals. */
export function pastHauls(hauls, items, settings) {
  const current = currentHaul(hauls);
  const past = newestFirst(hauls).filter((haul) => haul !== current);
  const itemsByHaul = new Map(past.map((haul) => [haul.id, []]));
  for (const item of items) itemsByHaul.get(item.haulId)?.push(item);
  return past
    .map((haul) => ({ ...haul, totals: haulTotals(itemsByHaul.get(haul.id), settings) }))
    .filter((haul) => haul.totals.count > 0);
}
