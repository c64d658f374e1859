// Turns the model's answer, which already fits the schema, into a check's result, or refuses one that makes no sense.
const { MARKET_IDS } = require('@flipwren/common/markets');
const { ApiError, modelFailed } = require('./api-error');
const { tidyLine } = require('./model-text');

const NAME_LENGTH = 100;
const NOTE_LENGTH = 300;

const ascends = (fast, likely, top) => fast <= likely && likely <= top;

function readAppraisal(answer) {
  const { priceFast, priceLikely, priceTop, waitFast, waitLikely, waitTop } = answer;
  const itemName = tidyLine(answer.itemName ?? '', NAME_LENGTH);
  if (!itemName) {
    throw new ApiError(
      'NO_ITEM',
      'There is nothing to price in this photo. Fill the frame with one item and try again.',
    );
  }
  if (!ascends(priceFast, priceLikely, priceTop)) throw modelFailed('the prices are out of order');
  if (!ascends(waitFast, waitLikely, waitTop)) throw modelFailed('the waits are out of order');

  // A marketplace priced at 0 is one where the item doesn't sell, which is no estimate.
  const priceOn = (id) => (id === 'ebay' ? priceLikely : answer.marketPrices[id] || null);
  const notes = answer.confirmNotes.map((note) => tidyLine(note, NOTE_LENGTH)).filter(Boolean);
  return {
    ...answer,
    itemName,
    searchTerms: tidyLine(answer.searchTerms, NAME_LENGTH) || itemName,
    marketPrices: Object.fromEntries(MARKET_IDS.map((id) => [id, priceOn(id)])),
    confirmNotes: [...new Set(notes)],
  };
}

module.exports = { readAppraisal };
