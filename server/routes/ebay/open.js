// The /ebay routes that eBay, or a browser sent by eBay, calls. They take no sign-in and use no envelope.
const { Router } = require('express');
const { query } = require('express-validator');
const { readJson, validate } = require('../../middleware/validate');
const { networkOf } = require('../../rules/network');
const { receiveConsent } = require('../../workflows/ebay/connection');
const { answerChallenge, receiveNotice } = require('../../workflows/ebay/deletion');
const { isText } = require('./fields');

const validateCallback = validate(
  query(['state', 'code', 'error'], 'Send this once.').optional().custom(isText),
);
const validateChallenge = validate(
  query('challenge_code', 'Send a challenge_code.').custom(isText).notEmpty(),
);

function openRoutes(parts) {
  const router = Router();

  router.get('/callback', validateCallback, async (req, res) => {
    const url = new URL(parts.settings.ebay.returnUrl);
    const outcome = await receiveConsent(parts, req.input);
    for (const [name, value] of Object.entries(outcome)) url.searchParams.set(name, value);
    // helmet's default would cut a consent popup off from the page that opened it.
    res.set('Cross-Origin-Opener-Policy', 'unsafe-none').redirect(url.href);
  });

  router.get('/deletion', validateChallenge, (req, res) => {
    res.json({ challengeResponse: answerChallenge(parts, req.input.challenge_code) });
  });

  router.post('/deletion', readJson, async (req, res) => {
    const accepted = await receiveNotice(parts, {
      notice: req.body,
      signatureHeader: req.get('X-EBAY-SIGNATURE'),
      network: networkOf(req.ip),
    });
    res.status(accepted ? 204 : 412).end();
  });

  return router;
}

module.exports = { openRoutes };
