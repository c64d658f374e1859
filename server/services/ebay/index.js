// The eBay REST client, for production, the sandbox, or one origin that answers for every host.
const { createApplicationApi } = require('./application-api');
const { createOauth } = require('./oauth');
const { createSellerApi } = require('./seller-api');
const { createVault } = require('./vault');

const HOST_NAMES = ['auth', 'api', 'apiz', 'apim', 'www'];

function createEbayClient(settings) {
  const domain = settings.env === 'sandbox' ? 'sandbox.ebay.com' : 'ebay.com';
  const hosts = Object.fromEntries(
    HOST_NAMES.map((name) => [name, new URL(settings.origin || `https://${name}.${domain}`).origin]),
  );
  const oauth = createOauth(hosts, settings);
  return {
    oauth,
    vault: createVault(settings.tokenKey),
    application: createApplicationApi(hosts, oauth, settings.workMs),
    asSeller: (tokens, signal) => createSellerApi(hosts, tokens, signal),
    listingUrl: (listingId) => `${hosts.www}/itm/${listingId}`,
    sellingUrl: `${hosts.www}/sl/sell`,
  };
}

module.exports = { createEbayClient };
