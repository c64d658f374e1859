// Builds the parts that routes and workflows are handed. Nothing connects until it is first used.
const { openDatabase } = require('./config/database');
const { LIMITS } = require('./config/limits');
const { createAttempts } = require('./services/attempts');
const { createEbayClient } = require('./services/ebay');
const { createMailer } = require('./services/mailer');
const { createPasswords } = require('./services/passwords');
const { NO_RECEIPTS } = require('./services/receipts');
const { createSecrets } = require('./services/secrets');
const { createTagReader } = require('./services/tag-reader');
const { createUploadRoom } = require('./services/upload-room');
const { createVisionClient } = require('./services/vision');

/** An entry point may hand in any part of its own. A part that has a `close` is closed when the server stops. */
function buildParts(settings, { log = console, limits = LIMITS, ...handedIn } = {}) {
  const db = openDatabase(settings.databaseUrl, log);
  const secrets = createSecrets(settings.jwtSecret);
  return {
    settings,
    limits,
    log,
    db,
    secrets,
    attempts: createAttempts({ db, secrets, rules: limits.attempts }),
    passwords: createPasswords({ maxWaiting: limits.waitingPasswords }),
    uploadRoom: createUploadRoom({ maxUploads: limits.heldUploads, maxBytes: limits.heldUploadBytes }),
    mailer: createMailer(settings.mail),
    vision: createVisionClient({ ...settings.vision, timeoutMs: limits.modelCallMs }),
    tagReader: createTagReader({ weightsFolder: settings.tagReaderWeights, timeLimitMs: limits.modelCallMs }),
    ebay: settings.ebay && createEbayClient({ ...settings.ebay, workMs: limits.ebayWorkMs }),
    receipts: NO_RECEIPTS,
    ...handedIn,
  };
}

module.exports = { buildParts };
