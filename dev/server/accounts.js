// Accounts set up straight in the database, for the test logins, the dev controls and the browser tests.
const { randomUUID } = require('node:crypto');
const { DAILY_CALLS } = require('@flipwren/common/limits');
const { addSignIn } = require('../../server/queries/sign-ins');
const { ensureUser, grantPro, savePasswordHash } = require('../../server/queries/users');
const { loadUser } = require('../../server/workflows/users');
const { TEST_LOGINS } = require('../test-logins');

const PRO_DAYS = 365;

function createAccounts(parts) {
  const { db, limits, passwords, secrets } = parts;

  async function ensure({ email = `${randomUUID().slice(0, 8)}@example.com`, password, pro }) {
    const userId = await ensureUser(db, email);
    if (pro) await grantPro(db, email, PRO_DAYS);
    if (password) await savePasswordHash(db, userId, await passwords.inTurn(({ hash }) => hash(password)));
    return userId;
  }

  return {
    ensureTestLogins: () =>
      Promise.all(TEST_LOGINS.map((login) => ensure({ ...login, pro: login.plan === 'Pro' }))),

    /** An account that has just signed in by code: `{ token, user }`. */
    async signUp({ freeChecksUsed = 0, freeListingsUsed = 0, ...login } = {}) {
      const userId = await ensure(login);
      await db.query('UPDATE users SET free_checks_used = $2, free_listings_used = $3 WHERE id = $1', [
        userId,
        freeChecksUsed,
        freeListingsUsed,
      ]);
      const signInId = await addSignIn(db, { userId, method: 'code', idleSeconds: limits.idleSignInSeconds });
      return { token: secrets.tokenFor(signInId), user: await loadUser(parts, userId) };
    },

    /** Uses up today's model calls for one account, or for all of them. */
    reachDailyLimit: (userId = null) =>
      db.query(
        `INSERT INTO daily_usage (user_id, day, calls, free_calls)
         SELECT id, usage_day(now()), $2, 0 FROM users WHERE id = COALESCE($1, id)
         ON CONFLICT (user_id, day) DO UPDATE SET calls = $2`,
        [userId, DAILY_CALLS],
      ),

    clearDailyLimits: () => db.query('TRUNCATE daily_usage, free_pool, attempts'),
    refillFreeQuota: () => db.query('UPDATE users SET free_checks_used = 0, free_listings_used = 0'),
  };
}

module.exports = { createAccounts };
