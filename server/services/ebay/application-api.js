// The eBay calls that need no seller: taxonomy, conditions and the keys that sign notices.
const { LRUCache } = require('lru-cache');
const { EbayError, allowing } = require('../../rules/ebay/ebay-error');
const { MARKETPLACE_ID } = require('../../rules/ebay/terms');
const { sendWithToken } = require('./transport');

const NO_SUCH_KEY = 195001;
const KEY_KEPT_MS = 60 * 60 * 1000;

/** eBay allows only 1,000 of these grants a day, so callers share one until it expires. */
function applicationTokens(oauth, timeLimit) {
  const cache = new LRUCache({
    max: 1,
    async fetchMethod(_key, _stale, { options }) {
      const { accessToken, expiresAt } = await oauth.applicationGrant(timeLimit());
      options.ttl = Math.max(expiresAt - Date.now(), 1);
      return accessToken;
    },
  });
  return {
    current: () => cache.fetch('token'),
    renew: (rejected) => cache.fetch('token', { forceRefresh: cache.peek('token') === rejected }),
  };
}

/** A refusal of the application's own token must not read as the seller's, who can't mend it by reconnecting. */
function blameKeyset(error) {
  if (!error.refusesToken) throw error;
  throw new EbayError(error.ebayStatus, { error: "the keyset's own token was refused" });
}

function createApplicationApi(hosts, oauth, workMs) {
  // A look-up that requests share can't end with any one of them, so it has a limit of its own.
  const timeLimit = () => AbortSignal.timeout(workMs);
  const tokens = applicationTokens(oauth, timeLimit);
  const get = (path, signal = timeLimit()) =>
    sendWithToken(tokens, hosts.api + path, { signal }).catch(blameKeyset);
  const trees = new LRUCache({
    max: 1,
    fetchMethod: (id) => get(`/commerce/taxonomy/v1/get_default_category_tree_id?marketplace_id=${id}`),
  });
  const publicKeys = new LRUCache({ max: 20, ttl: KEY_KEPT_MS });

  /** Only a key that eBay gave takes a place, so made-up ids push nothing out. */
  async function fetchKey(id) {
    const reply = await get(`/commerce/notification/v1/public_key/${id}`).catch(allowing(NO_SUCH_KEY));
    if (reply) publicKeys.set(id, reply.key);
    return reply?.key;
  }

  async function taxonomy(path, signal) {
    const { categoryTreeId } = await trees.fetch(MARKETPLACE_ID);
    return get(`/commerce/taxonomy/v1/category_tree/${categoryTreeId}/${path}`, signal);
  }

  return {
    suggestCategories: (words, signal) =>
      taxonomy(`get_category_suggestions?${new URLSearchParams({ q: words })}`, signal),
    aspects: (categoryId, signal) =>
      taxonomy(`get_item_aspects_for_category?category_id=${categoryId}`, signal),
    conditions: (categoryId, signal) =>
      get(
        `/sell/metadata/v1/marketplace/${MARKETPLACE_ID}/get_item_condition_policies` +
          `?filter=categoryIds:%7B${categoryId}%7D`,
        signal,
      ),
    knowsKey: (keyId) => publicKeys.has(keyId),
    publicKey: (keyId) => publicKeys.get(keyId) ?? fetchKey(keyId),
  };
}

module.exports = { createApplicationApi };
