// Settings have safe defaults, and every one that is missing or malformed is named.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { readSettings } = require('../config/settings');

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/flipwren',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:pass@mail.example.com',
  MAIL_FROM: 'Flipwren <codes@example.com>',
  VISION_URL: 'http://127.0.0.1:8080/v1',
  VISION_MODEL: 'seer',
};
const EBAY = {
  EBAY_CLIENT_ID: 'app-id',
  EBAY_CLIENT_SECRET: 'cert-id',
  EBAY_RUNAME: 'ru-name',
  EBAY_DELETION_TOKEN: 't'.repeat(32),
  EBAY_TOKEN_KEY: 'ab'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/',
};

const settingsWith = (env) => readSettings({ ...REQUIRED, ...env });

function assertNames(env, names) {
  assert.throws(
    () => readSettings(env),
    ({ message }) => {
      assert.deepEqual(message.match(/(?<=^ {2})[A-Z_]+/gm).sort(), names.toSorted());
      assert.doesNotMatch(message, /hunter2/);
      return true;
    },
  );
}

test('the defaults are loopback, no other origin, and no eBay', () => {
  const { port, host, trustProxy, corsOrigins, freeCallsPerDay, ebay } = settingsWith({
    PORT: '',
    HOST: ' ',
  });
  assert.deepEqual(
    [port, host, trustProxy, corsOrigins, freeCallsPerDay, ebay],
    [3001, '127.0.0.1', 'loopback', [], 5000, null],
  );
});

test('every missing setting is named at once', () => assertNames({}, Object.keys(REQUIRED)));

test('every malformed setting is named at once, without its value', () => {
  const malformed = {
    DATABASE_URL: 'mysql://root:hunter2@localhost/flipwren',
    JWT_SECRET: 'hunter2',
    SMTP_URL: 'mail.example.com:587',
    MAIL_FROM: 'Flipwren',
    VISION_URL: 'http://user:hunter2@localhost/v1',
    VISION_API_KEY: 'Bearer hunter2',
    PORT: '65536',
    HOST: 'http://localhost',
    TRUST_PROXY: 'true',
    CORS_ORIGINS: 'https://example.com, *',
    FREE_CALLS_PER_DAY: '-1',
    EBAY_TOKEN_KEY: 'hunter2',
    EBAY_DELETION_TOKEN: 'hunter2',
    EBAY_ENV: 'live',
    EBAY_ORIGIN: 'https://example.com/ebay',
    EBAY_RETURN_URL: 'ebay',
  };
  assertNames({ ...REQUIRED, ...EBAY, ...malformed }, Object.keys(malformed));
});

test('the eBay settings are all or none', () => {
  for (const name of Object.keys(EBAY)) {
    assertNames(
      { ...REQUIRED, [name]: EBAY[name] },
      Object.keys(EBAY).filter((other) => other !== name),
    );
  }
  const { env, origin, returnUrl, publicUrl } = settingsWith(EBAY).ebay;
  assert.deepEqual(
    [env, origin, returnUrl, publicUrl],
    ['production', null, 'flipwren://ebay', 'https://api.example.com'],
  );
});

test('values as people paste them read the same as clean ones', () => {
  assert.deepEqual(
    settingsWith({
      VISION_URL: ` ${REQUIRED.VISION_URL}/\r`,
      CORS_ORIGINS: 'https://A.example/, https://b.example,',
    }),
    settingsWith({ CORS_ORIGINS: 'https://a.example,https://b.example' }),
  );
  assert.equal(settingsWith({ TRUST_PROXY: '2' }).trustProxy, 2);
  assert.equal(settingsWith({ TRUST_PROXY: 'false' }).trustProxy, 0);
  assert.equal(settingsWith({ FREE_CALLS_PER_DAY: '0' }).freeCallsPerDay, 0);
});

test('.env.example lists exactly the settings that are read', () => {
  const read = new Set();
  readSettings(new Proxy({ ...REQUIRED, ...EBAY }, { get: (env, name) => read.add(name) && env[name] }));
  const example = fs.readFileSync(path.join(__dirname, '..', '..', '.env.example'), 'utf8');
  assert.deepEqual(new Set(example.match(/[A-Z_]+(?==)/g)), read);
});
