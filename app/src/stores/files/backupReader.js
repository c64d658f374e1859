// Opens a picked file as a backup and checks all of it. It touches nothing on the phone.
import { MARKET_IDS } from '@flipwren/common/markets';
import { strFromU8 } from 'fflate';
import {
  ARCHIVE_FORMAT,
  LONGEST_NAME,
  MANIFEST,
  MOST_PART_BYTES,
  MOST_RECORD_BYTES,
  partPath,
  photoPath,
  photosNeededBy,
  ROOT,
} from '../../utils/backupFormat';
import { UserError } from '../../utils/errors';
import { DATA_FORMAT, RECORD_TYPES, upgradeRecord } from '../../utils/recordFormat';
import { firstNameIn, openZip } from './zipReader';

const REFUSALS = {
  FOREIGN: 'This isn’t a Flipwren backup. Choose a file whose name begins with flipwren-backup.',
  DAMAGED: 'This backup is damaged or incomplete. Download it again, or choose another.',
  NEWER: 'A newer version of Flipwren made this backup. Update the app to restore it.',
};

const refusal = (code, cause) => new UserError(`${REFUSALS[code]} Nothing was changed.`, { code, cause });
const isCount = (value, least) => Number.isSafeInteger(value) && value >= least;

function must(isSound) {
  if (!isSound) throw refusal('DAMAGED');
}

async function readManifest(zip) {
  const manifest = JSON.parse(strFromU8(await zip.read(MANIFEST)));
  const { archiveFormat, dataFormat, createdAt, parts, missingPhotos } = manifest;
  if (archiveFormat > ARCHIVE_FORMAT || dataFormat > DATA_FORMAT) throw refusal('NEWER');
  must(
    isCount(archiveFormat, 1) && isCount(dataFormat, 1) && new Date(createdAt).toISOString() === createdAt,
  );
  must(RECORD_TYPES.every((type) => isCount(parts[type], 0)) && Array.isArray(missingPhotos));
  return manifest;
}

async function readRecords(read, { parts, dataFormat }) {
  const lists = {};
  let size = 0;
  for (const type of RECORD_TYPES) {
    const byId = new Map();
    for (let number = 1; number <= parts[type]; number += 1) {
      const bytes = await read(partPath(type, number));
      size += bytes.length;
      must(bytes.length <= MOST_PART_BYTES && size <= MOST_RECORD_BYTES);
      for (const stored of JSON.parse(strFromU8(bytes))) {
        const record = upgradeRecord(type, stored, dataFormat);
        must(record && record.id.length <= LONGEST_NAME && !byId.has(record.id));
        byId.set(record.id, record);
      }
    }
    lists[type] = [...byId.values()];
  }
  must(
    lists.settings.length === 1 &&
      Object.keys(lists.settings[0].ownFees).every((id) => MARKET_IDS.includes(id)),
  );
  return lists;
}

async function check(zip, fileSize, pace) {
  let checked = 0;
  async function read(path) {
    await pace.reach(Math.min(1, checked / fileSize));
    must(zip.entries.has(path));
    checked += zip.entries.get(path).packedSize;
    return zip.read(path);
  }

  const manifest = await readManifest(zip);
  const records = await readRecords(read, manifest);
  // Photo names come from the checked records alone, never from the archive's own paths.
  const missing = new Set(manifest.missingPhotos);
  const photoNames = photosNeededBy(records).filter((name) => !missing.has(name));
  let size = 0;
  for (const name of photoNames) {
    size += (await read(photoPath(name))).length;
    // Photos hardly compress, so any that unpack to far more than the archive would only fill the phone.
    must(name.length <= LONGEST_NAME && size <= 2 * fileSize);
  }
  const { createdAt, accountId } = manifest;
  return { createdAt, accountId, records, photoNames, readPhoto: (name) => zip.read(photoPath(name)) };
}

/** `{ createdAt, accountId, records, photoNames, readPhoto }`, with a list of records for each type. */
export async function readBackup(file, pace) {
  let isOurs = (await firstNameIn(file, ROOT.length)) === ROOT;
  try {
    const zip = await openZip(file);
    isOurs ||= zip.entries.has(MANIFEST);
    if (!isOurs) throw refusal('FOREIGN');
    return await check(zip, file.size, pace);
  } catch (error) {
    throw error instanceof UserError ? error : refusal(isOurs ? 'DAMAGED' : 'FOREIGN', error);
  }
}
