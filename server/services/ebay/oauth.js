// eBay's OAuth: the consent address, and the grants that give tokens.
const querystring = require('node:querystring');
const { send } = require('./transport');

const BASE_SCOPE = 'https://api.ebay.com/oauth/api_scope';
const SELLER_SCOPES = [
  BASE_SCOPE,
  `${BASE_SCOPE}/sell.inventory`,
  `${BASE_SCOPE}/sell.account`,
  `${BASE_SCOPE}/sell.fulfillment.readonly`,
  `${BASE_SCOPE}/commerce.identity.readonly`,
];
// A token is given up a little early, so that it can't lapse halfway through a publish.
const EXPIRY_MARGIN_SECONDS = 120;

function createOauth(hosts, { clientId, clientSecret, ruName }) {
  const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
  const tokenUrl = `${hosts.api}/identity/v1/oauth2/token`;
  const post = (url, fields, options) =>
    send(url, { method: 'POST', authorization, body: new URLSearchParams(fields), ...options });

  async function grant(fields, options) {
    const reply = await post(tokenUrl, fields, options);
    return {
      accessToken: reply.access_token,
      refreshToken: reply.refresh_token,
      expiresAt: new Date(Date.now() + (reply.expires_in - EXPIRY_MARGIN_SECONDS) * 1000),
    };
  }

  return {
    consentUrl: (state) =>
      `${hosts.auth}/oauth2/authorize?${querystring.stringify({
        client_id: clientId,
        redirect_uri: ruName,
        response_type: 'code',
        scope: SELLER_SCOPES.join(' '),
        prompt: 'login',
        state,
      })}`,
    exchangeCode: (code, signal) =>
      grant({ grant_type: 'authorization_code', code, redirect_uri: ruName }, { signal }),
    refresh: (refreshToken, signal) =>
      grant({ grant_type: 'refresh_token', refresh_token: refreshToken }, { repeatable: true, signal }),
    applicationGrant: (signal) =>
      grant({ grant_type: 'client_credentials', scope: BASE_SCOPE }, { repeatable: true, signal }),
    revoke: (token, signal) =>
      post(`${tokenUrl}/revoke`, { token, token_type_hint: 'refresh_token' }, { signal }),
  };
}

module.exports = { createOauth };
