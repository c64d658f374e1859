const {
  test,
  expect,
  expectAccessible,
  bestProfit,
  button,
  snap,
  signInByPassword,
  verdictOf,
} = require('./support');

test('acceptance 11: a check made offline is queued, and completes on reconnecting', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('Offline. Keep snapping')).toBeVisible();
  await expectAccessible(page);
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Queued');
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(verdictOf(page)).toHaveText('Buy');
});

test("with the server out of reach, the user's own price gives a verdict, and the check outlives a reload", async ({
  page,
  openApp,
  stack,
}) => {
  await openApp({ settings: { marketplaces: ['ebay', 'mercari'] } });
  await page.route('**/checks', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Store Wi-Fi</h1>' }),
  );
  await snap(page, '4');
  await expect(page.getByText('Flipwren can’t be reached just now')).toBeVisible();
  await button(page, 'Enter my own price').click();
  await page.getByRole('radio', { name: 'Mercari' }).click();
  await page.getByLabel('Likely price on Mercari').fill('12');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(verdictOf(page)).toHaveText('Maybe');
  await expect(page.getByRole('cell')).toHaveText(['$12', '$1.20', '$6.80', 'No estimate']);
  await expectAccessible(page);

  await page.reload();
  expect(stack.model.callCount()).toBe(0);
  await page.unroute('**/checks');
  await button(page, 'Recent').click();
  await expect(button(page, /^Red plaid flannel shirt/)).toBeVisible();
  expect(stack.model.callCount()).toBe(1);
});

test('a failed check uses no free check, and Retry gets the verdict', async ({ page, openApp, stack }) => {
  await openApp({ freeChecksUsed: 2 });
  stack.model.set({ failure: 'drop' });
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Failed');
  await expectAccessible(page);
  await button(page, 'Keep snapping').click();
  await expect(button(page, '1 free check left')).toBeVisible();

  stack.model.set({ failure: null });
  await button(page, 'Recent').click();
  await button(page, /Failed/).click();
  await button(page, 'Retry').click();
  await expect(verdictOf(page)).toHaveText('Buy');
});

test('the last free check, its reply lost on the way back, gives its verdict on Retry', async ({
  page,
  openApp,
  stack,
  phone,
}) => {
  await openApp({ freeChecksUsed: 2 });
  // The request reaches the server whole, and its reply is held until the app stops waiting.
  const network = await page.context().newCDPSession(page);
  await network.send('Fetch.enable', { patterns: [{ urlPattern: '*/checks', requestStage: 'Response' }] });
  network.on(
    'Fetch.requestPaused',
    ({ request, requestId }) =>
      request.method !== 'POST' && network.send('Fetch.continueRequest', { requestId }),
  );
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Checking');
  await expectAccessible(page);
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 45_000 });

  await network.detach();
  await phone.returnToApp();
  await expect(page.getByText('0 free checks left')).toBeAttached();
  await button(page, 'Retry').click();
  await expect(bestProfit(page)).toContainText('$18.39');
  expect(stack.model.callCount()).toBe(1);
});

test('over the daily cap, the check says so', async ({ page, openApp, stack }) => {
  const { user } = await openApp({ pro: true });
  await stack.accounts.reachDailyLimit(user.id);
  await snap(page, '3');
  await expect(page.getByText('Daily limit reached, try tomorrow')).toBeVisible();
});

test('an expired sign-in keeps the check for when the user is back', async ({ page, openApp, stack }) => {
  const password = 'a long password';
  const { user } = await openApp({ password });
  await expect(button(page, 'Take photo')).toBeEnabled();
  await page.waitForLoadState('networkidle');
  await stack.db.query('DELETE FROM sign_ins WHERE user_id = $1', [user.id]);
  await snap(page, '3');
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await expectAccessible(page);
  await signInByPassword(page, { email: user.email, password });
  await button(page, 'Recent').click();
  await expect(button(page, /^Red plaid flannel shirt Buy/)).toBeVisible();
});
