// Runs jobs one at a time on a worker thread that starts on first use, and again after a crash.
//
// The thread is asked to stop and is never terminated: terminating one inside a call to ONNX Runtime aborts the
// whole process.
const { once } = require('node:events');
const { Worker, parentPort, workerData } = require('node:worker_threads');
const pLimit = require('p-limit');

function startThread(file, settings) {
  const stopFlag = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(file, { workerData: { settings, stopFlag } });
  let settle = () => {};
  let crash = new Error('The thread ended.');
  const thread = {
    alive: true,
    ask(job) {
      Atomics.store(stopFlag, 0, 0);
      worker.ref();
      worker.postMessage({ job });
      return new Promise((resolve) => (settle = resolve)).finally(() => worker.unref());
    },
    interrupt: () => Atomics.store(stopFlag, 0, 1),
    retire() {
      thread.alive = false;
      worker.postMessage({ retire: true });
      settle({ error: crash });
    },
  };
  worker.on('message', (answer) => settle(answer));
  worker.on('error', (error) => (crash = error));
  worker.on('exit', thread.retire);
  return thread;
}

/** `timeLimitMs` includes the wait in the queue. A thread that ignores a stop for as long again is replaced. */
function createJobThread({ file, settings, maxWaiting, timeLimitMs }) {
  const inTurn = pLimit(1);
  let unfinished = 0;
  let thread;

  async function work(job, signal) {
    signal.throwIfAborted();
    if (!thread?.alive) thread = startThread(file, settings);
    let patience;
    const stop = () => {
      thread.interrupt();
      patience = setTimeout(thread.retire, timeLimitMs);
    };
    signal.addEventListener('abort', stop);
    const { result, error } = await thread.ask(job);
    signal.removeEventListener('abort', stop);
    clearTimeout(patience);
    if (error) throw error;
    return result;
  }

  return async function run(job, callerSignal) {
    callerSignal?.throwIfAborted();
    if (unfinished > maxWaiting) throw new Error('Too many jobs are waiting.');
    const control = new AbortController();
    const giveUp = () => control.abort(callerSignal.reason);
    const timer = setTimeout(() => control.abort(new Error('The job took too long.')), timeLimitMs);
    const stopped = once(control.signal, 'abort').then(() => control.signal.throwIfAborted());
    callerSignal?.addEventListener('abort', giveUp);
    unfinished += 1;
    try {
      return await Promise.race([stopped, inTurn(work, job, control.signal)]);
    } finally {
      unfinished -= 1;
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', giveUp);
    }
  };
}

/** The thread's side. `doJob` should call `checkpoint` between its steps, which throws once it is to stop. */
function serveJobs(doJob) {
  const { settings, stopFlag } = workerData;
  const checkpoint = () => {
    if (Atomics.load(stopFlag, 0)) throw new Error('The job was stopped.');
  };
  parentPort.on('message', async ({ job, retire }) => {
    if (retire) return parentPort.close();
    try {
      parentPort.postMessage({ result: await doJob(job, { settings, checkpoint }) });
    } catch (error) {
      parentPort.postMessage({ error });
    }
  });
}

module.exports = { createJobThread, serveJobs };
