// Pro by receipt and by the operator's grant, and deleting an account.
const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { promisify } = require('node:util');
const { assertRefused, tablesHolding } = require('./support/assertions');
const { atOnce, newEmail, sendCheck } = require('./support/client');
const { eventually, startTestServer } = require('./support/harness');
const { holdModel, NOTHING_USED, setUsage, usageOf } = require('./support/usage');

const DAY_MS = 86_400_000;
const purchases = new Map();

let server;
before(async () => {
  const receipts = { verify: async (receipt) => purchases.get(receipt) ?? null };
  server = await startTestServer({ parts: { receipts } });
});
beforeEach(() => server.vision.reset());
after(() => server.close());

function receiptFor({ id = randomUUID(), days = 30 } = {}) {
  const receipt = randomUUID();
  purchases.set(receipt, { id, expiresAt: new Date(Date.now() + days * DAY_MS).toISOString() });
  return receipt;
}

const claim = ({ api }, receipt) => api.post('/account/subscription').send({ receipt });
const userOf = async ({ api }) => (await api.get('/account').expect(200)).body.data.user;
const grantPro = (...args) =>
  promisify(execFile)(process.execPath, [require.resolve('../scripts/grant-pro'), ...args], {
    env: { ...process.env, DATABASE_URL: server.database.url },
  });

test('a checked receipt gives Pro until it expires, and a renewal extends it', async () => {
  const account = await server.signIn();
  const id = randomUUID();
  assert.equal((await claim(account, receiptFor({ id, days: -1 }))).body.data.user.isPro, false);
  const renewal = receiptFor({ id });
  const { user } = (await claim(account, renewal)).body.data;
  assert.deepEqual([user.isPro, user.proUntil], [true, purchases.get(renewal).expiresAt]);

  await server.db.query('UPDATE subscriptions SET expires_at = now() WHERE user_id = $1', [user.id]);
  assert.deepEqual(await userOf(account), { ...user, isPro: false, proUntil: null });
});

test("the app's own word gives no Pro", async () => {
  const account = await server.signIn();
  assertRefused(await claim(account, 'made up'), 'INVALID_INPUT');
  assertRefused(await claim(account, { isPro: true }), 'INVALID_INPUT');
  assert.equal((await sendCheck(account.api, { isPro: true })).body.data.user.isPro, false);
});

test('one receipt serves one account at a time', async () => {
  const [first, second] = await atOnce(2, () => server.signIn());
  const receipt = receiptFor();
  await claim(first, receipt).expect(200);
  await claim(second, receipt).expect(200);
  assert.deepEqual([(await userOf(first)).isPro, (await userOf(second)).isPro], [false, true]);
});

test('grant-pro gives Pro for some days, an expired receipt leaves it alone, and 0 days ends it', async () => {
  const account = await server.signIn();
  assert.match((await grantPro(account.email.toUpperCase(), '7')).stdout, /has Pro until/);
  const { user } = (await claim(account, receiptFor({ days: -1 }))).body.data;
  assert.equal(Math.round((Date.parse(user.proUntil) - Date.now()) / DAY_MS), 7);
  assert.match((await grantPro(account.email, '0')).stdout, /does not have Pro/);
  assert.equal((await userOf(account)).isPro, false);
});

test('grant-pro explains an unknown address and a bad number of days', async () => {
  await Promise.all([
    assert.rejects(grantPro(newEmail(), '7'), { code: 1, stderr: /No account has the address/ }),
    assert.rejects(grantPro(newEmail(), '-1'), { code: 1, stderr: /Usage/ }),
  ]);
});

test("deleting an account removes every row that names it, and none of another's", async () => {
  const [leaver, stayer] = await atOnce(2, () => server.signIn());
  for (const account of [leaver, stayer]) {
    await sendCheck(account.api);
    await claim(account, receiptFor());
  }
  await leaver.api.delete('/account').expect(200);

  assertRefused(await leaver.api.get('/account'), 'SIGNED_OUT');
  assert.deepEqual(await tablesHolding(server.db, leaver.user.id), []);
  assert.deepEqual(await tablesHolding(server.db, leaver.email), []);
  assert.deepEqual(await tablesHolding(server.db, stayer.user.id), [
    'answers',
    'daily_usage',
    'sign_ins',
    'subscriptions',
    'users',
  ]);
});

test('an account deleted during a check leaves no answer behind, and the call still counts', async () => {
  const { api, email, user } = await server.signIn();
  const release = holdModel(server.vision);
  const check = sendCheck(api);
  await eventually(() => server.vision.callCount() === 1);
  await api.delete('/account').expect(200);
  release();
  assertRefused(await check, 'SIGNED_OUT');
  assert.deepEqual(await tablesHolding(server.db, user.id), []);
  const remade = await server.signIn({ email });
  assert.deepEqual(await usageOf(server.db, remade.user.id), { ...NOTHING_USED, calls: 1, freeCalls: 1 });
});

test('making a deleted account again resets no free checks for thirty days', async () => {
  let account = await server.signIn();
  const { email } = account;
  await atOnce(3, () => sendCheck(account.api));
  for (let round = 0; round < 2; round += 1) {
    await account.api.delete('/account').expect(200);
    account = await server.signIn({ email });
    assertRefused(await sendCheck(account.api), 'FREE_LIMIT');
  }
  await account.api.delete('/account').expect(200);
  await server.db.query("UPDATE spent_allowances SET expires_at = expires_at - interval '720 hours'");
  assert.equal((await server.signIn({ email })).user.freeChecksUsed, 0);
});

test("making a deleted account again does not reset the day's calls", async () => {
  const { api, email, user } = await server.signIn({ pro: true });
  await setUsage(server.db, user.id, { calls: 300 });
  await api.delete('/account').expect(200);
  assertRefused(await sendCheck((await server.signIn({ email, pro: true })).api), 'DAILY_LIMIT');
});
