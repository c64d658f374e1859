// Turns an uploaded photo into what may leave the server: an upright, baseline sRGB JPEG with no metadata.
const pLimit = require('p-limit');
const sharp = require('sharp');
const { LIMITS } = require('../config/limits');
const { ApiError } = require('../rules/api-error');
const { formatProblem } = require('../rules/photo-format');

// Optimised Huffman tables would take a third of a small photo's time, and change no pixel.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
// sharp shares Node's four pool threads with DNS, so a backlog waits here and not in front of new connections.
const inTurn = pLimit(4);
// A progressive or interlaced photo is decoded whole, at up to 8 bytes a pixel, so the largest go one at a time.
const HUGE_PIXELS = 13_000_000;
const hugeInTurn = pLimit(1);

// No photo is seen twice, so libvips' cache would only hold memory.
sharp.cache(false);

function refuse(error) {
  throw /pixel limit/.test(error.message)
    ? new ApiError('TOO_LARGE', `A photo can have ${LIMITS.photoPixels / 1e6} megapixels at most.`)
    : new ApiError('BAD_PHOTO', 'The photo is damaged or cut off. Take it again.');
}

/**
 * Gives JPEG bytes whose longer side is at most `side` pixels, or refuses with BAD_PHOTO or TOO_LARGE.
 * A photo whose `signal` aborts while it waits is never decoded.
 */
async function normalisePhoto(bytes, side, signal) {
  const problem = formatProblem(bytes);
  if (problem) throw new ApiError('BAD_PHOTO', problem);
  // Some phones write JPEGs that decode well but with a warning, which sharp would refuse by default.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.photoPixels })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS);
  const { width, height } = await image.metadata().catch(refuse);

  function convert() {
    signal?.throwIfAborted();
    return image.toBuffer().catch(refuse);
  }
  return width * height > HUGE_PIXELS ? hugeInTurn(() => inTurn(convert)) : inTurn(convert);
}

module.exports = { normalisePhoto };
