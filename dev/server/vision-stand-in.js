// A loopback chat-completions server that stands in for the vision model, with switches for delay and failure.
const { once } = require('node:events');
const http = require('node:http');
const { json } = require('node:stream/consumers');
const { setTimeout: pause } = require('node:timers/promises');
const { completion, FAILURE_REPLIES, hostError } = require('./vision-replies');

const KEPT_REQUESTS = 50;
const NO_SWITCHES = { delayMs: 0, failure: null };

function describeRequest(body, headers) {
  const content = body.messages.find((message) => message.role === 'user').content;
  const partsOf = (type) => content.filter((part) => part.type === type);
  return {
    schemaName: body.response_format.json_schema.name,
    images: partsOf('image_url').map((part) => Buffer.from(part.image_url.url.split(',')[1], 'base64')),
    texts: partsOf('text').map((part) => part.text),
    body,
    headers,
    abandoned: false,
  };
}

function send(res, { status, headers, body }) {
  const isText = typeof body === 'string';
  res.writeHead(status, { 'Content-Type': isText ? 'text/plain' : 'application/json', ...headers });
  res.end(isText ? body : JSON.stringify(body));
}

/**
 * `answers` is `{ [schemaName]: async ({ images, texts }) => object }`.
 *
 * `set(switches)` holds for every call, and `next(...steps)` scripts the coming calls, one step each. Both take
 * `delayMs`; `until`, a promise to wait for; `failure`, which is 'hang', 'drop' or a key of FAILURE_REPLIES;
 * `answer`, an object to give; or `reply`, a raw `{ status, headers, body }`.
 */
async function startVisionStandIn({ answers }) {
  const requests = [];
  let script = [];
  let switches = NO_SWITCHES;
  let callCount = 0;

  async function replyTo(request, { failure, reply, answer }) {
    if (failure) return FAILURE_REPLIES[failure];
    return (
      reply ?? completion({ content: JSON.stringify(answer ?? (await answers[request.schemaName](request))) })
    );
  }

  async function handle(req, res) {
    if (req.method !== 'POST' || req.url !== '/v1/chat/completions')
      return send(res, hostError(404, 'Not found'));
    const request = describeRequest(await json(req), req.headers);
    callCount += 1;
    if (requests.push(request) > KEPT_REQUESTS) requests.shift();
    res.on('close', () => (request.abandoned = !res.writableEnded));

    const step = { ...switches, ...script.shift() };
    await Promise.all([step.until, step.delayMs > 0 && pause(step.delayMs, null, { ref: false })]);
    if (step.failure === 'drop') res.destroy();
    else if (step.failure !== 'hang') send(res, await replyTo(request, step));
  }

  const server = http.createServer((req, res) =>
    handle(req, res).catch((error) => send(res, hostError(500, error.message))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    /** The latest requests, oldest first: `{ schemaName, images, texts, body, headers, abandoned }`. */
    requests,
    callCount: () => callCount,
    switches: () => switches,
    set: (changes) => (switches = { ...switches, ...changes }),
    next: (...steps) => script.push(...steps),
    reset() {
      requests.length = 0;
      script = [];
      switches = NO_SWITCHES;
      callCount = 0;
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

module.exports = { startVisionStandIn };
