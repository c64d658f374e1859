const {
  test,
  expect,
  expectAccessible,
  checkRecord,
  minutesAgo,
  SAMPLES,
  button,
  haulTotals,
  snap,
} = require('./support');

const storedTitles = async (phone, user) =>
  (await phone.storedRecords(user, 'items')).map((item) => item.title).sort();

test('acceptance 5: four quick snaps in scan mode, and only the Buys go in the haul', async ({
  page,
  openApp,
  phone,
  stack,
}) => {
  const { user } = await openApp({ pro: true });
  await page.evaluate(() => void (navigator.vibrate = () => (window.tapped = true)));
  let answer;
  stack.model.set({ until: new Promise((resolve) => (answer = resolve)) });
  await page.getByRole('radio', { name: 'Scan' }).click();
  for (const [sample, price] of [
    ['flannel-shirt', '3'],
    ['paperback', '2'],
    ['headphones', '3'],
    ['leather-boots', '9.5'],
  ]) {
    await phone.pointCameraAt(sample);
    await snap(page, price);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, 'Take photo')).toBeEnabled();
  }
  await expect(button(page, /^Scanned item/)).toHaveText(['Queued', 'Checking', 'Checking', 'Checking']);
  answer();
  await expect(button(page, /: (Buy|Maybe|Pass)$/)).toHaveText(['Buy', 'Maybe', 'Pass', 'Buy']);
  expect(await page.evaluate(() => window.tapped)).toBe(true);
  await expectAccessible(page);

  await button(page, 'Results').click();
  await expect(page.getByText('2 Buys: pay $12.50, expect $64.11 profit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add all Buys').click();
  await expect(haulTotals(page)).toHaveText('Expected profit$64.11Paid$12.50Items2StartedToday');
  expect(await storedTitles(phone, user)).toEqual(['Brown leather work boots', 'Red plaid flannel shirt']);
});

test('a Buy that went back on the rack is left out, and a second tap adds nothing twice', async ({
  page,
  openApp,
  phone,
}) => {
  const failure = { code: 'AI_FAILED', message: 'The price check failed.' };
  const checks = [
    checkRecord('denim-jacket', { inScan: true }),
    checkRecord('film-camera', { inScan: true, createdAt: minutesAgo(2) }),
    checkRecord('paperback', {
      inScan: true,
      createdAt: minutesAgo(3),
      status: 'failed',
      estimate: null,
      failure,
    }),
  ];
  const { user } = await openApp({ pro: true, records: { checks } });
  await button(page, 'Results').click();
  await page.getByRole('checkbox', { name: 'Buying it' }).first().click();
  await expect(page.getByText('Back on the rack')).toBeVisible();
  await button(page, 'Add all Buys').dblclick();
  await expect(page.getByText('In your haul')).toBeVisible();
  await expect(button(page, 'Add all Buys')).toBeDisabled();
  expect(await storedTitles(phone, user)).toEqual(['35mm film camera with lens']);
  await expectAccessible(page);

  await button(page, 'Retry').click();
  await expect(button(page, /^Paperback.* Pass/)).toBeVisible();
  await button(page, 'End scan').click();
  await expect(button(page, 'Take photo')).toBeVisible();
  await expect(button(page, 'Results')).toBeHidden();
});

test('a scan of 120 items, reloaded and taken offline part-way, puts every Buy in the haul once', async ({
  page,
  context,
  openApp,
  phone,
  stack,
}) => {
  test.slow();
  const samples = Object.values(SAMPLES);
  const rack = Array.from({ length: 114 }, (_, n) => samples[n % samples.length]);
  const checks = rack.map(({ id }, n) =>
    checkRecord(id, { inScan: true, status: 'queued', estimate: null, createdAt: minutesAgo(n + 1) }),
  );
  stack.model.set({ delayMs: 500 });
  const { user } = await openApp({
    pro: true,
    camera: 'flannel-shirt',
    settings: { scanMode: true },
    records: { checks },
  });
  const countDone = async () =>
    (await phone.storedRecords(user, 'checks')).filter((check) => check.status === 'done').length;
  const snapThree = () =>
    snap(page, '3')
      .then(() => snap(page, '3'))
      .then(() => snap(page, '3'));

  await expect.poll(countDone).toBeGreaterThan(5);
  await page.reload();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await context.setOffline(true);
  await snapThree();
  expect(await countDone()).toBeLessThan(114);
  await context.setOffline(false);
  stack.model.set({ delayMs: 0 });
  await snapThree();
  await expect.poll(countDone, { timeout: 120_000 }).toBe(120);

  await button(page, 'Results').click();
  await button(page, 'Add all Buys').click();
  const buys = rack.filter(({ verdict }) => verdict === 'Buy').length + 6;
  await expect(haulTotals(page)).toContainText(`Items${buys}Started`);
  const items = await phone.storedRecords(user, 'items');
  expect([items.length, new Set(items.map((item) => item.checkId)).size]).toEqual([buys, buys]);
  expect(await countDone()).toBe(50);
});
