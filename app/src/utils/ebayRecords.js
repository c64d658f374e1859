// Brings an item's record into step with its listing and its orders on eBay.
// `item.ebay.orders` notes every order already seen, so that a sale the seller undid is never made again.
import { withPosting } from './items.js';
import { postingOn } from './postings.js';
import { estimatedFee, withSale } from './sales.js';

export const withEbay = (item, notes) => ({ ...item, ebay: { ...item.ebay, ...notes } });

export function withLiveListing(item, { listingId, postingId, now }) {
  if (postingOn(item, 'ebay')?.externalId === listingId) return item;
  const posted = withPosting(item, { id: postingId, market: 'ebay', externalId: listingId, postedAt: now });
  return withEbay(posted, { saleOrderId: null });
}

export function withEndedListing(item, listingId) {
  const open = postingOn(item, 'ebay');
  if (!open || open.externalId !== listingId) return item;
  const end = (posting) => (posting === open ? { ...posting, removed: true, endedOnEbay: true } : posting);
  return { ...item, postings: item.postings.map(end) };
}

/** Whether the seller undid this sale by hand, or listed the item anew, before its order was ever read. */
function isOvertaken(item, sale) {
  const posting = item.postings.find(({ market }) => market === 'ebay');
  if (!posting) return false;
  return posting.externalId === sale.listingId
    ? posting.removed && !posting.tickedByHand && !posting.endedOnEbay
    : posting.postedAt > sale.soldAt;
}

function withCancellation(item, sale) {
  // A refunded item may never come back, so undoing a recorded sale is left to the seller.
  if (item.soldMarket === 'ebay') {
    const isThisSale = item.ebay.saleOrderId
      ? item.ebay.saleOrderId === sale.orderId
      : !isOvertaken(item, sale);
    return isThisSale ? withEbay(item, { news: 'cancelled' }) : item;
  }
  const ended = withEndedListing(item, sale.listingId);
  return ended === item ? item : withEbay(ended, { news: item.soldAt ? null : 'cancelled' });
}

const withRealAmounts = (item, { price, fee }) =>
  item.soldMarket === 'ebay' && item.soldFeeIsEstimate && fee !== null
    ? { ...item, soldPrice: price, soldFee: fee, soldFeeIsEstimate: false }
    : item;

function withNewOrder(item, sale, settings) {
  const { orderId, price, fee, soldAt } = sale;
  if (isOvertaken(item, sale)) return item;
  if (item.soldMarket === 'ebay' && !item.ebay.saleOrderId) {
    return withEbay(withRealAmounts(item, sale), { saleOrderId: orderId });
  }
  if (item.soldAt) return withEbay(withEndedListing(item, sale.listingId), { news: 'soldTwice' });
  const sold = withSale(item, {
    price,
    market: 'ebay',
    at: soldAt,
    fee: fee ?? estimatedFee(item, 'ebay', price, settings),
    feeIsEstimate: fee === null,
  });
  return withEbay(sold, { saleOrderId: orderId, news: 'sold' });
}

/** The item after one of eBay's sales; the same object if that changes nothing. `ebay.news` is for the seller. */
export function withEbaySale(item, sale, settings) {
  const status = sale.cancelled ? 'cancelled' : 'placed';
  const seen = item.ebay?.orders?.[sale.orderId];
  if (seen === 'cancelled') return item;
  if (seen === status) {
    // eBay can give an order's fee later than the order.
    const isThisSale = item.ebay.saleOrderId === sale.orderId && item.soldPrice === sale.price;
    return isThisSale ? withRealAmounts(item, sale) : item;
  }
  const noted = withEbay(item, { orders: { ...item.ebay?.orders, [sale.orderId]: status } });
  return sale.cancelled ? withCancellation(noted, sale) : withNewOrder(noted, sale, settings);
}
