// POST /listings/write, with the real tag reader on drawn tags and a model that says whatever each test wants.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { after, before, beforeEach, test } = require('node:test');
const { MAX_PHOTOS } = require('@flipwren/common/limits');
const sharp = require('sharp');
const { drawBlurredTag, drawSharpTag } = require('../../dev/samples/tags');
const { assertRefused } = require('./support/assertions');
const { picture } = require('./support/fixtures');
const { eventually, startTestServer } = require('./support/harness');
const { DRAFT, sendListing } = require('./support/listings');

const answers = { listing: () => ({ ...DRAFT, title: 'Alder & Finch Plaid Flannel Shirt Size M' }) };
// A busy machine must not make a reading run out of time.
const limits = { modelCallMs: 300_000, reservationMs: 310_000 };

let server;
let api;
let tag;
before(async () => {
  [server, tag] = await Promise.all([startTestServer({ answers, limits }), drawSharpTag()]);
  ({ api } = await server.signIn({ pro: true }));
});
beforeEach(() => server.vision.reset());
after(() => server.close());

function assertLeftToSeller({ body }, reason) {
  const { title, brand, size, needsConfirm, confirmReasons } = body.data;
  assert.deepEqual([title, brand, size], ['Plaid Flannel Shirt', null, null]);
  assert.deepEqual(needsConfirm, ['title', 'brand', 'size']);
  assert.match(confirmReasons.brand, reason);
}

test('a sharp tag fills the brand and size, and a flaw has its name and place', async () => {
  const flaws = [{ name: 'Small stain', location: 'Left cuff', photo: 0 }];
  server.vision.next({ answer: { ...DRAFT, flaws } });
  const { body } = await sendListing(api, { tag, flaws: [await picture().png().toBuffer()] });
  const { tagText, user, ...listing } = body.data;
  assert.deepEqual(listing, {
    ...DRAFT,
    title: 'Alder & Finch Plaid Flannel Shirt Size M',
    flaws,
    unexplainedFlawPhotos: [],
    confirmReasons: {},
  });
  assert.match(tagText.join('\n'), /^ALDER ?& ?FINCH$.*^M$/ms);
  assert.equal(user.isPro, true);
  assert.deepEqual(server.vision.requests[0].texts.slice(0, 3), [
    'The front of the item.',
    'The tag.',
    'Flaw photo 0.',
  ]);
});

test('blur alone empties a brand and size that the model is sure of', async () => {
  assertLeftToSeller(await sendListing(api, { tag: await drawBlurredTag() }), /couldn't be read/);
});

test('only the tag photo counts, even when the front photo shows the tag', async () => {
  assertLeftToSeller(await sendListing(api, { front: tag }), /no tag photo/);
});

test('a lying model gets nothing past a sharp tag', async () => {
  const lie = {
    brand: 'Pendleton',
    size: 'L',
    title: 'Pendleton Plaid Flannel Shirt L',
    styleTags: ['pendleton'],
  };
  server.vision.next({ answer: { ...DRAFT, ...lie } });
  const reply = await sendListing(api, { tag });
  assertLeftToSeller(reply, /couldn't be read/);
  assert.doesNotMatch(reply.text, /pendleton/i);
});

test('a reader that cannot load its weights is logged, and the listing is still written', async (context) => {
  const broken = await startTestServer({ answers, env: { TAG_READER_WEIGHTS: __dirname } });
  context.after(broken.close);
  assertLeftToSeller(await sendListing((await broken.signIn()).api, { tag }), /couldn't be checked/);
  assert.match(broken.logs.join('\n'), /tag reader failed.*must hold exactly one/);
});

test('the tag is read while the model thinks, and the reading is dropped if the model fails', async ({
  mock,
}) => {
  const read = mock.method(server.parts.tagReader, 'read');
  server.vision.next({ until: eventually(() => read.mock.callCount() === 1), failure: 'notJson' });
  assertRefused(await sendListing(api, { tag }), 'AI_FAILED');
  assert.equal(read.mock.calls[0].arguments[1].aborted, true);
});

test('the one free listing is spent only on success, and its id replays free', async () => {
  const free = await server.signIn();
  const id = randomUUID();
  server.vision.next({ answer: { ...DRAFT, condition: 'mint' } });
  assertRefused(await sendListing(free.api, { id }), 'AI_FAILED');

  const { body } = await sendListing(free.api, { id });
  assert.deepEqual([body.data.user.freeListingsUsed, body.data.user.freeChecksUsed], [1, 0]);
  assert.deepEqual((await sendListing(free.api, { id })).body, body);
  assertRefused(await sendListing(free.api), 'FREE_LIMIT');
  assert.equal(server.vision.callCount(), 2);
});

test('a full set of flaw photos reaches the model smaller, and each one without a flaw is flagged', async () => {
  const flaws = Array(MAX_PHOTOS - 1).fill(await picture(1200, 900).jpeg().toBuffer());
  const { body } = await sendListing(api, { flaws });
  assert.deepEqual(body.data.unexplainedFlawPhotos, [...flaws.keys()]);
  assert.ok(body.data.needsConfirm.includes('flaws'));
  assert.equal((await sharp(server.vision.requests[0].images.at(-1)).metadata()).width, 523);
});

test('bad requests are refused before the model is asked', async () => {
  const photo = await picture().jpeg().toBuffer();
  const noFront = await api.post('/listings/write').field({ id: 'first' }).attach('tag', photo, 'tag.jpg');
  assert.deepEqual(Object.keys(noFront.body.fields), ['id', 'front']);
  assertRefused(await sendListing(server.api), 'SIGNED_OUT');
  assertRefused(await sendListing(api, { tag: Buffer.from('not a photo') }), 'BAD_PHOTO');
  assertRefused(await sendListing(api, { flaws: Array(MAX_PHOTOS).fill(photo) }), 'TOO_LARGE');
  assert.equal(server.vision.callCount(), 0);
});
