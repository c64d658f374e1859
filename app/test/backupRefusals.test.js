// A backup that is damaged, foreign, newer or interrupted leaves the phone's data whole.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { MANIFEST, partPath, photoPath } from '../src/utils/backupFormat';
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

const ITEMS = partPath('items', 1);
let phone;
let bytes;
let before;

async function phoneWith(...names) {
  const stocked = await startFilesPhone();
  for (const name of names)
    await stocked.account.photos.write(`${name}.jpg`, strToU8(`picture of a ${name}`));
  await put(
    stocked,
    'items',
    names.map((name) => anItem({ title: name, photos: [{ name: `${name}.jpg`, kind: 'front' }] })),
  );
  return stocked;
}

beforeEach(async () => {
  ({ bytes } = await backUp(await phoneWith('coat', 'hat', 'lamp')));
  phone = await phoneWith('mug');
  before = contentsOf(phone);
});

async function expectUntouched() {
  await phone.restart();
  expect(contentsOf(phone)).toEqual(before);
}

/** The backup as a sound zip, with one JSON entry changed and other entries added. */
function remade(path, change, added) {
  const entries = unzipSync(new Uint8Array(bytes));
  const changed = change(JSON.parse(strFromU8(entries[path])));
  return zipSync({ ...entries, [path]: strToU8(JSON.stringify(changed)), ...added });
}

function without(path) {
  const { [path]: gone, ...entries } = unzipSync(new Uint8Array(bytes));
  return zipSync(entries);
}

const withManifest = (fields) => remade(MANIFEST, (manifest) => ({ ...manifest, ...fields }));
const withItem = (fields, added) =>
  remade(ITEMS, ([first, ...rest]) => [{ ...first, ...fields }, ...rest], added);
const withPhoto = (name, picture = strToU8('x')) =>
  withItem({ photos: [{ name, kind: 'front' }] }, { [photoPath(name)]: picture });

function understated() {
  const archive = Buffer.from(withPhoto('big.jpg', new Uint8Array(5_000_000)));
  archive.writeUInt32LE(10, archive.lastIndexOf(photoPath('big.jpg')) - 22);
  return archive;
}

test.each([
  ['an empty file', 'FOREIGN', () => ''],
  ['a spreadsheet', 'FOREIGN', () => 'Title,Cost\nCoat,5\n'.repeat(9)],
  ['another app’s zip', 'FOREIGN', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['a newer layout', 'NEWER', () => withManifest({ archiveFormat: 99 })],
  ['newer records', 'NEWER', () => withManifest({ dataFormat: 99 })],
  ['half a download', 'DAMAGED', () => bytes.subarray(0, bytes.length / 2)],
  ['a missing photo', 'DAMAGED', () => without(photoPath('hat.jpg'))],
  ['missing records', 'DAMAGED', () => without(ITEMS)],
  ['a missing manifest', 'DAMAGED', () => without(MANIFEST)],
  ['a manifest with no date', 'DAMAGED', () => withManifest({ createdAt: 'soon' })],
  ['a misshapen record', 'DAMAGED', () => withItem({ cost: '5.00' })],
  ['a record too large to store', 'DAMAGED', () => withItem({ description: 'x'.repeat(4_000_000) })],
  ['one id twice', 'DAMAGED', () => remade(ITEMS, (items) => [...items, items[0]])],
  ['an id that reaches another key', 'DAMAGED', () => withItem({ id: '../settings/main' })],
  [
    'a fee for no marketplace',
    'DAMAGED',
    () => remade(partPath('settings', 1), ([one]) => [{ ...one, ownFees: { x: { percent: 1, fixed: 1 } } }]),
  ],
  ['a photo name that leaves the folder', 'DAMAGED', () => withPhoto('../other/mug.jpg')],
  ['an escaped photo name', 'DAMAGED', () => withPhoto('a%2F..%2F..%2Fmug.jpg')],
  ['a photo that unpacks to a huge size', 'DAMAGED', () => withPhoto('big.jpg', new Uint8Array(5_000_000))],
  ['a photo that unpacks to more than it says', 'DAMAGED', understated],
])('%s is refused as %s', async (_, code, make) => {
  const file = pickedFile(make());
  await expect(phone.account.stockFiles.openBackup({ file })).rejects.toMatchObject({ code });
  expect(file.closed).toBe(true);
  await expectUntouched();
});

test('whichever byte is changed, the backup is refused or reads exactly as it did', async () => {
  async function contents(archive) {
    const { records, createdAt, photoNames, readPhoto } = await openBackup(phone, archive);
    return JSON.stringify([records, createdAt, await Promise.all(photoNames.map(readPhoto))]);
  }
  const outcomes = await Promise.all(
    [...bytes.keys()].map((at) =>
      contents(bytes.map((byte, index) => (index === at ? byte ^ (1 << (at % 8)) : byte))).catch(
        ({ code }) => code,
      ),
    ),
  );
  expect(new Set(outcomes)).toEqual(new Set(['DAMAGED', await contents(bytes)]));
});

describe('an interrupted restore', () => {
  /** Runs `act` as the second photo is written, once. */
  function atSecondPhoto(act) {
    const { photos } = phone.account;
    const { write } = photos;
    let count = 0;
    photos.write = async (...args) => {
      if (++count === 2) await act();
      return write(...args);
    };
  }

  async function expectSecondTryWorks() {
    await restore(phone, bytes);
    expect(stockOf(phone)).toHaveLength(4);
    expect(Object.keys(contentsOf(phone).photos).sort()).toEqual([
      'coat.jpg',
      'hat.jpg',
      'lamp.jpg',
      'mug.jpg',
    ]);
  }

  test('when the photos fill the phone', async () => {
    atSecondPhoto(() => Promise.reject(new Error('No space left on device')));
    await expect(restore(phone, bytes)).rejects.toThrow('nothing was changed');
    await expectUntouched();
    await expectSecondTryWorks();
  });

  test('when the records can’t be written', async () => {
    let writes = 0;
    phone.services.storage.failsWrite = () => ++writes === 1;
    await expect(restore(phone, bytes)).rejects.toMatchObject({ code: 'NOT_SAVED' });
    await expectUntouched();
    await expectSecondTryWorks();
  });

  test('when the user stops it', async () => {
    const controller = new AbortController();
    atSecondPhoto(() => controller.abort());
    await expect(restore(phone, bytes, { signal: controller.signal })).rejects.toMatchObject({
      code: 'CANCELLED',
    });
    await expectUntouched();
  });

  test('when the sign-in ends', async () => {
    atSecondPhoto(() => void phone.session.signOut());
    await expect(restore(phone, bytes)).rejects.toMatchObject({ code: 'CANCELLED' });
    await phone.signIn();
    expect(contentsOf(phone)).toEqual({ ...before, photos: expect.objectContaining(before.photos) });
    await expectSecondTryWorks();
  });
});
