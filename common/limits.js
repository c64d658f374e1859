// Bounds that the app and the server must agree on. Money is in cents.
const FREE_CHECKS = 3;
const FREE_LISTINGS = 1;
const DAILY_CALLS = 300;
const MAX_PRICE = 10_000_000;
const MAX_PHOTOS = 24;
const CHECK_PHOTO_SIDE = 1024;
const LISTING_PHOTO_SIDE = 1600;

module.exports = {
  FREE_CHECKS,
  FREE_LISTINGS,
  DAILY_CALLS,
  MAX_PRICE,
  MAX_PHOTOS,
  CHECK_PHOTO_SIDE,
  LISTING_PHOTO_SIDE,
};
