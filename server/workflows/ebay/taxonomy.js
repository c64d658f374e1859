// eBay's categories and their rules, kept for a day, which is as long as eBay's licence allows.
const { findTaxonomy, forgetTaxonomy, saveTaxonomy } = require('../../queries/ebay-taxonomy');
const { categoryOf, suggestionsOf } = require('../../rules/ebay/categories');

const KEPT_SECONDS = 24 * 60 * 60;

const categoryKey = (categoryId) => `category ${categoryId}`;

async function remembered({ db, attempts, limits }, userId, key, load) {
  const kept = await findTaxonomy(db, key);
  if (kept) return kept;
  // One user must not spend the allowance that all share.
  await attempts.spend('ebayLookups', userId);
  const value = await load(AbortSignal.timeout(limits.ebayWorkMs));
  await saveTaxonomy(db, key, value, KEPT_SECONDS);
  return value;
}

function suggestCategories(parts, userId, text) {
  const words = text.toLowerCase().replace(/\s+/g, ' ');
  return remembered(parts, userId, `words ${parts.secrets.fingerprint(words)}`, async (signal) =>
    suggestionsOf(await parts.ebay.application.suggestCategories(words, signal)),
  );
}

function loadCategory(parts, userId, categoryId) {
  const { aspects, conditions } = parts.ebay.application;
  return remembered(parts, userId, categoryKey(categoryId), async (signal) =>
    categoryOf(
      categoryId,
      ...(await Promise.all([aspects(categoryId, signal), conditions(categoryId, signal)])),
    ),
  );
}

const forgetCategory = ({ db }, categoryId) => forgetTaxonomy(db, categoryKey(categoryId));

module.exports = { suggestCategories, loadCategory, forgetCategory };
