// The chat-completions client against each way in which hosts answer and fail.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { completion, hostError } = require('../../dev/server/vision-replies');
const { startVisionStandIn } = require('../../dev/server/vision-stand-in');
const { createVisionClient } = require('../services/vision');
const { atOnce } = require('./support/client');
const { eventually } = require('./support/harness');
const { holdModel } = require('./support/usage');

const ANSWER = { brand: 'Northmoor' };
const SCHEMA = {
  type: 'object',
  properties: { brand: { type: ['string', 'null'] } },
  required: ['brand'],
  additionalProperties: false,
};
const QUESTION = {
  name: 'tag',
  instructions: 'Read the tag.',
  schema: SCHEMA,
  images: [{ label: 'Photo 1 is the tag.', jpeg: Buffer.from('jpeg') }],
};

let model;
before(async () => (model = await startVisionStandIn({ answers: { tag: () => ANSWER } })));
beforeEach(() => model.reset());
after(() => model.close());

const clientWith = (options) =>
  createVisionClient({ url: model.url, model: 'seer', timeoutMs: 25_000, ...options });
const refusing = (...details) => ({ reply: hostError(400, ...details) });

function askAfter(...steps) {
  model.next(...steps);
  return clientWith().ask(QUESTION);
}

async function assertFails(asking, problem) {
  await assert.rejects(asking, (error) => {
    assert.equal(error.code, 'AI_FAILED');
    assert.match(error.cause.message, problem);
    return true;
  });
}

test('the request has the wrapped schema, the schema again in the prompt, and labelled data URLs', async () => {
  assert.deepEqual(await askAfter(), ANSWER);
  const { messages, ...settings } = model.requests[0].body;
  assert.deepEqual(settings, {
    model: 'seer',
    stream: false,
    store: false,
    temperature: 0,
    max_tokens: 1500,
    response_format: { type: 'json_schema', json_schema: { name: 'tag', strict: true, schema: SCHEMA } },
  });
  assert.ok(
    messages[0].content.startsWith('Read the tag.') && messages[0].content.endsWith(JSON.stringify(SCHEMA)),
  );
  assert.deepEqual(messages[1].content, [
    { type: 'text', text: 'Photo 1 is the tag.' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
  ]);
  assert.equal(model.requests[0].headers.authorization, undefined);
});

test('the key and the reasoning effort are sent when they are set', async () => {
  await clientWith({ apiKey: 'key-1', reasoningEffort: 'none' }).ask(QUESTION);
  const [{ headers, body }] = model.requests;
  assert.deepEqual([headers.authorization, body.reasoning_effort], ['Bearer key-1', 'none']);
});

test('thoughts and code fences are removed, and a blank nullable string is null', async () => {
  const json = JSON.stringify(ANSWER);
  const readings = [
    [`<think>{"brand":"Guess"}</think> more </think>\n${json}`, ANSWER],
    [`\`\`\`json\n${json}\n\`\`\`\n`, ANSWER],
    [`Hmm.</think>\n\`\`\`\r\n${json}\r\n\`\`\``, ANSWER],
    ['{"brand":""}', { brand: null }],
    ['{"brand":"</think> Apparel"}', { brand: '</think> Apparel' }],
  ];
  for (const [content, expected] of readings) {
    assert.deepEqual(await askAfter({ reply: completion({ content, refusal: '' }) }), expected);
  }
});

const FINAL_FAILURES = {
  refusal: /declined/,
  filtered: /declined/,
  cutOff: /cut off/,
  empty: /empty/,
  notJson: /not JSON/,
  wrongShape: /required property 'brand'/,
  unauthorized: /401.*VISION_API_KEY/,
  noProjector: /projector/,
  contextTooSmall: /context/,
  // Its Retry-After is longer than the time left.
  rateLimited: /429/,
};
for (const [failure, problem] of Object.entries(FINAL_FAILURES)) {
  test(`${failure} fails with no retry`, async () => {
    await assertFails(askAfter({ failure }), problem);
    assert.equal(model.callCount(), 1);
  });
}

test('whole JSON that ended at the token limit, and a 200 that is no completion, both fail', async () => {
  await assertFails(
    askAfter({ reply: completion({ content: JSON.stringify(ANSWER) }, 'length') }),
    /cut off/,
  );
  await assertFails(
    askAfter({ reply: { status: 200, body: '<html>Welcome</html>' } }),
    /not a chat completion/,
  );
});

for (const failure of ['error', 'proxyPage', 'drop']) {
  test(`${failure} is retried once and no more`, async () => {
    assert.deepEqual(await askAfter({ failure }), ANSWER);
    await assertFails(askAfter({ failure }, { failure }), /HTTP 50|no reply/);
    assert.equal(model.callCount(), 4);
  });
}

test('a busy host is tried again until it answers, no sooner than its Retry-After', async () => {
  const limited = { reply: { ...hostError(429, 'Slow down'), headers: { 'Retry-After': '1' } } };
  assert.deepEqual(await askAfter({ failure: 'loading' }, { failure: 'loading' }), ANSWER);
  const began = performance.now();
  assert.deepEqual(await askAfter(limited), ANSWER);
  assert.ok(performance.now() - began > 950);
});

test('a redirect is not followed, so the photo goes to VISION_URL only', async () => {
  const reply = { status: 307, headers: { Location: `${model.url}/chat/completions` }, body: '' };
  await assertFails(askAfter({ reply }), /307.*VISION_URL/);
  assert.equal(model.callCount(), 1);
});

test('a host that refuses max_tokens and temperature gets neither again', async () => {
  const client = clientWith();
  model.next(
    refusing('No.', { param: 'max_tokens', code: 'unsupported_parameter' }),
    refusing("'temperature' does not support 0."),
  );
  assert.deepEqual([await client.ask(QUESTION), await client.ask(QUESTION)], [ANSWER, ANSWER]);
  assert.deepEqual(
    model.requests.map(({ body }) => [body.max_tokens, body.max_completion_tokens, body.temperature]),
    [
      [1500, undefined, 0],
      [undefined, 1500, 0],
      [undefined, 1500, undefined],
      [undefined, 1500, undefined],
    ],
  );
});

test('calls that meet the same refusal together all recover', async () => {
  const client = clientWith();
  const release = holdModel(model);
  model.next(...Array(3).fill(refusing("Unsupported parameter: 'max_tokens'.")));
  const answers = atOnce(3, () => client.ask(QUESTION));
  await eventually(() => model.callCount() === 3);
  release();
  assert.deepEqual(await answers, [ANSWER, ANSWER, ANSWER]);
});

test('each change is made once, and any other 400 is final', async () => {
  const unsupported = refusing("Unsupported parameter: 'max_tokens'.");
  await assertFails(askAfter(unsupported, unsupported), /400/);
  await assertFails(askAfter(refusing("'max_tokens' is too large.", { param: 'max_tokens' })), /400/);
  assert.equal(model.callCount(), 3);
});

test('a model that hangs is given up at the deadline', async () => {
  model.set({ failure: 'hang' });
  await assert.rejects(clientWith({ timeoutMs: 200 }).ask(QUESTION), { code: 'AI_TIMEOUT' });
});

test('a reply of many megabytes is not read to its end', async () => {
  model.next({ answer: { brand: 'N'.repeat(4_000_000) } });
  await assert.rejects(clientWith().ask(QUESTION), { code: 'AI_FAILED' });
});
