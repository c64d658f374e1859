// Reading eBay's orders as sales.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { dataOf, startEbayServer } = require('./support/ebay');

let server;
let ebay;
before(async () => {
  server = await startEbayServer();
  ebay = server.ebay;
});
beforeEach(() => ebay.reset());
after(() => server.close());

const salesOf = async ({ api }, since) => (await dataOf(api.get('/ebay/sales').query({ since }))).sales;

async function publish(seller, listing) {
  const item = await seller.itemWithPhotos(listing);
  return { itemId: item.itemId, listingId: (await dataOf(item.publish())).listingId };
}

test('a sale comes with its real price and fee, and nothing about the buyer', async () => {
  const seller = await server.readySeller();
  const listed = await publish(seller);
  const { orderId, creationDate } = ebay.sell({ username: seller.username, price: 38.5, fee: 6.66 });
  assert.deepEqual(await salesOf(seller), [
    { ...listed, orderId, price: 3850, fee: 666, soldAt: creationDate, cancelled: false },
  ]);
});

test("an order's one fee is shared among its items, those of other tools included", async () => {
  const seller = await server.readySeller();
  await publish(seller, { price: 1250 });
  await publish(seller, { price: 3250 });
  const foreign = { username: seller.username, listingId: '5', price: '32.50' };
  ebay.sell({ listings: [...seller.live(), foreign], fee: 10 });
  assert.deepEqual(
    (await salesOf(seller)).map(({ fee }) => fee),
    [200, 400],
  );
});

test('a missing fee is unknown, and a cancelled order says so', async () => {
  const seller = await server.readySeller();
  await publish(seller);
  ebay.sell({ username: seller.username, fee: null });
  ebay.cancelLastOrder(seller.username);
  const [{ fee, cancelled }] = await salesOf(seller);
  assert.deepEqual({ fee, cancelled }, { fee: null, cancelled: true });
});

test('every page of orders is read', async () => {
  const seller = await server.connectedSeller();
  for (let count = 0; count < 450; count += 1) {
    const sku = count.toString(16).padStart(32, '0');
    ebay.sell({ listings: [{ username: seller.username, listingId: String(count), sku, price: '10.00' }] });
  }
  assert.equal(new Set((await salesOf(seller)).map(({ itemId }) => itemId)).size, 450);
});

test('only orders changed since the last look come back, whatever time the app sends', async () => {
  const seller = await server.readySeller();
  await publish(seller);
  const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
  ebay.sell({ username: seller.username }).lastModifiedDate = daysAgo(3);
  const counts = [];
  for (const days of [4, 2, -30, 5000]) counts.push((await salesOf(seller, daysAgo(days))).length);
  assert.deepEqual(counts, [1, 0, 0, 1]);
  await seller.api.get('/ebay/sales?since=yesterday').expect(400);
});
