const { test, expect, expectAccessible, itemRecord, posting, goBack } = require('./support');
const { daysAgo, listedShirt, soldShirt, partsOf } = require('./support/inventory');

test('acceptance 1: after signing in and onboarding, Haul and Inventory are empty', async ({
  page,
  stack,
  openApp,
}) => {
  const { button, tab, field } = partsOf(page);
  const email = 'first-launch@example.com';
  await openApp({ signedIn: false });
  await field('E-mail address').fill(email);
  await button('E-mail me a code').click();
  await expect.poll(() => stack.inbox.codeFor(email)).not.toBeNull();
  await field('Six-digit code').fill(stack.inbox.codeFor(email));
  await button('Sign in').click();
  await page.getByRole('checkbox', { name: 'Depop' }).click();
  await button('Start checking').click();

  await tab('Haul').click();
  await expect(page.getByText('Your haul is empty')).toBeVisible();
  await tab('Inventory').click();
  await expect(page.getByText('Your inventory is empty')).toBeVisible();
  await expectAccessible(page);
});

test('an empty inventory leads to import and to a gift post', async ({ page, openApp }) => {
  const { button, tab } = partsOf(page);
  await openApp();
  for (const [action, screen] of [
    ['Import a spreadsheet', 'Import stock'],
    ['Write a gift post', 'Gift post'],
  ]) {
    await tab('Inventory').click();
    await button(action).click();
    await expect(page.getByRole('heading', { name: screen, exact: true })).toBeVisible();
    await page.reload();
  }
});

test('an item added by hand is in sight on the way back', async ({ page, openApp }) => {
  const { button, tab, field, rows } = partsOf(page);
  await openApp({ records: { items: [listedShirt(['ebay'])] } });
  await tab('Inventory').click();
  await button('Add item').click();
  await field('Title').fill('Brass lamp');
  await goBack(page);
  await expect(rows).toHaveText([/Brass lamp.*Added today/]);
});

test('stock is searched, sorted and filtered offline', async ({ page, context, openApp }) => {
  const { button, tab, chip, rows } = partsOf(page);
  const items = [
    listedShirt(['ebay', 'depop'], { askingPrice: 2400, bin: '4' }),
    itemRecord('denim-jacket', {
      title: 'Trucker jacket',
      brand: 'Levi’s',
      askingPrice: 5500,
      postings: [posting('ebay', { postedAt: daysAgo(45) })],
    }),
    itemRecord('pottery-vase', { title: 'Studio vase', stockCode: 'K7M2QX' }),
  ];
  await openApp({ records: { items } });
  await tab('Inventory').click();
  await context.setOffline(true);
  // A change of the clocks within those days can move the count by one.
  await expect(rows).toHaveText([/Flannel shirt\$24Bin 4 · listed .*eBayDepop/, /Listed 4[4-6] days ago/]);
  await expect(rows.locator('img')).toHaveCount(2);
  await expectAccessible(page);

  const search = page.getByRole('searchbox');
  await search.fill('levis');
  await expect(rows).toHaveText([/Trucker jacket/]);
  await search.fill('k7m2qx');
  await button('Look in Draft').click();
  await expect(rows).toHaveText([/Studio vase/]);
  await search.fill('unicycle');
  await button('Show everything').click();
  await tab('Live 2').click();

  await button('Sort and filter').click();
  await chip('Highest price').click();
  await expectAccessible(page);
  await button('Show 2 live items').click();
  await expect(rows).toHaveText([/Trucker jacket/, /Flannel shirt/]);
  await button('Sort and filter').click();
  await chip('Depop').click();
  await button('Show 1 live item').click();
  await expect(rows).toHaveText([/Flannel shirt/]);
  await button('Reset').click();
  await expect(rows).toHaveCount(2);
});

test('Sold shows profit by month, money tied up and how the estimates did', async ({ page, openApp }) => {
  const { button, tab, card } = partsOf(page);
  await page.clock.install({ time: '2027-01-20T20:00:00Z' });
  const estimate = { ...listedShirt([]).estimate, priceLikely: 5000 };
  const soldOn = (day, fields) => soldShirt([], { estimate, soldAt: `${day}T20:00:00.000Z`, ...fields });
  const items = [
    ...['2027-01-05', '2027-01-10', '2026-12-15', '2026-03-15'].map((day) => soldOn(day)),
    soldOn('2026-11-15', { cost: 5000 }),
    listedShirt(['ebay'], { cost: 1250 }),
    listedShirt([], { cost: 300 }),
  ];
  await openApp({ records: { items } });
  await tab('Inventory').click();
  await tab('Sold 5').click();

  const chart = card('Profit by month');
  await expect(chart).toContainText('Profit on 4 sales$71.00');
  await expect(chart.getByLabel('January 2027: $58.00 from 2 sales')).toBeVisible();
  await expect(chart.getByLabel('November 2026: −$16.00 from 1 sale')).toBeVisible();
  await expect(page.getByText('Tied up in stock').locator('..')).toContainText('$15.50');
  await expect(page.getByText('Price estimates').locator('..')).toContainText('Miss by 25%They run high');
  await expectAccessible(page);
  await button('Earlier months').click();
  await expect(chart.getByLabel('March 2026: $29.00 from 1 sale')).toBeVisible();
});

test('a long title leaves the largest amounts in view on a small phone', async ({ page, openApp }) => {
  const { tab, rows, tick, profit } = partsOf(page);
  const large = { title: 'Unbroken'.repeat(20), askingPrice: 10_000_000, cost: 10_000_000 };
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ records: { items: [listedShirt(['ebay'], large), soldShirt(['depop'], large)] } });
  await tab('Inventory').click();
  await expect(rows.getByText('$100,000')).toBeInViewport({ ratio: 1 });
  await tab('Sold 1').click();
  await rows.click();
  await expect(profit).toHaveText('Your loss−$99,966.00');
  await expect(tick('Depop')).toBeInViewport({ ratio: 1 });
});
