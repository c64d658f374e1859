// SQL for an eBay consent under way. A state and a ticket each work once.

async function startConsent(db, { userId, stateFingerprint, seconds }) {
  await db.query(
    `INSERT INTO ebay_consents (user_id, state_fingerprint, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (user_id) DO UPDATE
     SET state_fingerprint = $2, ticket_fingerprint = NULL, code = NULL, expires_at = EXCLUDED.expires_at`,
    [userId, stateFingerprint, seconds],
  );
}

/** The id of the user who began with this state, if anyone did. */
async function spendState(db, stateFingerprint) {
  const { rows } = await db.query(
    `UPDATE ebay_consents SET state_fingerprint = NULL
     WHERE state_fingerprint = $1 AND expires_at > now()
     RETURNING user_id`,
    [stateFingerprint],
  );
  return rows[0]?.user_id;
}

async function saveTicket(db, { userId, ticketFingerprint, code, seconds }) {
  await db.query(
    `UPDATE ebay_consents SET ticket_fingerprint = $2, code = $3, expires_at = now() + make_interval(secs => $4)
     WHERE user_id = $1`,
    [userId, ticketFingerprint, code, seconds],
  );
}

/** The encrypted authorization code, if the ticket is this user's. */
async function spendTicket(db, userId, ticketFingerprint) {
  const { rows } = await db.query(
    'DELETE FROM ebay_consents WHERE user_id = $1 AND ticket_fingerprint = $2 AND expires_at > now() RETURNING code',
    [userId, ticketFingerprint],
  );
  return rows[0]?.code;
}

module.exports = { startConsent, spendState, saveTicket, spendTicket };
