// eBay rules that the API tests can't reach through the stand-in.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { categoryOf } = require('../rules/ebay/categories');
const { EbayError } = require('../rules/ebay/ebay-error');
const { salesOf } = require('../rules/ebay/orders');
const { policyBody } = require('../rules/ebay/policies');
const { explainFailure, warningsOf } = require('../rules/ebay/refusals');
const { amountOf, centsOf, itemIdOf, skuOf } = require('../rules/ebay/terms');
const { createEbayClient } = require('../services/ebay');
const { createVault } = require('../services/ebay/vault');

const holds = (...property) => fc.assert(fc.property(...property), { seed: 6 });
const cents = fc.integer({ min: 0, max: 10_000_000 });
const SKU = 'a'.repeat(32);

test('money and item ids survive the trip to eBay and back', () => {
  holds(cents, (amount) => centsOf(amountOf(amount)) === amount);
  holds(fc.uuid(), (id) => itemIdOf(skuOf(id)) === id);
  assert.deepEqual(['A17', undefined].map(itemIdOf), [null, null]);
});

test("the shares of an order's fee are whole, never negative, and add up to it", () => {
  holds(fc.array(cents, { minLength: 1, maxLength: 8 }), cents, (prices, fee) => {
    const lineItems = prices.map((price) => ({ sku: SKU, lineItemCost: amountOf(price) }));
    const shares = salesOf({ lineItems, totalMarketplaceFee: amountOf(fee) }).map((sale) => sale.fee);
    return (
      shares.every((share) => Number.isInteger(share) && share >= 0) && shares.reduce((a, b) => a + b) === fee
    );
  });
});

test('a discounted line sells at its discounted price, and a cancellation only asked for still stands', () => {
  const lineItems = [{ sku: SKU, lineItemCost: amountOf(2500), discountedLineItemCost: { value: '20.0' } }];
  const [{ price, cancelled }] = salesOf({ lineItems, cancelStatus: { cancelState: 'IN_PROGRESS' } });
  assert.deepEqual({ price, cancelled }, { price: 2000, cancelled: false });
});

test("eBay's errors lead to the right code and field", () => {
  const cases = [
    [
      400,
      25002,
      'A user error has occurred. The item specific Outer Shell\u00a0is missing.',
      'EBAY_REFUSED',
      'aspects.Outer Shell',
    ],
    [
      400,
      25002,
      'A user error has occurred. Fabric Weight must be greater than 0.',
      'EBAY_REFUSED',
      'aspects.Fabric Weight',
    ],
    [400, 25002, 'A user error has occurred. System error. Unable to process your request.', 'EBAY_FAILED'],
    [
      400,
      25002,
      'It looks like this listing is for an item you already have on eBay.',
      'EBAY_REFUSED',
      'listing',
    ],
    [400, 25026, 'Selling limit exceeded.', 'EBAY_REFUSED', 'account'],
    [403, 1100, 'Access denied', 'EBAY_RECONNECT'],
    [404, 2002, 'Resource not found', 'EBAY_FAILED'],
  ];
  for (const [status, errorId, message, code, field] of cases) {
    const failure = explainFailure(new EbayError(status, { errors: [{ errorId, message }] }));
    assert.deepEqual([failure.code, failure.extra.field], [code, field], message);
  }
  assert.equal(explainFailure(new EbayError(401, { error: 'invalid_client' })).code, 'EBAY_FAILED');
});

test('a warning that two calls repeat is told once', () => {
  const reply = { warnings: [{ errorId: 25127, message: 'Size was changed to\u00a0M.' }] };
  assert.deepEqual(warningsOf([reply, null, reply]), ['Size was changed to M.']);
});

test("conditions are the category's own, without those that need eBay's approval", () => {
  const policy = (categoryId, ...ids) => ({
    categoryId,
    itemConditions: ids.map((conditionId) => ({ conditionId })),
  });
  const { conditions } = categoryOf('2', null, {
    itemConditionPolicies: [policy('1', '1000'), policy('2', '2010', '3000')],
  });
  assert.deepEqual(
    conditions.map(({ id }) => id),
    ['3000'],
  );
});

test('a new policy never takes a name that is in use', () => {
  assert.equal(
    policyBody('return', { kind: 'none' }, [{ name: 'Flipwren no returns' }]).name,
    'Flipwren no returns (2)',
  );
});

test('a sealed token opens only for its user and its key', () => {
  const vault = createVault('ab'.repeat(32));
  const sealed = vault.seal('token', 'ann');
  const opened = [
    vault.open(sealed, 'ann'),
    vault.open(sealed, 'bob'),
    createVault('cd'.repeat(32)).open(sealed, 'ann'),
  ];
  assert.deepEqual(opened, ['token', null, null]);
});

test('the sandbox has its own consent and listing addresses', () => {
  const hostsOf = (env) => {
    const client = createEbayClient({ env, tokenKey: 'ab'.repeat(32) });
    return [client.oauth.consentUrl('state'), client.listingUrl('1')].map((url) => new URL(url).host);
  };
  assert.deepEqual(hostsOf('production'), ['auth.ebay.com', 'www.ebay.com']);
  assert.deepEqual(hostsOf('sandbox'), ['auth.sandbox.ebay.com', 'www.sandbox.ebay.com']);
});
