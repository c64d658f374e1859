// The eBay calls made on one seller's behalf.
const { allowing } = require('../../rules/ebay/ebay-error');
const { MARKETPLACE_ID } = require('../../rules/ebay/terms');
const { sendWithToken } = require('./transport');

const BUSINESS_POLICIES = 'SELLING_POLICY_MANAGEMENT';
const FIXED_PRICE = 'FIXED_PRICE';
const ALREADY_EXISTS = 25803;
const NO_SUCH_OFFER = 25713;
const NO_SUCH_SKU = [25702, 25710];
const ORDERS_PER_PAGE = 200;

function createSellerApi(hosts, tokens, signal) {
  const account = `${hosts.api}/sell/account/v1`;
  const inventory = `${hosts.api}/sell/inventory/v1`;
  const call = (method, url, request) => sendWithToken(tokens, url, { method, signal, ...request });
  const get = (url) => call('GET', url);
  const post = (url, json) => call('POST', url, { json });

  return {
    identity: () => get(`${hosts.apiz}/commerce/identity/v1/user/`),
    privileges: () => get(`${account}/privilege`),
    optIn: () =>
      post(`${account}/program/opt_in`, { programType: BUSINESS_POLICIES }).catch(allowing(ALREADY_EXISTS)),

    async policies(type) {
      const reply = await get(`${account}/${type}_policy?marketplace_id=${MARKETPLACE_ID}`);
      return reply?.[`${type}Policies`] ?? [];
    },
    createPolicy: (type, policy) => post(`${account}/${type}_policy`, policy),
    ensureLocation: (key, location) =>
      call('POST', `${inventory}/location/${key}`, { json: location, repeatable: true }).catch(
        allowing(ALREADY_EXISTS),
      ),

    uploadImage(jpeg) {
      const body = new FormData();
      body.append('image', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
      const url = `${hosts.apim}/commerce/media/v1_beta/image/create_image_from_file`;
      return call('POST', url, { body, repeatable: true });
    },

    putItem: (sku, json) => call('PUT', `${inventory}/inventory_item/${sku}`, { json }),

    /** The SKU's offer, or null. For a SKU with none, eBay answers 404 and not an empty list. */
    async findOffer(sku) {
      const reply = await get(`${inventory}/offer?sku=${sku}`).catch(allowing(NO_SUCH_OFFER, ...NO_SUCH_SKU));
      const isOurs = (offer) => offer.marketplaceId === MARKETPLACE_ID && offer.format === FIXED_PRICE;
      return reply?.offers?.find(isOurs) ?? null;
    },
    createOffer: (sku, offer) =>
      post(`${inventory}/offer`, { sku, marketplaceId: MARKETPLACE_ID, format: FIXED_PRICE, ...offer }),
    updateOffer: (offerId, json) => call('PUT', `${inventory}/offer/${offerId}`, { json }),
    deleteOffer: (offerId) => call('DELETE', `${inventory}/offer/${offerId}`).catch(allowing(NO_SUCH_OFFER)),
    publishOffer: (offerId) => post(`${inventory}/offer/${offerId}/publish`),
    withdrawOffer: (offerId) => post(`${inventory}/offer/${offerId}/withdraw`),
    listingFees: (offerId) =>
      call('POST', `${inventory}/offer/get_listing_fees`, {
        json: { offers: [{ offerId }] },
        repeatable: true,
      }),

    /** Pages by offset, so that the token never follows an address that a reply supplied. */
    async *ordersChangedSince(date) {
      const filter = `lastmodifieddate:%5B${date.toISOString()}..%5D`;
      const url = `${hosts.api}/sell/fulfillment/v1/order?filter=${filter}&limit=${ORDERS_PER_PAGE}`;
      let offset = 0;
      for (;;) {
        const { orders = [], next } = await get(`${url}&offset=${offset}`);
        yield* orders;
        if (!next || orders.length === 0) return;
        offset += orders.length;
      }
    },
  };
}

module.exports = { createSellerApi };
