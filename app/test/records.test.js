import { snap } from './support/finds';
import { settle, startPhone } from './support/phone';

let phone, storage, root;
beforeEach(async () => {
  phone = await startPhone();
  storage = phone.services.storage;
  root = `flipwren/${phone.account.id}/`;
});

const all = (type) => phone.account.records.all(type);

test('a change that spans records is one write, with a key for each record', async () => {
  const id = await snap(phone.account);
  const multiSet = jest.spyOn(storage, 'multiSet');
  await phone.account.hauls.addCheck(id);
  expect(multiSet).toHaveBeenCalledTimes(1);
  expect(multiSet.mock.calls[0][0].map(([key]) => key.split('/')[2]).sort()).toEqual([
    'checks',
    'hauls',
    'items',
  ]);
});

test('a failed write is reported and changes nothing', async () => {
  const id = await snap(phone.account);
  storage.failsWrite = () => true;
  await expect(phone.account.hauls.addCheck(id)).rejects.toMatchObject({ code: 'NOT_SAVED' });
  await expect(snap(phone.account)).rejects.toMatchObject({ code: 'NOT_SAVED' });
  expect([all('items'), all('hauls'), all('checks')]).toMatchObject([[], [], [{ itemId: null }]]);
  expect(await phone.account.photos.names()).toEqual([`${id}.jpg`]);
});

test.each(['{"id":"broken","cos', '{"id":"broken","cost":"five"}', '[]'])(
  'the record %s is set aside, and the rest load',
  async (json) => {
    await phone.account.hauls.addCheck(await snap(phone.account));
    storage.rows.set(`${root}items/broken`, json);
    await phone.restart();
    expect(all('items')).toHaveLength(1);
    expect(phone.account.records.store.getState()).toMatchObject({ setAside: 1, newlySetAside: 1 });
    await phone.restart();
    expect(phone.account.records.store.getState()).toMatchObject({ setAside: 1, newlySetAside: 0 });
    expect([...storage.rows].filter(([key]) => key.includes('broken'))).toEqual([
      [expect.stringContaining('/unreadable/'), json],
    ]);
  },
);

test('data from a newer format is left alone', async () => {
  await snap(phone.account);
  storage.rows.set(`${root}format`, '99');
  const before = new Map(storage.rows);
  await phone.restart();
  expect(phone.account.records.store.getState().loadError.message).toMatch('Update the app');
  await expect(phone.account.preferences.save({ minProfit: 1 })).rejects.toThrow('Update the app');
  expect(storage.rows).toEqual(before);
});

test('a photo stays until its last record goes', async () => {
  const id = await snap(phone.account);
  await phone.account.hauls.addCheck(id);
  await settle(await phone.account.checks.remove(id));
  expect(await phone.account.photos.names()).toEqual([`${id}.jpg`]);
  await phone.restart();
  await settle(await phone.account.sales.deleteItem(all('items')[0].id));
  expect(await phone.account.photos.names()).toEqual([]);
});

test('a check can be made before the stock has loaded', async () => {
  await phone.account.hauls.addCheck(await snap(phone.account));
  const { multiGet } = storage;
  storage.multiGet = (keys) => (keys[0].includes('/items/') ? new Promise(() => {}) : multiGet(keys));
  await phone.session.restore();
  const id = await snap(phone.account);
  expect(phone.account.records.get('checks', id).status).toBe('done');
  expect(phone.account.records.store.getState().loaded.items).toBeUndefined();
});

test('a damaged record on a full disk still lets the rest load', async () => {
  await snap(phone.account);
  storage.rows.set(`${root}checks/broken`, '{');
  storage.failsWrite = () => true;
  await phone.restart();
  expect([all('checks').length, storage.rows.get(`${root}checks/broken`)]).toEqual([1, '{']);
});

test('a write that fails part-way leaves nothing behind', async () => {
  const id = await snap(phone.account);
  const { multiSet } = storage;
  jest
    .spyOn(storage, 'multiSet')
    .mockImplementationOnce((rows) =>
      multiSet(rows.slice(0, 2)).then(() => Promise.reject(new Error('full'))),
    );
  await expect(phone.account.hauls.addCheck(id)).rejects.toMatchObject({ code: 'NOT_SAVED' });
  await phone.restart();
  expect([all('items'), all('hauls')]).toEqual([[], []]);
});
