// SQL for publishing one item: the lock on its listing, its photos' addresses at eBay, and what is staged there.

/** The lock's id, or undefined while another request holds it. */
async function lockListing(db, { userId, itemId }, milliseconds) {
  const { rows } = await db.query(
    `INSERT INTO ebay_locks (user_id, item_id, expires_at) VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (user_id, item_id) DO UPDATE SET id = EXCLUDED.id, expires_at = EXCLUDED.expires_at
     WHERE ebay_locks.expires_at < now()
     RETURNING id`,
    [userId, itemId, milliseconds / 1000],
  );
  return rows[0]?.id;
}

async function isListingLocked(db, { userId, itemId }) {
  const { rowCount } = await db.query(
    'SELECT FROM ebay_locks WHERE user_id = $1 AND item_id = $2 AND expires_at > now()',
    [userId, itemId],
  );
  return rowCount === 1;
}

async function unlockListing(db, lockId) {
  await db.query('DELETE FROM ebay_locks WHERE id = $1', [lockId]);
}

/** A Map from a photo's name to its address. */
async function findPhotoUrls(db, { userId, itemId }) {
  const { rows } = await db.query(
    'SELECT name, url FROM ebay_photos WHERE user_id = $1 AND item_id = $2 AND expires_at > now()',
    [userId, itemId],
  );
  return new Map(rows.map(({ name, url }) => [name, url]));
}

/** Saves nothing if the user disconnected during the upload. */
async function savePhotoUrl(db, { userId, itemId, name, url, expiresAt }) {
  await db.query(
    `INSERT INTO ebay_photos (user_id, item_id, name, url, expires_at)
     SELECT user_id, $2, $3, $4, $5 FROM ebay_connections WHERE user_id = $1 FOR KEY SHARE
     ON CONFLICT (user_id, item_id, name) DO UPDATE SET url = $4, expires_at = $5`,
    [userId, itemId, name, url, expiresAt],
  );
}

async function forgetPhotoUrls(db, { userId, itemId }) {
  await db.query('DELETE FROM ebay_photos WHERE user_id = $1 AND item_id = $2', [userId, itemId]);
}

async function noteStaged(db, { userId, itemId }, fingerprint) {
  await db.query(
    `INSERT INTO ebay_staged (user_id, item_id, fingerprint)
     SELECT user_id, $2, $3 FROM ebay_connections WHERE user_id = $1 FOR KEY SHARE`,
    [userId, itemId, fingerprint],
  );
}

/** Reading the note removes it, so that it can't outlive a write that fails halfway. */
async function takeStaged(db, { userId, itemId }) {
  const { rows } = await db.query(
    `DELETE FROM ebay_staged WHERE user_id = $1 AND item_id = $2
     RETURNING CASE WHEN expires_at > now() THEN fingerprint END AS fingerprint`,
    [userId, itemId],
  );
  return rows[0]?.fingerprint;
}

module.exports = {
  noteStaged,
  takeStaged,
  lockListing,
  isListingLocked,
  unlockListing,
  findPhotoUrls,
  savePhotoUrl,
  forgetPhotoUrls,
};
