// eBay's policies and events in a casual seller's words.
import { dollars } from '../services/formats';

export const SHIPPING_CHOICES = {
  flat: { text: 'Buyer pays a flat price', note: 'Nothing to weigh' },
  calculated: { text: 'Buyer pays the real postage', note: 'You weigh and measure each package' },
  free: { text: 'Free shipping', note: 'You pay the postage' },
};

export const RETURN_CHOICES = {
  buyerPays: { text: '30-day returns', note: 'Buyer pays to send it back' },
  sellerPays: { text: 'Free 30-day returns', note: 'You pay to get it back' },
  none: { text: 'No returns', note: 'Unless it isn’t as described' },
};

export function shippingText({ kind, cost, name }) {
  return kind === 'flat' && cost ? `Buyer pays ${dollars(cost)}` : (SHIPPING_CHOICES[kind]?.text ?? name);
}

export function returnsText({ kind, days }) {
  if (kind === 'none') return RETURN_CHOICES.none.text;
  return kind === 'sellerPays' ? `Free ${days}-day returns` : `${days}-day returns`;
}

/** A seller's policies as the options of a choice. */
export const policyOptions = (policies, textOf) =>
  policies.map((policy) => ({ value: policy.id, text: textOf(policy), note: policy.name }));

const HEADLINES = {
  sold: 'Sold on eBay',
  soldTwice: 'Sold twice: eBay has an order too',
  cancelled: 'An eBay order was canceled or refunded',
};

export const newsHeadline = (item) => HEADLINES[item.ebay.news];
