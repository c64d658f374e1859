// Billing with no store behind it: one subscription for this device, kept in AsyncStorage, with switches for tests.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { NOT_SUBSCRIBED } from '../../app/src/services/billing';
import { writeReceipt } from '../local-receipts';

const KEY = 'flipwren-dev/billing';
const PLANS = [
  { id: 'monthly', period: 'month', price: 799, trialDays: 0 },
  { id: 'yearly', period: 'year', price: 4999, trialDays: 7 },
];
const MONTHS = { monthly: 1, yearly: 12 };
/** `outcome` is how a purchase ends: 'succeed', 'cancel' or 'fail'. */
const NEW_BUYER = { trialEligible: true, outcome: 'succeed', subscription: null };

function statusOf(subscription, now) {
  if (!subscription) return NOT_SUBSCRIBED;
  const { id, planId, willRenew } = subscription;
  let end = new Date(subscription.expiresAt);
  let state = subscription.state;
  while (willRenew && end <= now) [end, state] = [addMonths(end, MONTHS[planId]), 'active'];
  const expiresAt = end.toISOString();
  return {
    state: end <= now ? 'expired' : state,
    planId,
    expiresAt,
    willRenew,
    receipt: writeReceipt({ id, expiresAt }),
  };
}

export function createLocalBilling({ storage, newId, now = () => new Date() }) {
  async function read() {
    const [[, stored]] = await storage.multiGet([KEY]);
    return { ...NEW_BUYER, ...JSON.parse(stored) };
  }
  const change = async (changes) =>
    storage.multiSet([[KEY, JSON.stringify({ ...(await read()), ...changes })]]);
  const getStatus = async () => statusOf((await read()).subscription, now());

  async function getPlans() {
    const { trialEligible } = await read();
    return PLANS.map((plan) => (trialEligible ? plan : { ...plan, trialDays: 0 }));
  }

  async function reachStore() {
    const buyer = await read();
    if (buyer.outcome === 'fail') throw new Error('Local Billing is switched to fail.');
    return buyer;
  }

  async function purchase(planId) {
    const plan = (await getPlans()).find(({ id }) => id === planId);
    if (!plan) throw new Error(`There is no plan "${planId}".`);
    const { outcome, subscription: earlier } = await reachStore();
    if (outcome === 'cancel') return null;
    const [state, expiresAt] = plan.trialDays
      ? ['trial', addDays(now(), plan.trialDays)]
      : ['active', addMonths(now(), MONTHS[planId])];
    await change({
      trialEligible: false,
      subscription: { id: earlier?.id ?? newId(), planId, state, expiresAt, willRenew: true },
    });
    return getStatus();
  }

  async function endSubscription(changes) {
    const { subscription } = await read();
    if (!subscription) return;
    const { state, expiresAt } = statusOf(subscription, now());
    await change({ subscription: { ...subscription, state, expiresAt, willRenew: false, ...changes } });
  }

  return {
    getPlans,
    purchase,
    restore: () => reachStore().then(getStatus),
    getStatus,
    switches: {
      read,
      setOutcome: (outcome) => change({ outcome }),
      setTrialEligible: (trialEligible) => change({ trialEligible }),
      stopRenewing: () => endSubscription(),
      expire: () => endSubscription({ expiresAt: now() }),
    },
  };
}
