// How the stand-in model prices a photo: a sample picture gets its own answer, and any other photo a stable pick.
const { createHash } = require('node:crypto');
const sharp = require('sharp');
const { SAMPLES } = require('./items');
const { samplePicture } = require('./pictures');

const ITEMS = Object.values(SAMPLES);
// Mean difference of a channel, of 255. A trip through the camera and two JPEGs adds about 2.
const SAME_PICTURE = 8;

const thumbnailOf = (jpeg) =>
  sharp(jpeg).resize(8, 8, { fit: 'fill' }).toColourspace('srgb').raw().toBuffer();
const difference = (a, b) => a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;

let sampleThumbnails;

/** `{ sample, recognised }`: the sample that the photo shows, or else one that the same photo always gets. */
async function matchSample(jpeg) {
  sampleThumbnails ??= Promise.all(ITEMS.map(({ id }) => samplePicture(id).then(thumbnailOf)));
  const thumbnail = await thumbnailOf(jpeg);
  const differences = (await sampleThumbnails).map((known) => difference(known, thumbnail));
  const least = Math.min(...differences);
  if (least < SAME_PICTURE) return { sample: ITEMS[differences.indexOf(least)], recognised: true };
  const [lot] = createHash('sha256').update(thumbnail).digest();
  return { sample: ITEMS[lot % ITEMS.length], recognised: false };
}

async function answerCheck({ images }) {
  const { sample, recognised } = await matchSample(images[0]);
  // Nobody should take a made-up price for that of their own item.
  return recognised ? sample.answer : { ...sample.answer, itemName: `Sample: ${sample.answer.itemName}` };
}

module.exports = { matchSample, answerCheck };
