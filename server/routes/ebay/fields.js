// The shapes of the eBay routes' input. What makes a listing or a set-up acceptable is in common/ebay.
const { CONDITION_NOTE_LIMIT } = require('@flipwren/common/ebay/listing');
const { body, param } = require('express-validator');
const { textField } = require('../../middleware/validate');

const EBAY_ID = /^\d{1,20}$/;
const PHOTO_NAME = /^[\w.-]{1,100}$/;
const ITEM_ID_WANTED = "Send the item's UUID.";

const isText = (value) => typeof value === 'string';
const isListOf = (accepts) => (value) => Array.isArray(value) && value.every(accepts);
const isMapOf = (accepts) => (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value) && Object.values(value).every(accepts);

const idField = (name, message) => textField(name, message).matches(EBAY_ID);
const optional = (chain) => chain.optional({ values: 'null' });

const itemIdParam = () => param('itemId', ITEM_ID_WANTED).isUUID('loose');
const itemIdField = () => textField('itemId', ITEM_ID_WANTED).isUUID('loose');
const photoNameParam = () =>
  param('name', 'Name the photo with letters, digits, dots and dashes.').matches(PHOTO_NAME);

const listingFields = () => [
  optional(idField('relists', 'Send the id of the listing that sold.')),
  textField('listing.title', 'Send the title as text.').trim(),
  textField('listing.description', 'Send the description as text.'),
  body('listing.price', 'Send the price in whole cents.').custom(Number.isInteger),
  idField('listing.categoryId', 'Choose a category.'),
  optional(idField('listing.conditionId', "Send the condition's id.")),
  optional(
    textField(
      'listing.conditionNote',
      `Keep the condition note within ${CONDITION_NOTE_LIMIT} characters.`,
    ).custom((note) => note.length <= CONDITION_NOTE_LIMIT),
  ),
  body('listing.descriptors', 'Send descriptors as ids.').default({}).custom(isMapOf(isText)),
  body('listing.aspects', 'Send each item specific as a list of text.')
    .default({})
    .custom(isMapOf(isListOf(isText))),
  optional(
    body('listing.parcel', "Send the package's weight and size as numbers.").custom(isMapOf(Number.isFinite)),
  ),
  idField('listing.shippingPolicyId', 'Choose how you ship.'),
  idField('listing.returnPolicyId', 'Choose whether you take returns.'),
  body('listing.photos', "Send the photos' names.").custom(
    isListOf((name) => isText(name) && PHOTO_NAME.test(name)),
  ),
];

const setupFields = () => [
  textField('postalCode', 'Enter a five-digit ZIP code.'),
  ...['shipping', 'returns'].flatMap((name) => [
    optional(idField(`${name}.policyId`, "Send the policy's id.")),
    optional(textField(`${name}.kind`, 'Send the kind as text.')),
  ]),
  optional(body('shipping.cost')),
];

module.exports = { EBAY_ID, isText, itemIdParam, itemIdField, photoNameParam, listingFields, setupFields };
