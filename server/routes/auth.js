// /auth: asking for a code, signing in and signing out.
const { Router } = require('express');
const { sendData } = require('../middleware/replies');
const { requireSignIn } = require('../middleware/sign-in');
const { readJson, textField, validate } = require('../middleware/validate');
const { invalidInput } = require('../rules/api-error');
const { mailCode, signInByCode, signInByPassword, signOut } = require('../workflows/sign-in');
const { codeField, emailField } = require('./credential-fields');

const validateLogin = validate(
  emailField(),
  codeField().optional({ values: 'falsy' }),
  textField('password', 'Enter your password.').notEmpty().optional({ values: 'falsy' }),
);

function authRoutes(parts) {
  const router = Router();

  router.post('/code', readJson, validate(emailField()), async (req, res) => {
    await mailCode(parts, { email: req.input.email, ip: req.ip });
    sendData(res);
  });

  router.post('/login', readJson, validateLogin, async (req, res) => {
    const { email, code, password } = req.input;
    if (Boolean(code) === Boolean(password))
      throw invalidInput({ password: 'Enter either your password or a code.' });
    const signIn = code ? signInByCode : signInByPassword;
    sendData(res, await signIn(parts, { email, code, password, ip: req.ip }));
  });

  router.post('/logout', requireSignIn(parts), async (req, res) => {
    await signOut(parts, req.signInId);
    sendData(res);
  });

  return router;
}

module.exports = { authRoutes };
