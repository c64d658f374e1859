// Acting as a connected seller. Access tokens are refreshed as needed, one refresh at a time across all processes.
const { setTimeout: sleep } = require('node:timers/promises');
const { claimRefresh, endRefresh, findConnection } = require('../../queries/ebay-connections');
const { EbayError } = require('../../rules/ebay/ebay-error');
const { mustReconnect } = require('../../rules/ebay/refusals');

const REFRESH_POLL_MS = 100;

async function refresh({ db, ebay }, { userId, sealed, signal }) {
  const outcome = { userId, refreshToken: sealed };
  try {
    const { accessToken, expiresAt } = await ebay.oauth.refresh(ebay.vault.open(sealed, userId), signal);
    await endRefresh(db, { ...outcome, accessToken: ebay.vault.seal(accessToken, userId), expiresAt });
    return accessToken;
  } catch (error) {
    // An outage or the operator's wrong keys must not cost the seller their connection.
    await endRefresh(db, { ...outcome, isDead: error.oauthError === 'invalid_grant' });
    throw error;
  }
}

async function requireConnection({ db, ebay }, userId) {
  const connection = await findConnection(db, userId);
  if (!ebay.vault.open(connection?.refreshToken, userId)) throw mustReconnect();
  return connection;
}

/** A token other than `rejected`: from a refresh of our own, or from one that another request is making. */
async function nextToken(parts, { userId, rejected, signal }) {
  const seconds = parts.limits.ebayWorkMs / 1000;
  while (!signal.aborted) {
    const { accessToken, refreshToken } = await requireConnection(parts, userId);
    const token = parts.ebay.vault.open(accessToken, userId);
    if (token && token !== rejected) return token;
    if (await claimRefresh(parts.db, { userId, seenToken: accessToken, seconds })) {
      return refresh(parts, { userId, sealed: refreshToken, signal });
    }
    await sleep(REFRESH_POLL_MS);
  }
  throw new EbayError();
}

/** `{ api, username, setup }` for one request, whose eBay calls share one time limit. */
async function openSeller(parts, userId) {
  const { username, setup, accessToken } = await requireConnection(parts, userId);
  const signal = AbortSignal.timeout(parts.limits.ebayWorkMs);
  let token = parts.ebay.vault.open(accessToken, userId);
  async function renew(rejected) {
    token = await nextToken(parts, { userId, rejected, signal });
    return token;
  }
  return { username, setup, api: parts.ebay.asSeller({ current: () => token ?? renew(), renew }, signal) };
}

module.exports = { openSeller };
