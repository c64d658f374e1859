// Writes a reviewed listing as eBay's inventory item and offer, and reads an offer's state and fee back.
const escapeHtml = require('escape-html');
const { INVENTORY_CONDITIONS } = require('@flipwren/common/ebay/conditions');
const { amountOf, centsOf } = require('./terms');

const ITEM_DESCRIPTION_LIMIT = 4000;
const BRAND_NEW = '1000';
const FINISHED = ['ENDED', 'EBAY_ENDED', 'NOT_LISTED'];

const htmlOf = (text) => escapeHtml(text).replace(/\r\n?|\n/g, '<br>');

function conditionFields({ conditionId, conditionNote, descriptors }) {
  if (!conditionId) return {};
  const described = Object.entries(descriptors).map(([name, value]) => ({ name, values: [value] }));
  return {
    condition: INVENTORY_CONDITIONS[conditionId],
    ...(conditionNote && conditionId !== BRAND_NEW && { conditionDescription: conditionNote }),
    ...(described.length > 0 && { conditionDescriptors: described }),
  };
}

const packageOf = ({ ounces, length, width, height }) => ({
  weight: { value: ounces, unit: 'OUNCE' },
  dimensions: { length, width, height, unit: 'INCH' },
});

// No packageType, product.brand or product.mpn: each is known to fail at publish. Brand goes as an aspect.
function itemBody(listing, imageUrls) {
  const description = htmlOf(listing.description);
  return {
    availability: { shipToLocationAvailability: { quantity: 1 } },
    ...conditionFields(listing),
    product: {
      title: listing.title,
      // Buyers see the offer's description, which has room for the whole text.
      description: description.length <= ITEM_DESCRIPTION_LIMIT ? description : htmlOf(listing.title),
      aspects: Object.fromEntries(Object.entries(listing.aspects).filter(([, values]) => values.length > 0)),
      imageUrls,
    },
    ...(listing.parcel && { packageWeightAndSize: packageOf(listing.parcel) }),
  };
}

const offerBody = (listing, { locationKey, paymentPolicyId }) => ({
  availableQuantity: 1,
  categoryId: listing.categoryId,
  listingDescription: htmlOf(listing.description),
  listingDuration: 'GTC',
  merchantLocationKey: locationKey,
  // eBay's default would add catalogue details that the seller never reviewed.
  includeCatalogProductDetails: false,
  pricingSummary: { price: amountOf(listing.price) },
  listingPolicies: {
    fulfillmentPolicyId: listing.shippingPolicyId,
    returnPolicyId: listing.returnPolicyId,
    paymentPolicyId,
  },
});

/** 'unlisted' (no offer, or one that isn't published), 'live', 'sold' or 'ended'. */
function stateOf(offer) {
  if (offer?.listing?.soldQuantity > 0 || offer?.listing?.listingStatus === 'OUT_OF_STOCK') return 'sold';
  if (offer?.status !== 'PUBLISHED') return 'unlisted';
  return FINISHED.includes(offer.listing?.listingStatus) ? 'ended' : 'live';
}

/** In cents, or null if eBay gave none. The ListingFee row is already the total of the others. */
function listingFeeOf(reply) {
  const fees = reply?.feeSummaries?.[0]?.fees;
  if (!fees) return null;
  const total = fees.find(({ feeType }) => feeType === 'ListingFee');
  return (total ? [total] : fees).reduce((sum, { amount }) => sum + centsOf(amount), 0);
}

module.exports = { itemBody, offerBody, stateOf, listingFeeOf };
