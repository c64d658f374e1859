const { test, expect, expectAccessible, signInByPassword } = require('./support');
const { daysAgo, soldShirt, partsOf } = require('./support/inventory');

test('tapping a reminder opens that item’s checklist, and deleting the item ends it', async ({
  page,
  phone,
  openApp,
}) => {
  const { button, tab, tick } = partsOf(page);
  const items = [soldShirt(['depop']), soldShirt(['etsy'])];
  await openApp({ records: { items } });
  await tab('Settings').click();
  await expect.poll(phone.reminders).toHaveLength(2);

  await phone.tapReminder(items[0].id);
  await expect(tick('Depop')).toBeVisible();
  await phone.tapReminder(items[1].id);
  await expect(tick('Etsy')).toBeVisible();

  await button(/^Item details/).click();
  await button('Delete item').click();
  await button('Delete').click();
  await expect(tab('Inventory')).toBeVisible();
  await expect.poll(phone.reminders).toMatchObject([{ id: items[0].id }]);
});

test('with notifications denied the banner reminds, and allowing them later schedules one', async ({
  page,
  phone,
  openApp,
}) => {
  const { button, tab, card, banner } = partsOf(page);
  await openApp({ signedIn: false });
  await phone.allowReminders(false);
  await openApp({ records: { items: [soldShirt(['depop'])] } });
  await tab('Inventory').click();
  await expect(banner).toHaveText('A sold item is still listed on Depop');
  await button('Take it down').click();
  await expect(card('Take it down')).toContainText('Notifications are off');
  await expect(card('Take it down')).not.toContainText('We remind you daily');
  await expectAccessible(page);
  expect(await phone.reminders()).toEqual([]);

  await phone.allowReminders(true);
  await phone.returnToApp();
  await expect(card('Take it down')).toContainText('We remind you daily');
  await expect.poll(phone.reminders).toHaveLength(1);
});

test('reminders pause at sign-out and come back at sign-in', async ({ page, phone, openApp }) => {
  const { button, tab } = partsOf(page);
  const password = 'three brass lamps';
  const { user } = await openApp({ password, records: { items: [soldShirt(['depop'])] } });
  await tab('Settings').click();
  await expect.poll(phone.reminders).toHaveLength(1);
  await button(/^Sign out/).click();
  await expect.poll(phone.reminders).toEqual([]);

  await signInByPassword(page, { email: user.email, password });
  await expect.poll(phone.reminders).toHaveLength(1);
});

test('past 64 waiting items, the rest share a reminder that opens the inventory', async ({
  page,
  phone,
  openApp,
}) => {
  const { button, tab, rows, banner } = partsOf(page);
  const waiting = Array.from({ length: 70 }, (_, days) =>
    soldShirt(['depop'], { soldAt: daysAgo(days + 1), photos: [] }),
  );
  await openApp({ records: { items: [soldShirt(['ebay']), ...waiting] } });
  await expect(tab('Inventory')).toBeVisible();
  await expect.poll(phone.reminders).toHaveLength(64);

  const shared = (await phone.reminders()).filter(({ id }) => !waiting.some((item) => item.id === id));
  expect(shared).toHaveLength(1);
  await phone.tapReminder(shared[0].id);
  await expect(banner).toHaveText('70 sold items are still listed');
  await button('Show them').click();
  await expect(tab('Sold 70')).toHaveAttribute('aria-selected', 'true');
  await expect(rows.first()).toContainText('Still on Depop');
});
