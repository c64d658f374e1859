// The release entry: reads the settings, builds the real parts and serves until it is told to stop.
const { loadEnvironment, readSettings } = require('./config/settings');
const { buildParts } = require('./parts');
const { startServer } = require('./serve');

async function main() {
  const server = await startServer(buildParts(readSettings(loadEnvironment())));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      console.info('Flipwren is finishing the calls in flight, then stopping.');
      server.close();
    });
  }
  console.info(`Flipwren is listening on ${server.url}`);
}

main().catch((error) => {
  console.error(`Flipwren can't start. ${error.message}`);
  process.exit(1);
});
