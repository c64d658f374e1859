// /checks: pricing an item from its photo.
const { MAX_PRICE } = require('@flipwren/common/limits');
const { Router } = require('express');
const { photoUpload } = require('../middleware/photo-upload');
const { hangUpSignal, sendData } = require('../middleware/replies');
const { requireSignIn } = require('../middleware/sign-in');
const { requestId, requiredPhoto, textField, validate } = require('../middleware/validate');
const { appraise } = require('../workflows/appraise');

const validateCheck = validate(
  requestId(),
  requiredPhoto('photo', 'Add a photo of the item.'),
  textField('tagPrice', 'The tag price must be from $0 to $100,000, in whole cents.')
    .isInt({ min: 0, max: MAX_PRICE })
    .optional(),
);

function checkRoutes(parts) {
  const router = Router();

  router.post(
    '/',
    requireSignIn(parts),
    photoUpload(parts, { photo: 1 }),
    validateCheck,
    async (req, res) => {
      const [photo] = req.photos.photo;
      const check = { userId: req.user.id, id: req.input.id, photo, signal: hangUpSignal(res) };
      sendData(res, await appraise(parts, check));
    },
  );

  return router;
}

module.exports = { checkRoutes };
