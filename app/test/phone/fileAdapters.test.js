// The adapters that keep and share files, on expo-file-system's own in-memory mock of its native side.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../src/services/files';
import { photoFolder } from '../../src/services/photoFolder';
import { shareSheet } from '../../src/services/shareSheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = (...values) => Uint8Array.from(values);
const contentOf = async (uri) => [...(await new File(uri).bytes())];

function temporaryFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe('the photo folder', () => {
  test('keeps its own copy under documents, apart from other accounts', async () => {
    const folder = photoFolder('ann');
    const snapped = temporaryFile('snap.jpg', bytes(1, 2, 3));
    await folder.keep(snapped.uri, 'a.jpg');
    snapped.delete();
    expect(await folder.uriOf('a.jpg')).toBe(`${Paths.document.uri}photos/ann/a.jpg`);
    expect([...(await folder.read('a.jpg'))]).toEqual([1, 2, 3]);
    expect(await photoFolder('bo').names()).toEqual([]);
  });

  test('a write that fails half-way leaves the earlier photo and no scraps', async () => {
    const folder = photoFolder('cy');
    await folder.write('a.jpg', bytes(7, 8));
    const cached = Paths.cache.list().length;
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function fillDisk(content) {
      write.call(this, content.slice(0, 1));
      throw new Error('No space left');
    });
    await expect(folder.write('a.jpg', bytes(1, 2))).rejects.toThrow('No space');
    expect([...(await folder.read('a.jpg'))]).toEqual([7, 8]);
    expect(await folder.names()).toEqual(['a.jpg']);
    expect(Paths.cache.list()).toHaveLength(cached);
  });

  test('removing what is already gone is no error', async () => {
    const folder = photoFolder('di');
    await Promise.all(['a.jpg', 'b.jpg'].map((name) => folder.write(name, bytes(1))));
    await folder.remove(['gone.jpg', 'a.jpg']);
    expect(await folder.names()).toEqual(['b.jpg']);
    await folder.destroy();
    await folder.destroy();
    expect(await folder.names()).toEqual([]);
  });
});

describe('files', () => {
  test('a picked file is read from any offset, and its copy goes on closing', async () => {
    const copy = temporaryFile('picked', bytes(0, 1, 2, 3, 4));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'stock.csv' }] });
    const picked = await files.pick(['text/csv']);
    expect(picked).toMatchObject({ name: 'stock.csv', size: 5 });
    expect([...(await picked.read(3, 10))]).toEqual([3, 4]);
    expect([...(await picked.read(0, 2))]).toEqual([0, 1]);
    await picked.close();
    expect(copy.exists).toBe(false);
  });

  test('backing out of the picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick(['text/csv'])).toBeNull();
  });

  test('an export is written in pieces, and holds nothing of an earlier one of that name', async () => {
    await (await files.create('sales.csv', 'text/csv')).write(bytes(9, 9, 9, 9));
    const file = await files.create('sales.csv', 'text/csv');
    await file.write(bytes(1, 2));
    await file.write(bytes(3));
    await file.share();
    const [uri, options] = shareAsync.mock.lastCall;
    expect([await contentOf(uri), options]).toEqual([[1, 2, 3], { mimeType: 'text/csv' }]);
    await file.discard();
    expect(new File(uri).exists).toBe(false);
  });
});

test.each([
  ['Android’s file address', (uri) => uri],
  ['iOS’s bare path', (uri) => uri.replace('file://', '')],
])('the share sheet gets a well-named picture from %s', async (_, asViewShotGives) => {
  await shareSheet.shareImage(asViewShotGives(temporaryFile('shot.jpg', bytes(5)).uri), 'story.jpg');
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/.*\/story\.jpg$/);
  expect(await contentOf(uri)).toEqual([5]);
});
