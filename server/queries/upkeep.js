// SQL that keeps the database itself in order: the health probe and the removal of expired rows.
const BATCH_ROWS = 5000;
const EXPIRED = 'expires_at < now()';
// Yesterday stays, for calls that began before midnight.
const PAST_DAY = 'day < usage_day(now()) - 1';

const STALE_ROWS = {
  sign_in_codes: EXPIRED,
  sign_ins: EXPIRED,
  subscriptions: EXPIRED,
  reservations: EXPIRED,
  answers: EXPIRED,
  spent_allowances: EXPIRED,
  ebay_consents: EXPIRED,
  ebay_photos: EXPIRED,
  ebay_staged: EXPIRED,
  ebay_locks: EXPIRED,
  ebay_taxonomy: EXPIRED,
  daily_usage: PAST_DAY,
  free_pool: PAST_DAY,
  attempts: 'expire < extract(epoch FROM now()) * 1000',
};

async function ping(db) {
  await db.query('SELECT 1');
}

/** Deletes a batch from each table, passing over rows that are in use. True if more may remain. */
async function deleteStaleBatch(db) {
  let hasMore = false;
  for (const [table, isStale] of Object.entries(STALE_ROWS)) {
    const { rowCount } = await db.query(
      `DELETE FROM ${table}
       WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${table} WHERE ${isStale} LIMIT $1 FOR UPDATE SKIP LOCKED))`,
      [BATCH_ROWS],
    );
    hasMore ||= rowCount === BATCH_ROWS;
  }
  return hasMore;
}

module.exports = { ping, deleteStaleBatch };
