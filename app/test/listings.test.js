import { FIXED_LISTING } from '../../dev/app/fakeBackend';
import { withPosting } from '../src/utils/items';
import { withField } from '../src/utils/listingEdits';
import { withSale } from '../src/utils/sales';
import { settle, startPhone } from './support/phone';

const AT = '2027-01-02T00:00:00.000Z';
afterEach(() => jest.useRealTimers());

/** A phone with a new item that has a front photo. */
async function startListing(options) {
  const phone = await startPhone(options);
  const id = phone.account.listings.begin();
  await phone.account.listings.addPhoto(id, 'picker:front', { kind: 'front' });
  return {
    phone,
    id,
    ...phone.services,
    stored: () => phone.account.records.get('items', id),
    type: (field, value) => phone.account.listings.edit(id, (item) => withField(item, field, value)),
    elsewhere: (change) => phone.account.records.change((draft) => draft.update('items', id, change)),
    write: () => phone.account.listings.write(id),
    sentIds: () =>
      phone.services.api.calls.filter(({ route }) => route.endsWith('/write')).map(({ form }) => form[0][1]),
  };
}

function holdReplies(api) {
  let release;
  api.delay = new Promise((resolve) => (release = resolve));
  return release;
}

test('a new item is stored only once something is entered', async () => {
  const { account } = await startPhone();
  const id = account.listings.begin();
  await account.listings.edit(id, (item) => withField(item, 'brand', null));
  expect(account.records.all('items')).toEqual([]);
  await account.listings.edit(id, (item) => withField(item, 'title', 'Mug'));
  expect(account.records.all('items')).toMatchObject([{ id, title: 'Mug', state: 'draft' }]);
});

test('fast typing is saved whole, around a sale that arrives meanwhile', async () => {
  const { phone, type, elsewhere, stored } = await startListing();
  type('title', 'M');
  elsewhere((item) => withSale(item, { price: 4000, market: 'ebay', at: AT, fee: 584 }));
  type('title', 'Mu');
  type('title', 'Mug');
  await settle();
  await phone.restart();
  expect(stored()).toMatchObject({ title: 'Mug', state: 'sold', soldPrice: 4000 });
});

test('text and photos wait through failed saves, and are stored on the next chance', async () => {
  const { phone, id, type, stored, storage, presence } = await startListing();
  const { listings, photos } = phone.account;
  storage.failsWrite = () => true;
  expect(await type('title', 'Mug')).toMatchObject({ code: 'NOT_SAVED' });
  await listings.addPhoto(id, 'picker:tag', { kind: 'tag' });
  expect(listings.unsaved.getState()[id]).toMatchObject({
    item: { title: 'Mug' },
    error: { code: 'NOT_SAVED' },
  });
  expect(stored().title).toBe('');

  storage.failsWrite = () => false;
  presence.comeForward();
  await settle();
  expect(stored()).toMatchObject({ title: 'Mug', photos: [{ kind: 'front' }, { kind: 'tag' }] });
  expect(await photos.names()).toEqual(stored().photos.map(({ name }) => name));
  expect(listings.unsaved.getState()).toEqual({});
});

test('what is typed while the listing is being written is kept, and a double tap asks once', async () => {
  const { api, write, type, stored, sentIds } = await startListing();
  const release = holdReplies(api);
  const writes = [write(), write()];
  await settle();
  await type('description', 'Typed meanwhile.');
  release();
  await Promise.all(writes);
  expect(stored()).toMatchObject({ title: FIXED_LISTING.title, description: 'Typed meanwhile.' });
  expect(sentIds()).toHaveLength(1);
});

test('a late listing or photo does not bring a deleted item back', async () => {
  const { phone, id, api, write, stored } = await startListing();
  const release = holdReplies(api);
  const writing = write();
  await settle();
  await phone.account.records.change((draft) => draft.remove('items', id));
  release();
  await writing;
  await phone.account.listings.addPhoto(id, 'picker:tag', { kind: 'tag' });
  expect(stored()).toBeUndefined();
  expect(await phone.account.photos.names()).toEqual([]);
});

test('a request keeps its id across a restart, until its photos change or it is answered', async () => {
  const { phone, id, api, write, sentIds } = await startListing();
  api.failure = 'NO_REPLY';
  await write();
  await phone.restart();
  await phone.account.listings.addPhoto(id, 'picker:back', { kind: 'other' });
  await write();
  await phone.account.listings.addPhoto(id, 'picker:tag', { kind: 'tag' });
  api.failure = null;
  await write();
  await write();
  expect(sentIds().map((sent, _, all) => all.indexOf(sent))).toEqual([0, 0, 2, 3]);
  expect(api.calls.at(-1).form.map(([name]) => name)).toEqual(['id', 'front', 'tag']);
});

test('a free user can fetch a lost reply, but is stopped before a second listing', async () => {
  const { phone, api, write, sentIds } = await startListing({ email: 'free@example.com' });
  api.failure = 'NO_REPLY';
  await write();
  api.failure = null;
  phone.account.userStore.setState({ freeListingsUsed: 1 });
  expect(await write()).toBeNull();
  expect(await write()).toMatchObject({ code: 'FREE_LIMIT' });
  expect(sentIds()).toHaveLength(2);
});

test('a request that is still running on the server is asked for again', async () => {
  const { api, write, stored, sentIds } = await startListing();
  jest.useFakeTimers();
  api.failure = 'IN_PROGRESS';
  const writing = write();
  await settle();
  api.failure = null;
  await jest.advanceTimersByTimeAsync(1500);
  expect(await writing).toBeNull();
  expect(stored().title).toBe(FIXED_LISTING.title);
  expect(sentIds()).toEqual([sentIds()[0], sentIds()[0]]);
});

test('marking as posted needs a ready listing, counts once, and keeps a published listing’s id', async () => {
  const { phone, id, type, elsewhere, stored } = await startListing();
  const mark = (market) => phone.account.listings.markPosted(id, market);
  await expect(mark('mercari')).rejects.toThrow('To post, add a title and an asking price.');
  await elsewhere((item) => withPosting(item, { id: 'p', market: 'ebay', externalId: '1101', postedAt: AT }));
  type('title', 'Mug');
  type('askingPrice', 900);
  await Promise.all([mark('mercari'), mark('mercari'), mark('ebay')]);
  expect(stored()).toMatchObject({
    state: 'live',
    postings: [{ market: 'ebay', externalId: '1101' }, { market: 'mercari' }],
  });
});
