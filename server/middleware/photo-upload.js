// Reads a multipart upload into memory, within the bounds on its size, its pace and the room in this process.
const { finished } = require('node:stream');
const { MAX_PHOTOS } = require('@flipwren/common/limits');
const multer = require('multer');
const { MB } = require('../config/limits');
const { ApiError, invalidInput, serverFull } = require('../rules/api-error');

const MAX_TEXT_FIELDS = 64;

const tooLarge = (message) => new ApiError('TOO_LARGE', message);
const overTotal = ({ uploadBytes }) => tooLarge(`Photos can add up to ${uploadBytes / MB} MB at most.`);
// The usual cause is a weak signal, and this code makes the app keep the check and send it again.
const stalled = () => new ApiError('UNAVAILABLE', 'The upload stalled. Try again when the signal is better.');

function refusalOf(error, limits) {
  switch (error.code) {
    case 'LIMIT_FILE_SIZE':
      return tooLarge(`A photo can be ${limits.photoBytes / MB} MB at most.`);
    case 'LIMIT_FILE_COUNT':
      return tooLarge(`Send ${MAX_PHOTOS} photos at most.`);
    case 'LIMIT_FIELD_VALUE':
    case 'LIMIT_FIELD_COUNT':
    case 'LIMIT_PART_COUNT':
      return tooLarge('There is too much text in this request.');
    case 'LIMIT_UNEXPECTED_FILE':
      return invalidInput({ [error.field]: 'A photo was sent that this request has no place for.' });
    default:
      return invalidInput({ body: 'The upload is malformed or was cut off. Send it again.' });
  }
}

/** Calls `refuse(error)` if the body stalls or, having declared no length, outgrows a bound. Gives its own undoing. */
function watchBody(req, { limits, place }, refuse) {
  const timer = setTimeout(() => refuse(stalled()), limits.uploadStallMs);
  let received = 0;
  function onData(chunk) {
    timer.refresh();
    received += chunk.length;
    if (received > limits.uploadBytes) refuse(overTotal(limits));
    else if (!place.growTo(received)) refuse(serverFull());
  }
  req.on('data', onData);
  return () => {
    clearTimeout(timer);
    req.off('data', onData);
  };
}

/**
 * `maxCounts` is `{ fieldName: most photos }`. Text fields land in `req.body`, and `req.photos[fieldName]` is a
 * list of Buffers, perhaps empty. It goes after `requireSignIn`, so that no stranger's upload is read.
 */
function photoUpload({ limits, uploadRoom }, maxCounts) {
  const names = Object.keys(maxCounts);
  const parse = multer({
    limits: {
      fileSize: limits.photoBytes,
      files: MAX_PHOTOS,
      fieldSize: limits.jsonBytes,
      fields: MAX_TEXT_FIELDS,
      parts: MAX_PHOTOS + MAX_TEXT_FIELDS,
      fieldNameSize: 100,
      fieldNestingDepth: 0,
    },
  }).fields(names.map((name) => ({ name, maxCount: maxCounts[name] })));

  function read(req, res, place) {
    return new Promise((resolve, reject) => {
      const stopWatching = watchBody(req, { limits, place }, (refusal) => {
        stopWatching();
        req.unpipe();
        res.set('Connection', 'close');
        reject(refusal);
      });
      finished(res, stopWatching);
      parse(req, res, (error) => {
        stopWatching();
        if (error) reject(refusalOf(error, limits));
        else resolve();
      });
    });
  }

  return async (req, res, next) => {
    const declaredBytes = Number(req.get('Content-Length') ?? 0);
    if (declaredBytes > limits.uploadBytes) throw overTotal(limits);
    if (!req.is('multipart/form-data')) throw invalidInput({ body: 'Send this as multipart/form-data.' });
    const place = uploadRoom.placeFor(req.user.id);
    if (!place.growTo(declaredBytes)) throw serverFull();
    finished(res, place.leave);

    await read(req, res, place);
    req.photos = Object.fromEntries(
      names.map((name) => [name, (req.files[name] ?? []).map((file) => file.buffer)]),
    );
    next();
  };
}

module.exports = { photoUpload };
