const { randomUUID } = require('node:crypto');
const {
  test,
  expect,
  expectAccessible,
  checkRecord,
  itemRecord,
  minutesAgo,
  posting,
  button,
  goBack,
  openTab,
  signInByPassword,
  snap,
  verdictOf,
} = require('./support');

const password = 'a long password';

test('a mailed code makes the account, and a password set afterwards signs in too', async ({
  page,
  openApp,
  stack,
}) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await openApp({ signedIn: false });
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'E-mail me a code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()} `);
  await button(page, 'E-mail me a code').click();
  const field = page.getByLabel('Six-digit code');
  await field.waitFor();
  const code = stack.inbox.codeFor(email);
  await field.fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Sign in').click();

  await page.getByRole('checkbox', { name: 'eBay' }).click();
  await expect(button(page, 'Start checking')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Vinted' }).click();
  await expect(page.getByText('bar buying to resell')).toBeVisible();
  await button(page, 'Start checking').click();

  await openTab(page, 'Settings');
  await button(page, 'Set a password').click();
  await page.getByLabel('New password').fill('short');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await expectAccessible(page);
  await page.getByLabel('New password').fill(password);
  await button(page, 'Save').click();
  await expect(button(page, 'Change password')).toBeVisible();
  await button(page, /^Sign out/).click();
  await signInByPassword(page, { email, password });
  await openTab(page, 'Settings');
  await expect(button(page, 'Marketplaces Vinted')).toBeVisible();
});

test('setting a password long after signing in asks for a new code, and stays signed in', async ({
  page,
  openApp,
  stack,
}) => {
  const { user } = await openApp();
  await stack.db.query("UPDATE sign_ins SET created_at = now() - interval '1 day' WHERE user_id = $1", [
    user.id,
  ]);
  await openTab(page, 'Settings');
  await button(page, 'Set a password').click();
  await page.getByLabel('New password').fill(password);
  await button(page, 'Save').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(stack.inbox.codeFor(user.email));
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Change password')).toBeVisible();
  await page.reload();
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Buy');
});

test("Settings change the marketplaces and the seller's own fee", async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await expect(button(page, 'Marketplaces eBay')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Marketplaces/).click();
  await page.getByRole('checkbox', { name: 'Mercari' }).click();
  await expectAccessible(page);
  await goBack(page);
  await button(page, /^Selling fees/).click();
  await button(page, 'eBay Your own: 13.25% + $0.30').click();
  await expectAccessible(page);
  await button(page, 'Use the published rates').click();
  await button(page, 'Mercari 10%').click();
  await page.getByLabel('Percent of the price').fill('12,5 %');
  await page.getByLabel('Fixed fee per sale').fill('.5');
  await button(page, 'Save').click();
  await expect(button(page, 'Mercari Your own: 12.5% + $0.50')).toBeVisible();
  await expectAccessible(page);
  await goBack(page);
  await button(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Privacy', exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await snap(page, '3');
  await expect(page.getByRole('cell')).toHaveText(['$25', '$3.80', '$18.20', '$21', '$3.13', '$14.87']);
});

test("a second account sees none of the first one's data, even when an answer comes after the switch", async ({
  page,
  openApp,
  stack,
  phone,
}) => {
  const { user: second } = await stack.accounts.signUp({ password });
  await openApp({
    pro: true,
    records: { checks: [checkRecord('paperback')], items: [itemRecord('paperback')] },
  });
  let answer;
  stack.model.set({ until: new Promise((resolve) => (answer = resolve)) });
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Checking');
  await button(page, 'Keep snapping').click();
  await openTab(page, 'Settings');
  await button(page, /^Sign out/).click();
  await signInByPassword(page, { email: second.email, password });
  answer();
  await button(page, 'Start checking').click();
  await expect(button(page, '3 free checks left')).toBeVisible();
  await button(page, 'Recent').click();
  await expect(page.getByText('No checks yet')).toBeVisible();
  expect([await phone.storedRecords(second, 'items'), await phone.storedPhotos(second)]).toEqual([[], []]);
});

test('deleting the account needs the server, then removes rows, records, photos and reminders', async ({
  page,
  context,
  openApp,
  stack,
  phone,
}) => {
  const sale = { soldAt: minutesAgo(5), soldPrice: 2000, soldMarket: 'ebay', soldFee: 300 };
  const { user } = await openApp({
    records: { items: [itemRecord('paperback', { ...sale, postings: [posting('depop')] })] },
  });
  const rows = async () => (await stack.db.query('SELECT 1 FROM users WHERE id = $1', [user.id])).rowCount;
  const left = async () => [
    await rows(),
    ...(
      await Promise.all([phone.storedRecords(user, 'items'), phone.storedPhotos(user), phone.reminders()])
    ).map((list) => list.length),
  ];
  await openTab(page, 'Settings');

  await context.setOffline(true);
  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('dialog')).toContainText('Nothing on this phone was deleted');
  await button(page, 'OK').click();
  await expect.poll(left).toEqual([1, 1, 1, 1]);

  await context.setOffline(false);
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'E-mail me a code')).toBeVisible();
  await expect.poll(left).toEqual([0, 0, 0, 0]);
});
