// SQL for accounts and their Pro time.

const PRO_END = `GREATEST(
  users.pro_granted_until,
  (SELECT max(expires_at) FROM subscriptions WHERE user_id = users.id)
)`;

/** A user as replies show it. The password's hash is read only by `findLogin`. */
const USER_COLUMNS = `
  users.id,
  users.email,
  COALESCE(${PRO_END} > now(), false) AS "isPro",
  NULLIF(GREATEST(${PRO_END}, now()), now()) AS "proUntil",
  users.password_hash IS NOT NULL AS "hasPassword",
  users.free_checks_used AS "freeChecksUsed",
  users.free_listings_used AS "freeListingsUsed",
  EXISTS (SELECT FROM ebay_connections WHERE user_id = users.id AND refresh_token IS NOT NULL) AS "ebayConnected"`;

async function findUser(db, userId) {
  const { rows } = await db.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  return rows[0];
}

async function findLogin(db, email) {
  const { rows } = await db.query('SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1', [
    email,
  ]);
  return rows[0];
}

/** Makes this user's other transactions wait, in every process. False if the account is gone. */
async function lockUser(tx, userId) {
  const { rowCount } = await tx.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return rowCount === 1;
}

/** The id of the account with this address, which is made if there is none. */
async function ensureUser(tx, email) {
  const { rows } = await tx.query(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING id`,
    [email],
  );
  return rows[0].id;
}

async function savePasswordHash(db, userId, passwordHash) {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/** Gives the subscription to this user, taking it from whoever had it. */
async function saveSubscription(db, userId, { id, expiresAt }) {
  await db.query(
    `INSERT INTO subscriptions (receipt_id, user_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (receipt_id) DO UPDATE SET user_id = $2, expires_at = $3`,
    [id, userId, new Date(expiresAt)],
  );
}

/** Sets the operator's grant to end `days` from now. Gives the user, or undefined if there is none. */
async function grantPro(db, email, days) {
  const { rows } = await db.query(
    `UPDATE users SET pro_granted_until = now() + make_interval(days => $2) WHERE email = $1
     RETURNING ${USER_COLUMNS}`,
    [email, days],
  );
  return rows[0];
}

/** Every table that names a user cascades from this row. */
async function deleteUser(db, userId) {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}

module.exports = {
  USER_COLUMNS,
  findUser,
  findLogin,
  lockUser,
  ensureUser,
  savePasswordHash,
  saveSubscription,
  grantPro,
  deleteUser,
};
