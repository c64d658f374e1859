// Business policies: the terms of those a seller has, and the bodies of those we create.
const { MARKETPLACE_ID, amountOf, centsOf } = require('./terms');

const ORDINARY_GOODS = 'ALL_EXCLUDING_MOTORS_VEHICLES';
// eBay's code for USPS Ground Advantage. It refuses "USPSGroundAdvantage".
const GROUND_ADVANTAGE = 'USPSParcel';
const HANDLING_DAYS = 2;
const RETURN_DAYS = 30;
const RETURN_NAMES = { none: 'no returns', buyerPays: 'returns', sellerPays: 'free returns' };

function shippingTerms({ shippingOptions = [] }) {
  const domestic = shippingOptions.find(({ optionType }) => optionType === 'DOMESTIC');
  const [service] = [...(domestic?.shippingServices ?? [])].sort((a, b) => a.sortOrder - b.sortOrder);
  if (!service) return { kind: 'other', cost: null, needsParcel: false };
  const needsParcel = domestic.costType === 'CALCULATED';
  const cost = centsOf(service.shippingCost);
  if (service.freeShipping || (!needsParcel && cost === 0)) return { kind: 'free', cost: null, needsParcel };
  return needsParcel ? { kind: 'calculated', cost: null, needsParcel } : { kind: 'flat', cost, needsParcel };
}

function returnTerms({ returnsAccepted, returnPeriod, returnShippingCostPayer }) {
  if (!returnsAccepted) return { kind: 'none', days: null };
  return {
    kind: returnShippingCostPayer === 'SELLER' ? 'sellerPays' : 'buyerPays',
    days: returnPeriod?.value,
  };
}

const shippingBody = ({ kind, cost }) => ({
  name: kind === 'flat' ? `shipping ${amountOf(cost).value}` : `${kind} shipping`,
  handlingTime: { unit: 'DAY', value: HANDLING_DAYS },
  shippingOptions: [
    {
      optionType: 'DOMESTIC',
      costType: kind === 'calculated' ? 'CALCULATED' : 'FLAT_RATE',
      shippingServices: [
        {
          sortOrder: 1,
          shippingServiceCode: GROUND_ADVANTAGE,
          ...(kind === 'flat' && { shippingCost: amountOf(cost) }),
          ...(kind === 'free' && { freeShipping: true }),
        },
      ],
    },
  ],
});

const returnBody = ({ kind }) => ({
  name: RETURN_NAMES[kind],
  returnsAccepted: kind !== 'none',
  ...(kind !== 'none' && {
    returnPeriod: { unit: 'DAY', value: RETURN_DAYS },
    returnShippingCostPayer: kind === 'sellerPays' ? 'SELLER' : 'BUYER',
  }),
});

function shipsAsChosen(policy, choice) {
  const { kind, cost } = shippingTerms(policy);
  const services = (policy.shippingOptions ?? []).flatMap((option) => option.shippingServices ?? []);
  return (
    kind === choice.kind &&
    (kind !== 'flat' || cost === choice.cost) &&
    policy.handlingTime?.value === HANDLING_DAYS &&
    services.every(({ shippingServiceCode }) => shippingServiceCode === GROUND_ADVANTAGE)
  );
}

function returnsAsChosen(policy, choice) {
  const { kind, days } = returnTerms(policy);
  return kind === choice.kind && (kind === 'none' || days === RETURN_DAYS);
}

const POLICY_TYPES = {
  fulfillment: { terms: shippingTerms, body: shippingBody, matches: shipsAsChosen },
  return: { terms: returnTerms, body: returnBody, matches: returnsAsChosen },
  // eBay takes the payment itself, so any policy without cash or checks will do.
  payment: { body: () => ({ name: 'payment' }), matches: (policy) => !policy.paymentMethods?.length },
};

const policyIdOf = (type, policy) => policy[`${type}PolicyId`];

const coversOrdinaryGoods = ({ categoryTypes = [] }) =>
  categoryTypes.some(({ name }) => name === ORDINARY_GOODS);

/** A policy as the app shows it. */
const summaryOf = (type, policy) => ({
  id: policyIdOf(type, policy),
  name: policy.name,
  ...POLICY_TYPES[type].terms(policy),
});

/** The existing policy that the choice names, or whose terms are the choice's. */
const findPolicy = (type, policies, choice) =>
  policies.find((policy) =>
    choice.policyId
      ? policyIdOf(type, policy) === choice.policyId
      : POLICY_TYPES[type].matches(policy, choice),
  );

/** Names must be unique, and the seller may have changed the terms of a policy that we made earlier. */
function policyBody(type, choice, existing) {
  const body = POLICY_TYPES[type].body(choice);
  const taken = new Set(existing.map((policy) => policy.name));
  let name = `Flipwren ${body.name}`;
  for (let copy = 2; taken.has(name); copy += 1) name = `Flipwren ${body.name} (${copy})`;
  return { ...body, name, marketplaceId: MARKETPLACE_ID, categoryTypes: [{ name: ORDINARY_GOODS }] };
}

const locationBody = (postalCode) => ({
  name: `Flipwren ${postalCode}`,
  locationTypes: ['WAREHOUSE'],
  location: { address: { postalCode, country: 'US' } },
});

module.exports = { policyIdOf, coversOrdinaryGoods, summaryOf, findPolicy, policyBody, locationBody };
