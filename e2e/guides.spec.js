// The marketplace guides and the gift post, on a server without eBay keys.
const { MARKETS } = require('@flipwren/common/markets');
const { test, expect, expectAccessible, button, goBack, openTab } = require('./support');
const { field, readyItem, inHaul, openFromHaul, openGuide, copy } = require('./support/listing');

test.use({ stackOptions: { ebay: false } });

test('acceptance 8: the Mercari guide copies the title, and marking it posted makes the item live', async ({
  page,
  openApp,
}) => {
  const item = readyItem();
  await openApp({ records: inHaul(item) });
  await openFromHaul(page);
  await openGuide(page, 'Mercari');
  expect(await copy(page, 'title')).toBe(item.title);
  await button(page, 'Mark as posted').click();
  await expect(page.getByText('Posted on Mercari')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Done').click();
  await goBack(page);
  await openTab(page, 'Inventory');
  await openTab(page, /^Live/);
  await expect(page.getByRole('button', { name: item.title }).getByText('Mercari')).toBeVisible();
});

test('every guide copies the flaws and measurements, and never the cost', async ({ page, openApp }) => {
  test.slow();
  await openApp({ records: inHaul(readyItem({ description: 'Soft and warm. '.repeat(120) })) });
  await openFromHaul(page);
  for (const { name } of MARKETS) {
    await openGuide(page, name);
    expect(await copy(page, 'description')).toContain(
      'Measurements: Chest 21 in\nFlaws: Small stain (Left cuff)',
    );
    await expect(page.getByRole('list')).not.toContainText('7.31');
    await expectAccessible(page);
    await goBack(page);
  }
});

test('a guide says when its marketplace doesn’t take the item', async ({ page, openApp }) => {
  await openApp({ records: inHaul(readyItem()) });
  await openFromHaul(page);
  await button(page, 'Copy for…').click();
  await expectAccessible(page);
  await button(page, 'Etsy Vintage only').click();
  await expect(page.getByText('Etsy doesn’t take this item')).toBeVisible();
});

test('without eBay keys, Publish to eBay opens its guide, which opens eBay’s form', async ({
  page,
  openApp,
}) => {
  await openApp({ records: inHaul(readyItem()) });
  await openFromHaul(page);
  await button(page, 'Publish to eBay').click();
  expect(await copy(page, 'condition')).toBe('Pre-owned - Good');

  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await page.getByRole('link', { name: 'Open eBay' }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe('https://www.ebay.com/sl/sell');
});

test('a gift post needs no item or model, and leaves out a price', async ({ page, openApp, stack }) => {
  await openApp();
  await openTab(page, 'Inventory');
  await button(page, 'Write a gift post').first().click();
  await expect(button(page, 'Copy post')).toBeDisabled();
  await field(page, 'What are you giving?').fill('Wooden high chair');
  await field(page, 'Details').fill('Folds flat. It was $90 new.');
  await field(page, 'Pickup').fill('Near the library');
  await expect(page.getByText('A gift has no price')).toBeVisible();
  await expectAccessible(page);

  await goBack(page);
  await button(page.getByRole('dialog', { name: 'Leave without copying?' }), 'Cancel').click();
  const post = await copy(page, 'post');
  expect(post).toMatch(/^GIVE: Wooden high chair\n\n.*\n\nFolds flat\.\n\nPickup: Near the library\./);
  expect(stack.model.callCount()).toBe(0);

  await goBack(page);
  await button(page, 'Write a gift post').first().click();
  await expect(field(page, 'Pickup')).toHaveValue('Near the library');
});

test('an item’s gift post names its flaws, with no price or cost', async ({ page, openApp }) => {
  await openApp({ records: inHaul(readyItem()) });
  await openFromHaul(page);
  await button(page, /^Give it away/).click();
  const post = await copy(page, 'post');
  expect(post).toContain('Small stain (Left cuff)');
  expect(post).not.toMatch(/\$|24\.5|7\.31/);
  await expect(button(page, 'Save 3 photos to camera roll')).toBeVisible();
  await expectAccessible(page);
});
