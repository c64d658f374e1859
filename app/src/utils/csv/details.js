// The last column of our own export: as JSON, what must stay with an item but has no use in a spreadsheet.
// Without it, an item would come back with no flaws, nothing left to confirm, and cut off from its eBay listing.
import { CONFIRMABLE_FIELDS } from '@flipwren/common/goods';
import { isPublishedByApp } from '../postings.js';
import { listOf, mapOf, oneOf, shape, text, unlessAbsent } from '../shapes.js';

const isDetails = shape({
  flaws: unlessAbsent(listOf(shape({ name: text, location: text }))),
  styleTags: unlessAbsent(listOf(text)),
  needsConfirm: unlessAbsent(listOf(oneOf(CONFIRMABLE_FIELDS))),
  ebayListing: unlessAbsent(text),
  ebayOrders: unlessAbsent(mapOf(text)),
});

// Plain ASCII passes through any spreadsheet, and through the import's cleaning of text, unchanged.
const asAscii = (json) =>
  json.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

export function detailsCell(item) {
  const json = JSON.stringify({
    flaws: unlessEmpty(item.flaws.map(({ name, location }) => ({ name, location }))),
    styleTags: unlessEmpty(item.styleTags),
    needsConfirm: unlessEmpty(item.needsConfirm),
    ebayListing: item.postings.find(isPublishedByApp)?.externalId,
    ebayOrders: item.ebay?.orders,
  });
  return json === '{}' ? '' : asAscii(json);
}

/** The cell's `ebayListing` and the Item's `fields` that it holds, or null when it has been damaged. */
export function readDetails(cell) {
  let details;
  try {
    details = JSON.parse(cell);
  } catch {
    return null;
  }
  if (!isDetails(details)) return null;
  const { flaws = [], styleTags = [], needsConfirm = [], ebayListing, ebayOrders } = details;
  return {
    ebayListing,
    fields: {
      flaws: flaws.map(({ name, location }) => ({ name, location, photo: null })),
      styleTags,
      needsConfirm,
      ebay: ebayOrders ? { orders: ebayOrders } : null,
    },
  };
}
