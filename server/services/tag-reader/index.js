// The tag reader: OCR that shares nothing with the vision model, so that it can check the model's word.
const { createJobThread } = require('./job-thread');

const MAX_WAITING = 16;

/**
 * `read(jpeg, signal)` gives the lines of print: `[{ text, confidence, exact, left, top, width, height }]`.
 * It rejects when the queue is full, time runs out or the thread fails. An idle reader keeps no process alive.
 */
function createTagReader({ weightsFolder, timeLimitMs }) {
  const read = createJobThread({
    file: require.resolve('./worker'),
    settings: { weightsFolder },
    maxWaiting: MAX_WAITING,
    timeLimitMs,
  });
  return { read };
}

module.exports = { createTagReader };
