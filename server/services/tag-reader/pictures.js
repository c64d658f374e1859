// Decodes, turns and cuts the raw RGB pictures that the OCR takes.
const sharp = require('sharp');
const { LISTING_PHOTO_SIDE } = require('@flipwren/common/limits');

const open = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });

async function toPicture(pipeline) {
  const { data, info } = await pipeline.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const decode = (photo) =>
  toPicture(
    sharp(photo).resize(LISTING_PHOTO_SIDE, LISTING_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true }),
  );

/** Turns clockwise about the centre. The canvas grows to keep the corners. */
const turn = (picture, degrees) => toPicture(open(picture).rotate(degrees, { background: 'grey' }));

/** The part of `area` that lies on the picture, in whole pixels. */
function clip(picture, area) {
  const within = (value, least, most) => Math.min(most, Math.max(least, Math.round(value)));
  const left = within(area.left, 0, picture.width - 1);
  const top = within(area.top, 0, picture.height - 1);
  return {
    left,
    top,
    width: within(area.left + area.width, left + 1, picture.width) - left,
    height: within(area.top + area.height, top + 1, picture.height) - top,
  };
}

const wholeOf = ({ width, height }) => ({ left: 0, top: 0, width, height });

function cut(picture, area, scale) {
  const part = clip(picture, area);
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return toPicture(
    open(picture).extract(part).resize(scaled(part.width), scaled(part.height), { fit: 'fill' }),
  );
}

/** How much of the way from ink to paper the steepest edges go in one pixel: near 1 in focus, near 0 in a blur. */
function crispnessOf({ data, width, height }) {
  const light = (x, y) =>
    data[(y * width + x) * 3] + data[(y * width + x) * 3 + 1] + data[(y * width + x) * 3 + 2];
  const [levels, steps] = [[], []];
  for (let y = 1; y < height; y += 1) {
    for (let x = 1; x < width; x += 1) {
      levels.push(light(x, y));
      steps.push(Math.hypot(light(x, y) - light(x - 1, y), light(x, y) - light(x, y - 1)));
    }
  }
  const rank = (values, share) => Float32Array.from(values).sort()[Math.floor(share * values.length)];
  return rank(steps, 0.98) / (rank(levels, 0.99) - rank(levels, 0.01));
}

module.exports = { decode, turn, clip, wholeOf, cut, crispnessOf };
