// Looking after the server: the health check, and the sweeper that removes expired rows.
const { setTimeout: pause } = require('node:timers/promises');
const { deleteStaleBatch, ping } = require('../queries/upkeep');

const checkHealth = ({ db }) => ping(db);

/** Sweeps now and at every interval; any number of processes may do so at once. Gives the function that stops it. */
function startSweeper({ db, limits, log }) {
  const stopper = new AbortController();
  const { signal } = stopper;

  async function sweepUntilStopped() {
    while (!signal.aborted) {
      const hasMore = await deleteStaleBatch(db).catch((error) => {
        log.error(`Sweep failed: ${(error.cause ?? error).message}`);
      });
      if (!hasMore) await pause(limits.sweepMs, null, { signal }).catch(() => {});
    }
  }

  const stopped = sweepUntilStopped();
  return () => {
    stopper.abort();
    return stopped;
  };
}

module.exports = { checkHealth, startSweeper };
