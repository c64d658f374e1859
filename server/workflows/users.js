// The user as replies show it, and the lock under which an account is changed.
const { findUser, lockUser } = require('../queries/users');
const { signedOut } = require('../rules/api-error');

/** Completes a user's row for a reply. No row means that the account or its sign-in is gone. */
function describeUser({ settings }, row) {
  if (!row) throw signedOut();
  return { ...row, ebayAvailable: settings.ebay !== null };
}

/** The user as they are now. Inside a transaction, pass its `tx`. */
const loadUser = async (parts, userId, db = parts.db) => describeUser(parts, await findUser(db, userId));

/** Runs `work(tx)` in a transaction that has this account to itself, across all processes. */
const withUserLock = ({ db }, userId, work) =>
  db.transaction(async (tx) => {
    if (!(await lockUser(tx, userId))) throw signedOut();
    return work(tx);
  });

module.exports = { describeUser, loadUser, withUserLock };
