// Making a backup, and merging it into a phone.
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { openZip } from '../src/stores/files/zipReader';
import { doneCheck } from './support/finds';
import {
  anItem,
  backUp,
  contentsOf,
  openBackup,
  pickedFile,
  put,
  restore,
  startFilesPhone,
  stockOf,
} from './support/stockFiles';

const [EARLIER, LATER] = ['2024-05-01T00:00:00.000Z', '2024-06-01T00:00:00.000Z'];
const OWN_FEE = { percent: 9.5, fixed: 30 };
const front = (name) => [{ name, kind: 'front' }];

async function addItem(phone, fields, bytes = [1, 2, 3], updatedAt = EARLIER) {
  const item = anItem(fields);
  for (const { name } of item.photos) await phone.account.photos.write(name, Uint8Array.from(bytes));
  return (await put(phone, 'items', [item], updatedAt))[0];
}

test('backup, wipe and restore give equal records and identical photo bytes', () => {
  // A zip's own markers turn up inside real photos by chance.
  const piece = fc.oneof(
    fc.array(fc.nat(255)),
    fc.constantFrom([80, 75, 3, 4], [80, 75, 7, 8], [80, 75, 1, 2], [80, 75, 5, 6]),
  );
  const photo = fc.array(piece).map((pieces) => pieces.flat());
  const find = fc.record({
    title: fc.string({ unit: 'binary' }),
    cost: fc.nat(),
    photos: fc.array(photo, { maxLength: 3 }),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(find), fc.nat(5000), async (finds, minProfit) => {
      const phone = await startFilesPhone();
      await phone.account.preferences.save({
        minProfit,
        marketplaces: ['depop'],
        ownFees: { ebay: OWN_FEE },
      });
      await put(phone, 'hauls', [{ id: 'haul', createdAt: EARLIER, archived: false }]);
      for (const [number, { photos, ...fields }] of finds.entries()) {
        const names = photos.map((_, index) => `${number}-${index}.jpg`);
        await Promise.all(
          names.map((name, index) => phone.account.photos.write(name, Uint8Array.from(photos[index]))),
        );
        await put(phone, 'items', [anItem({ ...fields, haulId: 'haul', photos: names.flatMap(front) })]);
        if (names.length > 0) await put(phone, 'checks', [doneCheck(number, { photo: names[0] })]);
      }
      const { bytes } = await backUp(phone);
      const before = contentsOf(phone);

      await phone.account.erase();
      await phone.restart();
      expect(stockOf(phone)).toEqual([]);
      await restore(phone, bytes);
      await phone.restart();
      expect(contentsOf(phone)).toEqual(before);
    }),
    { seed: 5, numRuns: 50 },
  );
});

test('the archive goes out and comes in a photo at a time, and is a zip that others can open and remake', async () => {
  const [phone, other] = [await startFilesPhone(), await startFilesPhone()];
  const picture = fc.sample(fc.noBias(fc.uint8Array({ minLength: 100_000, maxLength: 100_000 })), {
    seed: 5,
    numRuns: 1,
  })[0];
  for (let number = 0; number < 20; number += 1)
    await addItem(phone, { photos: front(`${number}.jpg`) }, picture);
  await put(
    phone,
    'items',
    Array.from({ length: 1000 }, () => anItem()),
  );
  const { bytes, pieces } = await backUp(phone);
  const file = pickedFile(bytes);
  await other.account.stockFiles.openBackup({ file });
  expect([Math.max(...pieces.map(({ length }) => length)), file.longestRead]).toEqual([100_000, 100_000]);

  await restore(other, zipSync({ '.DS_Store': Uint8Array.of(0), ...unzipSync(new Uint8Array(bytes)) }));
  expect(contentsOf(other)).toMatchObject({
    items: contentsOf(phone).items,
    photos: contentsOf(phone).photos,
  });
});

test('an archive past 65,535 entries is read through its 64-bit directory', async () => {
  const entries = Object.fromEntries(
    Array.from({ length: 66_000 }, (_, number) => [`p${number}`, Uint8Array.of(number % 256)]),
  );
  const zip = await openZip(pickedFile(zipSync(entries, { level: 0 })));
  expect([zip.entries.size, [...(await zip.read('p65999'))]]).toEqual([66_000, [65_999 % 256]]);
});

test('the last backup’s date moves only when a backup is finished and shared', async () => {
  const phone = await startFilesPhone();
  const { files } = phone.services;
  let writes = 0;
  files.failsWrite = () => ++writes === 3;
  await expect(backUp(phone)).rejects.toThrow('Free up some space');
  await expect(phone.account.stockFiles.makeBackup({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'CANCELLED',
  });
  expect([phone.account.records.settings().lastBackupAt, files.discarded.length]).toEqual([null, 2]);
  const { createdAt } = await openBackup(phone, (await backUp(phone)).bytes);
  expect(phone.account.records.settings().lastBackupAt).toBe(createdAt);
});

test('a photo whose file is gone is reported, and an older backup brings it back', async () => {
  const phone = await startFilesPhone();
  await addItem(phone, { photos: front('a.jpg') });
  const whole = await backUp(phone);
  await phone.account.photos.remove(['a.jpg']);
  expect(await phone.account.stockFiles.makeBackup()).toMatchObject({
    items: 1,
    photos: 0,
    missingPhotos: 1,
  });
  expect(await restore(await startFilesPhone(), (await backUp(phone)).bytes)).toMatchObject({
    items: { added: 1 },
    photos: 0,
  });
  await restore(phone, whole.bytes);
  expect(contentsOf(phone).photos).toEqual({ 'a.jpg': '010203' });
});

test('records merge by id, and the newer one stays', async () => {
  const [first, second] = [await startFilesPhone(), await startFilesPhone()];
  const stale = await addItem(
    first,
    { title: 'Stale in the backup', photos: front('stale.jpg') },
    [1],
    EARLIER,
  );
  const newer = await addItem(first, { title: 'Newer in the backup' }, [], LATER);
  await addItem(first, { title: 'Only in the backup' });
  await addItem(second, { id: stale.id, title: 'Newer on the phone' }, [], LATER);
  await addItem(second, { id: newer.id, title: 'Stale on the phone' }, [], EARLIER);
  await addItem(second, { title: 'Only on the phone' });

  const { bytes } = await backUp(first);
  expect((await restore(second, bytes)).items).toEqual({ added: 1, updated: 1, newerHere: 1 });
  expect(stockOf(second).map(({ title }) => title)).toEqual([
    'Newer on the phone',
    'Newer in the backup',
    'Only on the phone',
    'Only in the backup',
  ]);
  const once = contentsOf(second);
  expect(once.photos).toEqual({});
  await restore(second, bytes);
  expect(contentsOf(second)).toEqual(once);
});

test('a change made while the photos are being copied is kept', async () => {
  const [first, second] = [await startFilesPhone(), await startFilesPhone()];
  const { id } = await addItem(first, { title: 'From the backup', photos: front('a.jpg') }, [1], LATER);
  const older = await addItem(second, { id });
  const { write } = second.account.photos;
  second.account.photos.write = (...args) =>
    put(second, 'items', [{ ...older, title: 'Just changed' }]).then(() => write(...args));
  await restore(second, (await backUp(first)).bytes);
  expect([stockOf(second)[0].title, contentsOf(second).photos]).toEqual(['Just changed', {}]);
});

test('a different photo of the same name is never overwritten', async () => {
  const [first, second] = [await startFilesPhone(), await startFilesPhone()];
  const { id } = await addItem(
    first,
    { photos: front('a.jpg'), flaws: [{ name: 'Stain', location: 'Hem', photo: 'a.jpg' }] },
    [1, 1],
  );
  await addItem(second, { photos: front('a.jpg') }, [2, 2]);
  await restore(second, (await backUp(first)).bytes);
  const { items, photos } = contentsOf(second);
  const [{ name }] = items[id].photos;
  expect([photos, items[id].flaws[0].photo]).toEqual([{ 'a.jpg': '0202', [name]: '0101' }, name]);
});

describe('settings', () => {
  async function backupWithFees() {
    const phone = await startFilesPhone();
    const settings = {
      ...phone.account.records.settings(),
      minProfit: 2500,
      ownFees: { ebay: OWN_FEE },
      subscriber: true,
    };
    await put(phone, 'settings', [settings], EARLIER);
    return (await backUp(phone)).bytes;
  }

  test('a new install’s just-made ones give way to the backup’s, but for who bought Pro', async () => {
    const [bytes, phone] = [await backupWithFees(), await startFilesPhone()];
    await phone.account.preferences.save({ onboarded: true, ownFees: { depop: OWN_FEE } });
    await addItem(phone, { createdAt: new Date().toISOString() });
    expect((await restore(phone, bytes)).settings).toEqual({
      advised: true,
      differences: { minProfit: 2500, ownFees: ['ebay'] },
    });
    expect(phone.account.records.settings()).toMatchObject({
      onboarded: true,
      subscriber: false,
      minProfit: 2500,
      ownFees: { ebay: OWN_FEE, depop: OWN_FEE },
    });
  });

  test('newer ones on a phone long in use stay, unless the seller asks for the backup’s', async () => {
    const [bytes, phone] = [await backupWithFees(), await startFilesPhone()];
    await addItem(phone, {});
    await phone.account.preferences.save({ minProfit: 500 });
    expect((await restore(phone, bytes)).settings.advised).toBe(false);
    expect(phone.account.records.settings().minProfit).toBe(500);
    await restore(phone, bytes, { takeSettings: true });
    expect(phone.account.records.settings().minProfit).toBe(2500);
  });
});

test('a waiting check spends nothing of another account’s until its user retries it', async () => {
  const [first, second] = [await startFilesPhone(), await startFilesPhone('free@example.com')];
  first.services.api.send = () => new Promise(() => {});
  await first.account.photos.write('1.jpg', Uint8Array.of(1));
  await put(first, 'checks', [doneCheck(1, { status: 'queued', estimate: null })]);
  expect(await restore(second, (await backUp(first)).bytes)).toMatchObject({ isOtherAccount: true });
  expect(second.account.records.get('checks', 'check-1').status).toBe('failed');
  expect(second.account.userStore.getState().freeChecksUsed).toBe(0);
});

test('eBay’s orders are read again from where the backup left off', async () => {
  const [first, second] = [await startFilesPhone(), await startFilesPhone()];
  await first.account.preferences.save({ ebayReadAt: EARLIER, ebayInDoubt: ['a'] });
  await second.account.preferences.save({ ebayReadAt: LATER, ebayInDoubt: ['b'] });
  await restore(second, (await backUp(first)).bytes, { takeSettings: false });
  expect(second.account.records.settings()).toMatchObject({ ebayReadAt: EARLIER, ebayInDoubt: ['b', 'a'] });
});

test('take-down reminders are scheduled again', async () => {
  const [first, second] = [await startFilesPhone(), await startFilesPhone()];
  const postings = [{ market: 'depop', postedAt: EARLIER, removed: false }];
  await addItem(first, { postings, soldAt: LATER, soldPrice: 4000, soldMarket: 'ebay', soldFee: 584 });
  await restore(second, (await backUp(first)).bytes);
  expect(await second.services.reminders.pending()).toMatchObject([
    { title: expect.stringContaining('Depop') },
  ]);
});
