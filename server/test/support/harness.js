// Starts the real server for a test file, with a throwaway database and loopback stand-ins for mail and the model.
const { randomBytes } = require('node:crypto');
const { setTimeout: pause } = require('node:timers/promises');
const supertest = require('supertest');
const { createThrowawayDatabase } = require('../../../dev/server/database');
const { startMailInbox } = require('../../../dev/server/mail-inbox');
const { startVisionStandIn } = require('../../../dev/server/vision-stand-in');
const { LIMITS } = require('../../config/limits');
const { readSettings } = require('../../config/settings');
const { buildParts } = require('../../parts');
const { startServer } = require('../../serve');
const { signIn } = require('./client');
const { APPRAISAL } = require('./fixtures');

const PATIENCE_MS = 30_000;

/** What a server needs around it: `{ database, inbox, vision, env, close }`, with `env` naming them all. */
async function startSurroundings(answers) {
  const database = await createThrowawayDatabase();
  const inbox = await startMailInbox();
  const vision = await startVisionStandIn({ answers: { appraisal: () => APPRAISAL, ...answers } });
  const env = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Flipwren <codes@example.com>',
    VISION_URL: vision.url,
    VISION_MODEL: 'stand-in',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const close = () => Promise.all([vision.close(), inbox.close(), database.drop()]);
  return { database, inbox, vision, env, close };
}

/** `env` adds settings, `limits` changes some of LIMITS, `parts` are handed in, and `answers` go to the model. */
async function startTestServer({ env, limits, parts: handedIn, answers } = {}) {
  const around = await startSurroundings(answers);
  const logs = [];
  const log = { info: (line) => logs.push(line), error: (line) => logs.push(line) };
  try {
    const settings = readSettings({ ...around.env, ...env });
    const parts = buildParts(settings, {
      log,
      limits: { ...LIMITS, shutdownMs: 1000, ...limits },
      ...handedIn,
    });
    const { url, close } = await startServer(parts);
    const server = { ...around, url, parts, db: parts.db, logs, api: supertest(url) };
    return {
      ...server,
      signIn: (options) => signIn(server, options),
      close: () => close().finally(around.close),
    };
  } catch (error) {
    await around.close();
    throw error;
  }
}

/** Waits until `condition` gives something truthy, and gives that. */
async function eventually(condition) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await pause(20);
  }
  throw new Error(`This never came true: ${condition}`);
}

module.exports = { startSurroundings, startTestServer, eventually };
