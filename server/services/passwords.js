// Hashes and compares passwords on worker threads, a few at a time, so that a burst of sign-ins can't stall checks.
const { once } = require('node:events');
const os = require('node:os');
const { Worker } = require('node:worker_threads');
const bcrypt = require('bcryptjs');
const pLimit = require('p-limit');
const { serverFull } = require('../rules/api-error');

const COST = 12;
const THREADS = Math.min(4, Math.ceil(os.availableParallelism() / 2));
const WORKER_FILE = require.resolve('./password-worker');
// Well-formed and matched by nothing. Comparing with it makes an unknown address take as long as a known one.
const DECOY_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

async function onWorker(method, ...args) {
  const [result] = await once(new Worker(WORKER_FILE, { workerData: { method, args } }), 'message');
  return result;
}

// Keyboards differ in whether "é" is one character or two.
const composed = (password) => password.normalize('NFC');

const HASHER = {
  hash: (password) => onWorker('hashSync', composed(password), COST),
  // bcrypt reads only 72 bytes, so a longer text would match the password that it starts with.
  matches: async (password, hash) =>
    !bcrypt.truncates(composed(password)) && onWorker('compareSync', composed(password), hash ?? DECOY_HASH),
};

function createPasswords({ maxWaiting }) {
  const limit = pLimit(THREADS);
  return {
    /** Runs `work({ hash, matches })` once a thread is free, or refuses when too many are waiting. */
    async inTurn(work) {
      if (limit.pendingCount >= maxWaiting) throw serverFull();
      return limit(work, HASHER);
    },
  };
}

module.exports = { createPasswords };
