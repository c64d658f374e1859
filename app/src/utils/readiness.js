// Whether a listing can be posted, and what it still needs.
import { undescribedPhotos, writerOf } from './listingEdits.js';
import { inWords } from './wording.js';

/** What the editor calls each field that can need confirming, in the editor's order. */
export const FIELD_LABELS = {
  title: 'Title',
  brand: 'Brand',
  size: 'Size',
  flaws: 'Flaws',
  condition: 'Condition',
  price: 'Asking price',
  description: 'Description',
  category: 'Category',
  styleTags: 'Style tags',
};

/** "title, brand and size". */
export const fieldsInWords = (fields) =>
  inWords(
    Object.keys(FIELD_LABELS)
      .filter((field) => fields.includes(field))
      .map((field) => FIELD_LABELS[field].toLowerCase()),
  );

const absent = (parts) => inWords(Object.keys(parts).filter((name) => !parts[name]));

/** Why the listing can't be published or copied yet, or null when it can. */
export function whyBlocked(item) {
  if (item.soldAt) return 'This item is sold, so it can’t be posted.';
  const missing = absent({ 'a title': item.title.trim(), 'an asking price': item.askingPrice != null });
  const tasks = [
    item.needsConfirm.length > 0 && `confirm the ${fieldsInWords(item.needsConfirm)}`,
    missing && `add ${missing}`,
  ].filter(Boolean);
  return tasks.length > 0 ? `To post, ${tasks.join(', then ')}.` : null;
}

/** What a complete listing has and this one doesn't, in words; empty when nothing is missing. */
export const whatItLacks = (item) =>
  absent({
    'a photo': item.photos.length > 0,
    'only your own photos': item.photos.every(({ name }) => name !== item.borrowedPhoto),
    'a title': item.title.trim(),
    'a condition': item.condition,
    'an asking price': item.askingPrice != null,
    'a description': item.description.trim(),
    'each flaw named': undescribedPhotos(item).length === 0 || writerOf(item).answered.includes('flaws'),
  });
