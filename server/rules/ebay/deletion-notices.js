// The challenge and the signature of eBay's marketplace account deletion notices.
const crypto = require('node:crypto');
const { compactJson } = require('../json');

const challengeResponse = (challengeCode, verificationToken, endpoint) =>
  crypto.createHash('sha256').update(challengeCode).update(verificationToken).update(endpoint).digest('hex');

/** `{ kid, signature }` from the X-EBAY-SIGNATURE header, or null. */
function readSignature(header = '') {
  try {
    const { kid, signature } = JSON.parse(Buffer.from(header, 'base64'));
    const wellFormed = typeof kid === 'string' && /^[\w-]{1,100}$/.test(kid) && typeof signature === 'string';
    return wellFormed ? { kid, signature } : null;
  } catch {
    return null;
  }
}

/** eBay signs the compact JSON. Its PEM has no line breaks, which OpenSSL rejects, so the key is read as DER. */
function isSignedBy(publicKey, notice, signature) {
  const key = Buffer.from(publicKey.replace(/-----[A-Z ]+-----/g, ''), 'base64');
  const signed = compactJson(notice);
  if (!signed) return false;
  return crypto.verify(
    'sha1',
    Buffer.from(signed),
    { key, format: 'der', type: 'spki' },
    Buffer.from(signature, 'base64'),
  );
}

module.exports = { challengeResponse, readSignature, isSignedBy };
