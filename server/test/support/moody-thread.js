// A thread for the job queue's tests, which behaves or misbehaves as each job says.
const { setTimeout: pause } = require('node:timers/promises');
const { threadId } = require('node:worker_threads');
const { serveJobs } = require('../../services/tag-reader/job-thread');

const MOODS = {
  answer: () => threadId,
  refuse: () => Promise.reject(new Error('Not this one.')),
  exit: () => process.exit(1),
  crash: () => new Promise(() => setImmediate(() => JSON.parse('{'))),
  hang: () => new Promise(() => {}),
  async dawdle(checkpoint) {
    for (;;) await pause(5).then(checkpoint);
  },
};

serveJobs((mood, { checkpoint }) => MOODS[mood](checkpoint));
