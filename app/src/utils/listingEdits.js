// The seller's edits to a listing. Each takes an item and gives the changed one, or the same one if nothing changed.
import { composeTitle } from './titles.js';
import { oneLine } from './wording.js';

const NEVER_WRITTEN = {
  // The write that has had no answer yet: { id, photos }.
  request: null,
  // The photos that the latest listing was written from.
  read: [],
  // The values that the app last filled in. A field that differs from its value here is the seller's own.
  filled: {},
  // The written title without its brand and size; null until a listing has been written.
  keywords: null,
  // The fields that the seller has edited or confirmed.
  answered: [],
  // Written values that were held back because the seller had their own.
  offered: {},
  reasons: {},
  tagText: [],
};

export const writerOf = (item) => ({ ...NEVER_WRITTEN, ...item.writer });
export const withWriter = (item, notes) => ({ ...item, writer: { ...item.writer, ...notes } });
export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Why a field needs confirming, or null when it doesn't. */
export function doubtAbout(item, field) {
  if (!item.needsConfirm.includes(field)) return null;
  const fromCheck = field === 'title' && writerOf(item).keywords === null;
  return (
    writerOf(item).reasons[field] ??
    (fromCheck ? 'This name came from the price check, not from the tag.' : 'Check this against the item.')
  );
}

export const withConfirmed = (item, field) =>
  withWriter(
    { ...item, needsConfirm: item.needsConfirm.filter((other) => other !== field) },
    { answered: [...new Set([...writerOf(item).answered, field])] },
  );

/** Whether the seller has said that there is no brand, or no size. */
export const isAnsweredNone = (item, field) =>
  item[field] === null && writerOf(item).answered.includes(field);

/** The title that the app last gave the item: a written one, or else the name from its price check. */
export const givenTitle = (item) => writerOf(item).filled.title ?? item.estimate?.itemName;

/** Puts the brand and size into the title, unless the seller has edited it. */
export function withTitleFollowing(item) {
  if (item.title !== givenTitle(item)) return item;
  const { keywords, filled } = writerOf(item);
  const title = composeTitle(keywords ?? item.estimate.itemName, item);
  return withWriter({ ...item, title }, { filled: { ...filled, title } });
}

const spaced = (text) => ` ${oneLine(text.toLowerCase().replace(/[.,;:()!?]/g, ' '))} `;

/** A written brand or size that the seller changes may still stand in the description. */
function withStaleMention(item, field, old) {
  const { filled, reasons } = writerOf(item);
  if (!old || old !== filled[field] || !spaced(item.description).includes(spaced(old))) return item;
  return withWriter(
    { ...item, needsConfirm: [...new Set([...item.needsConfirm, 'description'])] },
    { reasons: { ...reasons, description: `It still gives the ${field} as ${old}.` } },
  );
}

/** Editing a field confirms it. */
export function withField(item, name, value) {
  if (isSame(item[name], value)) return item;
  const edited = withConfirmed({ ...item, [name]: value }, name === 'askingPrice' ? 'price' : name);
  return name === 'brand' || name === 'size'
    ? withTitleFollowing(withStaleMention(edited, name, item[name]))
    : edited;
}

export const withPriceRange = (item, ends) =>
  withConfirmed({ ...item, priceMin: Math.min(...ends), priceMax: Math.max(...ends) }, 'priceRange');

/** The flaw photos that no flaw describes. */
export const undescribedPhotos = ({ photos, flaws }) =>
  photos.filter(({ name, kind }) => kind === 'flaw' && !flaws.some((flaw) => flaw.photo === name));

/**
 * Replaces the flaw `before` with `after`; without the first it adds, and without the second it removes.
 * The flaws stay flagged while another of them, or another flaw photo, still needs words.
 */
export function withFlaw(item, before, after) {
  const at = item.flaws.findIndex((flaw) => isSame(flaw, before));
  const flaws = at < 0 ? [...item.flaws, after] : item.flaws.map((flaw, i) => (i === at ? after : flaw));
  const edited = { ...item, flaws: flaws.filter(Boolean) };
  const isComplete =
    undescribedPhotos(edited).length === 0 && edited.flaws.every(({ name, location }) => name && location);
  return isComplete ? withConfirmed(edited, 'flaws') : edited;
}

/** Style tags as people type them: "boho, 90s" or "#boho #90s". Each is kept once. */
export function tagsFromText(text) {
  const tags = text
    .split(/[,;#\n]/)
    .map(oneLine)
    .filter(Boolean);
  const lowered = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, at) => lowered.indexOf(lowered[at]) === at);
}
