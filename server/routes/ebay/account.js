// The /ebay routes for a seller's account: connecting, setting up, and reading sales.
const { setupProblems } = require('@flipwren/common/ebay/setup');
const { Router } = require('express');
const { query } = require('express-validator');
const { sendData } = require('../../middleware/replies');
const { requireSignIn } = require('../../middleware/sign-in');
const { readJson, textField, validate } = require('../../middleware/validate');
const { invalidInput } = require('../../rules/api-error');
const { beginConsent, disconnect, redeemTicket } = require('../../workflows/ebay/connection');
const { readSales } = require('../../workflows/ebay/sales');
const { readSetup, saveSetup } = require('../../workflows/ebay/setup');
const { isText, setupFields } = require('./fields');

const validateTicket = validate(textField('ticket', 'Send the ticket as text.').optional());
const validateSince = validate(
  query('since', 'Send an ISO 8601 time.').optional().custom(isText).bail().isRFC3339().toDate(),
);

function accountRoutes(parts) {
  const router = Router();
  const signedIn = requireSignIn(parts);

  router.post('/connect', signedIn, readJson, validateTicket, async ({ user, input }, res) => {
    if (input.ticket === undefined) sendData(res, { url: await beginConsent(parts, user.id) });
    else sendData(res, { user: await redeemTicket(parts, user.id, input.ticket) });
  });

  router.delete('/connect', signedIn, async (req, res) => {
    sendData(res, { user: await disconnect(parts, req.user.id) });
  });

  router.get('/setup', signedIn, async (req, res) => sendData(res, await readSetup(parts, req.user.id)));

  router.put('/setup', signedIn, readJson, validate(...setupFields()), async (req, res) => {
    const choices = { shipping: {}, returns: {}, ...req.input };
    const problems = setupProblems(choices);
    if (Object.keys(problems).length > 0) throw invalidInput(problems);
    sendData(res, await saveSetup(parts, req.user.id, choices));
  });

  router.get('/sales', signedIn, validateSince, async (req, res) => {
    sendData(res, await readSales(parts, req.user.id, req.input.since));
  });

  return router;
}

module.exports = { accountRoutes };
