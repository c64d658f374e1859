// Seeded malformed input to every route: each gets an answer in the envelope, and none is the server's fault.
const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');
const { ERROR_STATUS } = require('@flipwren/common/errors');
const fc = require('fast-check');
const { listingAnswer } = require('../../dev/samples/listing-answers');
const { createApp } = require('../app');
const { grantPro } = require('../queries/users');
const { CHOICES, dataOf, JACKET, startEbayServer } = require('./support/ebay');
const { picture } = require('./support/fixtures');
const { damagedBytes, oddText, spoiledJson } = require('./support/malformed');
const { checkBody, MULTIPART } = require('./support/raw-request');

const SAMPLING = { seed: 2027, numRuns: 40 };
const ID = '5b0e7c1a-3f52-4d69-9c1e-7a4b8d2f6e30';
const EMAIL = 'reseller@example.com';
const JSON_TYPE = 'application/json';
const ODD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=klingon' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': ';;' },
  { 'Content-Type': JSON_TYPE, 'Content-Encoding': 'gzip' },
  { 'Content-Type': JSON_TYPE, 'Content-Encoding': 'rot13' },
  { 'Content-Type': JSON_TYPE, 'X-EBAY-SIGNATURE': btoa('null'), 'X-Forwarded-For': 'nobody, ::%' },
  { Authorization: 'Bearer a.b.c' },
];

let server;
let seller;
let photo;
let offer;
before(async () => {
  server = await startEbayServer({ answers: { listing: listingAnswer } });
  seller = await server.readySeller();
  await grantPro(server.db, seller.email, 1);
  await seller.itemWithPhotos({}, ID);
  photo = await picture().jpeg().toBuffer();
  const { shippingPolicyId, returnPolicyId } = await dataOf(seller.api.get('/ebay/setup'));
  offer = { itemId: ID, listing: { ...JACKET, shippingPolicyId, returnPolicyId } };
});
after(() => server.close());

const withOddHeaders = (body) => fc.constantFrom(...ODD_HEADERS).map((headers) => ({ headers, body }));
const typed = (type, bodies) => bodies.map((body) => ({ headers: { 'Content-Type': type }, body }));
const mostly = (usual, ...others) => fc.oneof({ arbitrary: usual, weight: 4 }, ...others);

const noBody = () => withOddHeaders();

function json(good) {
  const text = JSON.stringify(good);
  return mostly(
    typed(JSON_TYPE, spoiledJson(good)),
    typed(JSON_TYPE, damagedBytes(Buffer.from(text))),
    withOddHeaders(text),
  );
}

async function multipart(photoField) {
  const file = fc.oneof(fc.constant(photo), damagedBytes(photo)).map((bytes) => new Blob([bytes]));
  const name = fc.oneof(fc.constantFrom('id', 'id[]', 'id[a]', 'tagPrice', 'flaw', photoField), oddText);
  const extras = fc.array(fc.tuple(name, fc.oneof(oddText, file)), { maxLength: 1 });
  const forms = fc
    .tuple(mostly(fc.uuid(), oddText), mostly(file, oddText), extras)
    .map(([id, main, others]) => {
      const body = new FormData();
      for (const entry of [['id', id], [photoField, main], ...others]) body.append(...entry);
      return { body };
    });
  return mostly(forms, typed(MULTIPART, damagedBytes(await checkBody(ID))), withOddHeaders('{}'));
}

// A `*` in a path is filled with odd text. The last two end the sign-in that they are sent with.
const ROUTES = {
  'GET /health?*': noBody,
  'GET /privacy?*': noBody,
  'POST /auth/code': () => json({ email: EMAIL }),
  'POST /auth/login': () =>
    mostly(json({ email: EMAIL, code: '123456' }), json({ email: EMAIL, password: 'x'.repeat(80) })),
  'GET /account?*': noBody,
  'PUT /account/password': () => json({ password: 'short', currentPassword: 'short' }),
  'POST /account/subscription': () => json({ receipt: 'receipt' }),
  'POST /checks': () => multipart('photo'),
  'POST /listings/write': () => multipart('front'),
  'GET /ebay/callback?state=*&code=*': noBody,
  'GET /ebay/deletion?challenge_code=*': noBody,
  'POST /ebay/deletion': () => json({ notification: { data: { userId: 'seller' } } }),
  'GET /ebay/categories?q=*': noBody,
  'GET /ebay/categories/*': noBody,
  'GET /ebay/sales?since=*': noBody,
  'GET /ebay/listings/*': noBody,
  'GET /ebay/listings/*/photos': noBody,
  'DELETE /ebay/listings/*': noBody,
  [`POST /ebay/listings/${ID}/photos/photo*`]: () => multipart('photo'),
  'POST /ebay/quote': () => json(offer),
  'POST /ebay/publish': () => json(offer),
  'POST /ebay/revise': () => json(offer),
  'GET /ebay/setup?*': noBody,
  'PUT /ebay/setup': () => json(CHOICES),
  'POST /ebay/connect': () => json({ ticket: 'ticket' }),
  'DELETE /ebay/connect': () => json({}),
  'POST /auth/logout': () => json({}),
  'DELETE /account': () => json({}),
};

const pathText = mostly(
  oddText.map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%ff', '1&q=2&state=3&since=4'),
);

for (const [route, requests] of Object.entries(ROUTES)) {
  test(`${route} takes malformed input without a fault`, async () => {
    const [method, path] = route.split(' ');
    const stillSignedIn = (await seller.api.get('/account')).ok;
    const { token } = stillSignedIn ? seller : await server.signIn();
    for (const [{ headers, body }, text] of fc.sample(fc.tuple(await requests(), pathText), SAMPLING)) {
      const url = server.url + path.replaceAll('*', text);
      const reply = await fetch(url, {
        method,
        headers: { Authorization: `Bearer ${token}`, ...headers },
        body,
        redirect: 'manual',
      });
      const answer = await reply.text();
      assert.ok(reply.status < 500, [url, body, ...server.logs.slice(-2)].join('\n'));
      // eBay's notices are refused as eBay requires, with a bare 412.
      if (reply.status >= 400 && reply.status !== 412)
        assert.equal(ERROR_STATUS[JSON.parse(answer).code], reply.status);
    }
  });
}

test('no route is left out above', () => {
  const countRoutes = ({ stack = [] }) =>
    stack.reduce((sum, layer) => sum + (layer.route ? 1 : countRoutes(layer.handle)), 0);
  assert.equal(Object.keys(ROUTES).length, countRoutes(createApp(server.parts).router));
});
