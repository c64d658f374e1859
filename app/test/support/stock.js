// Items for tests to work with.
import { newItem, stateOf } from '../../src/utils/items';
import { settle } from './phone';

export const NEW_YEAR = '2027-01-01T12:00:00.000Z';

/** An item that cost $5. Each of `on` is a marketplace's id, or the fields of a posting. */
export function stockItem(id, { on = [], ...fields } = {}) {
  const postings = on.map((where) => ({
    externalId: null,
    postedAt: NEW_YEAR,
    removed: false,
    ...(typeof where === 'string' ? { market: where } : where),
  }));
  const item = newItem({
    id: `item-${id}`,
    createdAt: NEW_YEAR,
    cost: 500,
    stockCode: '',
    postings,
    ...fields,
  });
  return { ...item, state: stateOf(item) };
}

/** The same, sold on eBay for $40 with a $6 fee. */
export const soldItem = (id, fields) =>
  stockItem(id, { soldAt: NEW_YEAR, soldMarket: 'ebay', soldPrice: 4000, soldFee: 600, ...fields });

/** Stores items in one change, as an import or a restore does. */
export const putItems = (account, items) =>
  account.records.change((draft) => items.forEach((item) => draft.put('items', item))).then(settle);
