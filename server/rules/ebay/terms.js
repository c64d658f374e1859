// How our ids and money are written for eBay, and read back.
const MARKETPLACE_ID = 'EBAY_US';

const amountOf = (cents) => ({ value: (cents / 100).toFixed(2), currency: 'USD' });
const centsOf = (amount) => (amount?.value == null ? null : Math.round(Number(amount.value) * 100));

/** Never the stock code: sellers reuse those, and a reused SKU overwrites a live listing. */
const skuOf = (itemId) => itemId.replaceAll('-', '').toLowerCase();

/** Null for a SKU that another tool made. */
const itemIdOf = (sku) =>
  /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/.exec(sku)?.slice(1).join('-') ?? null;

module.exports = { MARKETPLACE_ID, amountOf, centsOf, skuOf, itemIdOf };
