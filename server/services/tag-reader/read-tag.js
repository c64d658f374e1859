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
const CLOSE_SIDE = 704;
// The detector overlooks a lone letter unless lines are about this tall, so smaller print is searched again, enlarged.
const LONE_LETTER_HEIGHT = 36;
const CLOSEST_SIDE = 1280;
const FEW_LINES = 6;
const LEAST_MARGIN = 280;
const MAX_ZOOM = 2.5;
const MAX_LINES = 40;

const scaleFor = (area, side) => Math.min(MAX_ZOOM, side / Math.max(area.width, area.height));
const middleOf = (area) => area.top + area.height / 2;

/** The boxes of print within `area`, found with its longer side scaled to `side`. */
async function findBoxes(ocr, picture, area, side) {
  const scale = scaleFor(area, side);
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

/** The size often sits on a small tab beside the label, so a closer look takes in the print's surroundings. */
function surroundingsOf(areas, picture) {
  if (areas.length === 0) return wholeOf(picture);
  const print = union(areas);
  const margin = Math.max(LEAST_MARGIN, print.width / 2, print.height / 2);
  return clip(picture, grow(print, margin, 0.75 * margin));
}

async function findLines(ocr, { picture, areas }) {
  const lines = [];
  const isNew = (area) => lines.every((line) => covered(area, line) < 0.4 && covered(line, area) < 0.4);
  const addNew = (found) => lines.push(...joinRows(found).filter(isNew));
  const search = async (area, side) => addNew((await findBoxes(ocr, picture, area, side)).map(areaAround));

  const label = surroundingsOf(areas, picture);
  await search(label, CLOSE_SIDE);
  const small = lines.filter((line) => line.height * scaleFor(label, CLOSE_SIDE) < LONE_LETTER_HEIGHT);
  if (lines.length > 0 && (lines.length < FEW_LINES || small.length > lines.length / 4)) {
    await search(surroundingsOf(lines, picture), CLOSEST_SIDE);
  }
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
