// The orders in which the inventory can be sorted.
import { listedSince } from './postings.js';

// Each state goes by the date and the price that its rows show.
const dateOf = (item) => item.soldAt ?? listedSince(item) ?? item.createdAt;
const priceOf = (item) => item.soldPrice ?? item.askingPrice;
// Padded digits put Bin 9 before Bin 10.
const alphabetically = (field) => (item) =>
  item[field]
    .trim()
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(8, '0')) || null;

export const STOCK_ORDERS = {
  newest: { name: 'Newest', keyOf: dateOf, direction: -1 },
  oldest: { name: 'Oldest', keyOf: dateOf, direction: 1 },
  dearest: { name: 'Highest price', keyOf: priceOf, direction: -1 },
  cheapest: { name: 'Lowest price', keyOf: priceOf, direction: 1 },
  title: { name: 'Title', keyOf: alphabetically('title'), direction: 1 },
  bin: { name: 'Bin', keyOf: alphabetically('bin'), direction: 1 },
};
export const USUAL_ORDER = 'newest';

/** Items with no price, title or bin to sort by come last. */
export function sortStock(items, order) {
  const { keyOf, direction } = STOCK_ORDERS[order];
  function compare(a, b) {
    // Storage gives records back in any order, so without this, equal rows would trade places at each launch.
    if (a.key === b.key) return a.id < b.id ? -1 : 1;
    if (a.key === null || b.key === null) return a.key === null ? 1 : -1;
    return a.key < b.key ? -direction : direction;
  }
  return items
    .map((item) => ({ item, id: item.id, key: keyOf(item) ?? null }))
    .sort(compare)
    .map(({ item }) => item);
}
