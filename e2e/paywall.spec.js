const { test, expect, expectAccessible, button, openTab, signInByPassword } = require('./support');

test('acceptance 4: a fourth snap opens the paywall, and no check is stored', async ({
  page,
  openApp,
  phone,
  stack,
}) => {
  const { user } = await openApp({ freeChecksUsed: 3 });
  await button(page, 'Take photo').click();
  await expect(page.getByText('You’ve used your free checks')).toBeVisible();
  await expect(
    page.getByText(
      /Free until \w+ \d+, \d{4}\. You are charged \$49\.99 then, and every year\. Cancel any time/,
    ),
  ).toBeVisible();
  await expect(page.getByText('Fair use')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(button(page, '0 free checks left')).toBeVisible();
  expect([
    await phone.storedRecords(user, 'checks'),
    await phone.storedPhotos(user),
    stack.model.callCount(),
  ]).toEqual([[], [], 0]);
});

test('a purchase can be cancelled, fail, succeed and expire', async ({ page, openApp, phone }) => {
  await openApp();
  await page.getByRole('radio', { name: 'Scan' }).click();
  await expect(page.getByText('Scan mode comes with Pro')).toBeVisible();
  const buy = button(page, 'Start 7-day free trial');

  await phone.billing('setOutcome', 'fail');
  await buy.click();
  await expect(page.getByRole('alert')).toContainText('didn’t go through');
  await expectAccessible(page);
  await phone.billing('setOutcome', 'cancel');
  await buy.click();
  await expect(page.getByRole('alert')).toBeHidden();
  await phone.billing('setOutcome', 'succeed');
  await buy.click();
  await expect(button(page, 'Pro')).toBeVisible();

  await openTab(page, 'Settings');
  await expect(button(page, /^Flipwren Pro Free trial until/)).toBeVisible();
  await phone.billing('expire');
  await button(page, /^Free plan Pro ended on/).click();
  await expect(button(page, 'Subscribe for $49.99')).toBeVisible();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await expect(page.getByText('You are charged $7.99 today, and every month.')).toBeVisible();
});

test('Restore finds nothing on a new phone, and brings a subscription to the account that asks', async ({
  page,
  openApp,
  stack,
}) => {
  await openApp();
  await button(page, '3 free checks left').click();
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('No running subscription');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await button(page, 'Subscribe for $7.99').click();

  const password = 'a long password';
  const { user } = await stack.accounts.signUp({ password });
  await openTab(page, 'Settings');
  await button(page, /^Sign out/).click();
  await signInByPassword(page, { email: user.email, password });
  await button(page, 'Start checking').click();
  await expect(button(page, '3 free checks left')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Restore purchases').click();
  await button(page, /^Flipwren Pro Renews on/).click();
  await expect(page.getByText('You’re on Pro')).toBeVisible();
  await expectAccessible(page);
});
