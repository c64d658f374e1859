// Encrypts eBay's tokens for the database. A sealed value opens only for the user it was sealed for.
const crypto = require('node:crypto');

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function createVault(hexKey) {
  const key = Buffer.from(hexKey, 'hex');
  return {
    seal(secret, userId) {
      const iv = crypto.randomBytes(IV_BYTES);
      const cipher = crypto.createCipheriv(CIPHER, key, iv).setAAD(Buffer.from(userId));
      return Buffer.concat([iv, cipher.update(secret, 'utf8'), cipher.final(), cipher.getAuthTag()]);
    },

    /** Null when there is nothing that this key can open, as after a change of key. */
    open(sealed, userId) {
      if (!sealed) return null;
      try {
        const iv = sealed.subarray(0, IV_BYTES);
        const decipher = crypto.createDecipheriv(CIPHER, key, iv, { authTagLength: TAG_BYTES });
        decipher.setAAD(Buffer.from(userId)).setAuthTag(sealed.subarray(-TAG_BYTES));
        return Buffer.concat([
          decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
          decipher.final(),
        ]).toString();
      } catch {
        return null;
      }
    },
  };
}

module.exports = { createVault };
