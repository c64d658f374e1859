// Uploads that are too large, too slow, too many or from nobody are refused early, and leave no room taken.
const assert = require('node:assert/strict');
const { once } = require('node:events');
const { after, before, test } = require('node:test');
const express = require('express');
const supertest = require('supertest');
const { LIMITS, MB } = require('../config/limits');
const { photoUpload } = require('../middleware/photo-upload');
const { sendData, sendFailure } = require('../middleware/replies');
const { requireSignIn } = require('../middleware/sign-in');
const { assertRefused } = require('./support/assertions');
const { atOnce, sendCheck } = require('./support/client');
const { picture } = require('./support/fixtures');
const { eventually, startTestServer } = require('./support/harness');
const { beginCheck, checkBody, MULTIPART, PHOTO_HEAD } = require('./support/raw-request');
const { holdModel } = require('./support/usage');

let server;
let account;
before(async () => {
  server = await startTestServer({ limits: { heldUploads: 4 } });
  account = await server.signIn({ pro: true });
});
after(() => server.close());

/** The reply to a check of which only the headers are ever sent. */
async function replyToHeaders(token, length) {
  const { request, reply } = beginCheck(server.url, token, length);
  return reply.finally(() => request.destroy());
}

test('the token is checked before any of the upload is read', async () => {
  assertRefused(await replyToHeaders('nonsense', MB), 'SIGNED_OUT');
});

test('a request that declares more than 60 MB is refused before its body', async () => {
  assertRefused(await replyToHeaders(account.token, 60 * MB + 1), 'TOO_LARGE', /60 MB/);
});

test('a photo can be 15 MB and not a byte more', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const padded = (size) => ({ photo: Buffer.concat([jpeg], size) });
  assert.equal((await sendCheck(account.api, padded(15 * MB))).status, 200);
  assertRefused(await sendCheck(account.api, padded(15 * MB + 1)), 'TOO_LARGE', /15 MB/);
});

test('a request can hold 24 photos and not a 25th, in whichever fields', async () => {
  const app = express()
    .post('/', requireSignIn(server.parts), photoUpload(server.parts, { front: 1, flaw: 24 }), (_req, res) =>
      sendData(res),
    )
    .use(sendFailure(server.parts.log));
  function upload(fronts, flaws) {
    const request = supertest(app).post('/').auth(account.token, { type: 'bearer' });
    const names = [...Array(fronts).fill('front'), ...Array(flaws).fill('flaw')];
    return names.reduce((sending, name) => sending.attach(name, Buffer.from('x'), 'x.jpg'), request);
  }
  await upload(1, 23).expect(200);
  assertRefused(await upload(1, 24), 'TOO_LARGE', /24 photos/);
  assertRefused(await upload(0, 25), 'TOO_LARGE', /24 photos/);
  assertRefused(await upload(2, 0), 'INVALID_INPUT', /no place for/);
});

test('a JSON body over 256 KB is refused', async () => {
  assertRefused(
    await server.api.post('/auth/code').send({ email: 'a'.repeat(LIMITS.jsonBytes) }),
    'TOO_LARGE',
  );
});

test('a multipart body that ends early is refused', async () => {
  const cut = (await checkBody()).subarray(0, -40);
  assertRefused(await account.api.post('/checks').type(MULTIPART).send(cut), 'INVALID_INPUT', /cut off/);
});

test('a full server says so before the upload, one account cannot fill it, and the room comes back', async () => {
  const [first, second, third] = await atOnce(3, () => server.signIn({ pro: true }));
  server.vision.reset();
  const release = holdModel(server.vision);

  const firstChecks = atOnce(2, () => sendCheck(first.api));
  await eventually(() => server.vision.callCount() === 2);
  assertRefused(await replyToHeaders(first.token, 1000), 'UNAVAILABLE', /busy/);
  const secondChecks = atOnce(2, () => sendCheck(second.api));
  await eventually(() => server.vision.callCount() === 4);
  const refusal = await replyToHeaders(third.token, 1000);
  assertRefused(refusal, 'UNAVAILABLE', /busy/);
  assert.ok(Number(refusal.headers['retry-after']) > 0);
  await third.api.get('/account').expect(200);

  release();
  for (const reply of [...(await firstChecks), ...(await secondChecks)]) assert.equal(reply.status, 200);
  assert.equal((await sendCheck(third.api)).status, 200);
});

test('uploads that are dropped part-way give their room back', async () => {
  const body = await checkBody();
  const abandoned = () => server.logs.filter((line) => line.endsWith('abandoned')).length;
  const earlier = abandoned();
  for (let dropped = 1; dropped <= 4; dropped += 1) {
    const { request } = beginCheck(server.url, account.token, body.length);
    await new Promise((resolve) => request.write(body.subarray(0, -40), resolve));
    // Half are dropped while the token is being checked, and half once the body is being read.
    if (dropped % 2 === 0) await account.api.get('/account');
    request.destroy();
    await eventually(() => abandoned() === earlier + dropped);
  }
  for (const reply of await atOnce(2, () => sendCheck(account.api))) assert.equal(reply.status, 200);
});

test('an upload that stalls, or outgrows the limit without declaring a length, is cut off', async (t) => {
  const strict = await startTestServer({ limits: { uploadStallMs: 1000, uploadBytes: 10_000 } });
  t.after(strict.close);
  const { token } = await strict.signIn();
  for (const [size, code, wording] of [
    [100, 'UNAVAILABLE', /stalled/],
    [10_001, 'TOO_LARGE', /at most/],
  ]) {
    const { request, reply } = beginCheck(strict.url, token);
    const closed = once(request, 'close');
    request.write(PHOTO_HEAD.padEnd(size, 'x'));
    assertRefused(await reply, code, wording);
    await closed;
  }
});
