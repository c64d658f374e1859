// What a signed-in user can do to their account: set a password, claim a subscription, delete it.
const { removeCode } = require('../queries/sign-in-codes');
const { endOtherSignIns, findSignIn } = require('../queries/sign-ins');
const { rememberAllowance } = require('../queries/spent-allowances');
const { deleteUser, savePasswordHash, saveSubscription } = require('../queries/users');
const { ApiError, invalidInput, signedOut } = require('../rules/api-error');
const { disconnect } = require('./ebay/connection');
const { tryPassword } = require('./sign-in');
const { loadUser, withUserLock } = require('./users');

/** A token alone can't change the password: it takes a code just used, or the current password. */
async function confirmOwner(parts, { user, signInId, currentPassword, ip }) {
  const signIn = await findSignIn(parts.db, signInId);
  if (signIn?.method === 'code' && signIn.ageSeconds <= parts.limits.freshSignInSeconds) return;
  if (!user.hasPassword) {
    throw invalidInput({ currentPassword: 'Sign in again with an e-mailed code, then set your password.' });
  }
  if (!currentPassword) throw invalidInput({ currentPassword: 'Enter your current password.' });
  if (!(await tryPassword(parts, { email: user.email, password: currentPassword, ip }))) {
    const message = "That isn't your current password. If you forgot it, sign in again with a code.";
    throw new ApiError('BAD_LOGIN', message, { fields: { currentPassword: message } });
  }
}

async function setPassword(parts, { user, signInId, password, currentPassword, ip }) {
  await confirmOwner(parts, { user, signInId, currentPassword, ip });
  const passwordHash = await parts.passwords.inTurn(({ hash }) => hash(password));
  // Someone who forgot the old password has often used up the tries on it.
  await parts.attempts.forget('wrongPasswords', user.email);
  return withUserLock(parts, user.id, async (tx) => {
    if (!(await findSignIn(tx, signInId))) throw signedOut();
    await savePasswordHash(tx, user.id, passwordHash);
    await endOtherSignIns(tx, user.id, signInId);
    return loadUser(parts, user.id, tx);
  });
}

async function claimSubscription(parts, { userId, receipt }) {
  const subscription = await parts.receipts.verify(receipt);
  if (!subscription) throw invalidInput({ receipt: "That purchase couldn't be confirmed." });
  return withUserLock(parts, userId, async (tx) => {
    await saveSubscription(tx, userId, subscription);
    return loadUser(parts, userId, tx);
  });
}

async function deleteAccount(parts, { id: userId, email }) {
  // Dropping our copy of the tokens would leave the grant standing at eBay.
  if (parts.ebay) await disconnect(parts, userId);
  const emailFingerprint = parts.secrets.fingerprint(email);
  await withUserLock(parts, userId, async (tx) => {
    await rememberAllowance(tx, { userId, emailFingerprint, seconds: parts.limits.spentAllowanceSeconds });
    await removeCode(tx, emailFingerprint);
    await deleteUser(tx, userId);
  });
}

module.exports = { setPassword, claimSubscription, deleteAccount };
