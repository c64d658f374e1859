// The Billing interface, which is all that the paywall and Settings know of a store. See docs/releasing.md.
import { UserError } from '../utils/errors';

/**
 * @typedef {object} Plan
 * @property {string} id
 * @property {'month'|'year'} period
 * @property {number} price In cents.
 * @property {number} trialDays 0 when the plan has no trial or this buyer has had one.
 *
 * @typedef {object} Status
 * @property {'none'|'trial'|'active'|'expired'} state
 * @property {?string} planId
 * @property {?string} expiresAt ISO time at which the trial or the paid period ends.
 * @property {boolean} willRenew
 * @property {?string} receipt For the server to check; it alone decides who is Pro.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans Empty when nothing can be bought.
 * @property {(planId: string) => Promise<?Status>} purchase Null if the user cancelled; rejects on failure.
 * @property {() => Promise<Status>} restore
 * @property {() => Promise<Status>} getStatus
 */

/** @type {Status} */
export const NOT_SUBSCRIBED = {
  state: 'none',
  planId: null,
  expiresAt: null,
  willRenew: false,
  receipt: null,
};

/** @type {Billing} For a build that is linked to no store. */
export const NO_BILLING = {
  getPlans: async () => [],
  purchase: async () => {
    throw new UserError('Plans can’t be bought in this build.');
  },
  restore: async () => NOT_SUBSCRIBED,
  getStatus: async () => NOT_SUBSCRIBED,
};
