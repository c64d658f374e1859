// Reads single lines of print, and judges how far each reading can be trusted.
const { grow } = require('./geometry');
const { crispnessOf, cut, turn } = require('./pictures');

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 1200;
const SHORT_LINE = 10;
const CREDIBLE = 0.7;
const SPLIT_BY_CASE = 0.6;
const UNANIMOUS = 0.9;
// The OCR stays sure of itself well into a blur, where it takes 8 for S and 36 for 34.
const CRISPNESS = { legible: 0.12, exact: 0.16 };

const signsOf = (text) =>
  text
    .toUpperCase()
    .replaceAll('×', 'X')
    .replace(/[^A-Z0-9]/g, '');

const cutStrip = (picture, area) =>
  cut(picture, area, Math.min(STRIP_HEIGHT / area.height, MAX_STRIP_WIDTH / area.width));

/** Upside-down print still reads as something, but less surely, so the longest lines are read both ways. */
async function isUpsideDown(ocr, picture, areas) {
  const weigh = ({ text, confidence }) => signsOf(text).length * confidence ** 6;
  let lead = 0;
  for (const area of areas.toSorted((a, b) => b.width - a.width).slice(0, 4)) {
    const strip = await cutStrip(picture, { ...area, width: Math.min(area.width, 8 * area.height) });
    lead += weigh(await ocr.readStrip(await turn(strip, 180))) - weigh(await ocr.readStrip(strip));
    if (Math.abs(lead) > 6) break;
  }
  return lead > 0;
}

/** The `tight` reading may have lost the edges of letters, so it can support a result but not dispute one. */
function settle(loose, tight) {
  const readings = [...loose, tight];
  const agreeing = (reading) => readings.filter((other) => signsOf(other.text) === signsOf(reading.text));
  const support = (reading) => agreeing(reading).reduce((sum, other) => sum + other.confidence, 0);
  const ranked = readings
    .filter((reading) => signsOf(reading.text))
    .sort((a, b) => support(b) - support(a) || b.confidence - a.confidence);
  const [best = readings[0]] = ranked;
  const allies = agreeing(best);
  const disputed = ranked.some(
    (reading) => reading !== tight && !allies.includes(reading) && reading.confidence >= CREDIBLE,
  );
  // S and X look the same in either case, which splits the score of a letter that is in no doubt.
  const onlyCaseInDoubt =
    loose.every((reading) => allies.includes(reading)) &&
    best.confidence >= SPLIT_BY_CASE &&
    /^[SX]+$/.test(signsOf(best.text));
  return {
    text: best.text,
    confidence: Math.max(best.confidence, onlyCaseInDoubt ? UNANIMOUS : 0),
    exact: allies.length > 1 && !disputed,
  };
}

/**
 * A misread brand matches nothing, but one wrong or missed sign turns a size into another size. So a line is `exact`
 * only if it is in focus and, when short, reads the same however it is framed. A blur gives null.
 */
async function readLine(ocr, picture, box) {
  // The squarer a box, the less margin the detector leaves, and a lone letter gets none.
  const area = grow(box, 0.18 * box.height * Math.min(1, box.height / box.width) ** 2);
  const strip = await cutStrip(picture, area);
  const crispness = crispnessOf(strip);
  if (!(crispness >= CRISPNESS.legible)) return null;
  const inFocus = crispness >= CRISPNESS.exact;
  const first = await ocr.readStrip(strip);
  if (signsOf(first.text).length > SHORT_LINE) return { ...first, exact: inFocus };
  // One letter in a wide box has lost its top and bottom.
  if (signsOf(first.text).length === 1 && box.width > 1.2 * box.height && box.width < 2.5 * box.height) {
    return readLine(ocr, picture, grow(box, 0, (box.width - box.height) / 2));
  }

  const read = async (framing) => ocr.readStrip(await cutStrip(picture, framing));
  // Wide takes in a letter that the box missed, and tight leaves out a ring printed around a size.
  const wide = await read(grow(area, 0.8 * box.height, 0));
  const isPlainWord = /^[A-Z]{6,}$/.test(signsOf(first.text)) && first.confidence >= UNANIMOUS;
  if (isPlainWord && signsOf(wide.text) === signsOf(first.text)) return { ...first, exact: inFocus };
  const roomy = await read(grow(area, 0.25 * box.height, 0.1 * box.height));
  const line = settle([first, wide, roomy], await read(grow(box, -0.14 * Math.min(box.width, box.height))));
  return { ...line, exact: line.exact && inFocus };
}

module.exports = { isUpsideDown, readLine };
