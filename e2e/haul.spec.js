const {
  test,
  expect,
  expectAccessible,
  haulRecord,
  itemRecord,
  button,
  haulTotals,
  openTab,
  snap,
} = require('./support');

test('a verdict goes into the haul with one tap', async ({ page, openApp }) => {
  await openApp();
  await snap(page, '3');
  await button(page, 'Add to haul').click();
  await expect(page.getByText('In your haul')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'View haul').click();
  await expect(haulTotals(page)).toHaveText('Expected profit$18.39Paid$3.00Items1StartedToday');
});

test('costs are edited, items removed, and a finished haul stays reachable', async ({
  page,
  openApp,
  phone,
}) => {
  const haul = haulRecord();
  const items = ['flannel-shirt', 'leather-boots', 'paperback', 'film-camera'].map((id) =>
    itemRecord(id, { haulId: haul.id }),
  );
  const { user } = await openApp({ records: { hauls: [haul], items } });
  await openTab(page, 'Haul');
  await expect(haulTotals(page)).toContainText('Expected profit$142.09Paid$12.00Items4');
  await expectAccessible(page);

  await button(page, /^Edit cost of Red plaid/).click();
  await page.getByLabel('What you paid').fill('');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an amount.');
  await expectAccessible(page);
  await page.getByLabel('What you paid').fill('1.50');
  await button(page, 'Save').click();
  await expect(haulTotals(page)).toContainText('Expected profit$143.59Paid$10.50');

  for (const [name, way] of [
    [/^Edit cost of Paperback/, /delete it$/],
    [/^Edit cost of 35mm/, 'Keep it in Inventory'],
  ]) {
    await button(page, name).click();
    await button(page, 'Remove from haul').click();
    await button(page, way).click();
  }
  await expect(haulTotals(page)).toContainText('Items2');
  expect(await phone.storedRecords(user, 'items')).toHaveLength(3);

  await button(page, 'Start new haul').click();
  await button(page.getByRole('dialog'), 'Start new haul').click();
  await expect(page.getByText('Your haul is empty')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Past hauls').click();
  await expect(page.getByText('Paid $4.50 · Expected profit $72.11')).toBeVisible();
  await expectAccessible(page);
  await button(page, /2 items/).click();
  await expect(haulTotals(page)).toContainText('Expected profit$72.11');
});
