// SQL for a user's eBay connection: its encrypted tokens and its set-up.

async function findConnection(db, userId) {
  const { rows } = await db.query(
    `SELECT username, setup, refresh_token AS "refreshToken",
            CASE WHEN access_expires_at > now() THEN access_token END AS "accessToken"
     FROM ebay_connections WHERE user_id = $1 AND refresh_token IS NOT NULL`,
    [userId],
  );
  return rows[0];
}

/** The same eBay account keeps its set-up and photos; another one starts afresh. */
async function saveConnection(tx, { userId, ebayUserId, username, refreshToken, accessToken, expiresAt }) {
  await tx.query('DELETE FROM ebay_connections WHERE user_id = $1 AND ebay_user_id <> $2', [
    userId,
    ebayUserId,
  ]);
  await tx.query(
    `INSERT INTO ebay_connections (user_id, ebay_user_id, username, refresh_token, access_token, access_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE
     SET username = $3, refresh_token = $4, access_token = $5, access_expires_at = $6, refreshing_until = NULL`,
    [userId, ebayUserId, username, refreshToken, accessToken, expiresAt],
  );
}

/** True for the one caller who may refresh now. `seenToken` keeps out a caller who missed a refresh just made. */
async function claimRefresh(db, { userId, seenToken, seconds }) {
  const { rowCount } = await db.query(
    `UPDATE ebay_connections SET refreshing_until = now() + make_interval(secs => $3)
     WHERE user_id = $1
       AND (refreshing_until IS NULL OR refreshing_until < now())
       AND (access_token IS NULL OR access_token = $2 OR access_expires_at <= now())`,
    [userId, seenToken, seconds],
  );
  return rowCount === 1;
}

/** Ends a refresh, with or without a new token. It changes nothing if the user has reconnected meanwhile. */
async function endRefresh(db, { userId, refreshToken, accessToken, expiresAt, isDead = false }) {
  await db.query(
    `UPDATE ebay_connections
     SET access_token = $3, access_expires_at = $4, refreshing_until = NULL,
         refresh_token = CASE WHEN $5 THEN NULL ELSE refresh_token END
     WHERE user_id = $1 AND refresh_token = $2`,
    [userId, refreshToken, accessToken, expiresAt, isDead],
  );
}

async function storeSetup(db, userId, setup) {
  await db.query('UPDATE ebay_connections SET setup = $2 WHERE user_id = $1', [userId, setup]);
}

/** Gives the encrypted refresh token that it held, if any. */
async function deleteConnection(db, userId) {
  const { rows } = await db.query('DELETE FROM ebay_connections WHERE user_id = $1 RETURNING refresh_token', [
    userId,
  ]);
  return rows[0]?.refresh_token;
}

async function deleteEbayUser(db, ebayUserId) {
  await db.query('DELETE FROM ebay_connections WHERE ebay_user_id = $1', [ebayUserId]);
}

module.exports = {
  findConnection,
  saveConnection,
  claimRefresh,
  endRefresh,
  storeSetup,
  deleteConnection,
  deleteEbayUser,
};
