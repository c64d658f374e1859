// The receipt check: the server's half of Billing. No billing vendor is built in, so this one accepts nothing.

/**
 * `verify(receipt)` gives `{ id, expiresAt }` for a true receipt, expired or not, and null for any other.
 * `id` names the subscription and stays the same when it renews.
 */
const NO_RECEIPTS = { verify: async () => null };

module.exports = { NO_RECEIPTS };
