// Reads and sets what an account has been charged, and holds the stand-in model back so that calls overlap.

/** `{ freeChecks, calls, freeCalls, running }`: the free quota used, today's counts and the live reservations. */
async function usageOf(db, userId) {
  const { rows } = await db.query(
    `SELECT free_checks_used AS "freeChecks", COALESCE(calls, 0) AS calls, COALESCE(free_calls, 0) AS "freeCalls",
            (SELECT count(*)::int FROM reservations WHERE user_id = $1 AND expires_at > now()) AS running
     FROM users LEFT JOIN daily_usage ON user_id = users.id AND day = usage_day(now()) WHERE users.id = $1`,
    [userId],
  );
  return rows[0];
}

const NOTHING_USED = { freeChecks: 0, calls: 0, freeCalls: 0, running: 0 };
const ONE_FREE_CHECK = { freeChecks: 1, calls: 1, freeCalls: 1, running: 0 };

function setUsage(db, userId, { calls = 0, freeCalls = 0, daysAgo = 0 }) {
  return db.query('INSERT INTO daily_usage VALUES ($1, usage_day(now()) - $2::int, $3, $4)', [
    userId,
    daysAgo,
    calls,
    freeCalls,
  ]);
}

/** Keeps the model from answering until the function that this returns is called. */
function holdModel(vision) {
  let release;
  vision.set({ until: new Promise((resolve) => (release = resolve)) });
  return release;
}

module.exports = { NOTHING_USED, ONE_FREE_CHECK, usageOf, setUsage, holdModel };
