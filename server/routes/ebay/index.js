// /ebay: connecting an eBay account, publishing to it and keeping in step with it.
const { Router } = require('express');
const { ApiError } = require('../../rules/api-error');
const { explainFailure } = require('../../rules/ebay/refusals');
const { accountRoutes } = require('./account');
const { listingRoutes } = require('./listings');
const { openRoutes } = require('./open');

function withoutKeys() {
  throw new ApiError('NOT_FOUND', 'This server is not set up to publish to eBay.');
}

function ebayRoutes(parts) {
  if (!parts.ebay) return withoutKeys;
  return Router()
    .use(openRoutes(parts), accountRoutes(parts), listingRoutes(parts))
    .use((error, _req, _res, next) => next(explainFailure(error)));
}

module.exports = { ebayRoutes };
