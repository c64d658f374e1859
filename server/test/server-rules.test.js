// Seeded properties of the server's small rules: tidy text, networks, the model's replies and the upload room.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { appraisalQuestion } = require('../rules/appraisal-prompt');
const { readCompletion, readRefusal, USUAL_DIALECT } = require('../rules/chat-completions');
const { tidyLine } = require('../rules/model-text');
const { networkOf } = require('../rules/network');
const { createUploadRoom } = require('../services/upload-room');

const { schema: APPRAISAL_SCHEMA } = appraisalQuestion();
const forAll = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 300 });

test('a tidied line is short, well formed, printable and already tidy', () => {
  forAll(
    fc.string({ unit: fc.constantFrom('a', 'é', '👗', ' ', '\n', '\0', '\u202e', '\ud83d') }),
    fc.integer({ min: 1, max: 12 }),
    (text, max) => {
      const line = tidyLine(text, max);
      assert.ok(line.length <= max && line.isWellFormed());
      assert.doesNotMatch(line, /[\p{Cc}\u202e]|^ | $| {2}/u);
      assert.equal(tidyLine(line, max), line);
    },
  );
  assert.equal(tidyLine('Wool flannel shirt', 14), 'Wool flannel');
});

test('an IPv6 caller is its /64 however it is spelled, and an IPv4 caller is itself', () => {
  const groups = fc.array(fc.constantFrom('0000', '0001', '0DB8', 'ffff'), { minLength: 4, maxLength: 4 });
  const shortened = (address) => new URL(`http://[${address}]`).hostname.slice(1, -1);
  forAll(groups, groups, groups, (prefix, host, other) => {
    const network = networkOf([...prefix, ...host].join(':'));
    assert.equal(networkOf(shortened([...prefix, ...other].join(':'))), network);
    assert.equal(networkOf([...other, ...host].join(':')) === network, `${other}` === `${prefix}`);
  });
  forAll(fc.ipV4(), (ip) => assert.deepEqual([networkOf(ip), networkOf(`::ffff:${ip}`)], [ip, ip]));
});

test('whatever a host sends is read as a value or a problem, and never throws', () => {
  const oddObjects = fc.constantFrom({ toString: 1 }, { constructor: { name: '' } });
  const anything = fc.oneof(fc.jsonValue(), fc.json(), oddObjects);
  const choice = fc.oneof(
    anything,
    fc.record({ message: fc.oneof(anything, fc.record({ content: anything })) }),
  );
  const error = fc.oneof(anything, fc.record({ message: anything, param: anything, code: anything }));
  const reply = fc
    .oneof(anything, fc.record({ choices: fc.array(choice), error }))
    .map((value) => JSON.stringify(value));
  forAll(reply, fc.constantFrom(400, 401, 429, 500), (body, status) => {
    const { value, problem } = readCompletion(body, APPRAISAL_SCHEMA);
    assert.notEqual(value === undefined, problem === undefined);
    assert.ok(readRefusal(status, body, USUAL_DIALECT).problem.startsWith(`HTTP ${status}`));
  });
});

test('the appraisal schema keeps to what every host enforces', () => {
  const allowed = [
    'type',
    'properties',
    'required',
    'additionalProperties',
    'items',
    'enum',
    'maxItems',
    'minimum',
    'maximum',
  ];
  function inspect(schema) {
    for (const keyword of Object.keys(schema)) assert.ok(allowed.includes(keyword), keyword);
    if (schema.items) inspect(schema.items);
    if (!schema.properties) return;
    assert.deepEqual([schema.required, schema.additionalProperties], [Object.keys(schema.properties), false]);
    Object.values(schema.properties).forEach(inspect);
  }
  inspect(APPRAISAL_SCHEMA);
});

test('the upload room admits exactly what fits, in all and for one account', () => {
  const step = fc.record({ index: fc.nat(8), bytes: fc.option(fc.nat(60), { freq: 3 }) });
  const fits = (uploads, maxUploads, maxBytes) =>
    uploads.length <= maxUploads && uploads.reduce((sum, upload) => sum + upload.bytes, 0) <= maxBytes;

  forAll(fc.array(step, { minLength: 40, maxLength: 40 }), (steps) => {
    const room = createUploadRoom({ maxUploads: 4, maxBytes: 100 });
    const uploads = Array.from({ length: 9 }, (_, index) => ({ user: index % 3, bytes: null }));
    for (const { index, bytes } of steps) {
      const upload = uploads[index];
      upload.place ??= room.placeFor(upload.user);
      if (bytes === null) {
        upload.place.leave();
        uploads[index] = { user: upload.user, bytes: null };
        continue;
      }
      const grown = { ...upload, bytes: Math.max(bytes, upload.bytes) };
      const held = uploads.with(index, grown).filter((other) => other.bytes !== null);
      const expected =
        fits(held, 4, 100) &&
        fits(
          held.filter((other) => other.user === upload.user),
          2,
          50,
        );
      assert.equal(upload.place.growTo(bytes), expected);
      if (expected) uploads[index] = grown;
    }
  });
});
