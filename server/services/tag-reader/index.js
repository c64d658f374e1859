// The tag reader: OCR that shares nothing with the vision model, so that it can check the model's word.
const { createJobThread } = require('./job-thread');

const MAX_WAITING = 16;
// Within the model's own 25 s, so that a reading never makes the app's 30 s wait run out.
const TIME_LIMIT_MS = 24_000;

/**
 * `read(jpeg, signal)` gives the lines of print, top to bottom: `[{ text, confidence, left, top, width, height }]`.
 * It rejects when the queue is full, time runs out or the thread fails. An idle reader keeps no process alive.
 */
function createTagReader({ weightsFolder } = {}) {
  const read = createJobThread({
    file: require.resolve('./worker'),
    settings: { weightsFolder },
    maxWaiting: MAX_WAITING,
    timeLimitMs: TIME_LIMIT_MS,
  });
  return { read };
}

module.exports = { createTagReader };
