// Runs Expo's command line so that it stays on this computer: no account, telemetry, downloads or broadcasts.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { text } = require('node:stream/consumers');

const LOCAL_ONLY = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const startExpo = (args, { cwd = __dirname, env, stdio } = {}) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio,
    env: { ...LOCAL_ONLY, ...process.env, ...env },
  });

/** Runs a command to its end and gives what it printed. */
async function runExpo(args, options) {
  const child = startExpo(args, options);
  const [output, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${output}${errors}`);
  return output;
}

module.exports = { startExpo, runExpo };
