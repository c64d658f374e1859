// The stand-in's Inventory API. Where eBay's behaviour is unknown, it does what would hurt a seller most.
const express = require('express');
const { gate } = require('./gate');
const { CONDITION_IDS, checkedListing } = require('./listing-checks');
const { Refusal, demand } = require('./refusal');

const demandValue = (condition, field) => demand(condition, 25709, `Invalid value for ${field}.`);
const noSuchOffer = () => new Refusal(404, 25713, 'This Offer is not available.');
const usd = (value) => ({ value, currency: 'USD' });

function checkHeaders(req, _res, next) {
  demandValue(['en-US', undefined].includes(req.get('Accept-Language')), 'header Accept-Language');
  if (req.method === 'PUT' || (req.method === 'POST' && req.path === '/offer')) {
    demand(req.is('json'), 2004, 'Invalid request');
    demandValue(req.get('Content-Language') === 'en-US', 'header Content-Language');
  }
  next();
}

function checkItem(sku, { product = {}, condition, conditionDescription = '' }) {
  const { title = '', description = '', aspects = {}, imageUrls = [] } = product;
  demand(/^[a-z\d]{1,50}$/i.test(sku), 25707, 'This is an invalid value for a SKU.');
  demand(
    title.length <= 80,
    25718,
    'Invalid value for title. The length should be between 1 and 80 characters.',
  );
  demandValue(description.length <= 4000, 'description');
  demandValue(conditionDescription.length <= 1000, 'conditionDescription');
  demand(!condition || CONDITION_IDS[condition], 2004, 'Could not serialize field [condition]');
  demandValue(imageUrls.length <= 24 && imageUrls.every((url) => url.startsWith('https://')), 'imageUrls');
  for (const [name, values] of Object.entries(aspects)) {
    const fits = (value) => typeof value === 'string' && value.length > 0 && value.length <= 50;
    demandValue(
      name.length <= 40 && Array.isArray(values) && values.length > 0 && values.every(fits),
      'aspects',
    );
  }
}

function offerOf(seller, offerId) {
  if (!seller.offers.has(offerId)) throw noSuchOffer();
  return seller.offers.get(offerId);
}

const offersFor = (seller, sku) => [...seller.offers.values()].filter((offer) => offer.keys.sku === sku);

const offerReply = ({ offerId, keys, details, listing }) => ({
  offerId,
  hideBuyerDetails: false,
  ...keys,
  ...details,
  status: listing ? 'PUBLISHED' : 'UNPUBLISHED',
  ...(listing && {
    listing: {
      listingId: listing.listingId,
      listingStatus: listing.status,
      soldQuantity: listing.soldQuantity,
    },
  }),
});

function endListing(offer) {
  if (offer.listing) offer.listing.status = 'ENDED';
  offer.listing = null;
}

function inventoryRoutes(world) {
  const router = express.Router();
  const call = (operation) => [...gate(world, 'sell.inventory')(operation), checkHeaders];

  /** A change to a published item or offer goes straight to its listing, and restocks one that had sold. */
  function revise(seller, { listing }, item, details) {
    if (!listing || listing.status.endsWith('ENDED')) return;
    Object.assign(listing, checkedListing(world, seller, item, details), { status: 'ACTIVE' });
  }

  router.post('/location/:key', call('createInventoryLocation'), ({ seller, params, body }, res) => {
    const { postalCode, country } = body?.location?.address ?? {};
    demand(params.key.length <= 36, 25800, 'Invalid merchantLocationKey.');
    demand(country === 'US' && /^(?!000)\d{5}$/.test(postalCode), 25802, 'Input error.');
    demand(!seller.locations.has(params.key), 25803, 'merchantLocationKey already exists.');
    seller.locations.set(params.key, body);
    res.status(204).end();
  });

  router.put(
    '/inventory_item/:sku',
    call('createOrReplaceInventoryItem'),
    ({ seller, params, body }, res) => {
      checkItem(params.sku, body);
      for (const offer of offersFor(seller, params.sku)) revise(seller, offer, body, offer.details);
      seller.items.set(params.sku, body);
      res.status(204).end();
    },
  );

  router.get('/offer', call('getOffers'), ({ seller, query }, res) => {
    const offers = offersFor(seller, query.sku).map(offerReply);
    if (offers.length === 0) throw noSuchOffer();
    res.json({ total: offers.length, size: offers.length, limit: 25, offers });
  });

  router.post('/offer', call('createOffer'), ({ seller, body }, res) => {
    const { sku, marketplaceId, format, ...details } = body;
    demandValue(marketplaceId === 'EBAY_US' && format === 'FIXED_PRICE', 'marketplaceId or format');
    demand(seller.items.has(sku), 25702, `${sku} could not be found or is not available in the system.`);
    const [existing] = offersFor(seller, sku);
    demand(!existing, 25002, 'A user error has occurred. Offer entity already exists.', {
      parameters: { offerId: existing?.offerId },
    });
    const offerId = world.nextId();
    seller.offers.set(offerId, { offerId, keys: { sku, marketplaceId, format }, details, listing: null });
    res.status(201).json({ offerId });
  });

  router.put('/offer/:offerId', call('updateOffer'), ({ seller, params, body }, res) => {
    const offer = offerOf(seller, params.offerId);
    revise(seller, offer, seller.items.get(offer.keys.sku), body);
    offer.details = body;
    res.status(204).end();
  });

  router.delete('/offer/:offerId', call('deleteOffer'), ({ seller, params }, res) => {
    endListing(offerOf(seller, params.offerId));
    seller.offers.delete(params.offerId);
    res.status(204).end();
  });

  router.post('/offer/get_listing_fees', call('getListingFees'), ({ seller, body }, res) => {
    const offer = seller.offers.get(body?.offers?.[0]?.offerId);
    demand(offer && !offer.listing, 25754, 'One or more provided offerId(s) are invalid.');
    checkedListing(world, seller, seller.items.get(offer.keys.sku), offer.details);
    const amounts = { BoldFee: '0.0', InsertionFee: seller.insertionFee, ListingFee: seller.insertionFee };
    const fees = Object.entries(amounts).map(([feeType, value]) => ({
      feeType,
      amount: usd(value),
      promotionalDiscount: usd('0.0'),
    }));
    res.json({ feeSummaries: [{ marketplaceId: 'EBAY_US', fees }] });
  });

  // eBay doesn't say what publishing a published offer does. Here it makes a second listing.
  router.post('/offer/:offerId/publish', call('publishOffer'), ({ seller, params }, res) => {
    const offer = offerOf(seller, params.offerId);
    const { sku } = offer.keys;
    const shown = checkedListing(world, seller, seller.items.get(sku), offer.details);
    offer.listing = {
      listingId: world.nextId(),
      sku,
      username: seller.username,
      status: 'ACTIVE',
      soldQuantity: 0,
      ...shown,
    };
    seller.listings.push(offer.listing);
    res.json({ listingId: offer.listing.listingId });
  });

  router.post('/offer/:offerId/withdraw', call('withdrawOffer'), ({ seller, params }, res) => {
    const offer = offerOf(seller, params.offerId);
    demand(
      offer.listing?.status === 'ACTIVE',
      25002,
      'A user error has occurred. The listing is not active.',
    );
    const { listingId } = offer.listing;
    endListing(offer);
    res.json({ listingId });
  });

  return router;
}

module.exports = { inventoryRoutes };
