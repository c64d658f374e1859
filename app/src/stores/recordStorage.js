// One account's records in AsyncStorage, one key a record. docs/data-formats.md describes the keys.
import { UserError } from '../utils/errors';
import { DATA_FORMAT, RECORD_TYPES, upgradeRecord } from '../utils/recordFormat';

// A deletion is first written as this value, so that it is part of the same multiSet as the rest of its change.
const DELETED = 'null';
const SET_ASIDE = 'unreadable/';
// Android can't read back a row past about 2 MB, and a character takes up to three bytes there.
const MAX_ROW_CHARACTERS = 500_000;

const notSaved = (cause) =>
  new UserError('That couldn’t be saved on this phone. Free up some space and try again.', {
    code: 'NOT_SAVED',
    cause,
  });

export function createRecordStorage(storage, accountId) {
  const root = `flipwren/${accountId}/`;
  const formatKey = `${root}format`;
  const keyOf = (type, id) => `${root}${type}/${id}`;
  const rowOf = ({ type, id, record }) => [keyOf(type, id), JSON.stringify(record)];
  let unsavedFormat = [[formatKey, String(DATA_FORMAT)]];
  const ownKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(root));
  // Leftover deletion marks are harmless, and are cleared again on the next read.
  const clearMarks = (keys) => keys.length > 0 && storage.multiRemove(keys).catch(() => {});

  function entryFrom([key, json], format) {
    const [type, id] = key.slice(root.length).split('/');
    try {
      const record = upgradeRecord(type, JSON.parse(json), format);
      return record?.id === id ? { type, id, record } : null;
    } catch {
      return null;
    }
  }

  /** The readable records under these keys. The others are moved aside, and counted in `unreadable`. */
  async function read(keys, format = DATA_FORMAT) {
    const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
    const entries = [];
    const moves = [];
    for (const [key, json] of rows.filter((row) => row[1] !== null && row[1] !== DELETED)) {
      const entry = entryFrom([key, json], format);
      if (entry) entries.push(entry);
      else
        moves.push([
          [`${root}${SET_ASIDE}${key.slice(root.length)}/${Date.now()}`, json],
          [key, DELETED],
        ]);
    }
    // With no room to move them they stay where they are, and are reported again at the next launch.
    if (moves.length > 0) await storage.multiSet(moves.flat()).catch(() => {});
    await clearMarks(rows.filter(([, json]) => json === DELETED).map(([key]) => key));
    return { entries, unreadable: moves.length };
  }

  /** Stores `{ type, id, record }` entries in one step. A null record deletes. */
  async function write(entries) {
    const rows = entries.map(rowOf);
    if (rows.some(([, json]) => json.length > MAX_ROW_CHARACTERS)) {
      throw new UserError('That is too much text to save. Shorten it and try again.', { code: 'NOT_SAVED' });
    }
    await storage.multiSet([...rows, ...unsavedFormat]).catch((cause) => Promise.reject(notSaved(cause)));
    unsavedFormat = [];
    await clearMarks(rows.filter(([, json]) => json === DELETED).map(([key]) => key));
  }

  async function listKeys() {
    const keys = await ownKeys();
    const under = (folder) => keys.filter((key) => key.startsWith(folder, root.length));
    return { of: (type) => under(`${type}/`), setAside: under(SET_ASIDE) };
  }

  /** Brings data in an older format up to today's, and refuses data from a newer one. */
  async function upgrade() {
    const [[, stored]] = await storage.multiGet([formatKey]);
    const format = Number(stored ?? DATA_FORMAT);
    if (format > DATA_FORMAT) {
      throw new UserError('A newer version of Flipwren saved your data. Update the app to open it.');
    }
    if (format < DATA_FORMAT) {
      const keys = await listKeys();
      await write((await read(RECORD_TYPES.flatMap(keys.of), format)).entries);
    }
  }

  async function erase() {
    const keys = await ownKeys();
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return { keyOf, listKeys, read, write, upgrade, erase };
}
