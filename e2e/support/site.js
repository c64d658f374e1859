// The whole product on ports of the system's choosing: the page, the dev stack and a throwaway database.
const { once } = require('node:events');
const express = require('express');
const { createThrowawayDatabase } = require('../../dev/server/database');
const { startStack } = require('../../dev/server/stack');
const { WEB_EXPORT } = require('./web-export');

/** What `startStack` gives, and `appUrl`. */
async function startSite(options) {
  const database = await createThrowawayDatabase();
  const pages = express().use(express.static(WEB_EXPORT)).listen(0, '127.0.0.1');
  await once(pages, 'listening');
  const appOrigin = `http://127.0.0.1:${pages.address().port}`;

  async function clearAway() {
    pages.close();
    pages.closeAllConnections();
    await database.drop();
  }

  try {
    const stack = await startStack({ databaseUrl: database.url, appOrigin, ...options });
    const appUrl = `${appOrigin}/?apiPort=${stack.apiPort}&controlPort=${stack.controlPort}`;
    return { ...stack, appUrl, close: () => stack.close().finally(clearAway) };
  } catch (error) {
    await clearAway();
    throw error;
  }
}

module.exports = { startSite };
