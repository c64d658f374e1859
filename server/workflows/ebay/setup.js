// A seller's first-time set-up: the business policy opt-in, the three policies and a place to ship from.
const { zipFromText } = require('@flipwren/common/ebay/setup');
const { storeSetup } = require('../../queries/ebay-connections');
const {
  coversOrdinaryGoods,
  findPolicy,
  locationBody,
  policyBody,
  policyIdOf,
  summaryOf,
} = require('../../rules/ebay/policies');
const { isOptInPending, refused } = require('../../rules/ebay/refusals');
const { openSeller } = require('./seller');

const POLICY_TYPES = ['fulfillment', 'return', 'payment'];
const DUPLICATE_POLICY = 20400;

/** The seller's policies by type, or null while eBay has yet to apply the opt-in. */
async function listPolicies(api) {
  try {
    const lists = await Promise.all(POLICY_TYPES.map(api.policies));
    return Object.fromEntries(
      POLICY_TYPES.map((type, index) => [type, lists[index].filter(coversOrdinaryGoods)]),
    );
  } catch (error) {
    if (isOptInPending(error)) return null;
    throw error;
  }
}

/** Gives `{ policies }`, or `{ obstacle }` with 'unregistered' or 'pending'. */
async function reachPolicies(api) {
  const [privileges, existing] = await Promise.all([api.privileges(), listPolicies(api)]);
  if (privileges.sellerRegistrationCompleted === false) return { obstacle: 'unregistered' };
  if (existing) return { policies: existing };
  await api.optIn();
  const policies = await listPolicies(api);
  return policies ? { policies } : { obstacle: 'pending' };
}

function describe({ ebay }, { username, setup }, { obstacle, policies }) {
  const account = { username, sellingUrl: ebay.sellingUrl };
  if (obstacle) return { ...account, state: obstacle };
  // The seller may have deleted a policy on eBay since.
  const surviving = (type, policyId) =>
    policyId && findPolicy(type, policies[type], { policyId }) ? policyId : null;
  const shippingPolicyId = surviving('fulfillment', setup?.shippingPolicyId);
  const returnPolicyId = surviving('return', setup?.returnPolicyId);
  const isReady = shippingPolicyId && returnPolicyId && surviving('payment', setup.paymentPolicyId);
  return {
    ...account,
    state: isReady ? 'ready' : 'needed',
    postalCode: setup?.postalCode ?? null,
    shippingPolicyId,
    returnPolicyId,
    shippingPolicies: policies.fulfillment.map((policy) => summaryOf('fulfillment', policy)),
    returnPolicies: policies.return.map((policy) => summaryOf('return', policy)),
  };
}

async function readSetup(parts, userId) {
  const seller = await openSeller(parts, userId);
  return describe(parts, seller, await reachPolicies(seller.api));
}

/** The id of the chosen policy. One that is missing is created, and added to `existing`. */
async function ensurePolicy(api, type, existing, choice, field) {
  const found = findPolicy(type, existing, choice);
  if (found) return policyIdOf(type, found);
  if (choice.policyId) throw refused(field, 'That choice is no longer on your eBay account. Choose another.');
  try {
    const created = await api.createPolicy(type, policyBody(type, choice, existing));
    existing.push(created);
    return policyIdOf(type, created);
  } catch (error) {
    // eBay refuses terms that it holds under another name, and may say which policy has them.
    const named = error.has?.(DUPLICATE_POLICY) ? (error.errors[0].parameters ?? []) : [];
    const twin = named.find(({ value }) => value && findPolicy(type, existing, { policyId: value }));
    if (!twin) throw error;
    return twin.value;
  }
}

async function saveSetup(parts, userId, choices) {
  const seller = await openSeller(parts, userId);
  const { api } = seller;
  const { obstacle, policies } = await reachPolicies(api);
  if (obstacle) return describe(parts, seller, { obstacle });

  const postalCode = zipFromText(choices.postalCode);
  // A location's key is permanent, so each ZIP code gets its own.
  const locationKey = `flipwren${postalCode}`;
  const [shippingPolicyId, returnPolicyId, paymentPolicyId] = await Promise.all([
    ensurePolicy(api, 'fulfillment', policies.fulfillment, choices.shipping, 'shipping'),
    ensurePolicy(api, 'return', policies.return, choices.returns, 'returns'),
    ensurePolicy(api, 'payment', policies.payment, {}),
    api.ensureLocation(locationKey, locationBody(postalCode)),
  ]);
  const setup = { postalCode, locationKey, shippingPolicyId, returnPolicyId, paymentPolicyId };
  await storeSetup(parts.db, userId, setup);
  return describe(parts, { ...seller, setup }, { policies });
}

module.exports = { readSetup, saveSetup };
