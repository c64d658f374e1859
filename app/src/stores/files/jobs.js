// Runs long file work in slices, so that the screen keeps answering, and stops it on request or at sign-out.
import { UserError } from '../../utils/errors';

const SLICE_MS = 30;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

function createPace(isStopped, onProgress) {
  let sliceEnd = 0;
  let shownPercent = null;

  /** Reports how far the job has come, lets the screen draw if it is time to, and throws if the job was stopped. */
  async function reach(share) {
    if (Date.now() >= sliceEnd) {
      const percent = Math.round(share * 100);
      if (percent !== shownPercent) onProgress?.(share);
      shownPercent = percent;
      await nextTurn();
      sliceEnd = Date.now() + SLICE_MS;
    }
    if (isStopped()) throw new UserError('That was stopped before it finished.', { code: 'CANCELLED' });
  }

  async function run(steps) {
    for (;;) {
      const { done, value } = steps.next();
      if (done) return value;
      if (Date.now() >= sliceEnd) await reach(value);
    }
  }

  return { reach, run };
}

export function createJobs(records) {
  const running = new Set();
  let stopped = false;

  /**
   * Turns `work(pace, request)` into a function of `{ signal, onProgress, ...request }`. `failure` is what the
   * user is told when the work fails in a way that has no message of its own.
   */
  const define =
    (work, failure) =>
    ({ signal, onProgress, ...request } = {}) => {
      const pace = createPace(() => stopped || signal?.aborted, onProgress);
      const job = records.allLoaded
        .then(() => work(pace, request))
        .catch((cause) =>
          Promise.reject(cause instanceof UserError ? cause : new UserError(failure, { cause })),
        )
        .finally(() => running.delete(job));
      running.add(job);
      return job;
    };

  function stop() {
    stopped = true;
    return Promise.allSettled([...running]);
  }

  return { define, stop };
}
