// What makes a listing fit for eBay, checked by the publish form and again by the server.
const { marketById } = require('../markets');
const { MAX_PHOTOS, MAX_PRICE } = require('../limits');
const { aspectProblems } = require('./aspects');

const TITLE_LIMIT = marketById('ebay').titleLimit;
const CONDITION_NOTE_LIMIT = 1000;
const DESCRIPTION_LIMIT = 50_000;
/** Photos that the app sends side by side. A phone opens few connections to one server. */
const PARALLEL_UPLOADS = 6;
const MIN_PRICE = 99;
const MAX_OUNCES = 150 * 16;
const MAX_INCHES = 108;

const descriptorField = (id) => `descriptors.${id}`;
const isWithin = (number, most) => Number.isFinite(number) && number > 0 && number <= most;

function titleProblem(title) {
  if (!title.trim()) return 'Enter a title.';
  return title.length > TITLE_LIMIT ? `eBay titles stop at ${TITLE_LIMIT} characters.` : null;
}

function descriptionProblem(description) {
  if (!description.trim()) return 'Add a description to the listing.';
  return description.length > DESCRIPTION_LIMIT ? 'The description is too long. Shorten it.' : null;
}

const priceProblem = (price) =>
  Number.isInteger(price) && price >= MIN_PRICE && price <= MAX_PRICE
    ? null
    : 'Enter a price from $0.99 to $100,000.';

function photosProblem(photos) {
  if (photos.length === 0) return 'Add at least one photo to the listing.';
  return photos.length > MAX_PHOTOS ? `eBay takes up to ${MAX_PHOTOS} photos.` : null;
}

function parcelProblem(parcel) {
  if (!parcel) return null;
  if (!isWithin(parcel.ounces, MAX_OUNCES)) return 'Enter the packed weight, up to 150 lb.';
  return [parcel.length, parcel.width, parcel.height].every((side) => isWithin(side, MAX_INCHES))
    ? null
    : `Enter the package’s length, width and height, each up to ${MAX_INCHES} inches.`;
}

function conditionProblems(listing, conditions) {
  if (conditions.length === 0 && !listing.conditionId) return {};
  const condition = conditions.find(({ id }) => id === listing.conditionId);
  if (!condition) return { condition: 'Choose one of the conditions that this category allows.' };
  return Object.fromEntries(
    condition.descriptors
      .filter(({ id, options }) => !options.some((option) => option.id === listing.descriptors[id]))
      .map(({ id }) => [descriptorField(id), 'eBay needs this.']),
  );
}

/** `{ field: sentence }` for everything to mend; empty when the listing can go to eBay. */
function listingProblems(listing, category) {
  const problems = {
    photos: photosProblem(listing.photos),
    title: titleProblem(listing.title),
    price: priceProblem(listing.price),
    ...conditionProblems(listing, category.conditions),
    ...aspectProblems(category.aspects, listing.aspects),
    parcel: parcelProblem(listing.parcel),
    description: descriptionProblem(listing.description),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

module.exports = { TITLE_LIMIT, CONDITION_NOTE_LIMIT, PARALLEL_UPLOADS, descriptorField, listingProblems };
