// The words the app, the server and the model share for describing an item.

/** What sort of thing it is. The kind decides eBay's rate and which marketplaces take it. */
const KINDS = [
  'clothing',
  'shoes',
  'sneakers',
  'handbags',
  'accessories',
  'jewelry',
  'watches',
  'media',
  'vinyl',
  'cards',
  'electronics',
  'cameras',
  'guitars',
  'home',
  'furniture',
  'toys',
  'sports',
  'collectibles',
  'other',
];

/** Condition ids and their names, best first. */
const CONDITION_NAMES = {
  newWithTags: 'New with tags',
  newWithoutTags: 'New without tags',
  excellent: 'Excellent',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor or for parts',
};
const CONDITIONS = Object.keys(CONDITION_NAMES);

/** The names that may stand in a listing's `needsConfirm`. */
const CONFIRMABLE_FIELDS = [
  'title',
  'description',
  'category',
  'condition',
  'brand',
  'size',
  'price',
  'styleTags',
  'flaws',
];

module.exports = { KINDS, CONDITIONS, CONDITION_NAMES, CONFIRMABLE_FIELDS };
