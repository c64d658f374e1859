// AsyncStorage's interface over IndexedDB, for more records than the 5 MB that localStorage holds.
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

export function createIndexedStorage() {
  const store = createStore('flipwren-records', 'records');
  return {
    getAllKeys: () => keys(store),
    multiGet: async (wanted) =>
      (await getMany(wanted, store)).map((value, at) => [wanted[at], value ?? null]),
    multiSet: (rows) => setMany(rows, store),
    multiRemove: (unwanted) => delMany(unwanted, store),
  };
}
