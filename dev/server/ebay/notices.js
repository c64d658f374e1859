// The stand-in's signed account deletion notices, and the Notification API that gives out their key.
const crypto = require('node:crypto');
const express = require('express');
const { gate } = require('./gate');
const { Refusal } = require('./refusal');

/** The `body` that eBay would post for this seller, and its X-EBAY-SIGNATURE header. */
function deletionNotice({ signingKey }, { username, userId }) {
  const now = new Date().toISOString();
  const body = {
    metadata: { topic: 'MARKETPLACE_ACCOUNT_DELETION', schemaVersion: '1.0', deprecated: false },
    notification: {
      notificationId: crypto.randomUUID(),
      eventDate: now,
      publishDate: now,
      publishAttemptCount: 1,
      data: { username, userId, eiasToken: crypto.randomBytes(40).toString('base64') },
    },
  };
  const signature = crypto
    .sign('sha1', Buffer.from(JSON.stringify(body)), signingKey.privateKey)
    .toString('base64');
  const header = JSON.stringify({ alg: 'ecdsa', kid: signingKey.id, signature, digest: 'SHA1' });
  return { body, signature: Buffer.from(header).toString('base64') };
}

function noticeRoutes(world) {
  return express.Router().get('/public_key/:id', gate(world)('getPublicKey'), (req, res) => {
    if (req.params.id !== world.signingKey.id)
      throw new Refusal(404, 195001, 'The specified key id is invalid.');
    const key = world.signingKey.publicKey.export({ type: 'spki', format: 'pem' }).replaceAll('\n', '');
    res.json({ key, algorithm: 'ECDSA', digest: 'SHA1' });
  });
}

module.exports = { noticeRoutes, deletionNotice };
