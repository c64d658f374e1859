// Reads single lines of print, and judges how far each reading can be trusted.
const { grow } = require('./geometry');
const { crispnessOf, cut, turn } = require('./pictures');

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 1200;
const SHORT_LINE = 10;
const CREDIBLE = 0.7;
const UNANIMOUS = 0.9;

const signsOf = (text) => text.toUpperCase().replace(/[^A-Z0-9]/g, '');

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

/** A little roomier; wide enough to take in a letter that the box missed; tight enough to leave out a ring. */
const otherFramings = (area) => [
  grow(area, 0.25 * area.height, 0.1 * area.height),
  grow(area, 0.8 * area.height, 0),
  grow(area, -0.14 * Math.min(area.width, area.height)),
];

function settle(readings) {
  const agreeing = (reading) => readings.filter((other) => signsOf(other.text) === signsOf(reading.text));
  const support = (reading) => agreeing(reading).reduce((sum, other) => sum + other.confidence, 0);
  const ranked = readings
    .filter((reading) => signsOf(reading.text))
    .sort((a, b) => support(b) - support(a) || b.confidence - a.confidence);
  const [best = readings[0]] = ranked;
  const allies = agreeing(best);
  const disputed = ranked.some((reading) => !allies.includes(reading) && reading.confidence >= CREDIBLE);
  // S and X look the same in either case, which splits the score of a letter that is in no doubt.
  const onlyCaseInDoubt =
    allies.length === readings.length && best.confidence >= CREDIBLE && /^[SX]+$/.test(signsOf(best.text));
  return {
    text: best.text,
    confidence: Math.max(best.confidence, onlyCaseInDoubt ? UNANIMOUS : 0),
    exact: allies.length > 1 && !disputed,
    readings,
  };
}

/**
 * A misread brand matches nothing, but one wrong or missed sign turns a size into another size. So a line is `exact`
 * only if it is in focus and, when short, reads the same however it is framed.
 */
async function readLine(ocr, picture, area) {
  const strip = await cutStrip(picture, area);
  const first = await ocr.readStrip(strip);
  const crisp = crispnessOf(strip);
  if (signsOf(first.text).length > SHORT_LINE) return { ...first, exact: true, crisp };
  const readings = [first];
  for (const framing of otherFramings(area))
    readings.push(await ocr.readStrip(await cutStrip(picture, framing)));
  return { ...settle(readings), crisp };
}

module.exports = { isUpsideDown, readLine };
