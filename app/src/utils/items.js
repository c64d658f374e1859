// An item's record. Its postings are stored inside it, so one write changes both and they can't disagree.
import { nameOf } from './checks.js';
import { bestLikely, figuresAt } from './outlook.js';

export const STATE_NAMES = { draft: 'Draft', live: 'Live', sold: 'Sold' };

export const NO_SALE = {
  soldAt: null,
  soldPrice: null,
  soldMarket: null,
  soldFee: null,
  soldFeeIsEstimate: false,
  soldShipping: 0,
  soldOtherCosts: 0,
};

// No I, L, O or U: the code gets written on a bag by hand.
const CODE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;

function stockCodeFor(id) {
  const bytes = id.slice(-2 * CODE_LENGTH).match(/../g);
  return bytes.map((byte) => CODE_LETTERS[parseInt(byte, 16) % CODE_LETTERS.length]).join('');
}

/** Sold outranks postings; otherwise an item is live while it has a posting that isn't removed. */
export function stateOf(item) {
  if (item.soldAt) return 'sold';
  return item.postings.some((posting) => !posting.removed) ? 'live' : 'draft';
}

export function newItem({ id, createdAt, ...fields }) {
  return {
    id,
    createdAt,
    haulId: null,
    checkId: null,
    cost: 0,
    purchasedAt: createdAt,
    stockCode: stockCodeFor(id),
    bin: '',
    state: 'draft',
    estimate: null,
    ownPrice: null,

    title: '',
    description: '',
    category: '',
    condition: '',
    brand: null,
    size: null,
    measurements: '',
    priceMin: null,
    priceMax: null,
    askingPrice: null,
    styleTags: [],
    needsConfirm: [],
    photos: [],
    // The photo that came from someone else's listing, if one did.
    borrowedPhoto: null,
    flaws: [],
    postings: [],

    ...NO_SALE,

    // What the listing writer, eBay publishing and the CSV import each remember about this item.
    writer: null,
    ebay: null,
    importKey: null,
    ...fields,
  };
}

/** The item with a posting on `market`, in place of any earlier one there. */
export function withPosting(item, { id, market, externalId = null, postedAt }) {
  const others = item.postings.filter((posting) => posting.market !== market);
  return {
    ...item,
    postings: [...others, { id, itemId: item.id, market, externalId, postedAt, removed: false }],
  };
}

export const totalCost = (items) => items.reduce((sum, item) => sum + item.cost, 0);

export const titleOf = (item) => item.title.trim() || 'Untitled item';

/** The name of the photo that stands for the item, if it has any. */
export const coverOf = (item) =>
  (item.photos.find((photo) => photo.kind === 'front') ?? item.photos[0])?.name;

// The model's name for an item may hold a brand that no tag has shown, so as a title it needs confirming.
const titleFrom = (check, needsConfirm) => ({
  title: nameOf(check) ?? '',
  needsConfirm: !check.ownName && check.estimate ? [...new Set([...needsConfirm, 'title'])] : needsConfirm,
});

/** The fast and top prices on the check's best marketplace. */
function priceRangeOf(check, settings) {
  const best = bestLikely(check, check.tagPrice, settings);
  const priceAt = (speed) =>
    figuresAt(speed, check, check.tagPrice, settings).rows.find((row) => row.market === best?.market)?.price;
  return { priceMin: priceAt('fast') ?? null, priceMax: priceAt('top') ?? null };
}

/** Takes in an estimate that came after the check was bought. Until then the item's price range is a single price. */
export const withLateEstimate = (item, check, settings) => ({
  ...item,
  estimate: check.estimate,
  ...(item.title === '' && titleFrom(check, item.needsConfirm)),
  ...(item.priceMin === item.priceMax && priceRangeOf(check, settings)),
});

/** A bought check as an item, priced for its best marketplace. */
export const itemFromCheck = (check, settings, { id, haulId, createdAt }) =>
  newItem({
    id,
    createdAt,
    haulId,
    checkId: check.id,
    cost: check.tagPrice,
    estimate: check.estimate,
    ownPrice: check.ownPrice,
    ...titleFrom(check, []),
    ...priceRangeOf(check, settings),
    askingPrice: bestLikely(check, check.tagPrice, settings)?.price ?? null,
    photos: [{ name: check.photo, kind: 'front' }],
    borrowedPhoto: check.source === 'online' ? check.photo : null,
  });
