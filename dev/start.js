// `npm run dev`: the stand-ins, the API and the app's bundler, until Ctrl-C. `-- --lan` opens them to a phone.
const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');
const { setTimeout: pause } = require('node:timers/promises');
const { parseArgs } = require('node:util');
const { loadEnvironment } = require('../server/config/settings');
const { startExpo } = require('./expo');
const { ensureDatabase } = require('./server/database');
const { startStack } = require('./server/stack');
const { TEST_LOGINS } = require('./test-logins');

const API_PORT = 3001;
const APP_PORT = 8081;
const APP_ORIGIN = `http://localhost:${APP_PORT}`;

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network that a phone could join.');
  return found.address;
}

/** The VISION_ settings, if they name a real model. */
function realModel() {
  const given = Object.entries(loadEnvironment()).filter(
    ([name, value]) => name.startsWith('VISION_') && value,
  );
  const settings = Object.fromEntries(given);
  return settings.VISION_URL ? settings : undefined;
}

async function requireFreePort(port) {
  const probe = net.createServer().listen(port, 'localhost');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop what holds it, perhaps another \`npm run dev\`.`);
  });
  await once(probe.close(), 'close');
}

/** Waits for the bundler and has it build the page, so that the address works by the time it is printed. */
async function buildPage() {
  let page;
  while (!(page = await fetch(APP_ORIGIN).catch(() => null))) await pause(250);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(script, APP_ORIGIN))).arrayBuffer();
}

const welcome = ({ vision, lanAddress }) =>
  [
    `\nFlipwren is ready: open ${APP_ORIGIN}\n`,
    ...(lanAddress ? [`On a phone   exp://${lanAddress}:${APP_PORT}`] : []),
    `API          http://localhost:${API_PORT}`,
    ...TEST_LOGINS.map(({ plan, email, password }) => `${`${plan} login`.padEnd(13)}${email} / ${password}`),
    `Prices       ${vision ? `from the model at ${vision.VISION_URL}` : 'are samples; set VISION_URL to use a real model'}`,
    'Ctrl-C stops everything.\n',
  ].join('\n  ');

async function main() {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const lanAddress = lan ? findLanAddress() : undefined;
  // Before .env is read: the database named there is a release's, and must never get the test logins.
  const databaseUrl = await ensureDatabase();
  const vision = realModel();
  await Promise.all([API_PORT, APP_PORT].map(requireFreePort));

  const stack = await startStack({
    databaseUrl,
    apiPort: API_PORT,
    appOrigin: APP_ORIGIN,
    vision,
    lanAddress,
    log: { info() {}, error: console.error },
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  await stack.accounts.ensureTestLogins();

  console.log('Building the app. The first time takes about a minute.');
  const bundler = startExpo(['start', '--port', String(APP_PORT), lan ? '--lan' : '--localhost'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_PUBLIC_CONTROL_PORT: stack.controlPort },
  });
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
  bundler.on('exit', (code) => stack.close().finally(() => process.exit(code ?? 0)));

  await buildPage();
  console.log(welcome({ vision, lanAddress }));
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
