// `node dev/brand/render.js` draws the mark into every picture under app/assets/.
const path = require('node:path');
const sharp = require('sharp');

const { markSvg } = require('./mark');

const FOLDER = path.join(__dirname, '..', '..', 'app', 'assets');
// Android may crop an adaptive icon to a circle 61% of its width, and the splash to one of 192 points.
const PICTURES = {
  icon: { size: 1024, scale: 0.98, ground: { radius: 0 } },
  'adaptive-icon': { size: 1024, scale: 0.64 },
  'monochrome-icon': { size: 1024, scale: 0.64, oneColour: true },
  'notification-icon': { size: 96, scale: 1.24, oneColour: true },
  splash: { size: 1024, scale: 0.86 },
  favicon: { size: 64, scale: 1.08, ground: { radius: 220 } },
};

async function render([name, { size, ...look }]) {
  const picture = sharp(Buffer.from(markSvg(look))).resize(size);
  // The App Store refuses an icon that has an alpha channel.
  if (name === 'icon') picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(path.join(FOLDER, `${name}.png`));
  console.log(`app/assets/${name}.png`);
}

Object.entries(PICTURES).forEach(render);
