// POST /checks: what it takes, what the model is sent, and what is made of the model's answer.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { assertRefused } = require('./support/assertions');
const { sendCheck } = require('./support/client');
const { APPRAISAL } = require('./support/fixtures');
const { startTestServer } = require('./support/harness');

let server;
let api;
before(async () => {
  server = await startTestServer();
  ({ api } = await server.signIn({ pro: true }));
});
beforeEach(() => server.vision.reset());
after(() => server.close());

function checkAnswered(changes) {
  server.vision.next({ answer: { ...APPRAISAL, ...changes } });
  return sendCheck(api);
}

test("a check gives the model's estimate, a price for each marketplace and the user", async () => {
  const free = await server.signIn();
  const reply = await sendCheck(free.api, { tagPrice: 300 });
  assert.deepEqual(reply.body, {
    success: true,
    data: {
      ...APPRAISAL,
      marketPrices: { ebay: APPRAISAL.priceLikely, ...APPRAISAL.marketPrices },
      user: { ...free.user, freeChecksUsed: 1 },
    },
  });
});

test('the model is sent the same request whatever the tag price and whoever asks', async () => {
  await sendCheck(api, { tagPrice: 731_942 });
  await sendCheck((await server.signIn()).api);
  const [priced, unpriced] = server.vision.requests;
  assert.deepEqual(priced.body, unpriced.body);
});

test('the tag price is from $0 to $100,000 in whole cents, and not empty', async () => {
  for (const tagPrice of ['', '-1', '10000001', '7.99', '1e3', 'free', ['1', '2']]) {
    const reply = await sendCheck(api, { tagPrice });
    assertRefused(reply, 'INVALID_INPUT');
    assert.deepEqual(Object.keys(reply.body.fields), ['tagPrice']);
  }
  assert.equal(server.vision.callCount(), 0);
  for (const tagPrice of ['0', '10000000']) assert.equal((await sendCheck(api, { tagPrice })).status, 200);
});

test('a missing photo and a bad id are both named', async () => {
  const reply = await api.post('/checks').field({ id: 'check-1' });
  assertRefused(reply, 'INVALID_INPUT');
  assert.deepEqual(Object.keys(reply.body.fields), ['id', 'photo']);
  assertRefused(await api.post('/checks').send({ id: randomUUID() }), 'INVALID_INPUT', /multipart/);
});

test('a photo with nothing to price is NO_ITEM', async () => {
  for (const itemName of [null, '', ' \u0000 ']) assertRefused(await checkAnswered({ itemName }), 'NO_ITEM');
});

test('an answer that makes no sense is AI_FAILED, never a verdict', async () => {
  const faults = [
    { priceFast: APPRAISAL.priceLikely + 1 },
    { priceTop: APPRAISAL.priceLikely - 1 },
    { waitFast: APPRAISAL.waitTop },
    { priceFast: -1 },
    { priceLikely: 2500.5 },
    { priceLikely: '2500' },
    { priceTop: 10_000_001 },
    { priceTop: undefined },
    { kind: 'spaceship' },
    { marketPrices: { ...APPRAISAL.marketPrices, depop: -5 } },
    { confirmNotes: 'none' },
  ];
  for (const fault of faults) assertRefused(await checkAnswered(fault), 'AI_FAILED');
});

test("the model's text is tidied, and it can't add fields or set eBay's price", async () => {
  const reply = await checkAnswered({
    itemName: '  Wool\n<b>shirt</b>\u0000\u202e ',
    searchTerms: '',
    confirmNotes: ['Check the label.', ' ', 'Check the  label.'],
    marketPrices: { ...APPRAISAL.marketPrices, ebay: 1, depop: 0, bazaar: 900 },
    user: { isPro: false },
    verdict: 'buy',
  });
  const { itemName, searchTerms, confirmNotes, marketPrices, user, verdict } = reply.body.data;
  assert.deepEqual([itemName, searchTerms], ['Wool <b>shirt</b>', 'Wool <b>shirt</b>']);
  assert.deepEqual(confirmNotes, ['Check the label.']);
  assert.deepEqual(marketPrices, { ...APPRAISAL.marketPrices, ebay: APPRAISAL.priceLikely, depop: null });
  assert.deepEqual([user.isPro, verdict], [true, undefined]);
});

test("the model's own 401 and 429 are not passed on as the user's", async () => {
  for (const failure of ['unauthorized', 'rateLimited']) {
    server.vision.next({ failure });
    assertRefused(await sendCheck(api), 'AI_FAILED');
  }
});
