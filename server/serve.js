// The life of one server process: migrate, listen and sweep, then stop without dropping a call.
const { once } = require('node:events');
const http = require('node:http');
const { createApp } = require('./app');
const { migrate } = require('./config/database');
const { startSweeper } = require('./workflows/upkeep');

// Longer than a proxy's usual 60 s, so that it never reuses a connection just as we close it.
const KEEP_ALIVE_MS = 65_000;
const HEADERS_MS = 15_000;
const TIMEOUT_CHECK_MS = 5000;
const IDLE_CHECK_MS = 50;

/** Stops listening, and waits up to `graceMs` for the calls in flight. */
async function drain(server, graceMs) {
  // Node closes only the connections that are idle at this moment; the others would stay open after their reply.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(cutOff);
}

/** Gives `{ url, port, close }` once the server is taking calls. `close` also closes the parts. */
async function startServer(parts) {
  const { limits, settings } = parts;
  await migrate(settings.databaseUrl);

  const timeouts = {
    keepAliveTimeout: KEEP_ALIVE_MS,
    headersTimeout: HEADERS_MS,
    requestTimeout: limits.requestMs,
    connectionsCheckingInterval: TIMEOUT_CHECK_MS,
  };
  const server = http.createServer(timeouts, createApp(parts));
  await once(server.listen(settings.port, settings.host), 'listening');
  const stopSweeper = startSweeper(parts);

  async function stop() {
    await Promise.all([drain(server, limits.shutdownMs), stopSweeper()]);
    await Promise.all(Object.values(parts).map((part) => part?.close?.()));
  }

  let stopping;
  const { address, family, port } = server.address();
  const host = family === 'IPv6' ? `[${address}]` : address;
  return { url: `http://${host}:${port}`, port, close: () => (stopping ??= stop()) };
}

module.exports = { startServer };
