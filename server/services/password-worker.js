// One bcrypt operation, off the main thread.
const { parentPort, workerData } = require('node:worker_threads');
const bcrypt = require('bcryptjs');

parentPort.postMessage(bcrypt[workerData.method](...workerData.args));
