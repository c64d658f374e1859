// Draws photos of a label sewn to cloth: the sample tags, and any others that a test or benchmark describes.
const escapeHtml = require('escape-html');
const sharp = require('sharp');

const WIDTH = 1600;
const HEIGHT = 1200;
const LABEL_WIDTH = 720;
const LABEL_MARGIN = 52;
const LINE_HEIGHT = 1.45;

/** What the sharp sample tag says. The brand is made up. */
const SAMPLE_TAG = { brand: 'Alder & Finch', size: 'M' };

const DEFAULTS = {
  lines: [
    { text: SAMPLE_TAG.brand.toUpperCase(), size: 64, font: 'serif', weight: 'bold' },
    { text: 'EST. 1987', size: 28, spacing: 4 },
    { text: '100% COTTON', size: 32, gap: 26 },
    { text: 'MADE IN PORTUGAL', size: 32 },
  ],
  tab: { text: SAMPLE_TAG.size, size: 72, side: 'below' },
  cloth: '#3f5878',
  paper: '#f1ebdd',
  ink: '#22283a',
  zoom: 1.25,
  tilt: -3,
  shift: [0, 0],
  shade: 0.3,
  blur: 0,
  quarterTurns: 0,
};

function printed(
  { text, size, font = 'sans-serif', weight = 'normal', style = 'normal', spacing = 0 },
  x,
  y,
) {
  return `<text x="${x}" y="${y + size * 0.36}" text-anchor="middle" font-family="${font}" font-size="${size}"
    font-weight="${weight}" font-style="${style}" letter-spacing="${spacing}">${escapeHtml(text)}</text>`;
}

function patch(x, y, width, height, paper) {
  const shape = `width="${width}" height="${height}" rx="5"`;
  return `<rect x="${x + 4}" y="${y + 7}" ${shape} fill="black" opacity="0.3"/>
    <rect x="${x}" y="${y}" ${shape} fill="${paper}"/>`;
}

function sizeTab(tab, labelHeight, paper) {
  const width = (tab.size * 0.72 + (tab.spacing ?? 0)) * tab.text.length + tab.size * 1.1;
  const height = tab.size * 1.9;
  const [x, y] =
    tab.side === 'below'
      ? [(LABEL_WIDTH - width) / 2, labelHeight + 2]
      : [LABEL_WIDTH + 6, (labelHeight - height) / 2];
  return (
    patch(x, y, width, height, paper) + printed({ weight: 'bold', ...tab }, x + width / 2, y + height / 2)
  );
}

/** A wash tub with its temperature, a bleach triangle, a dryer and a circled letter. */
function careSymbols({ degrees, letter, size }, y, ink) {
  return `<g transform="translate(${LABEL_WIDTH / 2} ${y}) scale(${size / 50})">
    <g fill="none" stroke="${ink}" stroke-width="3">
      <path d="M-150 -24 l8 46 h46 l8 -46 M-148 -14 q7 -9 14 0 t15 0 t15 0 t14 0"/>
      <path d="M-66 22 l26 -46 l26 46 z M-66 -22 l52 44 M-14 -22 l-52 44 M14 -23 h46 v46 h-46 z"/>
      <circle cx="37" r="19"/><circle cx="116" r="24"/>
    </g>${printed({ text: degrees, size: 25 }, -119, 6)}${printed({ text: letter, size: 30 }, 116, 0)}</g>`;
}

function label({ lines, tab, paper, ink }) {
  let y = LABEL_MARGIN;
  const print = lines.map((line) => {
    const middle = y + (line.gap ?? 0) + (line.size * LINE_HEIGHT) / 2;
    y = middle + (line.size * LINE_HEIGHT) / 2;
    return line.degrees ? careSymbols(line, middle, ink) : printed(line, LABEL_WIDTH / 2, middle);
  });
  const height = y + LABEL_MARGIN;
  return `<g transform="translate(${-LABEL_WIDTH / 2} ${-height / 2})" fill="${ink}">
    ${tab ? sizeTab(tab, height, paper) : ''}${patch(0, 0, LABEL_WIDTH, height, paper)}
    <rect x="14" y="14" width="${LABEL_WIDTH - 28}" height="${height - 28}" fill="none" stroke="${ink}"
      stroke-opacity="0.35" stroke-width="2.5" stroke-dasharray="12 7"/>${print.join('')}</g>`;
}

function scene(tag) {
  const whole = `width="${WIDTH}" height="${HEIGHT}"`;
  const collar = 'd="M-50 20 Q800 330 1650 20" fill="none"';
  return `<svg xmlns="http://www.w3.org/2000/svg" ${whole}>
    <pattern id="weave" width="8" height="8" patternUnits="userSpaceOnUse">
      <path d="M0 0h4v4H0zM4 4h4v4H4z" opacity="0.09"/><path d="M0 4h4v1H0zM4 0h1v4H4z" fill="white" opacity="0.14"/>
    </pattern>
    <radialGradient id="light" cx="0.4" cy="0.35" r="0.8">
      <stop offset="0.15" stop-opacity="0"/><stop offset="1" stop-opacity="${tag.shade}"/>
    </radialGradient>
    <rect ${whole} fill="${tag.cloth}"/>
    <path ${collar} stroke="black" stroke-opacity="0.2" stroke-width="130"/>
    <path ${collar} transform="translate(0 46)" stroke="#d9b777" stroke-width="4" stroke-dasharray="20 10"/>
    <g transform="translate(${WIDTH / 2 + tag.shift[0]} ${HEIGHT / 2 + tag.shift[1]}) rotate(${tag.tilt})
      skewX(${tag.tilt / 3}) scale(${tag.zoom})">${label(tag)}</g>
    <rect ${whole} fill="url(#weave)"/><rect ${whole} fill="url(#light)"/></svg>`;
}

/** A JPEG of the sample tag, with any of DEFAULTS changed. */
async function drawTag(changes = {}) {
  const tag = { ...DEFAULTS, ...changes };
  return sharp(Buffer.from(scene(tag)))
    .rotate(90 * tag.quarterTurns)
    .blur(tag.blur || false)
    .jpeg({ quality: 82 })
    .toBuffer();
}

const drawSharpTag = () => drawTag();
const drawBlurredTag = () => drawTag({ blur: 26 });

module.exports = { SAMPLE_TAG, drawTag, drawSharpTag, drawBlurredTag };
