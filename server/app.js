// Builds the Express app from the parts that an entry point hands in. Importing it starts nothing.
const cors = require('cors');
const express = require('express');
const helmet = require('helmet');
const { sendFailure, unknownRoute } = require('./middleware/replies');
const { requestLog } = require('./middleware/request-log');
const { accountRoutes } = require('./routes/account');
const { authRoutes } = require('./routes/auth');
const { checkRoutes } = require('./routes/checks');
const { ebayRoutes } = require('./routes/ebay');
const { healthRoutes } = require('./routes/health');
const { listingRoutes } = require('./routes/listings');
const { privacyRoutes } = require('./routes/privacy');

const PREFLIGHT_SECONDS = 7200;

function forbidCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

function createApp(parts) {
  const { log, settings } = parts;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);

  app.use(requestLog(log), helmet(), forbidCaching);
  app.use(cors({ origin: settings.corsOrigins, maxAge: PREFLIGHT_SECONDS }));

  app.use('/health', healthRoutes(parts));
  app.use('/privacy', privacyRoutes());
  app.use('/auth', authRoutes(parts));
  app.use('/account', accountRoutes(parts));
  app.use('/checks', checkRoutes(parts));
  app.use('/listings', listingRoutes(parts));
  app.use('/ebay', ebayRoutes(parts));

  app.use(unknownRoute, sendFailure(log));
  return app;
}

module.exports = { createApp };
