// The sample pictures as JPEGs: the items, a flaw and two tags. Each is rendered once, when first wanted.
const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');
const { SAMPLES } = require('./items');
const { drawBlurredTag, drawSharpTag } = require('./tags');

// The drawing stays inside both a tall viewfinder's crop and a square thumbnail's.
const scene = (drawing, backdrop) => `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280">
  <radialGradient id="light" cy=".45" r=".75">
    <stop stop-color="white" stop-opacity=".45"/><stop offset="1" stop-color="white" stop-opacity="0"/>
  </radialGradient>
  <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%"><feDropShadow dx="6" dy="18" stdDeviation="14" flood-opacity=".3"/></filter>
  <rect width="960" height="1280" fill="${backdrop}"/><rect width="960" height="1280" fill="url(#light)"/>
  <g transform="translate(152 280) scale(.82)" filter="url(#shadow)">${drawing}</g>
</svg>`;

async function drawScene({ id, backdrop }) {
  const drawing = await fs.readFile(path.join(__dirname, 'drawings', `${id}.svg`), 'utf8');
  return sharp(Buffer.from(scene(drawing, backdrop)))
    .jpeg({ quality: 88 })
    .toBuffer();
}

const PICTURES = [
  ...Object.values(SAMPLES).map((sample) => ({ ...sample, draw: drawScene })),
  { id: 'sharp-tag', label: 'Tag', draw: drawSharpTag },
  { id: 'blurred-tag', label: 'Blurred tag', draw: drawBlurredTag },
  { id: 'stained-cuff', label: 'Flaw', backdrop: '#E4E1DA', draw: drawScene },
];

const rendered = new Map();

function samplePicture(id) {
  const picture = PICTURES.find((candidate) => candidate.id === id);
  if (!picture) throw new Error(`There is no sample picture "${id}".`);
  if (!rendered.has(id)) rendered.set(id, picture.draw(picture));
  return rendered.get(id);
}

module.exports = { PICTURES, samplePicture };
