// The server-side switches that the dev controls show. A switch with `isOn` is one choice of several.
const DELAYS = { None: 0, '3 s': 3000, '10 s': 10_000 };
const FAILURES = { Works: null, Fails: 'notJson', 'Never answers': 'hang' };

const modelChoices = (model, setting, values) =>
  Object.entries(values).map(([label, value]) => ({
    label,
    press: () => model.set({ [setting]: value }),
    isOn: () => model.switches()[setting] === value,
  }));

const modelSwitches = (model) => ({
  'Model delay': modelChoices(model, 'delayMs', DELAYS),
  Model: modelChoices(model, 'failure', FAILURES),
});

const limitSwitches = (accounts) => ({
  Limits: [
    { label: 'Reach the daily limit', press: () => accounts.reachDailyLimit() },
    { label: 'Clear daily limits', press: accounts.clearDailyLimits },
    // The app never lowers its count of used checks while it runs.
    { label: 'Refill the free quota', press: accounts.refillFreeQuota, signsInAgain: true },
  ],
});

const ebaySwitches = (ebay) => ({
  eBay: [
    { label: 'Expire the sign-in', press: () => ebay.expireSignIn() },
    { label: '500 on next publish', press: () => ebay.fail('publishOffer', 500) },
    { label: '429 on next publish', press: () => ebay.fail('publishOffer', 429, 3) },
    { label: 'Lose next publish reply', press: () => ebay.fail('publishOffer', 'lost') },
    { label: 'Sell newest listing', press: () => ebay.sell() },
    { label: 'Cancel last order', press: () => ebay.cancelLastOrder() },
    { label: 'Clear faults', press: () => ebay.reset() },
  ],
});

/** Lists of `{ label, press, isOn? }` by heading. `model` and `ebay` are null when they aren't stand-ins. */
const createSwitchboard = ({ accounts, model, ebay }) => ({
  ...(model && modelSwitches(model)),
  ...limitSwitches(accounts),
  ...(ebay && ebaySwitches(ebay)),
});

module.exports = { createSwitchboard };
