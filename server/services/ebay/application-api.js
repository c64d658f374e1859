// The eBay calls that need no seller: taxonomy, conditions and the keys that sign notices.
const { LRUCache } = require('lru-cache');
const { allowing } = require('../../rules/ebay/ebay-error');
const { MARKETPLACE_ID } = require('../../rules/ebay/terms');
const { sendWithToken } = require('./transport');

const NO_SUCH_KEY = 195001;
const KEY_KEPT_MS = 60 * 60 * 1000;

/** eBay allows only 1,000 of these grants a day, so callers share one until it expires. */
function applicationTokens(oauth) {
  const cache = new LRUCache({
    max: 1,
    async fetchMethod(_key, _stale, { options }) {
      const { accessToken, expiresAt } = await oauth.applicationGrant();
      options.ttl = Math.max(expiresAt - Date.now(), 1);
      return accessToken;
    },
  });
  return {
    current: () => cache.fetch('token'),
    renew: (rejected) => cache.fetch('token', { forceRefresh: cache.peek('token') === rejected }),
  };
}

function createApplicationApi(hosts, oauth) {
  const tokens = applicationTokens(oauth);
  const get = (path, signal) => sendWithToken(tokens, hosts.api + path, { signal });
  const trees = new LRUCache({
    max: 1,
    fetchMethod: (id) => get(`/commerce/taxonomy/v1/get_default_category_tree_id?marketplace_id=${id}`),
  });
  const publicKeys = new LRUCache({
    max: 20,
    ttl: KEY_KEPT_MS,
    fetchMethod: async (id) =>
      (await get(`/commerce/notification/v1/public_key/${id}`).catch(allowing(NO_SUCH_KEY)))?.key,
  });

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
    publicKey: (keyId) => publicKeys.fetch(keyId),
  };
}

module.exports = { createApplicationApi };
