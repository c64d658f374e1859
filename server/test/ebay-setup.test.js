// A seller's first-time eBay set-up, and the categories that the publish form reads.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { CHOICES, dataOf, startEbayServer } = require('./support/ebay');
const { startTestServer } = require('./support/harness');

let server;
let ebay;
before(async () => {
  server = await startEbayServer();
  ebay = server.ebay;
});
beforeEach(() => ebay.reset());
after(() => server.close());

const read = ({ api }) => dataOf(api.get('/ebay/setup'));
const save = ({ api }, changes) => api.put('/ebay/setup').send({ ...CHOICES, ...changes });
const policyCounts = ({ atEbay }) => Object.values(atEbay.policies).map((policies) => policies.length);

test('one form opts a casual seller in and makes their policies and location', async () => {
  const seller = await server.connectedSeller();
  assert.equal((await read(seller)).state, 'needed');
  const setup = await dataOf(save(seller, { postalCode: ' 97202-1234 ' }));
  assert.equal(setup.state, 'ready');
  assert.equal(setup.postalCode, '97202');
  assert.deepEqual(setup.shippingPolicies, [
    {
      id: setup.shippingPolicyId,
      name: 'Flipwren shipping 7.50',
      kind: 'flat',
      cost: 750,
      needsParcel: false,
    },
  ]);
  assert.deepEqual(await read(seller), setup);
});

test('every kind of shipping and returns is accepted, and made only once', async () => {
  const seller = await server.connectedSeller();
  const pairs = [
    ['free', 'none'],
    ['calculated', 'sellerPays'],
    ['flat', 'buyerPays'],
  ];
  for (const [shipping, returns] of [...pairs, ...pairs]) {
    const setup = await dataOf(
      save(seller, { shipping: { kind: shipping, cost: 500 }, returns: { kind: returns } }),
    );
    assert.equal(setup.shippingPolicies.find(({ id }) => id === setup.shippingPolicyId).kind, shipping);
    assert.equal(setup.returnPolicies.find(({ id }) => id === setup.returnPolicyId).kind, returns);
  }
  assert.deepEqual(policyCounts(seller), [3, 1, 3]);
});

test("a seller's own policies are offered and used, except those for vehicles", async () => {
  const seller = await server.connectedSeller();
  seller.atEbay.optIn = 'applied';
  const policy = (id, name) => ({
    returnPolicyId: id,
    name: `Mine ${id}`,
    returnsAccepted: false,
    categoryTypes: [{ name }],
  });
  seller.atEbay.policies.return.push(
    policy('7', 'ALL_EXCLUDING_MOTORS_VEHICLES'),
    policy('8', 'MOTORS_VEHICLES'),
  );
  assert.deepEqual((await read(seller)).returnPolicies, [
    { id: '7', name: 'Mine 7', kind: 'none', days: null },
  ]);
  assert.equal((await dataOf(save(seller, { returns: { policyId: '7' } }))).returnPolicyId, '7');
  assert.ok(!ebay.calls.includes('createReturnPolicy') && !ebay.calls.includes('optInToProgram'));
  assert.equal((await save(seller, { returns: { policyId: '9' } }).expect(422)).body.field, 'returns');
});

test('an unfinished registration and a pending opt-in are each named', async () => {
  const seller = await server.connectedSeller();
  Object.assign(seller.atEbay, { registered: false, slowOptIn: true });
  assert.equal((await read(seller)).state, 'unregistered');
  seller.atEbay.registered = true;
  assert.equal((await read(seller)).state, 'pending');
  assert.equal((await dataOf(save(seller))).state, 'pending');
  seller.atEbay.optIn = 'applied';
  assert.equal((await dataOf(save(seller))).state, 'ready');
});

test('a policy deleted on eBay brings the form back with the rest remembered', async () => {
  const seller = await server.readySeller();
  seller.atEbay.policies.fulfillment.length = 0;
  const { state, postalCode, shippingPolicyId, returnPolicyId } = await read(seller);
  assert.deepEqual([state, postalCode, shippingPolicyId], ['needed', '97202', null]);
  assert.ok(returnPolicyId);
});

test('a lost reply while making a policy, then Retry, makes it once', async () => {
  const seller = await server.readySeller();
  const changes = { shipping: { kind: 'free' } };
  ebay.fail('createFulfillmentPolicy', 'lost');
  await save(seller, changes).expect(502);
  await save(seller, changes).expect(200);
  assert.deepEqual(policyCounts(seller), [2, 1, 1]);
});

test('bad choices are named by field', async () => {
  const seller = await server.connectedSeller();
  const reply = await save(seller, {
    postalCode: '9720',
    shipping: { kind: 'flat', cost: 0 },
    returns: null,
  }).expect(400);
  assert.deepEqual(Object.keys(reply.body.fields), ['postalCode', 'shippingCost', 'returns']);
  assert.equal((await save(seller, { postalCode: '00001' }).expect(422)).body.field, 'postalCode');
});

test('taxonomy is fetched once for all users', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const { categories } = await dataOf(first.api.get('/ebay/categories?q=Canon+film+camera'));
  assert.deepEqual(categories, [
    { id: '15230', name: 'Film Cameras', path: ['Cameras & Photo', 'Film Photography'] },
  ]);
  const category = await dataOf(first.api.get('/ebay/categories/15230'));
  ebay.reset();
  assert.deepEqual(await dataOf(second.api.get('/ebay/categories?q=canon++FILM+camera')), { categories });
  assert.deepEqual(await dataOf(second.api.get('/ebay/categories/15230')), category);
  assert.deepEqual(ebay.calls, []);
});

test("eBay's empty replies are empty lists, also after its application token has expired", async () => {
  const { api } = await server.signIn();
  assert.deepEqual(await dataOf(api.get('/ebay/categories?q=zzz')), { categories: [] });
  ebay.expireAccessTokens();
  assert.deepEqual(await dataOf(api.get('/ebay/categories/88433')), {
    id: '88433',
    aspects: [],
    conditions: [],
  });
  assert.equal((await api.get('/ebay/categories/1').expect(422)).body.field, 'category');
});

test("one user can't spend the taxonomy allowance, and what is cached stays open to them", async () => {
  const { api, user } = await server.signIn();
  await api.get('/ebay/categories?q=a+mug').expect(200);
  const { attempts, limits } = server.parts;
  for (let spent = 1; spent < limits.attempts.ebayLookups.points; spent += 1)
    await attempts.spend('ebayLookups', user.id);
  await api.get('/ebay/categories?q=another+mug').expect(429);
  await api.get('/ebay/categories?q=a+mug').expect(200);
});

test('a server without eBay keys says so', async (t) => {
  const plain = await startTestServer();
  t.after(plain.close);
  const { api, user } = await plain.signIn();
  assert.equal(user.ebayAvailable, false);
  assert.match((await api.post('/ebay/connect').send({}).expect(404)).body.message, /not set up/);
});
