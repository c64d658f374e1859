// Steps through the app that browser tests and benchmarks share.
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const goBack = (page) => button(page, 'Go back').click();

const verdictOf = (page) => page.getByRole('status', { name: 'Verdict' });
const bestProfit = (page) => page.getByRole('group', { name: 'Best profit' });
const haulTotals = (page) => page.getByRole('group', { name: 'Haul totals' });

async function typePrice(page, price) {
  for (const key of price) await button(page, key === '.' ? 'Decimal point' : key).click();
}

async function enterPrice(page, price) {
  await typePrice(page, price);
  await button(page, /^(Check price|Add to scan)$/).click();
}

async function snap(page, price) {
  await button(page, 'Take photo').click();
  await enterPrice(page, price);
}

async function signInByPassword(page, { email, password }) {
  await button(page, 'Use a password instead').click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').click();
}

module.exports = {
  button,
  openTab,
  goBack,
  verdictOf,
  bestProfit,
  haulTotals,
  typePrice,
  enterPrice,
  snap,
  signInByPassword,
};
