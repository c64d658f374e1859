// A server aimed at the eBay stand-in, and a seller who uses it as the app would.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const supertest = require('supertest');
const { startEbayStandIn } = require('../../../dev/server/ebay');
const { picture } = require('./fixtures');
const { startTestServer } = require('./harness');

const PUBLIC_URL = 'https://example.com';
const CHOICES = {
  postalCode: '97202',
  shipping: { kind: 'flat', cost: 750 },
  returns: { kind: 'buyerPays' },
};

const JACKET = {
  title: 'Patagonia Fleece Jacket Men M Blue',
  description: 'Warm and clean.',
  price: 4200,
  categoryId: '57988',
  conditionId: '3000',
  aspects: {
    Brand: ['Patagonia'],
    Size: ['M'],
    'Size Type': ['Regular'],
    Type: ['Jacket'],
    Color: ['Blue'],
    Department: ['Men'],
  },
  photos: ['front.jpg', 'tag.jpg'],
};

const dataOf = async (request) => (await request.expect(200)).body.data;
const redirectOf = async (request) => new URL((await request.expect(302)).headers.location);
const visit = (url, method = 'get') => supertest(url.origin)[method](url.pathname + url.search);

async function assertRefused(request, field) {
  const { body } = await request.expect(422);
  assert.deepEqual([body.code, body.field], ['EBAY_REFUSED', field]);
  return body.message;
}

/** Answers the consent page, and gives the callback address that eBay sends the browser to. */
async function consent(api, username, answer = 'agree') {
  const { url } = await dataOf(api.post('/ebay/connect').send({}));
  return redirectOf(visit(new URL(url), 'post').type('form').send({ username, answer }));
}

/** Follows the callback, and gives what it hands to the app. */
const comeBack = async (callback) => Object.fromEntries((await redirectOf(visit(callback))).searchParams);

async function connect(api, username) {
  const { ticket } = await comeBack(await consent(api, username));
  return (await dataOf(api.post('/ebay/connect').send({ ticket }))).user;
}

/** The requests for one item. Each of `quote`, `publish` and `revise` takes changes to the listing. */
function itemOf(api, listing, itemId = randomUUID()) {
  const send = (action) => (changes, extra) =>
    api.post(`/ebay/${action}`).send({ itemId, listing: { ...listing, ...changes }, ...extra });
  const read = () => dataOf(api.get(`/ebay/listings/${itemId}`));
  const sentPhotos = async () => (await dataOf(api.get(`/ebay/listings/${itemId}/photos`))).photos;
  const upload = async (name, bytes) =>
    api
      .post(`/ebay/listings/${itemId}/photos/${name}`)
      .attach('photo', bytes ?? (await picture(600, 800).jpeg().toBuffer()), name);
  return {
    itemId,
    read,
    sentPhotos,
    upload,
    async uploadMissing() {
      const photos = await sentPhotos();
      return Promise.all(listing.photos.filter((name) => !photos.includes(name)).map((name) => upload(name)));
    },
    quote: send('quote'),
    publish: send('publish'),
    revise: send('revise'),
    end: () => api.delete(`/ebay/listings/${itemId}`),
  };
}

async function startEbayServer({ env, ...options } = {}) {
  const ebay = await startEbayStandIn();
  const server = await startTestServer({ ...options, env: { ...ebay.env, PUBLIC_URL, ...env } }).catch(
    async (error) => {
      await ebay.close();
      throw error;
    },
  );
  ebay.registerServer(server.url);

  /** A new user, connected to an eBay account of their own. */
  async function connectedSeller() {
    const account = await server.signIn();
    const username = `seller-${randomUUID()}`;
    await connect(account.api, username);
    return { ...account, username, atEbay: ebay.seller(username), live: () => ebay.liveListings(username) };
  }

  async function readySeller(choices) {
    const seller = await connectedSeller();
    const { shippingPolicyId, returnPolicyId } = await dataOf(
      seller.api.put('/ebay/setup').send({ ...CHOICES, ...choices }),
    );
    const item = (listing, itemId) =>
      itemOf(seller.api, { ...JACKET, shippingPolicyId, returnPolicyId, ...listing }, itemId);
    async function itemWithPhotos(listing, itemId) {
      const made = item(listing, itemId);
      await made.uploadMissing();
      return made;
    }
    return { ...seller, item, itemWithPhotos };
  }

  async function sellerWithItem(listing, choices) {
    const seller = await readySeller(choices);
    return { seller, item: await seller.itemWithPhotos(listing) };
  }

  return {
    ...server,
    ebay,
    connectedSeller,
    readySeller,
    sellerWithItem,
    close: () => server.close().finally(ebay.close),
  };
}

module.exports = { CHOICES, JACKET, dataOf, assertRefused, consent, comeBack, connect, startEbayServer };
