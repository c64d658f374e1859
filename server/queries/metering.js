// SQL for metered model calls. Each function runs in a transaction that holds the user's lock.
// Reservations go by statement_timestamp(), since now() dates from before the wait for that lock.

/** This request's stored answer, if any, today's counts, and the user's running calls. */
async function readUsage(tx, { userId, kind, id }) {
  const { rows } = await tx.query(
    `SELECT
       (SELECT answer FROM answers
        WHERE user_id = $1 AND kind = $2 AND request_id = $3 AND expires_at > now()) AS answer,
       COALESCE(max(calls), 0) AS calls,
       COALESCE(max(free_calls), 0) AS "freeCalls",
       ARRAY(SELECT json_build_object('kind', kind, 'id', request_id, 'isFree', is_free) FROM reservations
             WHERE user_id = $1 AND expires_at > statement_timestamp()) AS running
     FROM daily_usage WHERE user_id = $1 AND day = usage_day(now())`,
    [userId, kind, id],
  );
  return rows[0];
}

async function addReservation(tx, { userId, kind, id, isFree }, lifeMs) {
  const { rows } = await tx.query(
    `INSERT INTO reservations (user_id, kind, request_id, is_free, expires_at)
     VALUES ($1, $2, $3, $4, statement_timestamp() + $5 * interval '1 millisecond')
     RETURNING id AS "reservationId", day::text`,
    [userId, kind, id, isFree, lifeMs],
  );
  return rows[0];
}

/** False if the reservation had lapsed, so that its place may have gone to another call. */
async function removeReservation(tx, { reservationId }) {
  const { rowCount } = await tx.query(
    'DELETE FROM reservations WHERE id = $1 AND expires_at > statement_timestamp()',
    [reservationId],
  );
  return rowCount === 1;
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

async function returnToFreePool(tx, { day }) {
  await tx.query('UPDATE free_pool SET calls = calls - 1 WHERE day = $1', [day]);
}

async function addDailyUsage(tx, { userId, day }, { calls, freeCalls }) {
  await tx.query(
    `INSERT INTO daily_usage (user_id, day, calls, free_calls) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, day)
     DO UPDATE SET calls = daily_usage.calls + $3, free_calls = daily_usage.free_calls + $4`,
    [userId, day, calls, freeCalls],
  );
}

async function chargeFreeQuota(tx, { userId, kind }) {
  await tx.query(
    `UPDATE users SET free_checks_used = free_checks_used + ($2 = 'check')::int,
                      free_listings_used = free_listings_used + ($2 = 'listing')::int
     WHERE id = $1`,
    [userId, kind],
  );
}

/** The only answer that this can replace is one that has expired and is not yet swept. */
async function saveAnswer(tx, { userId, kind, id }, answer, seconds) {
  await tx.query(
    `INSERT INTO answers (user_id, kind, request_id, answer, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5))
     ON CONFLICT (user_id, request_id, kind) DO UPDATE SET answer = $4, expires_at = EXCLUDED.expires_at`,
    [userId, kind, id, JSON.stringify(answer), seconds],
  );
}

module.exports = {
  readUsage,
  addReservation,
  removeReservation,
  drawFromFreePool,
  returnToFreePool,
  addDailyUsage,
  chargeFreeQuota,
  saveAnswer,
};
