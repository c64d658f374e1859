// Expired rows are removed by the running server, and live ones are left.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { saveSubscription } = require('../queries/users');
const { atOnce, newEmail, sendCheck } = require('./support/client');
const { eventually, startTestServer } = require('./support/harness');

const EXPIRE = "expires_at = now() - interval '1 second'";
const AGEING = {
  sign_in_codes: EXPIRE,
  sign_ins: EXPIRE,
  answers: EXPIRE,
  reservations: EXPIRE,
  subscriptions: EXPIRE,
  spent_allowances: EXPIRE,
  daily_usage: 'day = day - 2',
  free_pool: 'day = day - 2',
  attempts: 'expire = 0',
};

async function fillEveryTable(server) {
  const [stayer, leaver] = await atOnce(2, () => server.signIn());
  await Promise.all([sendCheck(stayer.api), sendCheck(leaver.api)]);
  await leaver.api.delete('/account');
  await server.api.post('/auth/code').send({ email: newEmail() });
  await saveSubscription(server.db, stayer.user.id, { id: 'yearly', expiresAt: '2999-01-01' });
  // One live reservation, and more lapsed ones than a batch holds.
  await server.db.query(
    `INSERT INTO reservations (user_id, kind, request_id, is_free, expires_at)
     SELECT $1, 'check', gen_random_uuid(), true, now() + hours * interval '1 hour'
     FROM generate_series(-6000, 1) AS hours`,
    [stayer.user.id],
  );
}

test('the sweeper removes what has expired, and only that', async (t) => {
  const server = await startTestServer({ limits: { sweepMs: 50 } });
  t.after(server.close);
  const rowsIn = async (table) => (await server.db.query(`SELECT FROM ${table}`)).rowCount;

  await fillEveryTable(server);
  await eventually(async () => (await rowsIn('reservations')) === 1);
  for (const [table, change] of Object.entries(AGEING)) {
    const { rowCount } = await server.db.query(`UPDATE ${table} SET ${change}`);
    assert.ok(rowCount > 0, `${table} lost its live rows`);
    await eventually(async () => (await rowsIn(table)) === 0);
  }
  assert.equal(await rowsIn('users'), 1);
});
