// Signing in by mailed code, its limits, and the life of a token.
const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');
const jwt = require('jsonwebtoken');
const { assertRefused, tablesHolding, tally } = require('./support/assertions');
const { agentFor, atOnce, fromNewNetwork, newEmail } = require('./support/client');
const { startTestServer } = require('./support/harness');

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const askCode = (email, network = fromNewNetwork()) =>
  server.api.post('/auth/code').set(network).send({ email });
const logIn = (body, network = fromNewNetwork()) => server.api.post('/auth/login').set(network).send(body);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailed(email = newEmail()) {
  await askCode(email).expect(200);
  return { email, code: server.inbox.codeFor(email) };
}

test('the first sign-in with a code makes a free account', async () => {
  const { email, code } = await mailed();
  const { token, user } = (await logIn({ email, code }).expect(200)).body.data;
  assert.deepEqual(user, {
    id: user.id,
    email,
    isPro: false,
    proUntil: null,
    hasPassword: false,
    freeChecksUsed: 0,
    freeListingsUsed: 0,
    ebayConnected: false,
    ebayAvailable: false,
  });
  await agentFor(server.url, token).get('/account').expect(200, { success: true, data: { user } });
});

test('letter case, surrounding spaces and a spaced-out code reach the same account', async () => {
  const { email, user } = await server.signIn();
  await askCode(` ${email.toUpperCase()}\n`).expect(200);
  const code = server.inbox.codeFor(email).replace(/^.../, '$& ');
  const reply = await logIn({ email: `${email.toUpperCase()} `, code });
  assert.equal(reply.body.data.user.id, user.id);
});

test('asking for a code answers alike whether or not the account exists', async () => {
  const { email } = await server.signIn();
  const [known, unknown] = await Promise.all([askCode(email), askCode(newEmail())]);
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('an address that could add a recipient or a header is refused, and nothing is mailed', async () => {
  const mailCount = server.inbox.messages.length;
  for (const email of [
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    ['a@example.com'],
    '',
    undefined,
  ]) {
    const reply = await askCode(email);
    assertRefused(reply, 'INVALID_INPUT');
    assert.match(reply.body.fields.email, /e-mail address/);
  }
  assert.equal(server.inbox.messages.length, mailCount);
});

test('a login takes a password or a code, not both and not neither', async () => {
  const { email, code } = await mailed();
  assertRefused(await logIn({ email }), 'INVALID_INPUT');
  assertRefused(await logIn({ email, code, password: 'long enough' }), 'INVALID_INPUT');
  assertRefused(await logIn({ email, code: '12345' }), 'INVALID_INPUT', /six digits/);
});

test('a code works once, even when sent several times together', async () => {
  const login = await mailed();
  assert.deepEqual(tally(await atOnce(4, () => logIn(login))), { OK: 1, BAD_LOGIN: 3 });
});

test('a code works only for its own address, and neither is stored as it is', async () => {
  const { email, code } = await mailed();
  assertRefused(await logIn({ email: newEmail(), code }), 'BAD_LOGIN');
  assert.deepEqual(await tablesHolding(server.db, email), []);
  const { rows } = await server.db.query('SELECT email_fingerprint, code_fingerprint FROM sign_in_codes');
  assert.ok(!JSON.stringify(rows).includes(code));
});

test('the fifth try can be right and the sixth cannot, until a new code is sent', async () => {
  const [patient, locked] = await atOnce(2, () => mailed());
  await atOnce(4, () => logIn({ ...patient, code: otherThan(patient.code) }));
  await atOnce(5, () => logIn({ ...locked, code: otherThan(locked.code) }));
  await logIn(patient).expect(200);
  assertRefused(await logIn(locked), 'BAD_LOGIN');
  await logIn(await mailed(locked.email)).expect(200);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = await atOnce(2, () => mailed());
  const age = (interval) =>
    server.db.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [interval]);
  await age('9 minutes');
  await logIn(early).expect(200);
  await age('1 minute');
  assertRefused(await logIn(late), 'BAD_LOGIN');
});

test('an address gets five codes an hour and twenty a day', async () => {
  const email = newEmail();
  for (let hour = 0; hour < 4; hour += 1) {
    assert.deepEqual(tally(await atOnce(7, () => askCode(email))), { OK: 5, TOO_MANY_ATTEMPTS: 2 });
    await server.db.query('UPDATE attempts SET expire = expire - 3600000');
  }
  assertRefused(await askCode(email), 'TOO_MANY_ATTEMPTS', /20 hours/);
  assert.equal(server.inbox.messages.filter((message) => message.to === email).length, 20);
});

test('a network gets a hundred codes an hour', async () => {
  const network = fromNewNetwork();
  for (let batch = 0; batch < 4; batch += 1) await atOnce(25, () => askCode(newEmail(), network).expect(200));
  assertRefused(await askCode(newEmail(), network), 'TOO_MANY_ATTEMPTS', /network/);
  await askCode(newEmail()).expect(200);
});

test('a network makes twenty accounts a day, and existing accounts still sign in from it', async () => {
  const network = fromNewNetwork();
  const logins = await atOnce(22, () => mailed());
  const replies = await atOnce(22, (index) => logIn(logins[index], network));
  assert.deepEqual(tally(replies), { OK: 20, TOO_MANY_ATTEMPTS: 2 });
  const { email } = await server.signIn();
  await logIn(await mailed(email), network).expect(200);
});

test('signing out ends that token at once, and no other', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });
  await phone.api.post('/auth/logout').expect(200);
  assertRefused(await phone.api.get('/account'), 'SIGNED_OUT');
  await tablet.api.get('/account').expect(200);
});

test('a token that this server did not sign is refused', async () => {
  const claims = jwt.decode((await server.signIn()).token);
  const strangers = [
    'nonsense',
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
  ];
  for (const token of strangers)
    assertRefused(await agentFor(server.url, token).get('/account'), 'SIGNED_OUT');
  assertRefused(await server.api.get('/account'), 'SIGNED_OUT');
});

test('a sign-in lasts while it is used, and ends after ninety idle days', async () => {
  const { api, user } = await server.signIn();
  async function afterIdling(interval) {
    await server.db.query('UPDATE sign_ins SET expires_at = expires_at - $2::interval WHERE user_id = $1', [
      user.id,
      interval,
    ]);
    return api.get('/account');
  }
  assert.equal((await afterIdling('89 days')).status, 200);
  assert.equal((await afterIdling('89 days')).status, 200);
  assertRefused(await afterIdling('91 days'), 'SIGNED_OUT');
});

test('while mail is down the earlier code still works and no tries are used up', async (t) => {
  t.after(() => server.inbox.setFailure(null));
  const login = await mailed();
  server.inbox.setFailure('down');
  for (let tries = 0; tries < 6; tries += 1) assertRefused(await askCode(login.email), 'UNAVAILABLE');
  await logIn(login).expect(200);
  server.inbox.setFailure(null);
  await logIn(await mailed(login.email)).expect(200);
});

test('a mailbox that does not exist is named as a typing mistake', async (t) => {
  t.after(() => server.inbox.setFailure(null));
  server.inbox.setFailure('noSuchMailbox');
  assertRefused(await askCode(newEmail()), 'INVALID_INPUT', /spelling/);
});
