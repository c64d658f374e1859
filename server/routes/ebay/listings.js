// The /ebay routes for one item: its category, its photos and its listing.
const { Router } = require('express');
const { param, query } = require('express-validator');
const { photoUpload } = require('../../middleware/photo-upload');
const { hangUpSignal, sendData } = require('../../middleware/replies');
const { requireSignIn } = require('../../middleware/sign-in');
const { readJson, requiredPhoto, validate } = require('../../middleware/validate');
const {
  endListing,
  publishListing,
  quoteListing,
  readListing,
  reviseListing,
} = require('../../workflows/ebay/listings');
const { listSentPhotos, uploadPhoto } = require('../../workflows/ebay/photos');
const { loadCategory, suggestCategories } = require('../../workflows/ebay/taxonomy');
const { EBAY_ID, isText, itemIdField, itemIdParam, listingFields, photoNameParam } = require('./fields');

const validateWords = validate(
  query('q', 'Describe the item in a few words.').custom(isText).bail().trim().isLength({ min: 1, max: 350 }),
);
const validateCategory = validate(param('id', "Send the category's id.").matches(EBAY_ID));
const validateItem = validate(itemIdParam());
const validatePhoto = validate(itemIdParam(), photoNameParam(), requiredPhoto('photo', 'Add the photo.'));
const validateListing = validate(itemIdField(), ...listingFields());

const requestOf = ({ user, input }) => ({ ...input, userId: user.id });

function listingRoutes(parts) {
  const router = Router();
  const signedIn = requireSignIn(parts);
  const answerWith = (workflow) => async (req, res) => sendData(res, await workflow(parts, requestOf(req)));

  router.get('/categories', signedIn, validateWords, async (req, res) => {
    sendData(res, { categories: await suggestCategories(parts, req.user.id, req.input.q) });
  });

  router.get('/categories/:id', signedIn, validateCategory, async (req, res) => {
    sendData(res, await loadCategory(parts, req.user.id, req.input.id));
  });

  router.post(
    '/listings/:itemId/photos/:name',
    signedIn,
    photoUpload(parts, { photo: 1 }),
    validatePhoto,
    async (req, res) => {
      await uploadPhoto(parts, { ...requestOf(req), photo: req.photos.photo[0], signal: hangUpSignal(res) });
      sendData(res);
    },
  );

  router.get('/listings/:itemId/photos', signedIn, validateItem, answerWith(listSentPhotos));
  router.get('/listings/:itemId', signedIn, validateItem, answerWith(readListing));
  router.delete('/listings/:itemId', signedIn, validateItem, answerWith(endListing));
  router.post('/quote', signedIn, readJson, validateListing, answerWith(quoteListing));
  router.post('/publish', signedIn, readJson, validateListing, answerWith(publishListing));
  router.post('/revise', signedIn, readJson, validateListing, answerWith(reviseListing));

  return router;
}

module.exports = { listingRoutes };
