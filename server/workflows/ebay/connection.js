// Connecting and disconnecting an eBay account.
// eBay's callback can't tell who is at the browser, so it only issues a ticket. The user who began redeems it.
const { randomBytes } = require('node:crypto');
const { deleteConnection, saveConnection } = require('../../queries/ebay-connections');
const { saveTicket, spendState, spendTicket, startConsent } = require('../../queries/ebay-consents');
const { invalidInput } = require('../../rules/api-error');
const { loadUser, withUserLock } = require('../users');

// Long enough to reset a forgotten eBay password on the way.
const CONSENT_SECONDS = 30 * 60;
const TICKET_SECONDS = 5 * 60;
const REVOKE_MS = 3000;

const newSecret = () => randomBytes(32).toString('base64url');

/** Gives the address of eBay's consent page. */
async function beginConsent({ db, ebay, secrets }, userId) {
  const state = newSecret();
  await startConsent(db, { userId, stateFingerprint: secrets.fingerprint(state), seconds: CONSENT_SECONDS });
  return ebay.oauth.consentUrl(state);
}

/** Gives `{ ticket }`, or `{ error }` with 'declined', 'expired' or 'failed'. */
async function receiveConsent({ db, ebay, secrets }, { state, code, error }) {
  const userId = state && (await spendState(db, secrets.fingerprint(state)));
  if (!code) return { error: !error || error === 'access_denied' ? 'declined' : 'failed' };
  if (!userId) return { error: 'expired' };
  const ticket = newSecret();
  await saveTicket(db, {
    userId,
    ticketFingerprint: secrets.fingerprint(ticket),
    code: ebay.vault.seal(code, userId),
    seconds: TICKET_SECONDS,
  });
  return { ticket };
}

async function redeemTicket(parts, userId, ticket) {
  const { db, ebay, limits, secrets } = parts;
  const code = ebay.vault.open(await spendTicket(db, userId, secrets.fingerprint(ticket)), userId);
  if (!code) throw invalidInput({ ticket: 'That eBay sign-in has expired. Connect again.' });
  const signal = AbortSignal.timeout(limits.ebayWorkMs);
  const { accessToken, refreshToken, expiresAt } = await ebay.oauth.exchangeCode(code, signal);
  const identity = await ebay
    .asSeller({ current: () => accessToken, renew: () => accessToken }, signal)
    .identity();
  return withUserLock(parts, userId, async (tx) => {
    await saveConnection(tx, {
      userId,
      ebayUserId: identity.userId,
      username: identity.username,
      refreshToken: ebay.vault.seal(refreshToken, userId),
      accessToken: ebay.vault.seal(accessToken, userId),
      expiresAt,
    });
    return loadUser(parts, userId, tx);
  });
}

/** Drops the tokens, whether or not eBay can be told. Listings stay up. */
async function disconnect(parts, userId) {
  const { db, ebay, log } = parts;
  const refreshToken = ebay.vault.open(await deleteConnection(db, userId), userId);
  if (refreshToken) {
    await ebay.oauth
      .revoke(refreshToken, AbortSignal.timeout(REVOKE_MS))
      .catch((error) => log.error(`A dropped eBay token wasn't revoked: ${error.message}`));
  }
  return loadUser(parts, userId);
}

module.exports = { beginConsent, receiveConsent, redeemTicket, disconnect };
