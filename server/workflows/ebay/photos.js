// Sends one listing photo to eBay, without its metadata, and notes where eBay put it.
const { LISTING_PHOTO_SIDE } = require('@flipwren/common/limits');
const sharp = require('sharp');
const { findPhotoUrls, savePhotoUrl } = require('../../queries/ebay-listings');
const { refused } = require('../../rules/ebay/refusals');
const { normalisePhoto } = require('../../services/photos');
const { openSeller } = require('./seller');

const MIN_SIDE = 500;
const DAY_MS = 24 * 60 * 60 * 1000;

async function uploadPhoto(parts, { userId, itemId, name, photo, signal }) {
  const { api } = await openSeller(parts, userId);
  const jpeg = await normalisePhoto(photo, LISTING_PHOTO_SIDE, signal);
  const { width, height } = await sharp(jpeg).metadata();
  // eBay would take it now and refuse the whole listing later, without saying which photo.
  if (Math.max(width, height) < MIN_SIDE) {
    throw refused('photos', `eBay needs photos of at least ${MIN_SIDE} pixels. Replace this one.`);
  }
  const { imageUrl, maxDimensionImageUrl, expirationDate } = await api.uploadImage(jpeg);
  const expiresAt = new Date(expirationDate ?? Date.now() + DAY_MS);
  await savePhotoUrl(parts.db, { userId, itemId, name, url: maxDimensionImageUrl ?? imageUrl, expiresAt });
}

const listSentPhotos = async ({ db }, item) => ({ photos: [...(await findPhotoUrls(db, item)).keys()] });

module.exports = { listSentPhotos, uploadPhoto };
