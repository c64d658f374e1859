// A strict stand-in for eBay on loopback. The real client runs against it through EBAY_ORIGIN.
const { once } = require('node:events');
const express = require('express');
const { accountRoutes } = require('./account');
const { inventoryRoutes } = require('./inventory');
const { mediaRoutes } = require('./media');
const { noticeRoutes } = require('./notices');
const { oauthRoutes } = require('./oauth');
const { orderRoutes } = require('./orders');
const { listingPage } = require('./pages');
const { Refusal } = require('./refusal');
const { createSwitches } = require('./switches');
const { taxonomyRoutes } = require('./taxonomy');
const { KEYS, createWorld } = require('./world');

function createStandInApp(world) {
  const app = express();
  app.use(express.json({ limit: '1mb' }));
  app.use(oauthRoutes(world), taxonomyRoutes(world), mediaRoutes(world));
  app.use('/sell/account/v1', accountRoutes(world));
  app.use('/sell/inventory/v1', inventoryRoutes(world));
  app.use('/sell/fulfillment/v1', orderRoutes(world));
  app.use('/commerce/notification/v1', noticeRoutes(world));
  app.get('/itm/:id', (req, res, next) => {
    const listings = [...world.sellers.values()].flatMap((seller) => seller.listings);
    const listing = listings.find(({ listingId }) => listingId === req.params.id);
    return listing ? res.send(listingPage(listing)) : next();
  });
  app.use(() => {
    throw new Refusal(404, 2002, 'Resource not found');
  });
  app.use((error, _req, res, _next) => {
    const refusal =
      error instanceof Refusal ? error : new Refusal(400, 2004, `Invalid request: ${error.message}`);
    res.status(refusal.status).json(refusal.body);
  });
  return app;
}

/**
 * `env` holds the settings that aim a server at the stand-in; add PUBLIC_URL. Once that server listens,
 * give its address to `registerServer`, as an operator registers the accepted URL with eBay.
 */
async function startEbayStandIn({ port = 0, host = '127.0.0.1' } = {}) {
  const world = createWorld();
  const server = createStandInApp(world).listen(port, host);
  await once(server, 'listening');
  world.origin = `http://${host}:${server.address().port}`;
  return {
    ...createSwitches(world),
    origin: world.origin,
    env: {
      EBAY_ORIGIN: world.origin,
      EBAY_CLIENT_ID: KEYS.clientId,
      EBAY_CLIENT_SECRET: KEYS.clientSecret,
      EBAY_RUNAME: KEYS.ruName,
      EBAY_DELETION_TOKEN: 'dev-deletion-token-for-the-stand-in',
      EBAY_TOKEN_KEY: 'de'.repeat(32),
    },
    registerServer(serverUrl) {
      world.callbackUrl = `${serverUrl}/ebay/callback`;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = { startEbayStandIn };
