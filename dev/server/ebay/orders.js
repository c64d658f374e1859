// The stand-in's Fulfillment API, and the buyer who places its orders.
const express = require('express');
const { gate } = require('./gate');
const { demand } = require('./refusal');

const SHIPPING = 7.5;
const usd = (dollars) => ({ value: Number(dollars).toFixed(2), currency: 'USD' });

/** One order for the given listings of one seller. `price` and `fee` are dollars; a null fee is left out. */
function placeOrder(world, listings, { price, fee } = {}) {
  const now = new Date().toISOString();
  const lineItems = listings.map((listing) => ({
    lineItemId: world.nextId(),
    legacyItemId: listing.listingId,
    sku: listing.sku,
    title: listing.title,
    quantity: 1,
    lineItemCost: usd(price ?? listing.price),
    deliveryCost: { shippingCost: usd(SHIPPING) },
  }));
  const basis = lineItems.reduce((sum, line) => sum + Number(line.lineItemCost.value) + SHIPPING, 0);
  const order = {
    orderId: world.nextId().replace(/^(\d{2})(\d{5})/, '$1-$2-'),
    creationDate: now,
    lastModifiedDate: now,
    orderPaymentStatus: 'PAID',
    cancelStatus: { cancelState: 'NONE_REQUESTED', cancelRequests: [] },
    buyer: { username: 'private_buyer', taxAddress: { postalCode: '10001', countryCode: 'US' } },
    totalFeeBasisAmount: usd(basis),
    ...(fee !== null && { totalMarketplaceFee: usd(fee ?? basis * 0.136 + 0.4) }),
    lineItems,
  };
  for (const listing of listings) {
    Object.assign(listing, { status: 'OUT_OF_STOCK', soldQuantity: listing.soldQuantity + 1 });
  }
  world.seller(listings[0].username).orders.unshift(order);
  return order;
}

function cancelOrder(order) {
  order.cancelStatus.cancelState = 'CANCELED';
  order.orderPaymentStatus = 'FULLY_REFUNDED';
  order.lastModifiedDate = new Date().toISOString();
}

function orderRoutes(world) {
  const router = express.Router();

  router.get('/order', gate(world, 'sell.fulfillment.readonly')('getOrders'), (req, res) => {
    const limit = Number(req.query.limit ?? 50);
    const offset = Number(req.query.offset ?? 0);
    const since = /^lastmodifieddate:\[(\d{4}-[\d-]{5}T[\d:]{8}\.\d{3}Z)\.\.\]$/.exec(req.query.filter)?.[1];
    demand(since, 30810, 'Invalid date format');
    demand(new Date(since) <= new Date(), 30850, 'The start and end dates can’t be in the future');
    demand(Date.now() - new Date(since) < 730 * 86_400_000, 30830, 'Start date must be within 2 years');
    demand(limit >= 1 && limit <= 200, 30900, 'Exceeded maximum number of orders');
    const orders = req.seller.orders.filter(({ lastModifiedDate }) => lastModifiedDate >= since);
    const next = new URL(req.originalUrl, world.origin);
    next.searchParams.set('offset', offset + limit);
    res.json({
      total: orders.length,
      limit,
      offset,
      ...(offset + limit < orders.length && { next: next.href }),
      orders: orders.slice(offset, offset + limit),
    });
  });

  return router;
}

module.exports = { orderRoutes, placeOrder, cancelOrder };
