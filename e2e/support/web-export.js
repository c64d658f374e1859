// The dev entry as a static site, rebuilt only when its sources have changed.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { runExpo } = require('../../dev/expo');

const ROOT = path.join(__dirname, '..', '..');
const WEB_EXPORT = path.join(ROOT, 'dev', 'dist');
const STAMP = path.join(WEB_EXPORT, 'sources.sha256');
const SOURCES = ['app', 'common', 'dev', 'package-lock.json'];
const NOT_BUNDLED = /^(\..*|node_modules|dist|test|server|samples|ios|android)$/;

function filesUnder(place) {
  if (!fs.statSync(place).isDirectory()) return [place];
  const names = fs.readdirSync(place).filter((name) => !NOT_BUNDLED.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(place, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function ensureWebExport() {
  const sources = hashSources();
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the web export.');
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT]);
  fs.writeFileSync(STAMP, sources);
}

module.exports = { WEB_EXPORT, ensureWebExport };
