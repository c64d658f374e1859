// Pro. Billing sells it, but it counts only once the server has checked the receipt.
import { createStore } from 'zustand/vanilla';
import { UserError } from '../utils/errors';

const isRunning = (status) => status.state === 'trial' || status.state === 'active';

const yearlyFirst = (plans) => [...plans].sort((a, b) => (b.period === 'year') - (a.period === 'year'));

export function createSubscription(account) {
  const { billing } = account.services;
  const store = createStore(() => ({ status: null }));

  const explained = (step, problem) =>
    step.catch((cause) => Promise.reject(new UserError(problem, { cause })));

  async function redeem(status) {
    store.setState({ status });
    // An ended subscription's receipt is sent too, since a refund ends Pro early.
    if (!status.receipt) return false;
    const { user } = await account.call('POST', '/account/subscription', {
      body: { receipt: status.receipt },
    });
    return isRunning(status) && user.isPro;
  }

  // Marks the account first, so that a purchase whose receipt didn't reach the server is sent again later.
  async function claim(status) {
    if (!isRunning(status)) return false;
    await account.preferences.save({ subscriber: true });
    return explained(
      redeem(status),
      'Your subscription is safe, but Flipwren couldn’t confirm it yet. Tap Restore purchases in a moment.',
    );
  }

  /** Whether the user now has Pro; false when they cancelled. */
  async function purchase(planId) {
    const status = await explained(
      billing.purchase(planId),
      'The purchase didn’t go through. Please try again.',
    );
    return status !== null && claim(status);
  }

  /** Whether a running subscription was found. */
  const restore = async () =>
    claim(await explained(billing.restore(), 'The store couldn’t be reached. Please try again.'));

  // The phone's subscription renews Pro only for an account that bought or restored it, not for whoever signs in.
  async function refresh() {
    try {
      const [status] = await Promise.all([billing.getStatus(), account.call('GET', '/account')]);
      store.setState({ status });
      await account.records.allLoaded;
      if (account.records.settings().subscriber) await redeem(status);
    } catch {
      // The last known standing holds until the next chance to ask.
    }
  }

  function start() {
    refresh();
    return account.connection.onWake(refresh);
  }

  const getPlans = () =>
    explained(billing.getPlans().then(yearlyFirst), 'The plans couldn’t be loaded. Check your connection.');

  return { store, start, getPlans, purchase, restore };
}
