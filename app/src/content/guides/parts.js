// The pieces that guides are written with.
import { CONDITIONS } from '@flipwren/common/goods';

/** A step that the listing fills in. `label` is what the marketplace's form calls it. */
export const fill = (field, label, note) => ({ field, label, note });

/** A step that the seller answers on the marketplace. */
export const choose = (label, note) => ({ label, note });

/** A marketplace's words for new with tags, new without tags, excellent, good, fair and poor. */
export const graded = (...words) => Object.fromEntries(CONDITIONS.map((id, at) => [id, words[at]]));

export const PHOTOS = fill('photos', 'Photos');
export const TITLE = fill('title', 'Title');
export const DESCRIPTION = fill('description', 'Description');
export const CATEGORY = fill('category', 'Category');
export const BRAND = fill('brand', 'Brand');
export const SIZE = fill('size', 'Size');
export const CONDITION = fill('condition', 'Condition');
export const PRICE = fill('price', 'Price');
