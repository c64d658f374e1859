// Setting a password, signing in with it, and the limit on wrong tries.
const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');
const bcrypt = require('bcryptjs');
const { savePasswordHash } = require('../queries/users');
const { createPasswords } = require('../services/passwords');
const { assertRefused, tablesHolding, tally } = require('./support/assertions');
const { agentFor, atOnce, fromNewNetwork, newEmail } = require('./support/client');
const { startTestServer } = require('./support/harness');

const PASSWORD = 'wren on a wire';
const QUICK_COST = 4;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const logIn = (email, password) => server.api.post('/auth/login').send({ email, password });
const putPassword = (api, body) => api.put('/account/password').send(body);
const ageSignIns = ({ id }) =>
  server.db.query("UPDATE sign_ins SET created_at = now() - interval '11 minutes' WHERE user_id = $1", [id]);

async function accountWith(password = PASSWORD) {
  const account = await server.signIn();
  await savePasswordHash(server.db, account.user.id, bcrypt.hashSync(password, QUICK_COST));
  return account;
}

test('a password set just after a code signs in, is stored hashed and ends the other sign-ins', async () => {
  const tablet = await server.signIn();
  const phone = await server.signIn({ email: tablet.email });
  const reply = await putPassword(phone.api, { password: PASSWORD }).expect(200);
  assert.equal(reply.body.data.user.hasPassword, true);
  assert.deepEqual(await tablesHolding(server.db, PASSWORD), []);
  assertRefused(await tablet.api.get('/account'), 'SIGNED_OUT');
  await phone.api.get('/account').expect(200);
  assert.equal((await logIn(phone.email, PASSWORD)).body.data.user.id, phone.user.id);
});

test('a wrong password, an account without one and an unknown address get the same refusal', async () => {
  const emails = [(await accountWith()).email, (await server.signIn()).email, newEmail()];
  const replies = await Promise.all(emails.map((email) => logIn(email, 'not the password')));
  for (const reply of replies) {
    assertRefused(reply, 'BAD_LOGIN');
    assert.deepEqual(reply.body, replies[0].body);
  }
});

test('after a sign-in by password, changing it takes the current one', async () => {
  const { email } = await accountWith();
  const api = agentFor(server.url, (await logIn(email, PASSWORD)).body.data.token);
  const password = 'a new password';
  assertRefused(await putPassword(api, { password }), 'INVALID_INPUT', /current password/);
  assertRefused(await putPassword(api, { password, currentPassword: 'a guess' }), 'BAD_LOGIN');
  await putPassword(api, { password, currentPassword: PASSWORD }).expect(200);
  assertRefused(await logIn(email, PASSWORD), 'BAD_LOGIN');
});

test('a code stands in for the current password for ten minutes only', async () => {
  const [withOne, without] = await Promise.all([accountWith(), server.signIn()]);
  await Promise.all([ageSignIns(withOne.user), ageSignIns(without.user)]);
  assertRefused(await putPassword(withOne.api, { password: PASSWORD }), 'INVALID_INPUT', /current password/);
  assertRefused(await putPassword(without.api, { password: PASSWORD }), 'INVALID_INPUT', /e-mailed code/);
});

test('a password is 8 characters to 72 bytes, and a longer text never matches its start', async () => {
  const longest = 'x'.repeat(72);
  const { api, email } = await accountWith(longest);
  for (const password of ['seven77', `${longest}x`, 'é'.repeat(37), 12345678, undefined]) {
    assert.ok((await putPassword(api, { password }).expect(400)).body.fields.password);
  }
  await logIn(email, longest).expect(200);
  assertRefused(await logIn(email, `${longest}x`), 'BAD_LOGIN');
});

test('an accent matches however the keyboard composes it', async () => {
  const password = 'é'.repeat(30);
  const { email } = await accountWith(password.normalize('NFC'));
  assert.equal((await logIn(email, password.normalize('NFD'))).status, 200);
});

test('ten wrong tries block the password, but not a code, which then resets it', async () => {
  const { email } = await accountWith();
  assert.deepEqual(tally(await atOnce(12, () => logIn(email, 'a guess'))), {
    BAD_LOGIN: 10,
    TOO_MANY_ATTEMPTS: 2,
  });
  assertRefused(await logIn(email, PASSWORD), 'TOO_MANY_ATTEMPTS', /code.*15 minutes/);
  const { api } = await server.signIn({ email });
  await putPassword(api, { password: 'remembered now' }).expect(200);
  await logIn(email, 'remembered now').expect(200);
});

test('a network gets a hundred wrong tries, however many addresses it spreads them over', async () => {
  const network = fromNewNetwork();
  // Too long to be anyone's password, so it is refused without the slow comparison.
  const guess = () => logIn(newEmail(), 'x'.repeat(73)).set(network);
  for (let batch = 0; batch < 4; batch += 1) await atOnce(25, () => guess().expect(401));
  assertRefused(await guess(), 'TOO_MANY_ATTEMPTS', /network/);

  // Its refused tries must not go on to lock people out of their own accounts.
  const { email } = await accountWith();
  await atOnce(10, () => logIn(email, PASSWORD).set(network).expect(429));
  await logIn(email, PASSWORD).set(fromNewNetwork()).expect(200);
});

test('right tries are not counted', async () => {
  const { email } = await accountWith();
  assert.deepEqual(tally(await atOnce(12, () => logIn(email, PASSWORD))), { OK: 12 });
});

test('password work past the waiting line is refused at once', async () => {
  const passwords = createPasswords({ maxWaiting: 2 });
  const outcomes = await atOnce(3, () => passwords.inTurn(() => 'done').catch((error) => error.code));
  assert.deepEqual(outcomes, ['done', 'done', 'UNAVAILABLE']);
});

test('a password that outgrows 72 bytes when composed is refused, since it could never sign in', async () => {
  const { api } = await server.signIn();
  assertRefused(await putPassword(api, { password: '\u095B'.repeat(13) }), 'INVALID_INPUT', /too long/);
});
