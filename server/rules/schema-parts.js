// Pieces of the JSON schemas given to the model, within the subset that every model server enforces.
const { MAX_PRICE } = require('@flipwren/common/limits');

const objectOf = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

const CENTS = { type: 'integer', minimum: 0, maximum: MAX_PRICE };

module.exports = { objectOf, CENTS };
