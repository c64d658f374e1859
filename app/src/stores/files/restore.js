// Merges a checked backup into the account. Photos are only ever added, and they go first; then every record
// goes in one write. So a restore that stops at any point leaves the records as they were.
import { photosNeededBy } from '../../utils/backupFormat';
import {
  forOtherAccount,
  isTaken,
  MERGED_BY_ID,
  settingsOffer,
  tallyAgainst,
  withBackupSettings,
  withEbayRewound,
  withPhotosRenamed,
} from '../../utils/backupMerge';
import { readBackup } from './backupReader';

const byType = (valueOf) => Object.fromEntries(MERGED_BY_ID.map((type) => [type, valueOf(type)]));
const sameBytes = (a, b) => a.length === b.length && a.every((byte, index) => byte === b[index]);

export function createRestore({ id: accountId, records, photos, services, ebay }) {
  const phoneRecords = () => MERGED_BY_ID.flatMap((type) => records.all(type));
  const takenFrom = (lists) =>
    byType((type) => lists[type].filter((record) => isTaken(record, records.get(type, record.id))));

  /** The backup's photos to `add`, which includes any that a kept record has lost, and those to `compare`. */
  async function photoPlan(backup, taken) {
    const onPhone = new Set(await photos.names());
    const forTaken = new Set(photosNeededBy(taken));
    const forKept = new Set(photosNeededBy(byType(records.all)));
    return {
      add: backup.photoNames.filter(
        (name) => !onPhone.has(name) && (forTaken.has(name) || forKept.has(name)),
      ),
      compare: backup.photoNames.filter((name) => onPhone.has(name) && forTaken.has(name)),
    };
  }

  /** Checks a picked file. Gives the backup, with the `outlook` of restoring it and `close` for afterwards. */
  async function open(pace, { file }) {
    try {
      const backup = await readBackup(file, pace);
      const taken = takenFrom(backup.records);
      const { add } = await photoPlan(backup, taken);
      const outlook = {
        ...byType((type) => tallyAgainst(backup.records[type], (id) => records.get(type, id))),
        photos: add.length,
        bringsStock: [add, ...Object.values(taken)].some((list) => list.length > 0),
        settings: settingsOffer(backup, records.settings(), phoneRecords()),
        isOtherAccount: backup.accountId !== accountId,
      };
      return { ...backup, outlook, close: file.close };
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Gives the new name of each photo whose own is in use for a different picture. */
  async function addPhotos(backup, { add, compare }, pace, written) {
    const newNames = new Map();
    for (const [index, name] of [...add, ...compare].entries()) {
      await pace.reach(index / (add.length + compare.length));
      const bytes = await backup.readPhoto(name);
      if (index >= add.length) {
        if (sameBytes(bytes, await photos.read(name))) continue;
        newNames.set(name, `${services.newId()}.jpg`);
      }
      const freeName = newNames.get(name) ?? name;
      await photos.write(freeName, bytes);
      written.push(freeName);
    }
    return newNames;
  }

  function mergeSettings(draft, backup, takeSettings) {
    const [saved] = backup.records.settings;
    const chosen = takeSettings ? withBackupSettings(records.settings(), saved) : records.settings();
    const settings = backup.outlook.isOtherAccount ? chosen : withEbayRewound(chosen, saved);
    // On an empty phone, this backup holds everything that there now is.
    const lastBackupAt = phoneRecords().length === 0 ? backup.createdAt : settings.lastBackupAt;
    draft.put('settings', { ...settings, lastBackupAt }, settings.updatedAt);
  }

  async function restore(pace, { backup, takeSettings = backup.outlook.settings.advised }) {
    const written = [];
    try {
      const planned = takenFrom(backup.records);
      const newNames = await addPhotos(backup, await photoPlan(backup, planned), pace, written);
      await pace.reach(1);
      await records.change((draft) => {
        mergeSettings(draft, backup, takeSettings);
        // A check pruned since the backup may have been bought since, and must not be added a second time.
        const bought = new Map(
          records.all('items').map(({ id, checkId }) => [checkId, { itemId: id, inScan: false }]),
        );
        // Asked again, since a sale may have come in from eBay while the photos were being copied.
        for (const [type, taken] of Object.entries(takenFrom(planned))) {
          for (const record of taken) {
            const safe = backup.outlook.isOtherAccount ? forOtherAccount(type, record) : record;
            draft.put(
              type,
              { ...withPhotosRenamed(safe, newNames), ...bought.get(record.id) },
              record.updatedAt,
            );
          }
        }
      });
    } finally {
      await records.dropUnusedPhotos(written);
    }
    // Offline, the next connection does this.
    ebay.syncSales().catch(() => {});
  }

  return { open, restore };
}
