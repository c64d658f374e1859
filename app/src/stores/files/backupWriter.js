// Writes every record and photo of an account into one archive.
import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';
import {
  ARCHIVE_FORMAT,
  MANIFEST,
  partPath,
  partsOf,
  photoPath,
  photosNeededBy,
} from '../../utils/backupFormat';
import { DATA_FORMAT, RECORD_TYPES } from '../../utils/recordFormat';
import { makeFile } from './outgoing';
import { createZipWriter } from './zipWriter';

// For the progress bar: a photo takes about as long as this many records.
const RECORDS_PER_PHOTO = 50;

export function createBackupWriter({ id: accountId, records, photos, services }) {
  /** Null for a photo whose file is gone, which must not cost the user the rest of their backup. */
  const bytesOf = (name) =>
    photos
      .read(name)
      .catch(async (error) => ((await photos.names()).includes(name) ? Promise.reject(error) : null));

  async function fill(zip, pace, lists, createdAt) {
    const names = photosNeededBy(lists);
    const total = RECORD_TYPES.reduce(
      (sum, type) => sum + lists[type].length,
      names.length * RECORDS_PER_PHOTO,
    );
    let done = 0;
    const advance = (work) => pace.reach((done += work) / total);

    const parts = {};
    for (const type of RECORD_TYPES) {
      parts[type] = 0;
      for (const { json, count } of partsOf(lists[type])) {
        await zip.compress(partPath(type, ++parts[type]), strToU8(json));
        await advance(count);
      }
    }

    const onPhone = new Set(await photos.names());
    const missingPhotos = [];
    for (const name of names) {
      const bytes = onPhone.has(name) && (await bytesOf(name));
      if (bytes) await zip.store(photoPath(name), bytes);
      else missingPhotos.push(name);
      await advance(RECORDS_PER_PHOTO);
    }

    const manifest = {
      archiveFormat: ARCHIVE_FORMAT,
      dataFormat: DATA_FORMAT,
      createdAt,
      accountId,
      parts,
      missingPhotos,
    };
    await zip.compress(MANIFEST, strToU8(JSON.stringify(manifest, null, 2)));
    return {
      size: await zip.end(),
      items: lists.items.length,
      photos: names.length - missingPhotos.length,
      missingPhotos: missingPhotos.length,
    };
  }

  /** Gives the archive's figures, `share`, and `markKept`, which makes it count as the last backup. */
  return async function write(pace) {
    const createdAt = new Date().toISOString();
    const withDate = () => ({ ...records.settings(), lastBackupAt: createdAt });
    // Taken as a change, so that the lists hold every save asked for so far, and agree with each other.
    const lists = await records.change(() => ({
      ...Object.fromEntries(RECORD_TYPES.map((type) => [type, records.all(type)])),
      settings: [withDate()],
    }));
    const name = `flipwren-backup-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
    const made = await makeFile(services.files, { name, mimeType: 'application/zip' }, (append) =>
      fill(createZipWriter(append), pace, lists, createdAt),
    );

    // The date is no choice of the seller's, so it doesn't make these settings newer than another phone's.
    const markKept = () =>
      records.change((draft) => draft.put('settings', withDate(), records.settings().updatedAt));
    return { ...made, markKept };
  };
}
