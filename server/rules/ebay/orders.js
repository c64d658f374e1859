// Turns eBay's orders into sales of our items. Nothing about the buyer is carried over.
const { centsOf, itemIdOf } = require('./terms');

const DAY_MS = 24 * 60 * 60 * 1000;
const USUAL_WINDOW_MS = 90 * DAY_MS;
const LONGEST_WINDOW_MS = 720 * DAY_MS;
// An order can show up a little after its own date, and eBay refuses a date ahead of its clock.
const OVERLAP_MS = 60 * 60 * 1000;

const priceOf = (line) => centsOf(line.discountedLineItemCost ?? line.lineItemCost);

/** Splits whole cents by weight, so that the shares add up to the total exactly. */
function shareOut(total, weights) {
  const sum = weights.reduce((a, b) => a + b, 0);
  if (sum === 0 && weights.length > 0)
    return shareOut(
      total,
      weights.map(() => 1),
    );
  let weighed = 0;
  let given = 0;
  return weights.map((weight) => {
    weighed += weight;
    const share = Math.round((total * weighed) / sum) - given;
    given += share;
    return share;
  });
}

const isCancelled = ({ cancelStatus, orderPaymentStatus }) =>
  cancelStatus?.cancelState === 'CANCELED' || ['FAILED', 'FULLY_REFUNDED'].includes(orderPaymentStatus);

/** eBay gives one fee for a whole order, charged on price and shipping. A missing fee is unknown, not zero. */
function salesOf(order) {
  const lines = order.lineItems ?? [];
  const fee = centsOf(order.totalMarketplaceFee);
  const charged = lines.map((line) => priceOf(line) + (centsOf(line.deliveryCost?.shippingCost) ?? 0));
  const fees = fee === null ? [] : shareOut(fee, charged);
  return lines
    .map((line, index) => ({
      orderId: order.orderId,
      itemId: itemIdOf(line.sku),
      listingId: line.legacyItemId,
      price: priceOf(line),
      fee: fees[index] ?? null,
      soldAt: order.creationDate,
      cancelled: isCancelled(order),
    }))
    .filter((sale) => sale.itemId);
}

/** Where to start reading orders, for an app that last looked at `since` (a Date, or nothing). */
function windowStart(since, now) {
  const age = since ? Math.max(now - since, 0) + OVERLAP_MS : USUAL_WINDOW_MS;
  return new Date(now - Math.min(age, LONGEST_WINDOW_MS));
}

module.exports = { salesOf, windowStart };
