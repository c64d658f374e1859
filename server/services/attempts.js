// Counts rate-limited tries, in PostgreSQL so that every process agrees. Subjects are stored as fingerprints.
const { RateLimiterPostgres, RateLimiterRes } = require('rate-limiter-flexible');
const { ApiError } = require('../rules/api-error');

const REFUSALS = {
  codesByNetwork: (wait) => `Too many codes were asked for from this network. Try again in ${wait}.`,
  codesHourly: (wait) => `Too many codes were sent to this address. Use the latest, or try again in ${wait}.`,
  codesDaily: (wait) => `Too many codes were sent to this address today. Try again in ${wait}.`,
  wrongPasswords: (wait) => `Too many wrong passwords. Sign in with a code, or try again in ${wait}.`,
  wrongPasswordsByNetwork: (wait) =>
    `Too many wrong passwords came from this network. Sign in with a code, or try again in ${wait}.`,
  newAccounts: (wait) => `Too many accounts were made from this network. Try again in ${wait}.`,
  ebayLookups: (wait) => `You have looked up too many eBay categories today. Try again in ${wait}.`,
  ebayKeyLookups: (wait) => `Too many unknown signing keys came from this network. Try again in ${wait}.`,
};

function describeWait(ms) {
  const minutes = Math.ceil(ms / 60_000);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

/** `rules` is `{ name: { points, duration } }`. Each method takes a rule's name and whom it counts. */
function createAttempts({ db, secrets, rules }) {
  const limiters = {};
  for (const [name, rule] of Object.entries(rules)) {
    limiters[name] = new RateLimiterPostgres({
      ...rule,
      keyPrefix: name,
      storeClient: db,
      storeType: 'pool',
      tableName: 'attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async spend(name, subject) {
      try {
        await limiters[name].consume(secrets.fingerprint(subject));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new ApiError('TOO_MANY_ATTEMPTS', REFUSALS[name](describeWait(refusal.msBeforeNext)));
      }
    },
    refund: (name, subject) => limiters[name].reward(secrets.fingerprint(subject)),
    forget: (name, subject) => limiters[name].delete(secrets.fingerprint(subject)),
  };
}

module.exports = { createAttempts };
