// The release entry as real processes: several on one database, killed, stopped and badly set up.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { openDatabase } = require('../config/database');
const { assertRefused, tally } = require('./support/assertions');
const { agentFor, atOnce, newEmail, sendCheck, signIn } = require('./support/client');
const { eventually, startSurroundings } = require('./support/harness');
const { beginCheck, checkBody } = require('./support/raw-request');
const { startProcess } = require('./support/release-process');
const { holdModel, ONE_FREE_CHECK, setUsage, usageOf } = require('./support/usage');

const started = [];
let around;
let db;
let pair;

async function start(env) {
  const running = await startProcess({ ...around.env, ...env });
  started.push(running);
  return running;
}

before(async () => {
  around = await startSurroundings();
  db = openDatabase(around.database.url, console);
  // Both find an empty database, and must take turns at migrating it.
  pair = await atOnce(2, () => start());
});
beforeEach(() => around.vision.reset());
after(async () => {
  await Promise.all([...started.map((running) => running.stop()), db.close()]);
  await around.close();
});

/** A new account, with `on(index)` giving its agent for one process of the pair or the other. */
async function newAccount(options) {
  const account = await signIn({ url: pair[0].url, inbox: around.inbox, db }, options);
  return { ...account, on: (index) => agentFor(pair[index % 2].url, account.token) };
}

test('twenty checks at once from a new free account give three answers and three model calls', async () => {
  const { on, user } = await newAccount();
  around.vision.set({ delayMs: 100 });
  assert.deepEqual(tally(await atOnce(20, (index) => sendCheck(on(index)))), { OK: 3, FREE_LIMIT: 17 });
  assert.equal(around.vision.callCount(), 3);
  assert.equal((await usageOf(db, user.id)).freeChecks, 3);
});

test('one id sent twenty times at once makes one model call and one charge', async () => {
  const { on, user } = await newAccount();
  const id = randomUUID();
  const { OK, IN_PROGRESS = 0 } = tally(await atOnce(20, (index) => sendCheck(on(index), { id })));
  assert.deepEqual([OK + IN_PROGRESS, around.vision.callCount()], [20, 1]);
  assert.deepEqual(await usageOf(db, user.id), ONE_FREE_CHECK);
});

test('a burst stops at exactly the 300th call of the day', async () => {
  const { on, user } = await newAccount({ pro: true });
  await setUsage(db, user.id, { calls: 293 });
  assert.deepEqual(tally(await atOnce(20, (index) => sendCheck(on(index)))), { OK: 7, DAILY_LIMIT: 13 });
  assert.equal((await usageOf(db, user.id)).calls, 300);
});

test('the processes share the limit on sign-in codes', async () => {
  const { on } = await newAccount();
  const email = newEmail();
  const replies = await atOnce(8, (index) => on(index).post('/auth/code').send({ email }));
  assert.deepEqual(tally(replies), { OK: 5, TOO_MANY_ATTEMPTS: 3 });
});

test('the release accepts no receipt', async () => {
  const { api } = await newAccount();
  const receipt = JSON.stringify({ id: 'local', expiresAt: '2099-01-01T00:00:00Z' });
  assertRefused(await api.post('/account/subscription').send({ receipt }), 'INVALID_INPUT');
});

test('a check whose process is killed lapses within 40 seconds, and its retry is charged once', async () => {
  const [{ api, token, user }, doomed] = await Promise.all([newAccount(), start()]);
  const id = randomUUID();
  around.vision.next({ failure: 'hang' });
  const lost = assert.rejects(sendCheck(agentFor(doomed.url, token), { id }));
  await eventually(() => around.vision.callCount() === 1);
  await doomed.stop('SIGKILL');
  await lost;

  assertRefused(await sendCheck(api, { id }), 'IN_PROGRESS');
  await db.query("UPDATE reservations SET expires_at = expires_at - interval '36 seconds'");
  assert.equal((await sendCheck(api, { id })).status, 200);
  assert.deepEqual(await usageOf(db, user.id), ONE_FREE_CHECK);
});

test('SIGTERM takes no new call, lets one in flight finish, and then exits cleanly', async () => {
  const [{ token, user }, leaving] = await Promise.all([newAccount(), start()]);
  const release = holdModel(around.vision);
  const { request, reply } = beginCheck(leaving.url, token);
  request.end(await checkBody());
  await eventually(() => around.vision.callCount() === 1);

  const exitCode = leaving.stop('SIGTERM');
  await eventually(() =>
    agentFor(leaving.url, token)
      .get('/health')
      .then(
        () => false,
        () => true,
      ),
  );
  release();
  assert.deepEqual([(await reply).status, await exitCode], [200, 0]);
  assert.deepEqual(await usageOf(db, user.id), ONE_FREE_CHECK);
});

test('it refuses to start without its settings, its database or its port, and says which', async () => {
  const refusals = [
    [{ JWT_SECRET: '', VISION_URL: 'localhost:8080' }, /JWT_SECRET is missing.*VISION_URL must be/s],
    [
      { DATABASE_URL: around.database.url.replace(around.database.name, 'flipwren_none') },
      /DATABASE_URL.*does not exist/,
    ],
    [{ PORT: new URL(pair[0].url).port }, /already in use/],
  ];
  await Promise.all(refusals.map(([env, message]) => assert.rejects(start(env), { exitCode: 1, message })));
});
