// The tag reader's queue and thread: its bounds, and how it recovers.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { setImmediate: nextTurn } = require('node:timers/promises');
const { createJobThread } = require('../services/tag-reader/job-thread');

const TIME_LIMIT_MS = 60_000;

const start = () =>
  createJobThread({
    file: require.resolve('./support/moody-thread'),
    maxWaiting: 2,
    timeLimitMs: TIME_LIMIT_MS,
  });

test('one thread serves job after job, including after one that fails', async () => {
  const run = start();
  const thread = await run('answer');
  await assert.rejects(run('refuse'), /Not this one/);
  assert.equal(await run('answer'), thread);
});

test('a full queue refuses at once, and takes jobs again when it has drained', async () => {
  const run = start();
  const accepted = [run('answer'), run('answer'), run('answer')];
  await assert.rejects(run('answer'), /Too many/);
  const [thread] = await Promise.all(accepted);
  assert.equal(await run('answer'), thread);
});

for (const [mood, reason] of [
  ['exit', /thread ended/],
  ['crash', /JSON/],
]) {
  test(`after a thread's ${mood}, the job waiting behind gets a new thread`, async () => {
    const run = start();
    const thread = await run('answer');
    const [, next] = await Promise.all([assert.rejects(run(mood), reason), run('answer')]);
    assert.ok(next > thread);
  });
}

test('a caller who leaves stops the running job, and one who leaves the queue is never served', async () => {
  const run = start();
  const thread = await run('answer');
  const caller = new AbortController();
  const jobs = [run('dawdle', caller.signal), run('exit', caller.signal)];
  await nextTurn();
  caller.abort(new Error('Gone.'));
  await Promise.all(jobs.map((job) => assert.rejects(job, /Gone/)));
  assert.equal(await run('answer'), thread);
});

test('a job fails at the time limit, and a thread that will not stop is replaced', async ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const run = start();
  const thread = await run('answer');
  const stuck = run('hang');
  await nextTurn();
  mock.timers.tick(TIME_LIMIT_MS);
  await assert.rejects(stuck, /too long/);
  mock.timers.tick(TIME_LIMIT_MS);
  assert.ok((await run('answer')) > thread);
});
