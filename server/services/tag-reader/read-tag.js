// Reads one tag photo: finds the print, turns it upright, looks closer, and reads each line.
const {
  areaAfterTurn,
  areaAround,
  cornersOf,
  covered,
  grow,
  joinRows,
  slantOf,
  union,
} = require('./geometry');
const { clip, cut, decode, turn, wholeOf } = require('./pictures');
const { isUpsideDown, readLine } = require('./read-line');

const SURVEY_SIDE = 736;
const CLOSE_SIDES = [800, 416];
const MAX_ZOOM = 2;
const MAX_LINES = 40;

const middleOf = (area) => area.top + area.height / 2;

/** The boxes of print within `area`, found with its longer side scaled to `side`. */
async function findBoxes(ocr, picture, area, side) {
  const scale = Math.min(MAX_ZOOM, side / Math.max(area.width, area.height));
  const boxes = await ocr.findBoxes(await cut(picture, area, scale));
  return boxes.map((box) => box.map(({ x, y }) => ({ x: area.left + x / scale, y: area.top + y / scale })));
}

async function setUpright(ocr, photo, boxes, slant) {
  const turnedBy = async (degrees) => {
    const picture = await turn(photo, degrees);
    return { picture, degrees, areas: boxes.map((box) => areaAfterTurn(box, degrees, photo, picture)) };
  };
  const level = await turnedBy(-slant);
  return (await isUpsideDown(ocr, level.picture, level.areas)) ? turnedBy(180 - slant) : level;
}

/** The size often sits on a small tab beside the label, so the closer look takes in the label's surroundings. */
async function findLines(ocr, { picture, areas }) {
  const print = areas.length > 0 ? union(areas) : wholeOf(picture);
  const label = clip(picture, grow(print, 0.5 * Math.max(print.width, print.height)));
  const lines = [];
  const addNew = (found) => {
    const isNew = (area) => lines.every((line) => covered(area, line) < 0.4 && covered(line, area) < 0.4);
    lines.push(...joinRows(found).filter(isNew));
  };
  for (const side of CLOSE_SIDES) addNew((await findBoxes(ocr, picture, label, side)).map(areaAround));
  addNew(areas);
  return joinRows(lines);
}

/** At the photo's edge, an L may be the end of an XL. */
function isClearOfEdge(area, { picture, degrees }, photo) {
  const onPhoto = areaAfterTurn(cornersOf(grow(area, 0.5 * area.height, 0)), -degrees, picture, photo);
  return covered(onPhoto, wholeOf(photo)) > 0.99;
}

async function readLines(ocr, photo) {
  const boxes = await findBoxes(ocr, photo, wholeOf(photo), SURVEY_SIDE);
  const upright = await setUpright(ocr, photo, boxes, slantOf(boxes) ?? 0);
  const areas = await findLines(ocr, upright);
  const lines = [];
  for (const area of areas.sort((a, b) => b.height - a.height).slice(0, MAX_LINES)) {
    const line = await readLine(ocr, upright.picture, area);
    if (!line?.text) continue;
    const exact = line.exact && isClearOfEdge(area, upright, photo);
    lines.push({ ...line, exact, ...clip(upright.picture, area) });
  }
  return lines.sort((a, b) => middleOf(a) - middleOf(b));
}

const hasAWord = (lines) => lines.some((line) => line.confidence >= 0.85 && /[a-z]{3}/i.test(line.text));

/** The lines of print, from the top of the upright tag down. */
async function readTag(ocr, jpeg) {
  const photo = await decode(jpeg);
  const lines = await readLines(ocr, photo);
  if (hasAWord(lines)) return lines;
  // A stack of short words lying sideways looks like one level line.
  const sideways = await readLines(ocr, await turn(photo, 90));
  return hasAWord(sideways) ? sideways : lines;
}

module.exports = { readTag };
