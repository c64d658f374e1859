// The chat-completions protocol as llama.cpp, vLLM, Ollama and OpenAI-style hosts speak it: what to send,
// how to read a reply, and what to do about a refused request.
const { parseJson } = require('./json');

/** Where hosts differ. A client starts with this, and keeps each change that a host asks for. */
const USUAL_DIALECT = { tokenField: 'max_tokens', temperature: 0 };

const DIALECT_CHANGES = [
  {
    param: 'max_tokens',
    // A limit that is merely too large for the context also names this parameter.
    complaint: /unsupported|not supported|unknown|unrecognized|deprecated|instead/i,
    change: { tokenField: 'max_completion_tokens' },
  },
  { param: 'temperature', complaint: /temperature/, change: { temperature: undefined } },
];

const textPart = (text) => ({ type: 'text', text });
const imageParts = ({ label, jpeg }) => [
  textPart(label),
  { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } },
];

function requestBody(
  { model, reasoningEffort },
  dialect,
  { name, instructions, schema, images, text, maxTokens = 1500 },
) {
  // Hosts use the schema only to constrain the output, so the model has to be shown it as well.
  const system = `${instructions}\n\nAnswer with one JSON object that fits this schema:\n${JSON.stringify(schema)}`;
  return {
    model,
    stream: false,
    store: false,
    temperature: dialect.temperature,
    [dialect.tokenField]: maxTokens,
    reasoning_effort: reasoningEffort,
    messages: [
      { role: 'system', content: system },
      { role: 'user', content: [...images.flatMap(imageParts), ...(text ? [textPart(text)] : [])] },
    ],
    response_format: { type: 'json_schema', json_schema: { name, strict: true, schema } },
  };
}

/** Models write "" where the schema offers null. */
function withBlanksAsNull(value, schema) {
  if (typeof value === 'string') return !value.trim() && schema?.type?.includes('null') ? null : value;
  if (Array.isArray(value)) return value.map((item) => withBlanksAsNull(item, schema?.items));
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, withBlanksAsNull(item, schema?.properties?.[key])]),
  );
}

const withoutThoughts = (content) => content.split('</think>').at(-1).trim();
const withoutFence = (content) => content.replace(/^```[a-z]*(.*)```$/is, '$1');

/** Reads a 200 reply into `{ value }`, which is yet to be validated, or `{ problem }`. Nothing is repaired. */
function readCompletion(body, schema) {
  const choice = parseJson(body)?.choices?.[0];
  if (!choice) return { problem: 'the reply is not a chat completion' };
  const { content, refusal } = choice.message ?? {};
  if (refusal || choice.finish_reason === 'content_filter') return { problem: 'the model declined' };
  if (choice.finish_reason === 'length') return { problem: 'the answer was cut off at the token limit' };
  if (typeof content !== 'string' || !content.trim()) return { problem: 'the answer is empty' };
  // Clean JSON goes first: a "</think>" inside one of its strings is text from the photo.
  const value = parseJson(content) ?? parseJson(withoutFence(withoutThoughts(content)));
  return value === undefined
    ? { problem: 'the answer is not JSON' }
    : { value: withBlanksAsNull(value, schema) };
}

/** A change that `dialect` already has is not offered again, so resending always ends. */
function dialectChangeFor(error, dialect) {
  const words = JSON.stringify([error?.param, error?.code, error?.message]);
  const isNamed = (param) => (error?.param ? error.param === param : words.includes(param));
  const isNew = (change) => Object.entries(change).some(([key, value]) => dialect[key] !== value);
  return DIALECT_CHANGES.find(
    ({ param, complaint, change }) => isNamed(param) && complaint.test(words) && isNew(change),
  )?.change;
}

/**
 * What to do about any other status: resend with a `change` of dialect, try again up to `retries` times, or fail.
 * `problem` is for the log. It never quotes the host, whose words may repeat the key or the photo.
 */
function readRefusal(status, body, dialect) {
  const advice = (problem, retries = 0) => ({ problem: `HTTP ${status}, ${problem}`, retries });
  if (body.includes('image input is not supported')) return advice('the model has no image projector');
  if (body.includes('exceed_context_size_error')) return advice("the model's context is too small");
  if (status === 400)
    return {
      ...advice('the request was refused'),
      change: dialectChangeFor(parseJson(body)?.error, dialect),
    };
  if (status === 429 || status === 503) return advice('the host is busy', Infinity);
  if (status >= 500) return advice('the host has a fault', 1);
  return advice('check VISION_URL, VISION_MODEL and VISION_API_KEY');
}

module.exports = { USUAL_DIALECT, requestBody, readCompletion, readRefusal };
