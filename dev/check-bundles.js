// Exports the release's iOS and Android bundles, and reads their source maps to show that they hold no dev code.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { runExpo } = require('./expo');

const APP = path.join(__dirname, '..', 'app');
const OUTPUT = path.join(APP, 'dist');
const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE =
  /^\/(dev|e2e|bench|server|app\/test|node_modules\/(@flipwren\/dev|idb-keyval|react-dom|react-native-web))\//;

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(OUTPUT, file), 'utf8'));

async function main() {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', OUTPUT], { cwd: APP });

  for (const platform of PLATFORMS) {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    assert.ok(sources.includes('/app/App.js'), 'The source map should name files from the project’s root.');
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_RELEASE.test(source)),
      [],
    );
    const megabytes = (fs.statSync(path.join(OUTPUT, bundle)).size / 1e6).toFixed(1);
    console.log(`${platform}: ${megabytes} MB from ${sources.length} files, none of them from dev/`);
  }
}

main();
