// /account: the signed-in user's own account.
const { Router } = require('express');
const { sendData } = require('../middleware/replies');
const { requireSignIn } = require('../middleware/sign-in');
const { readJson, textField, validate } = require('../middleware/validate');
const { claimSubscription, deleteAccount, setPassword } = require('../workflows/account');
const { newPasswordField } = require('./credential-fields');

const validatePasswords = validate(
  newPasswordField(),
  textField('currentPassword', 'Enter your current password.').optional({ values: 'null' }),
);
const validateReceipt = validate(textField('receipt', "Send the purchase's receipt.").notEmpty());

function accountRoutes(parts) {
  const router = Router();
  const signedIn = requireSignIn(parts);

  router.get('/', signedIn, (req, res) => sendData(res, { user: req.user }));

  router.put('/password', signedIn, readJson, validatePasswords, async (req, res) => {
    const { input, user, signInId, ip } = req;
    sendData(res, { user: await setPassword(parts, { ...input, user, signInId, ip }) });
  });

  router.post('/subscription', signedIn, readJson, validateReceipt, async (req, res) => {
    const user = await claimSubscription(parts, { userId: req.user.id, receipt: req.input.receipt });
    sendData(res, { user });
  });

  router.delete('/', signedIn, async (req, res) => {
    await deleteAccount(parts, req.user);
    sendData(res);
  });

  return router;
}

module.exports = { accountRoutes };
