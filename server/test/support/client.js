// Calls a running server over HTTP as the app would.
const { randomUUID } = require('node:crypto');
const supertest = require('supertest');
const { grantPro } = require('../../queries/users');
const { picture } = require('./fixtures');

let networks = 0;

const newEmail = () => `${randomUUID()}@example.com`;

/** Headers as from a proxy on loopback, naming a caller from the documentation range whom no limit has counted yet. */
const fromNewNetwork = () => ({ 'X-Forwarded-For': `2001:db8:${(networks += 1).toString(16)}::1` });

/** A supertest agent (`get`, `post`, `put`, `delete`) that sends this token. */
const agentFor = (url, token) => supertest.agent(url).set('Authorization', `Bearer ${token}`);

/** Signs in by mailed code. Gives `{ email, token, user, api }`, where `api` is an agent with the token. */
async function signIn({ url, inbox, db }, { email = newEmail(), pro = false } = {}) {
  const open = supertest.agent(url).set(fromNewNetwork());
  await open.post('/auth/code').send({ email }).expect(200);
  const reply = await open
    .post('/auth/login')
    .send({ email, code: inbox.codeFor(email) })
    .expect(200);
  const { token, user } = reply.body.data;
  const granted = pro && (await grantPro(db, email, 30));
  return { email, token, user: { ...user, ...granted }, api: agentFor(url, token) };
}

/** Sends a check, by default of a small JPEG under a new id, and gives the reply. */
async function sendCheck(api, { id = randomUUID(), photo, ...fields } = {}) {
  const bytes = photo ?? (await picture().jpeg().toBuffer());
  return api
    .post('/checks')
    .field({ id, ...fields })
    .attach('photo', bytes, 'photo.jpg');
}

/** Starts `count` calls together, and gives their results. */
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

module.exports = { atOnce, newEmail, fromNewNetwork, agentFor, signIn, sendCheck };
