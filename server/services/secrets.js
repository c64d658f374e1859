// What is made from JWT_SECRET: bearer tokens, and fingerprints of values that must not be stored as they are.
const { createHmac, createSecretKey, hkdfSync } = require('node:crypto');
const jwt = require('jsonwebtoken');

const ALGORITHM = 'HS256';

function createSecrets(secret) {
  // Given a plain string, jsonwebtoken would first try to parse it as a public key on every call.
  const tokenKey = createSecretKey(secret, 'utf8');
  const fingerprintKey = createSecretKey(hkdfSync('sha256', secret, '', 'fingerprints', 32));

  return {
    /** The token carries no expiry, because the sign-in row that it names does. */
    tokenFor: (signInId) => jwt.sign({}, tokenKey, { algorithm: ALGORITHM, jwtid: signInId }),

    /** Null for anything but a token of ours. */
    signInIdOf(token) {
      try {
        return jwt.verify(token, tokenKey, { algorithms: [ALGORITHM] }).jti;
      } catch {
        return null;
      }
    },

    /** Keyed, so that a copy of the database is not enough to try the million codes or a list of addresses. */
    fingerprint: (...values) =>
      createHmac('sha256', fingerprintKey).update(JSON.stringify(values)).digest('base64url'),
  };
}

module.exports = { createSecrets };
