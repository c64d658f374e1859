// SQL for mailed sign-in codes. An address has one at a time, and both are stored only as fingerprints.

async function saveCode(db, { emailFingerprint, codeFingerprint }, seconds) {
  await db.query(
    `INSERT INTO sign_in_codes (email_fingerprint, code_fingerprint, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (email_fingerprint)
     DO UPDATE SET code_fingerprint = $2, tries = 0, expires_at = EXCLUDED.expires_at`,
    [emailFingerprint, codeFingerprint, seconds],
  );
}

/** Counts a try and says whether it was right, in one step, so that guesses sent together get no extra. */
async function tryCode(db, { emailFingerprint, codeFingerprint }, maxTries) {
  const { rows } = await db.query(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email_fingerprint = $1 AND tries < $3 AND expires_at > now()
     RETURNING code_fingerprint = $2 AS "isRight"`,
    [emailFingerprint, codeFingerprint, maxTries],
  );
  return rows[0]?.isRight ?? false;
}

/** False if the address had no code, as when another request has just used it. */
async function removeCode(db, emailFingerprint) {
  const { rowCount } = await db.query('DELETE FROM sign_in_codes WHERE email_fingerprint = $1', [
    emailFingerprint,
  ]);
  return rowCount === 1;
}

module.exports = { saveCode, tryCode, removeCode };
