// Keeping a published item in step with where it sells.
const { test: base, expect, expectAccessible, posting, button } = require('./support');
const { jacket, openAsSeller, openEditor, openItem, publish, shown } = require('./support/ebay');

const test = base.extend({
  /** Has one jacket, live on Depop and just published to eBay. */
  seller: async ({ page, openApp, stack, phone }, provide) => {
    const seller = await openAsSeller({ page, openApp, stack }, [jacket({ postings: [posting('depop')] })]);
    await openEditor(page, 'Live');
    await button(page, 'Publish to eBay').click();
    await publish(page);
    const stored = async (type) => (await phone.storedRecords(seller.user, type))[0];
    await provide({
      ...seller,
      item: () => stored('items'),
      sell: () => stack.ebay.sell({ username: seller.username, price: 40, fee: 6.86 }),
      /** Opens the app afresh on Inventory, once it has taken in eBay's orders. */
      async reopen() {
        const readAt = async () => (await stored('settings')).ebayReadAt;
        const before = await readAt();
        await page.reload();
        await page.getByRole('tab', { name: 'Inventory' }).click();
        await expect.poll(readAt).not.toBe(before);
      },
    });
  },
});

async function sellOnDepop(page) {
  await openItem(page, 'Live');
  await button(page, 'Mark sold').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Depop' }).click();
  await button(sheet, /^(Save|Mark sold)/).click();
}

test('a sale on eBay arrives with its real price and fee, and starts the checklist', async ({
  page,
  seller,
  phone,
}) => {
  seller.sell();
  await seller.reopen();
  await expect(button(page, 'View sale')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'View sale').click();
  await expect(shown(page, '$30.14')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Removed from Depop' })).not.toBeChecked();
  await expect.poll(phone.reminders).toHaveLength(1);
  await expect.poll(seller.item).toMatchObject({ ebay: { news: null } });
});

test('an undone sale stays undone, and the item is relisted only when the seller says so', async ({
  page,
  seller,
}) => {
  seller.sell();
  await seller.reopen();
  await button(page, 'View sale').click();
  await button(page, 'Undo').click();
  await button(page, 'Undo sale').click();
  await expect.poll(seller.item).toMatchObject({ soldAt: null });
  await seller.reopen();
  expect(await seller.item()).toMatchObject({ soldAt: null });

  await openEditor(page, 'Live');
  await button(page, 'Publish to eBay').click();
  await expect(shown(page, 'This sold on eBay before')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'List it again').click();
  await publish(page);
  expect(seller.live()).toHaveLength(1);
});

test('a sale elsewhere ends the eBay listing with one tap, ticked only once eBay agrees', async ({
  page,
  seller,
  stack,
}) => {
  await seller.reopen();
  await sellOnDepop(page);
  const removed = page.getByRole('checkbox', { name: 'Removed from eBay' });
  stack.ebay.fail('withdrawOffer', 500);
  await button(page, 'End listing on eBay').click();
  await button(page, 'Cancel').click();
  await expect(removed).not.toBeChecked();

  await button(page, 'End listing on eBay').click();
  await expect(removed).toBeChecked();
  expect(seller.live()).toEqual([]);
});

test('an eBay order for an item sold elsewhere is flagged', async ({ page, seller }) => {
  await seller.reopen();
  await sellOnDepop(page);
  await expect.poll(seller.item).toMatchObject({ soldMarket: 'depop' });
  seller.sell();
  await seller.reopen();
  await expect(shown(page, 'Sold twice')).toBeVisible();
  await expectAccessible(page);
  expect(await seller.item()).toMatchObject({ soldMarket: 'depop' });
});

test('a canceled order offers to undo its sale', async ({ page, seller, stack, phone }) => {
  seller.sell();
  await seller.reopen();
  stack.ebay.cancelLastOrder(seller.username);
  await phone.returnToApp();
  await button(page, 'Review').click();
  await expectAccessible(page);
  await button(page, 'Undo the sale').click();
  await expect.poll(seller.item).toMatchObject({ state: 'live', soldAt: null, ebay: { news: null } });
});
