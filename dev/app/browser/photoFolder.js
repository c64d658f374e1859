// One account's photos, in an IndexedDB database of its own.
import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';
import { blobAt } from './blobs';

// An object URL pins its photo until revoked. This is several times what any screen holds at once.
const MAX_OPEN_URLS = 500;

export function photoFolder(accountId) {
  const store = createStore(`flipwren-photos-${accountId}`, 'photos');
  /** By name, least recently asked for first. */
  const urls = new Map();

  function revoke(name) {
    URL.revokeObjectURL(urls.get(name));
    urls.delete(name);
  }

  async function blobOf(name) {
    const blob = await get(name, store);
    if (!blob) throw new Error(`There is no photo "${name}".`);
    return blob;
  }

  async function uriOf(name) {
    const blob = urls.has(name) ? null : await blobOf(name);
    const url = urls.get(name) ?? URL.createObjectURL(blob);
    urls.delete(name);
    urls.set(name, url);
    if (urls.size > MAX_OPEN_URLS) revoke(urls.keys().next().value);
    return url;
  }

  async function write(name, content) {
    await set(name, new Blob([content], { type: 'image/jpeg' }), store);
    revoke(name);
  }

  return {
    keep: async (temporaryUri, name) => write(name, await blobAt(temporaryUri)),
    write,
    uriOf,
    read: async (name) => new Uint8Array(await (await blobOf(name)).arrayBuffer()),
    names: () => keys(store),
    async remove(names) {
      await delMany(names, store);
      names.forEach(revoke);
    },
    async destroy() {
      await clear(store);
      [...urls.keys()].forEach(revoke);
    },
  };
}
