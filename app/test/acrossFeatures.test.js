// What must hold where one feature hands over to another.
import { FIXED_LISTING } from '../../dev/app/fakeBackend';
import { itemFromCheck } from '../src/utils/items';
import { withConfirmed, withField } from '../src/utils/listingEdits';
import { whatItLacks, whyBlocked } from '../src/utils/readiness';
import { offersFor, withWrittenListing } from '../src/utils/writtenListing';
import { doneCheck, settingsWith, snap } from './support/finds';
import { settle } from './support/phone';
import { NEW_YEAR, putItems, soldItem } from './support/stock';
import {
  anItem,
  backUp,
  exportCsv,
  importCsv,
  put,
  restore,
  startFilesPhone,
  stockOf,
} from './support/stockFiles';

test('closing the app leaves a take-down reminder running', async () => {
  const { account, services } = await startFilesPhone();
  await settle(await putItems(account, [soldItem(1, { on: ['ebay', 'depop'], soldMarket: 'ebay' })]));
  await settle(await account.close());
  expect(await services.reminders.pending()).toHaveLength(1);
});

test('signing out saves edits that were waiting for another try', async () => {
  const phone = await startFilesPhone();
  const [{ id }] = await put(phone, 'items', [anItem({})]);
  phone.services.storage.failsWrite = () => true;
  await phone.account.listings.edit(id, (item) => withField(item, 'title', 'Typed in time'));
  phone.services.storage.failsWrite = () => false;
  await phone.session.signOut();
  await phone.signIn();
  expect(stockOf(phone)).toMatchObject([{ title: 'Typed in time' }]);
});

test("a backup made during a scan doesn't bring its Buys back to be added again", async () => {
  const phone = await startFilesPhone();
  const { hauls, checks } = phone.account;
  for (let n = 0; n < 60; n++) await snap(phone.account, { inScan: true });
  const { bytes } = await backUp(phone);
  await hauls.addScanBuys();
  await checks.endScan();
  await restore(phone, bytes);
  expect(await hauls.addScanBuys()).toBe(0);
});

test('export then import keeps flaws, doubts, tags and the eBay listing with its orders', async () => {
  const kept = {
    flaws: [{ name: 'Hole, "small" 🧵', location: 'Left\ncuff', photo: null }],
    styleTags: ['=boho'],
    needsConfirm: ['title', 'brand'],
    ebay: { orders: { '12-34': 'cancelled' } },
    postings: [{ market: 'ebay', externalId: '1100', removed: false }],
  };
  const [first, second] = [await startFilesPhone(), await startFilesPhone()];
  await put(first, 'items', [anItem({ ...kept, postings: [{ ...kept.postings[0], postedAt: NEW_YEAR }] })]);
  const { bytes } = await exportCsv(first, {});
  const damaged = await importCsv(second, new TextDecoder().decode(bytes).replace('""brand""]', '""bran'));
  expect(damaged.problems).toMatchObject([{ message: expect.stringContaining('is damaged') }]);
  await importCsv(second, bytes);
  expect(stockOf(second)).toMatchObject([kept]);
});

test('writing again only offers a change to a value that the seller confirmed', () => {
  const confirmed = withConfirmed(withWrittenListing(anItem({ title: '' }), FIXED_LISTING, []), 'condition');
  const rewritten = withWrittenListing(confirmed, { ...FIXED_LISTING, condition: 'excellent' }, []);
  expect([rewritten.condition, offersFor(rewritten)]).toEqual(['good', [['condition', 'excellent']]]);
});

test('changing a written size blocks posting while the description still gives the old one', () => {
  const listing = { ...FIXED_LISTING, size: 'M', description: 'A jacket in size M.', needsConfirm: [] };
  const written = withWrittenListing(anItem({ title: '' }), listing, []);
  expect([written, withField(written, 'size', 'L')].map(whyBlocked)).toEqual([
    null,
    'To post, confirm the description.',
  ]);
});

test("an item found online asks for the seller's own photos", () => {
  const lacks = (source) => whatItLacks(itemFromCheck(doneCheck(1, { source }), settingsWith(), anItem({})));
  expect([lacks('online'), lacks('thrift')].map((words) => words.includes('your own photos'))).toEqual([
    true,
    false,
  ]);
});
