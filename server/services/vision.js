// The client for the vision model: photos and a JSON schema in, a validated object out, all within one deadline.
const http = require('node:http');
const https = require('node:https');
const { text } = require('node:stream/consumers');
const { setTimeout: pause } = require('node:timers/promises');
const Ajv = require('ajv');
const { modelFailed, modelTimedOut } = require('../rules/api-error');
const { USUAL_DIALECT, readCompletion, readRefusal, requestBody } = require('../rules/chat-completions');

const FIRST_BACKOFF_MS = 400;
const MAX_BACKOFF_MS = 4000;
// Far more than the token limit lets a model write.
const MAX_REPLY_BYTES = 1024 * 1024;

function waitBefore(retry, retryAfter) {
  const backoff = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** retry) * (0.5 + Math.random() / 2);
  return Number(retryAfter) > 0 ? Number(retryAfter) * 1000 : backoff;
}

/** Not fetch, which holds copies of the photo for as long as the model takes, and follows redirects. */
function post(address, options, body) {
  const client = address.protocol === 'https:' ? https : http;
  const request = client
    .request(address, { method: 'POST', ...options })
    .end(Buffer.from(JSON.stringify(body)));
  return new Promise((resolve, reject) => request.on('response', resolve).on('error', reject));
}

/** Stops reading at the bound. What was read still tells a refusal's cause, and is no usable answer. */
async function* bounded(response) {
  let bytes = 0;
  for await (const chunk of response) {
    yield chunk;
    bytes += chunk.length;
    if (bytes > MAX_REPLY_BYTES) return;
  }
}

function createVisionClient({ url, model, apiKey, reasoningEffort, timeoutMs }) {
  // Ajv keeps each compiled schema by its identity, so callers pass constants.
  const ajv = new Ajv({ allowUnionTypes: true, removeAdditional: true });
  const address = new URL(`${url}/chat/completions`);
  const headers = {
    'User-Agent': 'Flipwren',
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };
  let dialect = USUAL_DIALECT;

  /** One exchange. Gives `{ completion }`, or advice in the form of `readRefusal`. */
  async function send(question, signal) {
    const spoken = dialect;
    try {
      const response = await post(
        address,
        { headers, signal },
        requestBody({ model, reasoningEffort }, spoken, question),
      );
      const body = await text(bounded(response));
      if (response.statusCode === 200) return { completion: body };
      return {
        ...readRefusal(response.statusCode, body, spoken),
        retryAfter: response.headers['retry-after'],
      };
    } catch (error) {
      signal.throwIfAborted();
      return { problem: `no reply from VISION_URL (${error.code ?? error.message})`, retries: 1 };
    }
  }

  async function sendUntilAnswered(question, signal) {
    const deadline = performance.now() + timeoutMs;
    const failures = [];
    for (;;) {
      const { completion, change, problem, retries, retryAfter } = await send(question, signal);
      if (!problem) return completion;
      if (change) {
        dialect = { ...dialect, ...change };
        continue;
      }
      const waitMs = waitBefore(failures.length, retryAfter);
      const repeats = failures.filter((earlier) => earlier === problem).length;
      if (repeats >= retries || performance.now() + waitMs >= deadline) throw modelFailed(problem);
      failures.push(problem);
      await pause(waitMs, null, { signal }).catch(() => signal.throwIfAborted());
    }
  }

  /**
   * Asks `{ name, instructions, schema, images: [{ label, jpeg }], text?, maxTokens? }` and gives the answer, or
   * fails with AI_FAILED, AI_TIMEOUT or the reason of `signal`. `onAnswer` hears of any answer, usable or not.
   */
  async function ask({ signal, onAnswer, ...question }) {
    const clock = new AbortController();
    const timer = setTimeout(() => clock.abort(modelTimedOut()), timeoutMs);
    const either = AbortSignal.any([clock.signal, signal].filter(Boolean));
    const completion = await sendUntilAnswered(question, either).finally(() => clearTimeout(timer));
    onAnswer?.();

    const { value, problem } = readCompletion(completion, question.schema);
    if (problem) throw modelFailed(problem);
    const fits = ajv.compile(question.schema);
    if (!fits(value)) throw modelFailed(ajv.errorsText(fits.errors, { dataVar: 'answer' }));
    return value;
  }

  return { ask };
}

module.exports = { createVisionClient };
