// Connecting eBay, keeping its tokens, and erasing them.
const assert = require('node:assert/strict');
const { createHash } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { comeBack, connect, consent, dataOf, startEbayServer } = require('./support/ebay');

let server;
let ebay;
before(async () => {
  server = await startEbayServer();
  ebay = server.ebay;
});
beforeEach(() => ebay.reset());
after(() => server.close());

const isConnected = async ({ api }) => (await dataOf(api.get('/account'))).user.ebayConnected;
const callsOf = (operation) => ebay.calls.filter((call) => call === operation).length;

async function rowsOf({ user }) {
  const tables = ['ebay_consents', 'ebay_connections', 'ebay_photos', 'ebay_staged', 'ebay_locks'];
  const replies = await Promise.all(
    tables.map((table) => server.db.query(`SELECT * FROM ${table} WHERE user_id = $1`, [user.id])),
  );
  return replies.flatMap(({ rows }) => rows);
}

test('an authorization code holding ^, # and = connects the account', async () => {
  const { api } = await server.signIn();
  const callback = await consent(api, 'odd-code');
  assert.match(callback.searchParams.get('code'), /\^.*#.*=/);
  const { user } = await dataOf(api.post('/ebay/connect').send(await comeBack(callback)));
  assert.equal(user.ebayConnected, true);
});

test('a state and a ticket each work once', async () => {
  const { api } = await server.signIn();
  const callback = await consent(api, 'once');
  const { ticket } = await comeBack(callback);
  assert.deepEqual(await comeBack(callback), { error: 'expired' });
  await api.post('/ebay/connect').send({ ticket }).expect(200);
  await api.post('/ebay/connect').send({ ticket }).expect(400);
});

test('a consent that is declined or left too long connects nothing', async () => {
  const account = await server.signIn();
  assert.deepEqual(await comeBack(await consent(account.api, 'shy', 'decline')), { error: 'declined' });
  const callback = await consent(account.api, 'slow');
  await server.db.query('UPDATE ebay_consents SET expires_at = now() WHERE user_id = $1', [account.user.id]);
  assert.deepEqual(await comeBack(callback), { error: 'expired' });
  assert.equal(await isConnected(account), false);
});

test('a forwarded consent link connects nobody', async () => {
  const [sender, receiver] = [await server.signIn(), await server.signIn()];
  const { ticket } = await comeBack(await consent(sender.api, 'receiver'));
  await receiver.api.post('/ebay/connect').send({ ticket }).expect(400);
  assert.deepEqual([await isConnected(sender), await isConnected(receiver)], [false, false]);
  assert.equal(callsOf('authorization_code'), 0);
});

test('tokens are in no row, reply or log line', async () => {
  const seller = await server.readySeller();
  ebay.fail('getOrders', 500, 3);
  const replies = await Promise.all(
    ['/account', '/ebay/setup', '/ebay/sales'].map((path) => seller.api.get(path)),
  );
  const stored = (await rowsOf(seller)).flatMap(Object.values).map(String);
  const seen = [...stored, ...replies.map(({ text }) => text), ...server.logs].join('\n');
  assert.ok(ebay.tokens().length > 0);
  for (const token of ebay.tokens()) assert.ok(!seen.includes(token.slice(-30)));
});

test('many calls with an expired access token share one refresh', async () => {
  const seller = await server.connectedSeller();
  ebay.expireAccessTokens(seller.username);
  ebay.setLatency(30);
  await Promise.all(Array.from({ length: 12 }, () => seller.api.get('/ebay/sales').expect(200)));
  assert.equal(callsOf('refresh_token'), 1);
});

test('an access token past its time is refreshed before it is sent', async () => {
  const seller = await server.connectedSeller();
  await server.db.query('UPDATE ebay_connections SET access_expires_at = now() WHERE user_id = $1', [
    seller.user.id,
  ]);
  ebay.reset();
  await seller.api.get('/ebay/sales').expect(200);
  assert.deepEqual(ebay.calls, ['refresh_token', 'getOrders']);
});

test('an outage of the token endpoint keeps the connection', async () => {
  const seller = await server.connectedSeller();
  ebay.expireAccessTokens(seller.username);
  ebay.fail('refresh_token', 500, 3);
  assert.equal((await seller.api.get('/ebay/sales')).body.code, 'EBAY_FAILED');
  await seller.api.get('/ebay/sales').expect(200);
});

test('a dead refresh token asks to reconnect, and reconnecting keeps the set-up and photos', async () => {
  const seller = await server.readySeller();
  const item = await seller.itemWithPhotos();
  ebay.expireSignIn(seller.username);
  const reply = await item.publish().expect(401);
  assert.equal(reply.body.code, 'EBAY_RECONNECT');
  assert.equal(await isConnected(seller), false);
  assert.deepEqual(seller.live(), []);

  await connect(seller.api, seller.username);
  await item.publish().expect(200);
  assert.equal(seller.live().length, 1);
});

test('connecting another eBay account starts its set-up afresh', async () => {
  const seller = await server.readySeller();
  await connect(seller.api, 'second-shop');
  const { state, username, postalCode } = await dataOf(seller.api.get('/ebay/setup'));
  assert.deepEqual(
    { state, username, postalCode },
    { state: 'needed', username: 'second-shop', postalCode: null },
  );
});

test('disconnecting drops the tokens even when eBay is down, and leaves listings up', async () => {
  const seller = await server.readySeller();
  await (await seller.itemWithPhotos()).publish().expect(200);
  ebay.fail('revoke', 500);
  const { user } = await dataOf(seller.api.delete('/ebay/connect'));
  assert.equal(user.ebayConnected, false);
  assert.equal(callsOf('revoke'), 1);
  assert.deepEqual(await rowsOf(seller), []);
  assert.equal(seller.live().length, 1);
});

test('deleting a Flipwren account revokes its token and drops its eBay rows', async () => {
  const seller = await server.readySeller();
  await seller.itemWithPhotos();
  await seller.api.delete('/account').expect(200);
  assert.equal(callsOf('revoke'), 1);
  assert.deepEqual(await rowsOf(seller), []);
});

const postNotice = ({ body, signature }) =>
  server.api.post('/ebay/deletion').set('X-EBAY-SIGNATURE', signature).send(body);

test("eBay's deletion challenge is answered without our envelope", async () => {
  const hashed = `abc123${ebay.env.EBAY_DELETION_TOKEN}https://example.com/ebay/deletion`;
  await server.api
    .get('/ebay/deletion?challenge_code=abc123')
    .expect('Content-Type', /application\/json/)
    .expect(200, { challengeResponse: createHash('sha256').update(hashed).digest('hex') });
  await server.api.get('/ebay/deletion').expect(400);
});

test('a signed deletion notice erases that seller alone', async () => {
  const [leaver, stayer] = [await server.readySeller(), await server.connectedSeller()];
  await leaver.itemWithPhotos();
  await postNotice(ebay.deletionNotice('a-stranger')).expect(204);
  await postNotice(ebay.deletionNotice(leaver.username)).expect(204);
  assert.deepEqual(await rowsOf(leaver), []);
  assert.equal(await isConnected(stayer), true);
  assert.ok(callsOf('getPublicKey') <= 1);
});

test('a notice that eBay did not sign changes nothing', async () => {
  const seller = await server.connectedSeller();
  const { body } = ebay.deletionNotice(seller.username);
  const unknownKey = Buffer.from(JSON.stringify({ kid: 'unknown', signature: 'AAAA' })).toString('base64');
  for (const signature of [ebay.deletionNotice('someone-else').signature, unknownKey, 'not base64', '']) {
    await postNotice({ body, signature }).expect(412);
  }
  const bottomless = '['.repeat(50_000) + ']'.repeat(50_000);
  await postNotice({ ...ebay.deletionNotice(seller.username), body: bottomless })
    .type('json')
    .expect(412);
  assert.equal(await isConnected(seller), true);
});

test('more unknown signing keys at once than are kept are each just refused', async () => {
  const { body } = ebay.deletionNotice('a-stranger');
  const held = Array.from({ length: 25 }, () => ebay.hold('getPublicKey'));
  const replies = held.map(async (_, index) => {
    const signature = Buffer.from(JSON.stringify({ kid: `key-${index}`, signature: 'AAAA' })).toString(
      'base64',
    );
    return (await postNotice({ body, signature })).status;
  });
  for (const release of await Promise.all(held)) release();
  assert.deepEqual([...new Set(await Promise.all(replies))], [412]);
});
