// When the database, the model or mail fails, nobody is signed out or charged twice, and the server recovers unaided.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { administer } = require('../../dev/server/database');
const { startMailInbox } = require('../../dev/server/mail-inbox');
const { lockUser } = require('../queries/users');
const { assertRefused } = require('./support/assertions');
const { newEmail, sendCheck, signIn } = require('./support/client');
const { eventually, startTestServer } = require('./support/harness');
const { holdModel, NOTHING_USED, ONE_FREE_CHECK, usageOf } = require('./support/usage');

let server;
before(async () => (server = await startTestServer()));
beforeEach(() => server.vision.reset());
after(() => server.close());

const fromOutside = (statement) => administer(server.database.url, statement);
const allowConnections = (allowed) =>
  fromOutside(`ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS ${allowed}`);
const cutConnections = () =>
  fromOutside(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = '${server.database.name}' AND application_name = 'flipwren'`,
  );
const healthy = () => eventually(async () => (await server.api.get('/health')).status === 200);

/** A free account whose check has reached the model, which answers when `release` is called. */
async function midCheck() {
  const { api, user } = await server.signIn();
  const id = randomUUID();
  const release = holdModel(server.vision);
  const reply = sendCheck(api, { id });
  await eventually(() => server.vision.callCount() === 1);
  return { api, user, id, release, reply };
}

test('a check survives its connections being cut while the model works', async () => {
  const { user, release, reply } = await midCheck();
  await cutConnections();
  release();
  assert.equal((await reply).status, 200);
  assert.deepEqual(await usageOf(server.db, user.id), ONE_FREE_CHECK);
});

test('a connection cut inside a transaction is UNAVAILABLE and charges nothing', async () => {
  const { api, user } = await server.signIn();
  const id = randomUUID();
  await server.db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const waiting = sendCheck(api, { id });
    const cutWaiter = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                       WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await eventually(async () => (await server.db.query(cutWaiter)).rowCount);
    assertRefused(await waiting, 'UNAVAILABLE');
  });
  assert.equal((await sendCheck(api, { id })).status, 200);
  assert.deepEqual(await usageOf(server.db, user.id), ONE_FREE_CHECK);
});

test('while the database is down every route says UNAVAILABLE, and afterwards the check is charged once', async (t) => {
  t.after(() => allowConnections(true));
  const { api, user, id, release, reply } = await midCheck();
  await allowConnections(false);
  await cutConnections();
  release();
  const refusals = await Promise.all([
    reply,
    sendCheck(api),
    api.get('/health'),
    api.get('/account'),
    api.delete('/account'),
    api.post('/auth/code').send({ email: user.email }),
    api.post('/auth/login').send({ email: user.email, password: 'any password' }),
  ]);
  for (const refusal of refusals) assertRefused(refusal, 'UNAVAILABLE');

  await allowConnections(true);
  await healthy();
  await server.db.query('UPDATE reservations SET expires_at = now()');
  assert.equal((await sendCheck(api, { id })).status, 200);
  assert.deepEqual(await usageOf(server.db, user.id), ONE_FREE_CHECK);
});

test('a model that hangs is AI_TIMEOUT and uses no free check', async (t) => {
  const hasty = await startTestServer({ limits: { modelCallMs: 2000 } });
  t.after(hasty.close);
  const { api, user } = await hasty.signIn();
  const id = randomUUID();
  hasty.vision.next({ failure: 'hang' });
  assertRefused(await sendCheck(api, { id }), 'AI_TIMEOUT');
  assert.deepEqual(await usageOf(hasty.db, user.id), { ...NOTHING_USED, freeCalls: 1 });
  await eventually(() => hasty.vision.requests[0].abandoned);
  assert.equal((await sendCheck(api, { id })).body.data.user.freeChecksUsed, 1);
});

test('while the mail server is gone checks go on, and codes flow again when it returns', async (t) => {
  const mailless = await startTestServer();
  t.after(mailless.close);
  const { api } = await mailless.signIn();
  await mailless.inbox.close();
  assertRefused(await api.post('/auth/code').send({ email: newEmail() }), 'UNAVAILABLE', /couldn't be sent/);
  assert.equal((await sendCheck(api)).status, 200);

  const inbox = await startMailInbox({ port: Number(new URL(mailless.inbox.url).port) });
  t.after(inbox.close);
  assert.ok((await signIn({ ...mailless, inbox })).token);
});
