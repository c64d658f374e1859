// What every route shares: the envelope, CORS, the proxy's word on who is calling, and a log without secrets.
const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');
const { PRIVACY_SECTIONS } = require('@flipwren/common/privacy');
const escapeHtml = require('escape-html');
const { hostError } = require('../../dev/server/vision-replies');
const { LIMITS } = require('../config/limits');
const { assertRefused, tally } = require('./support/assertions');
const { atOnce, fromNewNetwork, newEmail, sendCheck } = require('./support/client');
const { eventually, startTestServer } = require('./support/harness');

const APP_ORIGIN = 'https://app.example.com';
const API_KEY = 'model-key-4821';

let server;
before(async () => {
  const receipts = {
    verify: (receipt) => Promise.reject(Object.assign(new Error('Vendor fault'), { receipt, status: 401 })),
  };
  server = await startTestServer({
    env: { CORS_ORIGINS: APP_ORIGIN, VISION_API_KEY: API_KEY },
    parts: { receipts },
  });
});
after(() => server.close());

test('health answers in the envelope, uncached', async () => {
  const { body, headers } = await server.api.get('/health').expect(200);
  assert.deepEqual(
    [body, headers['cache-control'], headers['x-powered-by']],
    [{ success: true, data: {} }, 'no-store', undefined],
  );
});

test('an unknown route and broken JSON are refused in the envelope', async () => {
  assertRefused(await server.api.get('/nowhere'), 'NOT_FOUND');
  assertRefused(await server.api.post('/auth/code').type('json').send('{"email":'), 'INVALID_INPUT', /JSON/);
});

test('an unexpected fault is logged with its stack and hidden from the caller', async () => {
  const { api } = await server.signIn();
  const reply = await api.post('/account/subscription').send({ receipt: 'any' });
  assertRefused(reply, 'SERVER_FAULT');
  assert.doesNotMatch(reply.text, /Vendor fault/);
  assert.match(server.logs.join('\n'), /Vendor fault\n +at /);
});

test('only the listed origins are allowed by CORS', async () => {
  const allowedFor = async (origin) =>
    (await server.api.options('/checks').set('Origin', origin)).headers['access-control-allow-origin'];
  assert.deepEqual(
    [await allowedFor(APP_ORIGIN), await allowedFor('https://other.example')],
    [APP_ORIGIN, undefined],
  );
});

test('X-Forwarded-For from anyone but a trusted proxy does not dodge a limit', async (t) => {
  const attempts = { ...LIMITS.attempts, codesByNetwork: { points: 1, duration: 3600 } };
  const direct = await startTestServer({ env: { TRUST_PROXY: '0' }, limits: { attempts } });
  t.after(direct.close);
  const replies = await atOnce(3, () =>
    direct.api.post('/auth/code').set(fromNewNetwork()).send({ email: newEmail() }),
  );
  assert.deepEqual(tally(replies), { OK: 1, TOO_MANY_ATTEMPTS: 2 });
});

test('the privacy page is open and holds all of the text that the app shows', async () => {
  const { text } = await server.api.get('/privacy').expect(200).expect('Content-Type', /html/);
  for (const words of PRIVACY_SECTIONS.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs])) {
    assert.ok(text.includes(escapeHtml(words)), words);
  }
});

test('the log holds no token, code, password, receipt, key, photo or address', async () => {
  const { api, email, token } = await server.signIn();
  const [code, password, receipt] = [server.inbox.codeFor(email), 'wren-on-a-wire', 'receipt-7733'];
  const jpegInBase64 = '/9j/';
  await api.put('/account/password').send({ password });
  await api.post('/auth/login').type('json').send(`{"password":${password}}`);
  await api.post('/account/subscription').send({ receipt });
  await api.get(`/account?token=${token}&code=${code}`);
  await api.get(`/${token}`);
  server.vision.next({ reply: hostError(400, `Key ${API_KEY} sent a bad image: ${jpegInBase64}`) });
  await sendCheck(api);

  await eventually(() => server.logs.some((line) => line.includes('POST /checks 502')));
  for (const secret of [token, code, password, receipt, API_KEY, jpegInBase64, email, '2001:db8']) {
    assert.deepEqual(
      server.logs.filter((line) => line.includes(secret)),
      [],
    );
  }
});
