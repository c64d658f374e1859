// SQL for metered model calls. Each function runs in a transaction that holds the user's lock.
// Reservations go by statement_timestamp(), since now() dates from before the wait for that lock.
const { USER_COLUMNS } = require('./users');

/** The user, this request's stored answer if it has one, and the usage: today's counts and the running calls. */
async function readStanding(tx, { userId, kind, id }) {
  const { rows } = await tx.query(
    `SELECT ${USER_COLUMNS},
       (SELECT answer FROM answers
        WHERE user_id = $1 AND kind = $2 AND request_id = $3 AND expires_at > now()) AS answer,
       COALESCE(calls, 0) AS calls,
       COALESCE(free_calls, 0) AS "freeCalls",
       ARRAY(SELECT json_build_object('kind', kind, 'id', request_id, 'isFree', is_free) FROM reservations
             WHERE user_id = $1 AND expires_at > statement_timestamp()) AS running
     FROM users LEFT JOIN daily_usage ON user_id = users.id AND day = usage_day(now())
     WHERE users.id = $1`,
    [userId, kind, id],
  );
  const { answer, calls, freeCalls, running, ...user } = rows[0];
  return { user, answer, usage: { calls, freeCalls, running } };
}

async function addReservation(tx, { userId, kind, id, isFree }, lifeMs) {
  const { rows } = await tx.query(
    `INSERT INTO reservations (user_id, kind, request_id, is_free, expires_at)
     VALUES ($1, $2, $3, $4, statement_timestamp() + $5 * interval '1 millisecond')
     RETURNING id`,
    [userId, kind, id, isFree, lifeMs],
  );
  return rows[0].id;
}

/** Takes one of today's calls from what all free accounts share. False when none is left. */
async function drawFromFreePool(tx, ceiling) {
  const { rowCount } = await tx.query(
    `INSERT INTO free_pool (day, calls) SELECT usage_day(now()), 1 WHERE $1 > 0
     ON CONFLICT (day) DO UPDATE SET calls = free_pool.calls + 1 WHERE free_pool.calls < $1`,
    [ceiling],
  );
  return rowCount === 1;
}

/**
 * Swaps a reservation for its charges and its answer, if any, and gives the user. One that has lapsed changes
 * nothing and gives undefined, since its place may have gone to another call.
 */
async function settleReservation(tx, reservationId, { charges, answer, answerSeconds }) {
  const { rows } = await tx.query(
    `WITH settled AS (
       DELETE FROM reservations WHERE id = $1 AND expires_at > statement_timestamp()
       RETURNING user_id, kind, request_id, day
     ), counted AS (
       INSERT INTO daily_usage (user_id, day, calls, free_calls) SELECT user_id, day, $2, $3 FROM settled
       ON CONFLICT (user_id, day)
       DO UPDATE SET calls = daily_usage.calls + $2, free_calls = daily_usage.free_calls + $3
     ), returned AS (
       UPDATE free_pool SET calls = calls - 1 FROM settled WHERE $4 AND free_pool.day = settled.day
     ), stored AS (
       INSERT INTO answers (user_id, kind, request_id, answer, expires_at)
       SELECT user_id, kind, request_id, $6::json, now() + make_interval(secs => $7) FROM settled
       WHERE $6 IS NOT NULL
       -- Only an answer that has expired and is not yet swept can be in the way.
       ON CONFLICT (user_id, request_id, kind) DO UPDATE SET answer = $6, expires_at = EXCLUDED.expires_at
     )
     UPDATE users SET free_checks_used = free_checks_used + ($5 AND kind = 'check')::int,
                      free_listings_used = free_listings_used + ($5 AND kind = 'listing')::int
     FROM settled WHERE users.id = settled.user_id
     RETURNING ${USER_COLUMNS}`,
    [
      reservationId,
      charges.calls,
      charges.freeCalls,
      charges.returnsToPool,
      charges.usesQuota,
      answer,
      answerSeconds,
    ],
  );
  return rows[0];
}

module.exports = { readStanding, addReservation, drawFromFreePool, settleReservation };
