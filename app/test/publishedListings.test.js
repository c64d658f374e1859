// A listing that the app published can't be managed in eBay's Seller Hub, so the app must never just forget one.
import { UserError } from '../src/utils/errors';
import { mayBeStillListedWhereSold } from '../src/utils/sales';
import { settle, startPhone } from './support/phone';
import { NEW_YEAR, putItems, soldItem, stockItem } from './support/stock';

const ID = 'item-1';
const LISTING = `/ebay/listings/${ID}`;
const on = [{ market: 'ebay', externalId: '1100' }, 'depop'];

async function phoneWith(item) {
  const { account, services } = await startPhone();
  await putItems(account, [item]);
  const { api } = services;
  const endings = () => api.calls.filter(({ route }) => route === `DELETE ${LISTING}`).length;
  return { ...account, api, endings, stored: () => account.records.get('items', ID) };
}

describe.each([
  [
    'ticking Removed',
    soldItem(1, { on, soldMarket: 'depop' }),
    (sales, options) => sales.setRemoved(ID, 'ebay', true, options),
    (item) => item.postings[0].removed,
  ],
  [
    'deleting the posting',
    stockItem(1, { on }),
    (sales, options) => sales.deletePosting(ID, 'ebay', options),
    (item) => item.postings.length === 1,
  ],
  [
    'deleting the item',
    stockItem(1, { on }),
    (sales, options) => sales.deleteItem(ID, options),
    (item) => !item,
  ],
])('%s', (_, item, act, isDone) => {
  test('ends the listing on eBay', async () => {
    const { sales, endings, stored } = await phoneWith(item);
    await act(sales);
    expect([endings(), isDone(stored())]).toEqual([1, true]);
  });

  test('changes nothing while eBay is out of reach, until the seller vouches that it has ended', async () => {
    const { sales, api, stored } = await phoneWith(item);
    const before = stored();
    api.failure = 'NO_REPLY';
    await expect(act(sales)).rejects.toMatchObject({ code: 'STILL_ON_EBAY' });
    expect(stored()).toBe(before);
    await act(sales, { alreadyEnded: true });
    expect(isDone(stored())).toBe(true);
  });
});

test('a listing posted to eBay by hand is left to the seller', async () => {
  const { sales, endings } = await phoneWith(stockItem(1, { on: ['ebay'] }));
  await sales.deleteItem(ID);
  expect(endings()).toBe(0);
});

test.each([
  ['live', 1],
  ['none', 0],
])('deleting a draft whose publish got no reply ends whatever went live: %s', async (state, ended) => {
  const { sales, preferences, api, endings } = await phoneWith(stockItem(1));
  await preferences.save({ ebayInDoubt: [ID] });
  api.replies[`GET ${LISTING}`] = () => ({ state, listingId: '1100' });
  await sales.deleteItem(ID);
  expect(endings()).toBe(ended);
});

test.each([
  ['live', 'live'],
  ['sold', 'draft'],
])('after a return, a listing that eBay calls %s leaves the item %s', async (state, expected) => {
  const { sales, api, stored } = await phoneWith(soldItem(1, { on: [on[0]] }));
  api.replies[`GET ${LISTING}`] = () => ({ state, listingId: '1100' });
  await sales.undoSale(ID).then(settle);
  expect(stored().state).toBe(expected);
});

test('a sale read from eBay is no slip, and Mark sold doesn’t overwrite it', async () => {
  const { sales, stored } = await phoneWith(soldItem(1, { on, ebay: { saleOrderId: '12-345' } }));
  await expect(sales.markSold(ID, { price: 1, market: 'depop', at: NEW_YEAR })).rejects.toThrow(
    /already marked sold/,
  );
  expect(stored()).toMatchObject({ soldMarket: 'ebay', soldPrice: 4000 });
  expect(mayBeStillListedWhereSold(stored())).toBe(false);
});

describe('a listing that has sold on eBay', () => {
  const order = { itemId: ID, orderId: '12-34', listingId: '1100', price: 4000, fee: 600, soldAt: NEW_YEAR };

  async function phoneWithOrders() {
    const phone = await phoneWith(stockItem(1, { on }));
    const orders = [];
    phone.api.replies['GET /ebay/sales'] = () => ({ sales: orders, readAt: NEW_YEAR });
    phone.api.replies[`GET ${LISTING}`] = () => ({ state: 'sold', listingId: '1100' });
    phone.api.replies[`DELETE ${LISTING}`] = () =>
      Promise.reject(new UserError('It has sold.', { code: 'EBAY_REFUSED', field: 'sold' }));
    await settle(phone.userStore.setState({ ebayAvailable: true, ebayConnected: true }));
    orders.push(order);
    return { ...phone, orders };
  }

  test('is recorded as sold before it can be listed again', async () => {
    const { ebay, stored } = await phoneWithOrders();
    await ebay.readListing(ID);
    expect(stored()).toMatchObject({ state: 'sold', soldFee: 600 });
  });

  test("can't be deleted before the seller has heard of the sale", async () => {
    const { sales, stored } = await phoneWithOrders();
    await expect(sales.deleteItem(ID)).rejects.toMatchObject({ field: 'sold' });
    expect(stored()).toBeDefined();
  });

  test('can be ticked off once its order is cancelled and the item has sold elsewhere', async () => {
    const { ebay, sales, orders, stored } = await phoneWithOrders();
    await ebay.syncSales();
    orders[0] = { ...order, cancelled: true };
    await ebay.syncSales();
    await sales.correctSale(ID, { price: 3500, market: 'depop', at: NEW_YEAR });
    await sales.setRemoved(ID, 'ebay', true);
    expect(stored().postings[0].removed).toBe(true);
  });
});
