// The stand-in's consent page, token endpoint and Identity API.
const express = require('express');
const { arrive, gate } = require('./gate');
const { consentPage } = require('./pages');
const { KEYS, SCOPE, newSecret } = require('./world');

const KEYSET_SCOPES = [
  '',
  '/sell.inventory',
  '/sell.account',
  '/sell.fulfillment.readonly',
  '/commerce.identity.readonly',
].map((name) => SCOPE + name);
const CODE_SECONDS = 299;
const BASIC = `Basic ${Buffer.from(`${KEYS.clientId}:${KEYS.clientSecret}`).toString('base64')}`;

const refuse = (res, status, error) =>
  res.status(status).json({ error, error_description: error.replace('_', ' ') });

function checkConsentRequest({ query }, res, next) {
  if (query.client_id !== KEYS.clientId) return refuse(res, 401, 'unauthorized_client');
  if (query.redirect_uri !== KEYS.ruName || query.response_type !== 'code') {
    return refuse(res, 400, 'invalid_request');
  }
  const allowed = query.scope?.split(' ').every((scope) => KEYSET_SCOPES.includes(scope));
  return allowed ? next() : refuse(res, 400, 'invalid_scope');
}

function checkClient(req, res, next) {
  if (req.get('Authorization') !== BASIC) return refuse(res, 401, 'invalid_client');
  return req.is('urlencoded') ? next() : refuse(res, 400, 'invalid_request');
}

function oauthRoutes(world) {
  const router = express.Router();
  const form = express.urlencoded();

  function accessReply(grant) {
    const token = newSecret();
    world.accessTokens.set(token, grant);
    const holder = grant.seller ? 'User' : 'Application';
    return { access_token: token, expires_in: 7200, token_type: `${holder} Access Token` };
  }

  const grants = {
    authorization_code({ code, redirect_uri: ruName }) {
      const grant = world.codes.get(code);
      world.codes.delete(code);
      if (!grant || grant.expiresAt < Date.now() || ruName !== KEYS.ruName) return null;
      const refreshToken = newSecret();
      world.refreshTokens.set(refreshToken, grant);
      return { ...accessReply(grant), refresh_token: refreshToken, refresh_token_expires_in: 47304000 };
    },
    refresh_token: ({ refresh_token: token }) =>
      world.refreshTokens.has(token) && accessReply(world.refreshTokens.get(token)),
    client_credentials: ({ scope }) => scope === SCOPE && accessReply({ scopes: [SCOPE] }),
  };

  router.get('/oauth2/authorize', checkConsentRequest, (_req, res) => res.send(consentPage()));

  router.post('/oauth2/authorize', checkConsentRequest, form, ({ query, body }, res) => {
    const back = (answer) =>
      res.redirect(`${world.callbackUrl}?${new URLSearchParams({ state: query.state, ...answer })}`);
    if (body.answer !== 'agree') return back({ error: 'access_denied' });
    const seller = world.seller(body.username);
    if (body.username.startsWith('unregistered')) seller.registered = false;
    if (body.username.startsWith('pending')) seller.slowOptIn = true;
    const code = newSecret();
    world.codes.set(code, {
      seller,
      scopes: query.scope.split(' '),
      expiresAt: Date.now() + CODE_SECONDS * 1000,
    });
    return back({ code, expires_in: CODE_SECONDS });
  });

  const arriveAsGrant = (req, res, next) => arrive(world, req.body.grant_type)(req, res, next);
  router.post('/identity/v1/oauth2/token', checkClient, form, arriveAsGrant, ({ body }, res) => {
    if (!Object.hasOwn(grants, body.grant_type)) return refuse(res, 400, 'invalid_request');
    const reply = grants[body.grant_type](body);
    return reply ? res.json(reply) : refuse(res, 400, 'invalid_grant');
  });

  router.post('/identity/v1/oauth2/token/revoke', checkClient, form, arrive(world, 'revoke'), (req, res) => {
    world.refreshTokens.delete(req.body.token);
    res.end();
  });

  router.get(
    '/commerce/identity/v1/user/',
    gate(world, 'commerce.identity.readonly')('getUser'),
    ({ seller }, res) =>
      res.json({
        userId: seller.userId,
        username: seller.username,
        accountType: 'INDIVIDUAL',
        registrationMarketplaceId: 'EBAY_US',
        status: 'CONFIRMED',
      }),
  );

  return router;
}

module.exports = { oauthRoutes };
