// Lets through only requests with a live bearer token, and sets `req.user` and `req.signInId`.
const { recognise } = require('../workflows/sign-in');

const BEARER = /^Bearer +(\S+)$/i;

function requireSignIn(parts) {
  return async (req, _res, next) => {
    const token = req.get('Authorization')?.match(BEARER)?.[1];
    Object.assign(req, await recognise(parts, token));
    next();
  };
}

module.exports = { requireSignIn };
