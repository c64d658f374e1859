// What reaches eBay when a listing is published, and what is refused.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { conditionIdFor } = require('@flipwren/common/ebay/conditions');
const sharp = require('sharp');
const { JACKET, assertRefused, dataOf, startEbayServer } = require('./support/ebay');
const { picture } = require('./support/fixtures');

let server;
let ebay;
before(async () => {
  server = await startEbayServer();
  ebay = server.ebay;
});
beforeEach(() => ebay.reset());
after(() => server.close());

const withAspects = (aspects) => ({ aspects: { ...JACKET.aspects, ...aspects } });

test("what was reviewed goes live, under the item's UUID", async () => {
  const { seller, item } = await server.sellerWithItem({ conditionNote: 'Small stain on the cuff.' });
  const { listingId, url } = await dataOf(item.publish());
  const [live] = seller.live();
  assert.deepEqual(
    [
      live.listingId,
      live.sku,
      live.title,
      live.price,
      live.aspects,
      live.conditionNote,
      live.imageUrls.length,
    ],
    [
      listingId,
      item.itemId.replaceAll('-', ''),
      JACKET.title,
      '42.00',
      JACKET.aspects,
      'Small stain on the cuff.',
      2,
    ],
  );
  assert.equal(url, `${ebay.origin}/itm/${listingId}`);
});

test('a SKU with no offers, which eBay answers with 404, is simply unlisted', async () => {
  const seller = await server.readySeller();
  assert.deepEqual(await seller.item().read(), {
    state: 'unlisted',
    busy: false,
    listingId: null,
    url: null,
  });
});

test('the description stays text, whole, however long escaping makes it', async () => {
  const { seller, item } = await server.sellerWithItem();
  await item.publish({ description: `<script>alert("x")</script>\r\n${'&'.repeat(1000)}` }).expect(200);
  assert.equal(
    seller.live()[0].description,
    `&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt;<br>${'&amp;'.repeat(1000)}`,
  );
});

test("photos arrive upright, in the listing's order and without metadata", async () => {
  const { seller, item } = await server.sellerWithItem();
  const located = picture(900, 700).withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 29/1 0/1' } });
  await item.upload('front.jpg', await located.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  await item.publish().expect(200);
  const [url] = seller.live()[0].imageUrls;
  const { width, height, exif } = await sharp(ebay.images.get(url).bytes).metadata();
  assert.deepEqual([width, height, exif], [700, 900, undefined]);
  assert.match(url, /s-l1600/);
});

test('a photo that is too small, not a picture or not sent is refused', async () => {
  const item = (await server.readySeller()).item();
  assert.equal(
    (await item.upload('front.jpg', await picture(499, 300).jpeg().toBuffer())).body.field,
    'photos',
  );
  assert.equal((await item.upload('front.jpg', Buffer.from('not a picture'))).body.code, 'BAD_PHOTO');
  await assertRefused(item.publish(), 'photos');
});

test('photos that eBay has dropped are sent again', async () => {
  const { item } = await server.sellerWithItem();
  ebay.images.clear();
  await assertRefused(item.publish(), 'photos');
  assert.equal((await item.uploadMissing()).length, 2);
  await item.publish().expect(200);
});

test('the quote counts the listing fee once, lists nothing and never changes a live listing', async () => {
  const { seller, item } = await server.sellerWithItem();
  assert.deepEqual(await dataOf(item.quote()), { listingFee: 35 });
  assert.deepEqual(seller.live(), []);
  await item.publish({ price: 3900 }).expect(200);
  await item.quote({ price: 100 }).expect(200);
  assert.equal(seller.live()[0].price, '39.00');
});

test('publishing what was just quoted writes nothing again, unless another attempt came between', async () => {
  const { seller, item } = await server.sellerWithItem();
  await item.quote().expect(200);
  ebay.reset();
  await item.publish().expect(200);
  assert.deepEqual(ebay.calls, ['getOffers', 'publishOffer']);

  await item.end().expect(200);
  await item.quote().expect(200);
  await item.publish({ title: 'Replica jacket' }).expect(422);
  await item.publish().expect(200);
  assert.equal(seller.live()[0].title, JACKET.title);
});

test('calculated shipping with no weight is refused beside the package', async () => {
  const { seller, item } = await server.sellerWithItem({}, { shipping: { kind: 'calculated' } });
  await assertRefused(item.publish(), 'parcel');
  await item.publish({ parcel: { ounces: 24, length: 14, width: 9, height: 5 } }).expect(200);
  assert.deepEqual(seller.live()[0].parcel.weight, { value: 24, unit: 'OUNCE' });
});

test('size 33x32 is refused beside Size, and goes live as 33 with an inseam', async () => {
  const { item } = await server.sellerWithItem({ categoryId: '11483' });
  await assertRefused(item.publish(withAspects({ Size: ['33x32'], Inseam: ['32 in'] })), 'aspects.Size');
  await item.publish(withAspects({ Size: ['33'], Inseam: ['32 in'] })).expect(200);
});

test('size 3XL with size type Regular is refused, naming the size type that fits', async () => {
  const { item } = await server.sellerWithItem();
  assert.match(
    await assertRefused(item.publish(withAspects({ Size: ['3XL'] })), 'aspects.Size'),
    /Big & Tall/,
  );
  await item.publish(withAspects({ Size: ['3XL'], 'Size Type': ['Big & Tall'] })).expect(200);
});

test('when eBay refuses a size that our copy of its list allowed, the list is fetched again', async () => {
  const { seller, item } = await server.sellerWithItem({
    categoryId: '63861',
    ...withAspects({ Size: ['XS'] }),
  });
  await item.quote().expect(200);
  ebay.retiredSizes.add('XS');
  await assertRefused(item.publish(), 'aspects.Size');
  const { aspects } = await dataOf(seller.api.get('/ebay/categories/63861'));
  assert.equal(aspects.find(({ name }) => name === 'Size').options[0].value, 'S');
});

test('excellent clothing goes live as "Pre-owned - Excellent", never "Pre-owned - Good"', async () => {
  const { seller, item } = await server.sellerWithItem();
  const { conditions } = await dataOf(seller.api.get(`/ebay/categories/${JACKET.categoryId}`));
  await item.publish({ conditionId: conditionIdFor('excellent', conditions) }).expect(200);
  assert.equal(seller.live()[0].conditionName, 'Pre-owned - Excellent');
  await assertRefused(item.revise({ conditionId: '7000' }), 'condition');
});

test("a trading card needs its condition's descriptor, and some categories take no condition", async () => {
  const { seller, item } = await server.sellerWithItem({
    categoryId: '261328',
    conditionId: '4000',
    aspects: { Sport: ['Baseball'] },
  });
  await assertRefused(item.publish(), 'descriptors.40001');
  await item.publish({ descriptors: { 40001: '400011' } }).expect(200);
  await (
    await seller.itemWithPhotos({ categoryId: '88433', conditionId: null, aspects: {} })
  )
    .publish()
    .expect(200);
});

test('a word in a numeric specific is refused beside it', async () => {
  const mug = (count) => withAspects({ Type: ['Mug'], 'Number of Items in Set': [count] });
  const { item } = await server.sellerWithItem({ categoryId: '20695' });
  await assertRefused(item.publish(mug('Two')), 'aspects.Number of Items in Set');
  await item.publish(mug('2')).expect(200);
});

test('an 81-character title is refused and not cut behind the seller', async () => {
  const { seller, item } = await server.sellerWithItem();
  await assertRefused(item.publish({ title: 'x'.repeat(81) }), 'title');
  await item.publish({ title: 'x'.repeat(80) }).expect(200);
  assert.equal(seller.live()[0].title.length, 80);
});

test("eBay's own refusal comes in plain words beside its field", async () => {
  const { item } = await server.sellerWithItem({ title: 'Replica jacket' });
  assert.equal(
    await assertRefused(item.publish(), 'title'),
    'eBay says: The title may contain improper words.',
  );
});

test('a malformed listing is invalid input, and eBay is not called', async () => {
  const { item } = await server.sellerWithItem();
  ebay.reset();
  const faults = [
    { price: '42' },
    { price: [42] },
    { title: 7 },
    { aspects: { Size: 'M' } },
    { photos: ['../x'] },
    { categoryId: '1&x' },
    { parcel: [] },
  ];
  for (const fault of faults) await item.publish(fault).expect(400);
  await item.publish({}, { itemId: 'A17' }).expect(400);
  await item.publish({}, { listing: null }).expect(400);
  assert.deepEqual(ebay.calls, []);
});
