// Whatever goes wrong while publishing, Retry ends with exactly one live listing.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { createEbayClient } = require('../services/ebay');
const { uploadPhoto } = require('../workflows/ebay/photos');
const { assertRefused, dataOf, startEbayServer } = require('./support/ebay');
const { picture } = require('./support/fixtures');
const { eventually } = require('./support/harness');

let server;
let ebay;
before(async () => {
  server = await startEbayServer();
  ebay = server.ebay;
});
beforeEach(() => ebay.reset());
after(() => server.close());

const STEPS = [
  'createImageFromFile',
  'getOffers',
  'createOrReplaceInventoryItem',
  'createOffer',
  'getListingFees',
  'updateOffer',
  'publishOffer',
];

/** Every request that the publish screen makes, with a price changed after the quote. Gives the last reply. */
async function attempt(item) {
  await item.upload('front.jpg');
  await item.quote();
  return item.publish({ price: 3900 });
}

for (const step of STEPS) {
  for (const mode of [500, 429, 'lost']) {
    test(`${mode} at ${step}, then Retry, leaves one listing`, async () => {
      const seller = await server.readySeller();
      const item = seller.item({ photos: ['front.jpg'] });
      // Three in a row outlast the client's own repeats.
      ebay.fail(step, mode, 3);
      await attempt(item);
      assert.ok(ebay.calls.includes(step));
      ebay.reset();
      const { body } = await attempt(item);
      assert.deepEqual(
        seller.atEbay.listings.map(({ listingId, status }) => [listingId, status]),
        [[body.data.listingId, 'ACTIVE']],
      );
    });
  }
}

test('a passing 500 on the item call is not noticed', async () => {
  const item = await (await server.readySeller()).itemWithPhotos();
  ebay.fail('createOrReplaceInventoryItem', 500);
  await item.publish().expect(200);
});

test("a lost reply to the publish call still gives the listing's id", async () => {
  const seller = await server.readySeller();
  const item = await seller.itemWithPhotos();
  ebay.fail('publishOffer', 'lost');
  assert.equal((await dataOf(item.publish())).listingId, seller.live()[0].listingId);
});

test('a lasting 429 is reported as such, and not as our own daily limit', async () => {
  const item = await (await server.readySeller()).itemWithPhotos();
  ebay.fail('publishOffer', 429, 3);
  const { body } = await item.publish().expect(502);
  assert.equal(body.code, 'EBAY_FAILED');
  assert.match(body.message, /limiting/);
});

test('a double tap waits its turn, and a repeat carries any edit to the one listing', async () => {
  const seller = await server.readySeller();
  const item = await seller.itemWithPhotos();
  const held = ebay.hold('publishOffer');
  const first = dataOf(item.publish());
  const release = await held;
  assert.equal((await item.publish().expect(409)).body.code, 'IN_PROGRESS');
  await item.end().expect(409);
  release();
  const { listingId } = await first;
  assert.equal((await dataOf(item.publish({ price: 3000 }))).listingId, listingId);
  assert.deepEqual(
    seller.atEbay.listings.map(({ price }) => price),
    ['30.00'],
  );
});

test('more stalled publishes than the pool has connections leave the database free', async () => {
  const seller = await server.readySeller();
  const items = await Promise.all(
    Array.from({ length: 12 }, () => seller.itemWithPhotos({ photos: ['front.jpg'] })),
  );
  const held = items.map(() => ebay.hold('publishOffer'));
  const publishing = items.map((item) => dataOf(item.publish()));
  const releases = await Promise.all(held);
  await seller.api.get('/account').expect(200);
  for (const release of releases) release();
  await Promise.all(publishing);
  assert.equal(seller.live().length, 12);
});

test('a publish that times out and lands later is not published again', async (t) => {
  const seller = await server.readySeller();
  const item = await seller.itemWithPhotos();
  const timeLimit = new AbortController();
  const timeout = t.mock.method(AbortSignal, 'timeout', () => timeLimit.signal);
  const held = ebay.hold('publishOffer');
  const [release] = await Promise.all([held.finally(() => timeLimit.abort()), item.publish().expect(502)]);
  timeout.mock.restore();

  await item.publish().expect(409);
  release();
  await eventually(() => seller.live().length > 0);
  await server.db.query('UPDATE ebay_locks SET expires_at = now() WHERE user_id = $1', [seller.user.id]);
  await item.publish().expect(200);
  assert.equal(seller.atEbay.listings.length, 1);
});

test('a broken upload carries on with only the photos that are missing', async () => {
  const item = (await server.readySeller()).item({ photos: ['a.jpg', 'b.jpg', 'c.jpg'] });
  await item.upload('a.jpg');
  ebay.fail('createImageFromFile', 500, 3);
  assert.equal((await item.upload('b.jpg')).status, 502);
  assert.equal((await item.uploadMissing()).length, 2);
  await item.publish().expect(200);
});

test('ending succeeds only once eBay agrees', async () => {
  const seller = await server.readySeller();
  const item = await seller.itemWithPhotos();
  await item.publish().expect(200);
  ebay.fail('withdrawOffer', 500);
  await item.end().expect(502);
  assert.equal(seller.live().length, 1);
  ebay.fail('withdrawOffer', 'lost');
  await item.end().expect(200);
  assert.deepEqual(seller.live(), []);
});

test("a publish that times out at eBay's own gateway is not repeated while it may still land", async () => {
  const { item } = await server.sellerWithItem();
  ebay.fail('publishOffer', 504);
  await item.publish().expect(502);
  assert.equal((await item.publish().expect(409)).body.code, 'IN_PROGRESS');
});

test('an item that sells while its category is looked up is not written again', async () => {
  const { seller, item } = await server.sellerWithItem();
  await item.publish().expect(200);
  await server.db.query('DELETE FROM ebay_taxonomy');
  ebay.reset();
  const held = ebay.hold('getItemAspectsForCategory');
  const revising = assertRefused(item.revise({ price: 3000 }), 'sold');
  const release = await held;
  await item.read();
  ebay.sell({ username: seller.username });
  release();
  await revising;
  assert.ok(!ebay.calls.includes('createOrReplaceInventoryItem'));
});

test("a refusal of the application's own token doesn't ask the seller to reconnect", async () => {
  const { api } = await server.connectedSeller();
  ebay.fail('getCategorySuggestions', 403);
  assert.equal((await api.get('/ebay/categories?q=teapot').expect(502)).body.code, 'EBAY_FAILED');
  assert.ok(server.logs.some((line) => line.includes('keyset')));
});

for (const step of ['client_credentials', 'getDefaultCategoryTreeId']) {
  test(`a shared look-up that hangs at ${step} ends with the time limit`, async () => {
    const { application } = createEbayClient({ ...server.parts.settings.ebay, workMs: 300 });
    ebay.hold(step);
    await assert.rejects(application.aspects('57988', new AbortController().signal), { timedOut: true });
  });
}

test('a photo whose sender has hung up is neither decoded nor sent to eBay', async () => {
  const seller = await server.readySeller();
  const photo = await picture(600, 800).jpeg().toBuffer();
  const upload = { userId: seller.user.id, itemId: seller.item().itemId, name: 'a.jpg', photo };
  await assert.rejects(uploadPhoto(server.parts, { ...upload, signal: AbortSignal.abort() }), {
    name: 'AbortError',
  });
  assert.ok(!ebay.calls.includes('createImageFromFile'));
});
