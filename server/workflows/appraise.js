// A price check: one photo in; what the item is, what it sells for and what to inspect out.
const { CHECK_PHOTO_SIDE } = require('@flipwren/common/limits');
const { readAppraisal } = require('../rules/appraisal');
const { appraisalQuestion } = require('../rules/appraisal-prompt');
const { normalisePhoto } = require('../services/photos');
const { meteredCall } = require('./metered-call');

function appraise(parts, { userId, id, photo, signal }) {
  return meteredCall(parts, { userId, kind: 'check', id, signal }, async (ask, stop) => {
    const jpeg = await normalisePhoto(photo, CHECK_PHOTO_SIDE, stop);
    return readAppraisal(await ask(appraisalQuestion(jpeg)));
  });
}

module.exports = { appraise };
