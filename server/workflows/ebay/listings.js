// Quoting, publishing, revising and ending a listing.
// eBay's offer is the only record of a listing and every attempt reads it first, so any attempt can be repeated.
const { listingProblems } = require('@flipwren/common/ebay/listing');
const {
  findPhotoUrls,
  forgetPhotoUrls,
  isListingLocked,
  noteStaged,
  takeStaged,
} = require('../../queries/ebay-listings');
const { ApiError } = require('../../rules/api-error');
const { EbayError } = require('../../rules/ebay/ebay-error');
const { itemBody, listingFeeOf, offerBody, stateOf } = require('../../rules/ebay/listings');
const { explainFailure, refused, warningsOf } = require('../../rules/ebay/refusals');
const { skuOf } = require('../../rules/ebay/terms');
const { withListingLock } = require('./listing-lock');
const { openSeller } = require('./seller');
const { forgetCategory, loadCategory } = require('./taxonomy');

const GATEWAY_TIMEOUT = 504;

const notListed = () => new ApiError('NOT_FOUND', 'This item isn’t listed on the connected eBay account.');
const alreadySold = () => refused('sold', 'This item has already sold on eBay.');

const linkTo = ({ ebay }, listingId = null) => ({ listingId, url: listingId && ebay.listingUrl(listingId) });

async function readListing(parts, item) {
  const { api } = await openSeller(parts, item.userId);
  // Asked first: once no request is at work, the offer read next holds whatever that request did.
  const busy = await isListingLocked(parts.db, item);
  const offer = await api.findOffer(skuOf(item.itemId));
  return { state: stateOf(offer), busy, ...linkTo(parts, offer?.listing?.listingId) };
}

/** Checks the listing, and gives what eBay holds now with the bodies that would replace it. */
async function draftOf(parts, { listing, ...item }) {
  const { api, setup } = await openSeller(parts, item.userId);
  if (!setup) throw refused('postalCode', 'Finish the eBay set-up first.');
  const sku = skuOf(item.itemId);
  const [category, photoUrls, staged] = await Promise.all([
    loadCategory(parts, item.userId, listing.categoryId),
    findPhotoUrls(parts.db, item),
    takeStaged(parts.db, item),
  ]);
  const [problem] = Object.entries(listingProblems(listing, category));
  if (problem) throw refused(...problem);
  const imageUrls = listing.photos.map((name) => photoUrls.get(name));
  if (imageUrls.includes(undefined))
    throw refused('photos', 'Some photos haven’t reached eBay yet. Try again.');
  const bodies = { item: itemBody(listing, imageUrls), terms: offerBody(listing, setup) };
  const fingerprint = parts.secrets.fingerprint(bodies);
  // Read last: writing to a listing that sold during a slow category look-up would put it on sale again.
  const offer = await api.findOffer(sku);
  return { api, sku, offer, state: stateOf(offer), ...bodies, fingerprint, isStaged: staged === fingerprint };
}

/** Runs `work(draft)` under the lock. When eBay refuses what our own copies allowed, those copies are dropped. */
const withDraft = (parts, request, work) =>
  withListingLock(parts, request, async (keepLocked) => {
    const draft = await draftOf(parts, request);
    try {
      return await work({ ...draft, keepLocked });
    } catch (error) {
      const field = explainFailure(error).extra?.field ?? '';
      if (field === 'photos') await forgetPhotoUrls(parts.db, request);
      if (/^(aspects\.|condition)/.test(field)) await forgetCategory(parts, request.listing.categoryId);
      throw error;
    }
  });

/** Writes the item and its offer. On a live offer, that is a revision. */
async function write({ api, sku, offer, item, terms }) {
  const itemReply = await api.putItem(sku, item);
  const offerReply = await (offer ? api.updateOffer(offer.offerId, terms) : api.createOffer(sku, terms));
  return { offerId: (offer ?? offerReply).offerId, replies: [itemReply, offerReply] };
}

/** Leaves an unpublished offer. A sold item is offered again only when the request names the listing that sold. */
async function stage(draft, relists) {
  const { api, offer, state } = draft;
  if (state === 'unlisted')
    return offer && draft.isStaged ? { offerId: offer.offerId, replies: [] } : write(draft);
  if (state === 'sold' && relists !== offer.listing.listingId) throw alreadySold();
  await api.deleteOffer(offer.offerId);
  return write({ ...draft, offer: null });
}

async function revise(parts, draft) {
  const { replies } = await write(draft);
  return { ...linkTo(parts, draft.offer.listing.listingId), warnings: warningsOf(replies) };
}

/** eBay has no idempotency key for this call, so after a doubtful outcome we look and never repeat it. */
async function goLive({ api, sku, keepLocked }, offerId) {
  try {
    return await api.publishOffer(offerId);
  } catch (error) {
    if (!error.isUncertain) throw error;
    const offer = await api.findOffer(sku).catch(() => null);
    if (stateOf(offer) === 'live') return offer.listing;
    // eBay may still be publishing it, and a retry must not start a second publish beside that one.
    if (error.timedOut || error.ebayStatus === GATEWAY_TIMEOUT) keepLocked();
    throw error;
  }
}

/** What eBay will charge for listing it. Buyers see nothing, and a live listing is left alone. */
const quoteListing = (parts, request) =>
  withDraft(parts, request, async (draft) => {
    if (draft.state === 'live') return { listingFee: null };
    const { offerId, replies } = await stage(draft, request.relists);
    const listingFee = listingFeeOf(await draft.api.listingFees(offerId));
    // With warnings, publishing writes again, so that it hears them too and can pass them on.
    if (warningsOf(replies).length === 0) await noteStaged(parts.db, request, draft.fingerprint);
    return { listingFee };
  });

const publishListing = (parts, request) =>
  withDraft(parts, request, async (draft) => {
    // An earlier attempt got through. The seller may have edited since, and this version is the reviewed one.
    if (draft.state === 'live') return revise(parts, draft);
    const { offerId, replies } = await stage(draft, request.relists);
    const published = await goLive(draft, offerId);
    return { ...linkTo(parts, published.listingId), warnings: warningsOf([...replies, published]) };
  });

const reviseListing = (parts, request) =>
  withDraft(parts, request, async (draft) => {
    if (draft.state === 'sold') throw alreadySold();
    if (draft.state !== 'live') throw notListed();
    return revise(parts, draft);
  });

/** Succeeds only once eBay shows the listing as no longer live. */
const endListing = (parts, item) =>
  withListingLock(parts, item, async () => {
    const { api } = await openSeller(parts, item.userId);
    const sku = skuOf(item.itemId);
    let offer = await api.findOffer(sku);
    if (!offer) throw notListed();
    if (stateOf(offer) === 'live') {
      const [{ value, reason }] = await Promise.allSettled([api.withdrawOffer(offer.offerId)]);
      if (value?.listingId) return;
      offer = await api.findOffer(sku);
      if (stateOf(offer) === 'live') throw reason ?? new EbayError();
    }
    if (stateOf(offer) === 'sold') throw alreadySold();
  });

module.exports = { readListing, quoteListing, publishListing, reviseListing, endListing };
