// What the stand-in model sends: a good completion, and each way in which real hosts fail.

const completion = (message, finishReason = 'stop') => ({
  status: 200,
  body: {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }],
  },
});

const hostError = (status, message, details) => ({
  status,
  body: { error: { message, code: status, ...details } },
});

const FAILURE_REPLIES = {
  error: hostError(500, 'Internal error', { type: 'server_error' }),
  noProjector: hostError(500, 'image input is not supported', { type: 'server_error' }),
  contextTooSmall: hostError(400, 'The request exceeds the context size', {
    type: 'exceed_context_size_error',
  }),
  unauthorized: { status: 401, body: 'Incorrect API key' },
  rateLimited: { ...hostError(429, 'Rate limit reached'), headers: { 'Retry-After': '60' } },
  loading: hostError(503, 'Loading model', { type: 'unavailable_error' }),
  proxyPage: { status: 502, body: '<html><h1>Bad Gateway</h1></html>' },
  refusal: completion({ content: null, refusal: "I can't help with that." }),
  filtered: completion({ content: '' }, 'content_filter'),
  cutOff: completion({ content: '{"itemName":' }, 'length'),
  empty: completion({ content: null, reasoning_content: 'Let me look at the photo.' }),
  notJson: completion({ content: 'It looks like a jacket.' }),
  wrongShape: completion({ content: '{"price":"cheap"}' }),
};

module.exports = { completion, hostError, FAILURE_REPLIES };
