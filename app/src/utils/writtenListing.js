// Asking for a written listing, and taking it in without losing anything that the seller entered.
import { FREE_LISTINGS } from '@flipwren/common/limits';
import {
  givenTitle,
  isSame,
  undescribedPhotos,
  withTitleFollowing,
  withWriter,
  writerOf,
} from './listingEdits.js';
import { photosOfKind } from './listingPhotos.js';
import { composeTitle, keywordsOf } from './titles.js';

// The fields that are written whole, each with its value in a new item. The title follows the brand and size.
const BLANKS = {
  brand: null,
  size: null,
  title: '',
  condition: '',
  description: '',
  category: '',
  styleTags: [],
};

export const isWritten = (item) => writerOf(item).keywords !== null;

export const photosToRead = (item) => ['front', 'tag', 'flaw'].flatMap((kind) => photosOfKind(item, kind));

/** The unanswered request for these very photos, if there is one. Asking with its id again costs nothing. */
export function openRequest(item) {
  const { request } = writerOf(item);
  return request && isSame(request.photos, photosToRead(item)) ? request : null;
}

export const hasUnreadPhotos = (item) =>
  photosToRead(item).some((photo) => !writerOf(item).read.some((read) => isSame(read, photo)));

export const hasListingsLeft = (user) => user.isPro || user.freeListingsUsed < FREE_LISTINGS;

/** Typed, imported, edited and confirmed values are the seller's own. So is "No brand". */
function isSellersOwn(item, field) {
  const given = field === 'title' ? givenTitle(item) : writerOf(item).filled[field];
  if (item[field] === '') return false;
  return writerOf(item).answered.includes(field) || !isSame(item[field], given ?? BLANKS[field]);
}

/** Flags a field if the writer doubts it. The seller isn't asked twice about a value that has stayed the same. */
function withDoubt(item, field, isUnchanged) {
  const { answered, reasons } = writerOf(item);
  if (isUnchanged && answered.includes(field)) return item;
  const others = (fields) => fields.filter((other) => other !== field);
  const needsConfirm = [...others(item.needsConfirm), ...(field in reasons ? [field] : [])];
  return withWriter({ ...item, needsConfirm }, { answered: others(answered) });
}

const noteFilled = (item, field, value) =>
  withWriter(item, { filled: { ...writerOf(item).filled, [field]: value } });

/** The written title holds the item's own brand and size, which may not be the ones that were read. */
const fitted = (item, field, value) =>
  field === 'title' ? composeTitle(writerOf(item).keywords, item) : value;

function withFilled(item, field, written) {
  const value = fitted(item, field, written);
  return withDoubt(noteFilled({ ...item, [field]: value }, field, value), field, isSame(item[field], value));
}

/** The seller's own flaws stay, those they deleted stay away, and the rest are replaced by what was found. */
function withFoundFlaws(item, found) {
  const earlier = writerOf(item).filled.flaws ?? [];
  const notIn = (flaws) => (flaw) =>
    !flaws.some(({ name, location }) => name === flaw.name && location === flaw.location);
  const own = item.flaws.filter(notIn(earlier));
  const fresh = found
    .filter(notIn([...own, ...earlier.filter(notIn(item.flaws))]))
    .filter(({ photo }) => !photo || !own.some((flaw) => flaw.photo === photo));
  const merged = noteFilled({ ...item, flaws: [...own, ...fresh] }, 'flaws', found.filter(notIn(own)));
  const isUnchanged = isSame(item.flaws, merged.flaws) && undescribedPhotos(merged).length === 0;
  return withDoubt(merged, 'flaws', isUnchanged);
}

/** An asking price is never replaced. With none, it starts at the middle of the range, in whole dollars. */
function withPrices(item, { priceMin, priceMax }) {
  const askingPrice = item.askingPrice ?? Math.max(priceMin, Math.round((priceMin + priceMax) / 200) * 100);
  const range = !writerOf(item).answered.includes('priceRange') && { priceMin, priceMax };
  return withDoubt({ ...item, ...range, askingPrice }, 'price', askingPrice === item.askingPrice);
}

/** Takes in the server's `listing` for the photos `sent`. Where the seller has their own value, it is only offered. */
export function withWrittenListing(item, listing, sent) {
  const [own, free] = [true, false].map((isOwn) =>
    Object.keys(BLANKS).filter((field) => isSellersOwn(item, field) === isOwn),
  );
  const isNews = (field) => !isSame(listing[field], item[field]) && !isSame(listing[field], BLANKS[field]);
  const noted = withWriter(item, {
    request: null,
    read: sent,
    keywords: keywordsOf(listing),
    offered: Object.fromEntries(own.filter(isNews).map((field) => [field, listing[field]])),
    reasons: Object.fromEntries(
      listing.needsConfirm.map((name) => [name, listing.confirmReasons[name] ?? null]),
    ),
    tagText: listing.tagText,
  });

  // A flaw photo may have been removed while the listing was being written.
  const flawPhotos = photosOfKind({ photos: sent }, 'flaw').map(
    ({ name }) => item.photos.find((photo) => photo.name === name)?.name,
  );
  const found = listing.flaws.map((flaw) => ({ ...flaw, photo: flawPhotos[flaw.photo] ?? null }));
  const filled = free.reduce((so, field) => withFilled(so, field, listing[field]), noted);
  return withPrices(withFoundFlaws(filled, found), listing);
}

/** `[field, value]` for each written value that the seller may still take in place of their own. */
export function offersFor(item) {
  return Object.entries(writerOf(item).offered)
    .map(([field, value]) => [field, fitted(item, field, value)])
    .filter(([field, value]) => !isSame(item[field], value));
}

/** Takes the offered values of `fields`, and lets the other offers go. */
export function withOffersTaken(item, fields) {
  const taken = offersFor(item)
    .filter(([field]) => fields.includes(field))
    .reduce((so, [field, value]) => withFilled(so, field, value), item);
  return withTitleFollowing(withWriter(taken, { offered: {} }));
}
