// Runs server/server.js, the release entry, as a process of its own.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const RELEASE_ENTRY = require.resolve('../../server');
const LISTENING = /listening on (\S+)/;

/**
 * Gives `{ url, pid, output(), stop(signal) }` once it listens; `stop` gives the exit code. If it ends first, the
 * error carries what it printed. `entry` can name another server that announces itself in the same way.
 */
function startProcess(env, entry = RELEASE_ENTRY) {
  const child = spawn(process.execPath, [entry], { env: { ...process.env, ...env } });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';

  function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }

  return new Promise((resolve, reject) => {
    let url;
    function onOutput(text) {
      output += text;
      url ??= output.match(LISTENING)?.[1];
      if (url) resolve({ url, pid: child.pid, output: () => output, stop });
    }
    child.stdout.on('data', onOutput);
    child.stderr.on('data', onOutput);
    exited.then((exitCode) => reject(Object.assign(new Error(output), { exitCode })));
  });
}

module.exports = { startProcess };
