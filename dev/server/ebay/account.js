// The stand-in's Account API: privileges, the business policy opt-in, and the three kinds of policy.
const { isDeepStrictEqual } = require('node:util');
const express = require('express');
const { gate } = require('./gate');
const { Refusal, demand } = require('./refusal');

const PROGRAM = 'SELLING_POLICY_MANAGEMENT';
const SERVICE_CODES = ['USPSParcel', 'USPSPriority', 'USPSMedia', 'ShippingMethodStandard'];

const POLICY_DEFAULTS = {
  fulfillment: { freightShipping: false, globalShipping: false, localPickup: false, pickupDropOff: false },
  payment: { immediatePay: false, paymentMethods: [] },
  return: { refundMethod: 'MONEY_BACK' },
};

const demandField = (condition, longMessage) => demand(condition, 20403, 'Invalid .', { longMessage });

const POLICY_CHECKS = {
  fulfillment({ handlingTime, shippingOptions = [] }) {
    demandField(handlingTime?.unit === 'DAY', 'Please select a valid handling time.');
    for (const { costType, shippingServices } of shippingOptions) {
      for (const { shippingServiceCode, shippingCost, freeShipping } of shippingServices) {
        demandField(SERVICE_CODES.includes(shippingServiceCode), 'UNKNOWN_SHIPPING_SERVICE_CODE');
        const priced = freeShipping || typeof shippingCost?.value === 'string';
        demandField(costType === 'CALCULATED' ? !shippingCost : priced, 'Invalid shipping cost.');
      }
    }
  },
  payment() {},
  return({ returnsAccepted, returnPeriod, returnShippingCostPayer }) {
    const complete =
      [30, 60].includes(returnPeriod?.value) && ['BUYER', 'SELLER'].includes(returnShippingCostPayer);
    demandField(returnsAccepted === false || complete, 'Invalid return terms.');
  },
};

function demandPolicies(seller, marketplaceId) {
  demandField(seller.optIn === 'applied', 'User is not eligible for Business Policy.');
  demand(marketplaceId === 'EBAY_US', 20401, 'Missing field marketplaceId.');
}

function accountRoutes(world) {
  const router = express.Router();
  const call = gate(world, 'sell.account');

  router.get('/privilege', call('getPrivileges'), ({ seller }, res) =>
    res.json({ sellerRegistrationCompleted: seller.registered }),
  );

  router.post('/program/opt_in', call('optInToProgram'), ({ seller, body }, res) => {
    demand(body?.programType === PROGRAM, 20401, 'Missing field programType.');
    if (seller.optIn !== 'none') throw new Refusal(409, 25803, 'programType already exists.');
    seller.optIn = seller.slowOptIn ? 'pending' : 'applied';
    res.end();
  });

  for (const [type, check] of Object.entries(POLICY_CHECKS)) {
    const title = type[0].toUpperCase() + type.slice(1);
    const idField = `${type}PolicyId`;
    const termsOf = (policy) => ({ ...POLICY_DEFAULTS[type], ...policy, name: null, [idField]: null });

    router.get(`/${type}_policy`, call(`get${title}Policies`), ({ seller, query }, res) => {
      demandPolicies(seller, query.marketplace_id);
      res.json({ total: seller.policies[type].length, [`${type}Policies`]: seller.policies[type] });
    });

    router.post(`/${type}_policy`, call(`create${title}Policy`), ({ seller, body, originalUrl }, res) => {
      demandPolicies(seller, body?.marketplaceId);
      demand(
        body.name?.length <= 64 && body.categoryTypes?.length,
        20401,
        'Missing field name or categoryTypes.',
      );
      check(body);
      const repeats = (policy) =>
        policy.name === body.name || isDeepStrictEqual(termsOf(policy), termsOf(body));
      demand(!seller.policies[type].some(repeats), 20400, 'Invalid request.', {
        longMessage: 'Duplicate Policy',
      });
      const policy = { ...POLICY_DEFAULTS[type], ...body, [idField]: world.nextId() };
      seller.policies[type].push(policy);
      res.status(201).location(`${world.origin}${originalUrl}/${policy[idField]}`).json(policy);
    });
  }

  return router;
}

module.exports = { accountRoutes };
