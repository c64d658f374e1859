// Requests whose body the test sends by hand: in part, slowly, or not at all.
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const { json } = require('node:stream/consumers');
const { picture } = require('./fixtures');

const BOUNDARY = 'flipwren-boundary';
const MULTIPART = `multipart/form-data; boundary=${BOUNDARY}`;

const partHead = (disposition) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
const PHOTO_HEAD = partHead('name="photo"; filename="photo.jpg"');

async function checkBody(id = randomUUID(), photo) {
  return Buffer.concat([
    Buffer.from(`${partHead('name="id"')}${id}\r\n${PHOTO_HEAD}`),
    photo ?? (await picture().jpeg().toBuffer()),
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Sends the headers of a check, chunked unless `length` is given. `reply` has no status if the connection broke. */
function beginCheck(url, token, length) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': MULTIPART,
    ...(length && { 'Content-Length': length }),
  };
  const request = http.request(`${url}/checks`, {
    method: 'POST',
    headers,
    agent: new http.Agent({ keepAlive: true }),
  });
  request.on('error', () => {}).flushHeaders();
  const reply = once(request, 'response').then(
    async ([response]) => ({
      status: response.statusCode,
      headers: response.headers,
      body: await json(response),
    }),
    () => ({ body: {} }),
  );
  return { request, reply };
}

module.exports = { MULTIPART, PHOTO_HEAD, checkBody, beginCheck };
