// Signing in by mailed code or by password, recognising a token, and signing out.
const { randomInt } = require('node:crypto');
const { CODE_DIGITS } = require('@flipwren/common/credentials');
const { removeCode, saveCode, tryCode } = require('../queries/sign-in-codes');
const { addSignIn, endSignIn, resumeSignIn } = require('../queries/sign-ins');
const { inheritAllowance } = require('../queries/spent-allowances');
const { ensureUser, findLogin, lockUser } = require('../queries/users');
const { ApiError, signedOut } = require('../rules/api-error');
const { networkOf } = require('../rules/network');
const { describeUser, loadUser } = require('./users');

const wrongCode = () =>
  new ApiError('BAD_LOGIN', 'That code is wrong or has expired. Check it, or ask for a new one.');
const wrongPassword = () =>
  new ApiError('BAD_LOGIN', "That e-mail and password don't match. Try again, or sign in with a code.");

const fingerprintsOf = ({ secrets }, email, code) => ({
  emailFingerprint: secrets.fingerprint(email),
  codeFingerprint: secrets.fingerprint(email, code),
});

/** Counts a try under all of `{ rule: subject }` or, if one refuses, none. Gives the function that takes it back. */
async function spendTries({ attempts }, subjects) {
  const spent = [];
  const refund = () => Promise.all(spent.map(([rule, subject]) => attempts.refund(rule, subject)));
  try {
    for (const [rule, subject] of Object.entries(subjects)) {
      await attempts.spend(rule, subject);
      spent.push([rule, subject]);
    }
  } catch (error) {
    if (error.code === 'TOO_MANY_ATTEMPTS') await refund();
    throw error;
  }
  return refund;
}

/** Never looks at the accounts, so neither the reply nor its timing tells whether one exists. */
async function mailCode(parts, { email, ip }) {
  const { db, limits, mailer } = parts;
  const refund = await spendTries(parts, {
    codesByNetwork: networkOf(ip),
    codesHourly: email,
    codesDaily: email,
  });

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await mailer.sendCode({ to: email, code, minutes: limits.codeSeconds / 60 });
  } catch (error) {
    // Tries made while mail is down must not lock anyone out once it is back.
    if (error.code === 'UNAVAILABLE') await refund();
    throw error;
  }
  // Saved last, so that a failed mail leaves the previous code working.
  await saveCode(db, fingerprintsOf(parts, email, code), limits.codeSeconds);
}

async function openSignIn(parts, tx, userId, method) {
  const signInId = await addSignIn(tx, { userId, method, idleSeconds: parts.limits.idleSignInSeconds });
  return { token: parts.secrets.tokenFor(signInId), user: await loadUser(parts, userId, tx) };
}

/** The first sign-in with a code makes the account. */
async function signInByCode(parts, { email, code, ip }) {
  const { attempts, db, limits } = parts;
  const fingerprints = fingerprintsOf(parts, email, code);
  if (!(await tryCode(db, fingerprints, limits.codeTries))) throw wrongCode();
  if (!(await findLogin(db, email))) await attempts.spend('newAccounts', networkOf(ip));

  const { emailFingerprint } = fingerprints;
  return db.transaction(async (tx) => {
    if (!(await removeCode(tx, emailFingerprint))) throw wrongCode();
    const userId = await ensureUser(tx, email);
    await inheritAllowance(tx, { userId, emailFingerprint });
    return openSignIn(parts, tx, userId, 'code');
  });
}

/** The login that this password opens, or null. The try is counted first, and given back if it was right. */
function tryPassword(parts, { email, password, ip }) {
  return parts.passwords.inTurn(async ({ matches }) => {
    const refund = await spendTries(parts, { wrongPasswords: email, wrongPasswordsByNetwork: networkOf(ip) });
    const login = await findLogin(parts.db, email);
    if (!(await matches(password, login?.passwordHash))) return null;
    await refund();
    return login;
  });
}

async function signInByPassword(parts, { email, password, ip }) {
  const login = await tryPassword(parts, { email, password, ip });
  if (!login) throw wrongPassword();
  return parts.db.transaction(async (tx) => {
    // The password may have been changed, to shut someone out, while this one was being compared.
    await lockUser(tx, login.id);
    if ((await findLogin(tx, email))?.passwordHash !== login.passwordHash) throw wrongPassword();
    return openSignIn(parts, tx, login.id, 'password');
  });
}

/** The sign-in and user that a bearer token stands for. */
async function recognise(parts, token) {
  const signInId = parts.secrets.signInIdOf(token);
  if (!signInId) throw signedOut();
  const row = await resumeSignIn(parts.db, signInId, parts.limits.idleSignInSeconds);
  return { signInId, user: describeUser(parts, row) };
}

const signOut = ({ db }, signInId) => endSignIn(db, signInId);

module.exports = { mailCode, signInByCode, signInByPassword, tryPassword, recognise, signOut };
