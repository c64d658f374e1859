// The installed Chromium, set up as a phone, for browser tests and benchmarks.
const fs = require('node:fs');
const path = require('node:path');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'America/Chicago' };

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  const found = process.env.CHROMIUM_PATH || [...onPath, ...MAC_APPS].find(fs.existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
});

module.exports = { PHONE, launchOptions };
