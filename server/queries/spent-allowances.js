// SQL that carries what an account had used across its deletion, to the next account with that address.

/** Calls still running count toward the day, since the model has been asked. An unused account leaves nothing. */
async function rememberAllowance(tx, { userId, emailFingerprint, seconds }) {
  await tx.query(
    `INSERT INTO spent_allowances
       (email_fingerprint, free_checks_used, free_listings_used, day, calls, free_calls, expires_at)
     SELECT $2, free_checks_used, free_listings_used, usage_day(now()), today.calls, today.free_calls,
            now() + make_interval(secs => $3)
     FROM users, (
       SELECT COALESCE(sum(calls), 0) AS calls, COALESCE(sum(free_calls), 0) AS free_calls FROM (
         SELECT calls, free_calls FROM daily_usage WHERE user_id = $1 AND day = usage_day(now())
         UNION ALL
         SELECT 1, is_free::int FROM reservations WHERE user_id = $1 AND expires_at > now()
       ) AS counted
     ) AS today
     WHERE id = $1 AND free_checks_used + free_listings_used + today.calls + today.free_calls > 0`,
    [userId, emailFingerprint, seconds],
  );
}

async function inheritAllowance(tx, { userId, emailFingerprint }) {
  await tx.query(
    `WITH removed AS (
       DELETE FROM spent_allowances WHERE email_fingerprint = $2 RETURNING *
     ), spent AS (
       SELECT * FROM removed WHERE expires_at > now()
     ), counted AS (
       INSERT INTO daily_usage (user_id, day, calls, free_calls) SELECT $1, day, calls, free_calls FROM spent
     )
     UPDATE users SET free_checks_used = spent.free_checks_used, free_listings_used = spent.free_listings_used
     FROM spent WHERE id = $1`,
    [userId, emailFingerprint],
  );
}

module.exports = { rememberAllowance, inheritAllowance };
