const {
  test,
  expect,
  expectAccessible,
  checkRecord,
  itemRecord,
  minutesAgo,
  button,
  goBack,
  snap,
  verdictOf,
} = require('./support');

test('acceptance 10: the 51st check prunes the oldest one with no item', async ({ page, openApp, phone }) => {
  const item = itemRecord('paperback');
  const checks = Array.from({ length: 50 }, (_, n) =>
    checkRecord('paperback', { createdAt: minutesAgo(n + 1), itemId: n === 49 ? item.id : null }),
  );
  const { user } = await openApp({ pro: true, records: { checks, items: [item] } });
  await snap(page, '3');
  await expect(verdictOf(page)).toHaveText('Buy');
  await goBack(page);
  await button(page, 'Recent').click();
  await expect(page.getByText('50 checks, newest first')).toBeVisible();
  await expect(button(page, /Tag \$/).first()).toContainText('Red plaid flannel shirt');
  await expectAccessible(page);

  const kept = (await phone.storedRecords(user, 'checks')).map((check) => check.id);
  expect(kept).toHaveLength(50);
  expect(checks.filter((check) => !kept.includes(check.id))).toEqual([checks[48]]);
  await expect.poll(() => phone.storedPhotos(user)).not.toContain(checks[48].photo);
});

test('a check is deleted by a swipe, or by its button', async ({ page, openApp }) => {
  await openApp({ records: { checks: [checkRecord('headphones'), checkRecord('denim-jacket')] } });
  await button(page, 'Recent').click();
  const { x, y, width, height } = await button(page, /^Wireless/).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(button(page, /Tag \$/)).toHaveText([/^Sherpa/]);

  await button(page, 'Delete Sherpa-lined denim jacket').click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(page.getByText('No checks yet')).toBeVisible();
  await expectAccessible(page);
});
