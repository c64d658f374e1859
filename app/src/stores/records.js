// One account's checks, hauls, items and settings: loaded in stages, changed one transaction at a time.
// A change reaches memory only after storage has taken it, so nothing is shown that a restart would lose.
import { createStore } from 'zustand/vanilla';
import { UserError } from '../utils/errors';
import { stateOf } from '../utils/items';
import { DEFAULT_SETTINGS } from '../utils/recordFormat';
import { createTurns } from '../utils/turns';
import { createRecordTables } from './recordTables';

const ITEMS_PER_READ = 250;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

export function createRecords(storage, photos) {
  const tables = createRecordTables();
  const store = createStore(() => ({
    /** The `{ type, id, record }` entries of the latest change. */
    changed: [],
    loaded: {},
    loadError: null,
    setAside: 0,
    newlySetAside: 0,
  }));
  const announce = (patch) => store.setState({ changed: [], ...patch });
  const settings = () => tables.get('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
  const inTurn = createTurns();
  let closed = false;

  async function load(type, keys) {
    let unreadable = 0;
    for (let at = 0; at < keys.length && !closed; at += ITEMS_PER_READ) {
      if (at > 0) await nextTurn();
      const batch = await storage.read(keys.slice(at, at + ITEMS_PER_READ));
      tables.apply(batch.entries);
      unreadable += batch.unreadable;
    }
    const { loaded, setAside, newlySetAside } = store.getState();
    announce({
      loaded: { ...loaded, [type]: true },
      setAside: setAside + unreadable,
      newlySetAside: newlySetAside + unreadable,
    });
  }

  // The camera needs only the settings, and a new check only the checks, so neither waits for the stock.
  const checksLoaded = (async () => {
    await storage.upgrade();
    await load('settings', [storage.keyOf('settings', DEFAULT_SETTINGS.id)]);
    const keys = await storage.listKeys();
    store.setState({ setAside: keys.setAside.length });
    await load('checks', keys.of('checks'));
    return keys;
  })();
  const allLoaded = checksLoaded.then(async (keys) => {
    await load('hauls', keys.of('hauls'));
    await load('items', keys.of('items'));
  });
  allLoaded.catch((loadError) => store.setState({ loadError }));

  /** Deletes those of the photo files that no record uses. A file left behind only wastes space. */
  const dropUnusedPhotos = (names) =>
    allLoaded
      .then(() => (closed ? [] : names.filter((name) => !tables.usesPhoto(name))))
      .then((unused) => unused.length > 0 && photos.remove([...new Set(unused)]))
      .catch(() => {});

  // On iOS a multiSet that fails may still keep some of its keys, so what was there before is written back.
  async function writeOrUndo(entries) {
    try {
      await storage.write(entries);
    } catch (error) {
      const before = entries.map(({ type, id }) => ({ type, id, record: tables.get(type, id) ?? null }));
      await storage.write(before).catch(() => {});
      throw error;
    }
  }

  async function transact(describe) {
    if (closed) throw new UserError('You are signed out. Sign in and try again.', { code: 'CANCELLED' });
    const now = new Date().toISOString();
    const pending = new Map();
    const stage = (type, id, record) => pending.set(`${type}/${id}`, { type, id, record });
    const draft = {
      now,
      get: (type, id) => (pending.get(`${type}/${id}`) ?? { record: tables.get(type, id) }).record,
      remove: (type, id) => void stage(type, id, null),
      put(type, record, updatedAt = now) {
        stage(type, record.id, { ...record, updatedAt, ...(type === 'items' && { state: stateOf(record) }) });
        return draft.get(type, record.id);
      },
      /** Merges fields, or the fields that a function of the record gives, into a record that still exists. */
      update(type, id, fields) {
        const record = draft.get(type, id);
        return (
          record &&
          draft.put(type, { ...record, ...(typeof fields === 'function' ? fields(record) : fields) })
        );
      },
    };
    const result = describe(draft);
    if (pending.size > 0) {
      const entries = [...pending.values()];
      await writeOrUndo(entries);
      dropUnusedPhotos(tables.apply(entries));
      announce({ changed: entries });
    }
    return result;
  }

  const changeAfter = (loading) => (describe) => loading.then(() => inTurn(() => transact(describe)));

  return {
    store,
    allLoaded,
    settings,
    get: tables.get,
    all: tables.all,
    dropUnusedPhotos,
    /** Runs `describe(draft)` and stores what it put and removed as one write. Rejects if that write fails. */
    change: changeAfter(allLoaded),
    /** The same for a change to checks or settings alone, which needn't wait for the stock. */
    changeEarly: changeAfter(checksLoaded),
    /** Lets the changes already asked for finish, and takes no more. */
    close: () => inTurn(() => (closed = true)),
  };
}
