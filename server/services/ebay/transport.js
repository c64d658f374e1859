// One HTTP call to eBay: its headers, its time limit, and repeats where repeating is safe.
const { setTimeout: sleep } = require('node:timers/promises');
const { EbayError } = require('../../rules/ebay/ebay-error');
const { parseJson } = require('../../rules/json');

const CALL_TIMEOUT_MS = 15_000;
const RETRY_DELAYS_MS = [200, 800];

async function attempt(url, { method = 'GET', authorization, json, body, signal }) {
  let response;
  let text;
  // A timer, since Node 20 may collect an AbortSignal.timeout that only AbortSignal.any refers to.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), CALL_TIMEOUT_MS);
  try {
    response = await fetch(url, {
      method,
      headers: {
        Authorization: authorization,
        Accept: 'application/json',
        // fetch would send "*", which the Inventory API refuses.
        'Accept-Language': 'en-US',
        ...(json && { 'Content-Type': 'application/json', 'Content-Language': 'en-US' }),
      },
      body: json ? JSON.stringify(json) : body,
      redirect: 'error',
      signal: signal ? AbortSignal.any([signal, limit.signal]) : limit.signal,
    });
    text = await response.text();
  } catch {
    throw Object.assign(new EbayError(), { timedOut: limit.signal.aborted || signal?.aborted });
  } finally {
    clearTimeout(timer);
  }
  const reply = text ? parseJson(text) : null;
  if (!response.ok) throw new EbayError(response.status, reply);
  if (reply === undefined) throw new EbayError();
  return reply;
}

/** Gives the reply's JSON, or null for an empty one. A POST is repeated only if marked `repeatable`. */
async function send(url, request) {
  const repeatable = request.repeatable ?? request.method !== 'POST';
  for (const delay of RETRY_DELAYS_MS) {
    try {
      return await attempt(url, request);
    } catch (error) {
      const mayPass = error.ebayStatus === 429 || (repeatable && error.isUncertain);
      if (!mayPass || request.signal?.aborted) throw error;
      await sleep(delay);
    }
  }
  return attempt(url, request);
}

/** Sends with `tokens.current()`, and once more with `tokens.renew(rejected)` if eBay calls that one expired. */
async function sendWithToken(tokens, url, request = {}) {
  const token = await tokens.current();
  try {
    return await send(url, { ...request, authorization: `Bearer ${token}` });
  } catch (error) {
    if (error.ebayStatus !== 401) throw error;
    return send(url, { ...request, authorization: `Bearer ${await tokens.renew(token)}` });
  }
}

module.exports = { send, sendWithToken };
