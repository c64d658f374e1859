// SQL for sign-ins: the rows that bearer tokens name.
const { USER_COLUMNS } = require('./users');

async function addSignIn(db, { userId, method, idleSeconds }) {
  const { rows } = await db.query(
    `INSERT INTO sign_ins (user_id, method, expires_at) VALUES ($1, $2, now() + make_interval(secs => $3))
     RETURNING id`,
    [userId, method, idleSeconds],
  );
  return rows[0].id;
}

/** The user of a live sign-in. Using it puts off its expiry, with one write a day at most. */
async function resumeSignIn(db, signInId, idleSeconds) {
  const { rows } = await db.query(
    `WITH renewed AS (
       UPDATE sign_ins SET expires_at = now() + make_interval(secs => $2)
       WHERE id = $1 AND expires_at > now() AND expires_at < now() + make_interval(days => -1, secs => $2)
     )
     SELECT ${USER_COLUMNS} FROM sign_ins JOIN users ON users.id = sign_ins.user_id
     WHERE sign_ins.id = $1 AND sign_ins.expires_at > now()`,
    [signInId, idleSeconds],
  );
  return rows[0];
}

/** `{ method, ageSeconds }`, or undefined once the sign-in has ended. */
async function findSignIn(db, signInId) {
  const { rows } = await db.query(
    'SELECT method, extract(epoch FROM now() - created_at)::float AS "ageSeconds" FROM sign_ins WHERE id = $1',
    [signInId],
  );
  return rows[0];
}

async function endSignIn(db, signInId) {
  await db.query('DELETE FROM sign_ins WHERE id = $1', [signInId]);
}

async function endOtherSignIns(db, userId, keptSignInId) {
  await db.query('DELETE FROM sign_ins WHERE user_id = $1 AND id <> $2', [userId, keptSignInId]);
}

module.exports = { addSignIn, resumeSignIn, findSignIn, endSignIn, endOtherSignIns };
