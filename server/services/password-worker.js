// One bcrypt operation, off the main thread.
const { parentPort, workerData } = require('node:worker_threads');
const bcrypt = require('bcryptjs');

const { method, password, costOrHash } = workerData;
parentPort.postMessage(bcrypt[method](password, costOrHash));
