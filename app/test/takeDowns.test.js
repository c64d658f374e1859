import fc from 'fast-check';
import { memoryServices } from './support/memoryServices';
import { settle, startPhone } from './support/phone';
import { NEW_YEAR, putItems, soldItem, stockItem } from './support/stock';

const ID = 'item-1';
const pendingOn = (phone) => settle().then(phone.services.reminders.pending);
const waitingItems = (count) => Array.from({ length: count }, (_, id) => soldItem(id, { on: ['depop'] }));

async function phoneAfterSale(services = memoryServices()) {
  const phone = await startPhone({ services });
  await putItems(phone.account, [stockItem(1, { title: 'Parka', on: ['ebay', 'depop', 'mercari'] })]);
  await phone.account.sales.markSold(ID, { price: 4000, market: 'ebay', at: NEW_YEAR }).then(settle);
  return phone;
}

test('one reminder names what is left to take down, until the last tick', async () => {
  const phone = await phoneAfterSale();
  const { sales } = phone.account;
  expect(await pendingOn(phone)).toEqual([
    { id: ID, title: 'Still listed on Depop and Mercari', body: expect.stringContaining('Parka') },
  ]);
  await sales.setRemoved(ID, 'depop', true);
  expect(await pendingOn(phone)).toMatchObject([{ title: 'Still listed on Mercari' }]);
  await sales.setRemoved(ID, 'mercari', true);
  expect(await pendingOn(phone)).toEqual([]);
  await sales.setRemoved(ID, 'depop', false);
  expect(await pendingOn(phone)).toMatchObject([{ title: 'Still listed on Depop' }]);
});

test.each([
  ['undo', (phone) => phone.account.sales.undoSale(ID)],
  ['deleting the item', (phone) => phone.account.sales.deleteItem(ID)],
  ['deleting the account', (phone) => phone.session.deleteAccount().then(() => phone.signIn())],
])('%s ends the reminder and the banner', async (_, act) => {
  const phone = await phoneAfterSale();
  await act(phone);
  expect(await pendingOn(phone)).toEqual([]);
  expect(phone.account.sales.store.getState().waiting).toEqual([]);
});

test('reminders pause at sign-out, stay hidden from another account, and return at sign-in', async () => {
  const phone = await phoneAfterSale();
  await phone.session.signOut();
  expect(await pendingOn(phone)).toEqual([]);
  await phone.signIn('other@example.com');
  expect(await pendingOn(phone)).toEqual([]);
  await phone.signIn();
  expect(await pendingOn(phone)).toMatchObject([{ id: ID }]);
});

test('a slow sign-out doesn’t cancel the reminders of the sign-in after it', async () => {
  const phone = await phoneAfterSale();
  const { reminders } = phone.services;
  const { cancel } = reminders;
  let finish;
  jest
    .spyOn(reminders, 'cancel')
    .mockImplementationOnce((id) => new Promise((resolve) => (finish = resolve)).then(() => cancel(id)));
  phone.session.signOut();
  await phone.signIn();
  finish();
  expect(await pendingOn(phone)).toMatchObject([{ id: ID }]);
});

test('a reminder that is still right is not scheduled again, which would put off its 24 hours', async () => {
  const phone = await phoneAfterSale();
  const schedule = jest.spyOn(phone.services.reminders, 'schedule');
  await phone.account.sales.setFee(ID, 700);
  phone.services.presence.comeForward();
  // A second launch on the same phone, as after the system killed the first.
  await startPhone({ services: phone.services });
  expect(await pendingOn(phone)).toHaveLength(1);
  expect(schedule).not.toHaveBeenCalled();
});

test('permission is asked for once, when first needed, and a later grant is noticed', async () => {
  const services = memoryServices();
  services.reminders.permitted = false;
  const allow = jest.spyOn(services.reminders, 'allow');
  const phone = await startPhone({ services });
  await putItems(phone.account, [soldItem('nowhere-else', { on: ['ebay'] })]);
  expect(allow).not.toHaveBeenCalled();

  await putItems(phone.account, waitingItems(1));
  services.presence.comeForward();
  expect(await pendingOn(phone)).toEqual([]);
  expect(phone.account.sales.store.getState()).toMatchObject({
    remindersOff: true,
    waiting: [{ id: 'item-0' }],
  });

  services.reminders.permitted = true;
  services.presence.comeForward();
  expect(await pendingOn(phone)).toHaveLength(1);
  expect(allow).toHaveBeenCalledTimes(1);
});

test('a reminder that couldn’t be scheduled costs no sale, and is tried again', async () => {
  const services = memoryServices();
  jest.spyOn(services.reminders, 'schedule').mockRejectedValueOnce(new Error('No alarm service'));
  const phone = await phoneAfterSale(services);
  expect(phone.account.records.get('items', ID).state).toBe('sold');
  expect(await pendingOn(phone)).toEqual([]);
  services.presence.comeForward();
  expect(await pendingOn(phone)).toHaveLength(1);
});

test('no more than 64 are pending at any moment, and every waiting item is covered by one', async () => {
  const staysInLimit = async (count, ticked) => {
    const phone = await startPhone();
    const { reminders } = phone.services;
    const { schedule } = reminders;
    let most = 0;
    reminders.schedule = async (reminder) => {
      await schedule(reminder);
      const { length } = await reminders.pending();
      most = Math.max(most, length);
    };
    await putItems(phone.account, waitingItems(count));
    for (const id of ticked) await phone.account.sales.setRemoved(`item-${id}`, 'depop', true);

    const left = count - ticked.length;
    const ids = (await pendingOn(phone)).map(({ id }) => id);
    expect(most).toBeLessThanOrEqual(64);
    expect(ids).toHaveLength(Math.min(left, 64));
    expect(ids.includes('more-sold-items')).toBe(left > 64);
    expect(ticked.filter((id) => ids.includes(`item-${id}`))).toEqual([]);
  };
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 60, max: 75 }), fc.uniqueArray(fc.nat(59)), staysInLimit),
    {
      seed: 64,
      numRuns: 25,
      examples: [
        [64, []],
        [65, []],
        [65, [0]],
      ],
    },
  );
});

test('saving one item doesn’t read through the stock', async () => {
  const { account } = await phoneAfterSale();
  const all = jest.spyOn(account.records, 'all');
  await account.sales.setRemoved(ID, 'depop', true).then(settle);
  expect(all).not.toHaveBeenCalledWith('items');
});
