// eBay's conditions. Its category rules give them as ids, and its Inventory API takes them by name.
const INVENTORY_CONDITIONS = {
  1000: 'NEW',
  1500: 'NEW_OTHER',
  1750: 'NEW_WITH_DEFECTS',
  2500: 'SELLER_REFURBISHED',
  2750: 'LIKE_NEW',
  2990: 'PRE_OWNED_EXCELLENT',
  3000: 'USED_EXCELLENT',
  3010: 'PRE_OWNED_FAIR',
  4000: 'USED_VERY_GOOD',
  5000: 'USED_GOOD',
  6000: 'USED_ACCEPTABLE',
  7000: 'FOR_PARTS_OR_NOT_WORKING',
};

// In apparel 3000 reads "Pre-owned - Good", although the API calls it USED_EXCELLENT.
const APPAREL_CHOICES = {
  newWithTags: ['1000'],
  newWithoutTags: ['1500'],
  excellent: ['2990'],
  good: ['3000'],
  fair: ['3010'],
};
const GENERAL_CHOICES = {
  newWithTags: ['1000'],
  newWithoutTags: ['1500', '2750'],
  excellent: ['4000', '3000'],
  good: ['5000', '3000'],
  fair: ['6000', '3000'],
  poor: ['7000'],
};

const isApparel = (conditions) => conditions.some(({ id }) => id === '2990' || id === '3010');

/** The id, among a category's conditions, that means the same as ours; null when the seller must choose. */
function conditionIdFor(condition, conditions) {
  const choices = (isApparel(conditions) ? APPAREL_CHOICES : GENERAL_CHOICES)[condition] ?? [];
  // Cards and coins reuse 2750 and 4000 for "Graded" and "Ungraded", and only they have descriptors.
  const plain = conditions.filter(({ descriptors }) => descriptors.length === 0);
  return choices.find((choice) => plain.some(({ id }) => id === choice)) ?? null;
}

module.exports = { INVENTORY_CONDITIONS, isApparel, conditionIdFor };
