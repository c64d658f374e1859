// Recording and undoing a sale, and what it made. A sale keeps its own fee, so a new rate leaves it alone.
import { NO_SALE } from './items.js';
import { isPublishedByApp, openPostings } from './postings.js';
import { feeFor } from './profit.js';

export const estimatedFee = (item, market, price, settings) =>
  feeFor(market, price, { kind: item.estimate?.kind, ownFee: settings.ownFees[market] });

/** The postings stay as they are, so that a sale recorded by mistake, or on the wrong marketplace, loses none. */
export const withSale = (item, { price, market, at, fee, feeIsEstimate = false }) => ({
  ...item,
  soldAt: at,
  soldPrice: price,
  soldMarket: market,
  soldFee: fee,
  soldFeeIsEstimate: feeIsEstimate,
});

/**
 * The item back in stock. A real sale used up the listing where it sold; after a `slip` that one is still up.
 * Listings that were taken down stay down either way.
 */
export const withoutSale = (item, { slip = false } = {}) => ({
  ...item,
  ...NO_SALE,
  postings: item.postings.map((posting) =>
    posting.market === item.soldMarket && !slip ? { ...posting, removed: true } : posting,
  ),
});

export const soldProfit = (item) =>
  item.soldPrice - item.soldFee - item.cost - item.soldShipping - item.soldOtherCosts;

/**
 * The item with the sale that the seller entered or corrected. The fee is estimated afresh on another
 * marketplace, or at another price unless the seller gave the real one.
 */
export function withEnteredSale(item, { price, market, at }, settings) {
  const feeStands =
    item.soldAt && market === item.soldMarket && (price === item.soldPrice || !item.soldFeeIsEstimate);
  const fee = feeStands
    ? { fee: item.soldFee, feeIsEstimate: item.soldFeeIsEstimate }
    : { fee: market ? estimatedFee(item, market, price, settings) : 0, feeIsEstimate: Boolean(market) };
  return withSale(item, { price, market, at, ...fee });
}

/** Where the item sold or must have, or undefined when the seller has to say: a guess would set a wrong fee. */
export function obviousMarket(item, settings) {
  if (item.soldAt) return item.soldMarket;
  const listedOn = openPostings(item).map((posting) => posting.market);
  const candidates = listedOn.length > 0 ? listedOn : settings.marketplaces;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Whether the listing where it "sold" could still be up. An order read from eBay rules that out. */
export function mayBeStillListedWhereSold(item) {
  const posting = item.postings.find(({ market, removed }) => market === item.soldMarket && !removed);
  return Boolean(posting) && !(isPublishedByApp(posting) && item.ebay?.saleOrderId);
}
