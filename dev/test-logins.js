// The two accounts that `npm run dev` makes. They exist in no release.
const PASSWORD = 'flipwren-dev';

const TEST_LOGINS = [
  { plan: 'Free', email: 'free@flipwren.test', password: PASSWORD },
  { plan: 'Pro', email: 'pro@flipwren.test', password: PASSWORD },
];

/** eBay's earlier rate, which the spec's worked example uses. Test accounts start with it as their own. */
const TEST_FEES = { ebay: { percent: 13.25, fixed: 30 } };

module.exports = { TEST_LOGINS, TEST_FEES };
