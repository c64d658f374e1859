// /listings: writing a listing from an item's photos.
const { MAX_PHOTOS } = require('@flipwren/common/limits');
const { Router } = require('express');
const { photoUpload } = require('../middleware/photo-upload');
const { hangUpSignal, sendData } = require('../middleware/replies');
const { requireSignIn } = require('../middleware/sign-in');
const { requestId, requiredPhoto, validate } = require('../middleware/validate');
const { writeListing } = require('../workflows/write-listing');

function listingRoutes(parts) {
  const router = Router();

  router.post(
    '/write',
    requireSignIn(parts),
    photoUpload(parts, { front: 1, tag: 1, flaw: MAX_PHOTOS }),
    validate(requestId(), requiredPhoto('front', 'Add a photo of the front of the item.')),
    async (req, res) => {
      const photos = { front: req.photos.front[0], tag: req.photos.tag[0], flaws: req.photos.flaw };
      const request = { userId: req.user.id, id: req.input.id, photos, signal: hangUpSignal(res) };
      sendData(res, await writeListing(parts, request));
    },
  );

  return router;
}

module.exports = { listingRoutes };
