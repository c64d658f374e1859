// Writing a listing: the model drafts it while the tag reader reads the tag, and the draft is then held to the tag.
const { CHECK_PHOTO_SIDE, LISTING_PHOTO_SIDE } = require('@flipwren/common/limits');
const { groundListing } = require('../rules/listing/ground-listing');
const { listingQuestion } = require('../rules/listing/prompt');
const { normalisePhoto } = require('../services/photos');
const { meteredCall } = require('./metered-call');

// Photos use up the model's context, so any number of flaw photos share the pixels of this many.
const FULL_SIZE_FLAWS = 6;

async function normaliseAll(photos, signal) {
  const flawSide = Math.round(
    CHECK_PHOTO_SIDE * Math.sqrt(Math.min(1, FULL_SIZE_FLAWS / photos.flaws.length)),
  );
  const [front, tag] = await Promise.all([
    normalisePhoto(photos.front, CHECK_PHOTO_SIDE, signal),
    photos.tag && normalisePhoto(photos.tag, LISTING_PHOTO_SIDE, signal),
  ]);
  const flaws = await Promise.all(photos.flaws.map((photo) => normalisePhoto(photo, flawSide, signal)));
  return { front, tag, flaws };
}

/** Never fails: a listing whose brand and size are left to the seller is still worth having. */
async function readTagPhoto({ tagReader, log }, jpeg, signal) {
  if (!jpeg) return { sent: false, failed: false, lines: [] };
  try {
    return { sent: true, failed: false, lines: await tagReader.read(jpeg, signal) };
  } catch (error) {
    if (!signal.aborted) log.error(`The tag reader failed. ${error.message}`);
    return { sent: true, failed: true, lines: [] };
  }
}

function writeListing(parts, { userId, id, photos, signal }) {
  return meteredCall(parts, { userId, kind: 'listing', id, signal }, async (ask, stop) => {
    const jpegs = await normaliseAll(photos, stop);
    const unwanted = new AbortController();
    const reading = readTagPhoto(parts, jpegs.tag, AbortSignal.any([stop, unwanted.signal]));
    try {
      const [answer, tag] = await Promise.all([ask(listingQuestion(jpegs)), reading]);
      // A reading cut short by a hang-up must not be stored, or the retry would replay a listing with no brand.
      if (tag.failed) signal.throwIfAborted();
      return groundListing(answer, tag, jpegs.flaws.length);
    } finally {
      unwanted.abort();
    }
  });
}

module.exports = { writeListing };
