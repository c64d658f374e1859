// What a model call is charged: the free quota, the daily caps, and replaying an id.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { grantPro } = require('../queries/users');
const { meteredCall } = require('../workflows/metered-call');
const { assertRefused, tally } = require('./support/assertions');
const { atOnce, sendCheck } = require('./support/client');
const { APPRAISAL } = require('./support/fixtures');
const { eventually, startTestServer } = require('./support/harness');
const { beginCheck, checkBody } = require('./support/raw-request');
const { holdModel, NOTHING_USED, ONE_FREE_CHECK, setUsage, usageOf } = require('./support/usage');

const FREE_CALLS_PER_DAY = 1000;

let server;
before(
  async () => (server = await startTestServer({ env: { FREE_CALLS_PER_DAY: `${FREE_CALLS_PER_DAY}` } })),
);
beforeEach(() => server.vision.reset());
after(() => server.close());

const usage = (user) => usageOf(server.db, user.id);
const modelCalls = (count) => eventually(() => server.vision.callCount() === count);

test('the fourth free check is refused, while a finished id is answered again for nothing', async () => {
  const { api, user } = await server.signIn();
  const id = randomUUID();
  await atOnce(2, () => sendCheck(api));
  const last = await sendCheck(api, { id });
  assertRefused(await sendCheck(api), 'FREE_LIMIT');
  assert.deepEqual((await sendCheck(api, { id: id.toUpperCase() })).body, last.body);
  assert.equal(server.vision.callCount(), 3);
  assert.deepEqual(await usage(user), { freeChecks: 3, calls: 3, freeCalls: 3, running: 0 });
});

test('an id that is still running is IN_PROGRESS in either letter case', async () => {
  const { api, user } = await server.signIn();
  const id = randomUUID();
  const release = holdModel(server.vision);
  const first = sendCheck(api, { id });
  await modelCalls(1);
  assertRefused(await sendCheck(api, { id: id.toUpperCase() }), 'IN_PROGRESS');
  release();
  assert.equal((await first).status, 200);
  assert.deepEqual(await usage(user), ONE_FREE_CHECK);
});

test("an id belongs to its user, so another account never gets the first one's answer", async () => {
  const [first, second] = await atOnce(2, () => server.signIn());
  const id = randomUUID();
  await sendCheck(first.api, { id });
  server.vision.next({ answer: { ...APPRAISAL, itemName: 'Brass lamp' } });
  assert.equal((await sendCheck(second.api, { id })).body.data.itemName, 'Brass lamp');
});

test('an answer is replayed for seven days, and then the id starts afresh', async () => {
  const { api, user } = await server.signIn({ pro: true });
  const id = randomUUID();
  async function callsAfter(interval) {
    await server.db.query('UPDATE answers SET expires_at = expires_at - $2::interval WHERE user_id = $1', [
      user.id,
      interval,
    ]);
    assert.equal((await sendCheck(api, { id })).status, 200);
    return server.vision.callCount();
  }
  assert.deepEqual(
    [await callsAfter('0'), await callsAfter('167 hours'), await callsAfter('1 hour')],
    [1, 1, 2],
  );
});

test('checks and listings have separate free quotas and separate ids', async () => {
  const { api, user } = await server.signIn();
  const id = randomUUID();
  const { signal } = new AbortController();
  const write = (listingId) =>
    meteredCall(server.parts, { userId: user.id, kind: 'listing', id: listingId, signal }, () => ({
      title: 'Shirt',
    }));
  await sendCheck(api, { id });
  assert.deepEqual(await write(id), {
    title: 'Shirt',
    user: { ...user, freeChecksUsed: 1, freeListingsUsed: 1 },
  });
  await assert.rejects(write(randomUUID()), { code: 'FREE_LIMIT' });
  assert.equal((await sendCheck(api)).status, 200);
});

test('Pro uses no free checks, and they are all still there when Pro ends on a busy day', async () => {
  const { api, email, user } = await server.signIn({ pro: true });
  await setUsage(server.db, user.id, { calls: 100 });
  assert.deepEqual(tally(await atOnce(5, () => sendCheck(api))), { OK: 5 });
  await grantPro(server.db, email, 0);
  assert.deepEqual(tally(await atOnce(5, () => sendCheck(api))), { OK: 3, FREE_LIMIT: 2 });
});

const FAILURES = [
  ['a call the model refused', { step: { failure: 'unauthorized' } }, 'AI_FAILED', { freeCalls: 1 }],
  ['an unusable answer', { step: { failure: 'cutOff' } }, 'AI_FAILED', { calls: 1, freeCalls: 1 }],
  [
    'a photo of nothing',
    { step: { answer: { ...APPRAISAL, itemName: null } } },
    'NO_ITEM',
    { calls: 1, freeCalls: 1 },
  ],
  ['a file that is no photo', { photo: Buffer.from('text') }, 'BAD_PHOTO', {}],
];
for (const [name, { step, photo }, code, counts] of FAILURES) {
  test(`${name} uses no free check, and its id can be tried again`, async () => {
    const { api, user } = await server.signIn();
    const id = randomUUID();
    server.vision.next({ ...step });
    assertRefused(await sendCheck(api, { id, photo }), code);
    assert.deepEqual(await usage(user), { ...NOTHING_USED, ...counts });
    assert.equal((await sendCheck(api, { id })).body.data.user.freeChecksUsed, 1);
  });
}

test('hanging up abandons the model call, which counts toward the day but uses no free check', async () => {
  const { api, token, user } = await server.signIn();
  const id = randomUUID();
  server.vision.next({ failure: 'hang' });
  const { request } = beginCheck(server.url, token);
  request.end(await checkBody(id));
  await modelCalls(1);
  request.destroy();

  await eventually(async () => server.vision.requests[0].abandoned && (await usage(user)).running === 0);
  assert.deepEqual(await usage(user), { ...NOTHING_USED, calls: 1, freeCalls: 1 });
  assert.equal((await sendCheck(api, { id })).body.data.user.freeChecksUsed, 1);
  assert.doesNotMatch(server.logs.join('\n'), /SERVER_FAULT/);
});

test("call 300 is answered and call 301 is told to try tomorrow, whatever yesterday's count", async () => {
  const { api, user } = await server.signIn({ pro: true });
  await setUsage(server.db, user.id, { calls: 300, daysAgo: 1 });
  await setUsage(server.db, user.id, { calls: 299 });
  const id = randomUUID();
  assert.equal((await sendCheck(api, { id })).status, 200);
  assertRefused(await sendCheck(api), 'DAILY_LIMIT', /^Daily limit reached, try tomorrow$/);
  assert.equal((await sendCheck(api, { id })).status, 200);
});

test('the day turns at midnight US Pacific time, in winter and in summer', async () => {
  const moments = [
    '2027-01-15T07:59:59Z',
    '2027-01-15T08:00:00Z',
    '2027-07-15T06:59:59Z',
    '2027-07-15T07:00:00Z',
  ];
  const { rows } = await server.db.query('SELECT usage_day(unnest($1::timestamptz[]))::text AS day', [
    moments,
  ]);
  assert.deepEqual(
    rows.map((row) => row.day),
    ['2027-01-14', '2027-01-15', '2027-07-14', '2027-07-15'],
  );
});

test('a free account gets twenty calls a day, failed ones included', async () => {
  const { api } = await server.signIn();
  server.vision.set({ failure: 'unauthorized' });
  for (let call = 0; call < 20; call += 1) assertRefused(await sendCheck(api), 'AI_FAILED');
  assertRefused(await sendCheck(api), 'DAILY_LIMIT');
  assert.equal(server.vision.callCount(), 20);
});

test("the operator's ceiling holds free accounts together, but not Pro, and bad photos don't drain it", async (t) => {
  t.after(() => server.db.query('DELETE FROM free_pool'));
  const accounts = await atOnce(4, () => server.signIn());
  await sendCheck(accounts[0].api);
  await server.db.query('UPDATE free_pool SET calls = $1', [FREE_CALLS_PER_DAY - 2]);
  assertRefused(await sendCheck(accounts[0].api, { photo: Buffer.from('text') }), 'BAD_PHOTO');
  assert.deepEqual(tally(await atOnce(4, (index) => sendCheck(accounts[index].api))), {
    OK: 2,
    DAILY_LIMIT: 2,
  });
  for (const { user } of accounts) assert.equal((await usage(user)).running, 0);
  assert.equal((await sendCheck((await server.signIn({ pro: true })).api)).status, 200);
});

test('no database connection is held during a model call', async () => {
  const { api } = await server.signIn({ pro: true });
  const release = holdModel(server.vision);
  // Three times as many calls as the pool has connections.
  const checks = atOnce(30, () => sendCheck(api));
  await modelCalls(30);
  const busy = await server.db.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'flipwren' AND state <> 'idle' AND pid <> pg_backend_pid()`,
  );
  assert.equal(busy.rowCount, 0);
  release();
  assert.deepEqual(tally(await checks), { OK: 30 });
});

test('a call that outlives its reservation is not charged on top of the one that took its place', async () => {
  const { api, user } = await server.signIn();
  const id = randomUUID();
  const release = holdModel(server.vision);
  const late = sendCheck(api, { id });
  await modelCalls(1);
  await server.db.query('UPDATE reservations SET expires_at = now() WHERE user_id = $1', [user.id]);
  const retry = sendCheck(api, { id });
  await modelCalls(2);
  release();
  assertRefused(await late, 'UNAVAILABLE');
  assert.equal((await retry).status, 200);
  assert.deepEqual(await usage(user), ONE_FREE_CHECK);
});

test('work that is slow to start ends within its reservation, without asking the model', async () => {
  const { user } = await server.signIn();
  const parts = { ...server.parts, limits: { ...server.parts.limits, reservationMs: 5001 } };
  const call = { userId: user.id, kind: 'check', id: randomUUID(), signal: new AbortController().signal };
  const slowly = async (ask, stop) => {
    await eventually(() => stop.aborted);
    return ask({});
  };
  await assert.rejects(meteredCall(parts, call, slowly), { code: 'AI_TIMEOUT' });
  assert.equal(server.vision.callCount(), 0);
  assert.deepEqual(await usage(user), NOTHING_USED);
});
