// A published listing: revising, ending and relisting it, and whose it is.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { assertRefused, dataOf, startEbayServer } = require('./support/ebay');

let server;
let ebay;
before(async () => {
  server = await startEbayServer();
  ebay = server.ebay;
});
beforeEach(() => ebay.reset());
after(() => server.close());

test('a listing is revised in place, ended, and published afresh', async () => {
  const { seller, item } = await server.sellerWithItem();
  const { listingId } = await dataOf(item.publish());
  assert.equal(
    (await dataOf(item.revise({ price: 3500, title: 'Blue fleece jacket' }))).listingId,
    listingId,
  );
  assert.deepEqual(
    seller.live().map(({ price, title }) => [price, title]),
    [['35.00', 'Blue fleece jacket']],
  );

  await item.end().expect(200);
  await item.end().expect(200);
  await item.revise().expect(404);
  assert.deepEqual(seller.live(), []);
  assert.notEqual((await dataOf(item.publish())).listingId, listingId);
});

test('a listing that eBay ended can be published again', async () => {
  const { seller, item } = await server.sellerWithItem();
  await item.publish().expect(200);
  seller.live()[0].status = 'EBAY_ENDED';
  assert.equal((await item.read()).state, 'ended');
  await item.publish().expect(200);
  assert.equal(seller.live().length, 1);
});

test('a sold item is never restocked, unless the seller relists that very listing', async () => {
  const { seller, item } = await server.sellerWithItem();
  const { listingId } = await dataOf(item.publish());
  ebay.sell({ username: seller.username });
  for (const action of [item.quote, item.publish, item.revise, item.end])
    await assertRefused(action(), 'sold');
  await assertRefused(item.publish({}, { relists: '1' }), 'sold');
  assert.deepEqual(seller.live(), []);
  await item.publish({}, { relists: listingId }).expect(200);
  assert.equal(seller.live().length, 1);
});

test("one user can't read, revise or end another's listing", async () => {
  const { seller, item } = await server.sellerWithItem();
  await item.publish().expect(200);
  const listed = structuredClone(seller.live());
  const other = await server.readySeller();
  const sameId = other.item({ price: 100 }, item.itemId);
  assert.deepEqual(await sameId.read(), {
    state: 'unlisted',
    busy: false,
    listingId: null,
    url: null,
  });
  assert.deepEqual(await sameId.sentPhotos(), []);
  await sameId.uploadMissing();
  await sameId.revise().expect(404);
  await sameId.end().expect(404);
  await server.api.delete(`/ebay/listings/${item.itemId}`).expect(401);
  assert.deepEqual(seller.live(), listed);
  ebay.sell({ username: seller.username });
  assert.deepEqual((await dataOf(other.api.get('/ebay/sales'))).sales, []);
});
