// The records in memory. Tables change in place, so saving one record costs the same at any size of stock.
import { photoNamesOf, RECORD_TYPES } from '../utils/recordFormat';

export function createRecordTables() {
  const tables = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  const lists = {};
  const photoUses = new Map();

  function countPhotos(type, record, step) {
    const names = record ? photoNamesOf(type, record) : [];
    for (const name of names) photoUses.set(name, (photoUses.get(name) ?? 0) + step);
    return names;
  }

  /** Takes in `{ type, id, record }` entries, and gives the photos that the replaced records held. */
  function apply(entries) {
    return entries.flatMap(({ type, id, record }) => {
      const released = countPhotos(type, tables[type].get(id), -1);
      countPhotos(type, record, 1);
      if (record) tables[type].set(id, record);
      else tables[type].delete(id);
      lists[type] = null;
      return released;
    });
  }

  return {
    apply,
    get: (type, id) => tables[type].get(id),
    /** The same array until that table changes. */
    all: (type) => (lists[type] ??= [...tables[type].values()]),
    usesPhoto: (name) => photoUses.get(name) > 0,
  };
}
