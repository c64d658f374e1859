// Reads a seller's new and changed eBay orders. The server keeps none of them.
const { salesOf, windowStart } = require('../../rules/ebay/orders');
const { openSeller } = require('./seller');

/** Gives the sales, oldest first, and `readAt`, which the app sends as its next `since`. */
async function readSales(parts, userId, since) {
  const { api } = await openSeller(parts, userId);
  const readAt = new Date();
  // An order placed between two pages shifts the rest along, so one can come twice.
  const byOrder = new Map();
  for await (const order of api.ordersChangedSince(windowStart(since, readAt))) {
    byOrder.set(order.orderId, salesOf(order));
  }
  const sales = [...byOrder.values()].flat().sort((a, b) => a.soldAt.localeCompare(b.soldAt));
  return { sales, readAt };
}

module.exports = { readSales };
