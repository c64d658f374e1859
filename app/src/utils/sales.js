// Recording and undoing a sale, and what it made. A sale keeps its own fee, so a new rate leaves it alone.
import { feeFor } from './profit.js';

const NO_SALE = {
  soldAt: null,
  soldPrice: null,
  soldMarket: null,
  soldFee: null,
  soldFeeIsEstimate: false,
  soldShipping: 0,
  soldOtherCosts: 0,
};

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
