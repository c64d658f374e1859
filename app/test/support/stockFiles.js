// A phone whose share sheet and file picker are in memory, and the file flows as one call each.
import { randomUUID } from 'node:crypto';
import { newItem } from '../../src/utils/items';
import { RECORD_TYPES } from '../../src/utils/recordFormat';
import { memoryServices } from './memoryServices';
import { settle, startPhone } from './phone';

function memoryFiles() {
  const files = {
    shared: [],
    discarded: [],
    failsWrite: () => false,
    async create(name) {
      const pieces = [];
      return {
        async write(bytes) {
          if (files.failsWrite()) throw new Error('No space left on device');
          pieces.push(Buffer.from(bytes));
        },
        share: async () => void files.shared.push({ name, pieces, bytes: Buffer.concat(pieces) }),
        discard: async () => void files.discarded.push(name),
      };
    },
  };
  return files;
}

export const startFilesPhone = (email) =>
  startPhone({ email, services: memoryServices({ files: memoryFiles() }) });

/** What the picker gives for these bytes or this text. It notes its longest read, and being closed. */
export function pickedFile(content) {
  const bytes = Buffer.from(content);
  const file = {
    name: 'picked',
    size: bytes.length,
    longestRead: 0,
    closed: false,
    async read(offset, length) {
      file.longestRead = Math.max(file.longestRead, length);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    close: async () => void (file.closed = true),
  };
  return file;
}

async function shared(phone, making) {
  const file = await making;
  await file.share();
  await file.markKept?.();
  return phone.services.files.shared.at(-1);
}

export const exportCsv = (phone, request) => shared(phone, phone.account.stockFiles.makeCsv(request));
export const backUp = (phone) => shared(phone, phone.account.stockFiles.makeBackup());

export async function previewCsv({ account: { stockFiles } }, content, answers) {
  return stockFiles.previewImport({ text: await stockFiles.readCsv({ file: pickedFile(content) }), answers });
}

export async function importCsv(phone, content, answers) {
  const preview = await previewCsv(phone, content, answers);
  await phone.account.stockFiles.saveImport({ items: preview.fresh });
  return preview;
}

export const openBackup = (phone, bytes) => phone.account.stockFiles.openBackup({ file: pickedFile(bytes) });

export async function restore(phone, bytes, request) {
  const backup = await openBackup(phone, bytes);
  await phone.account.stockFiles.restore({ backup, ...request });
  await settle();
  return backup.outlook;
}

export const anItem = (fields) =>
  newItem({ id: randomUUID(), createdAt: '2024-03-14T12:00:00.000Z', ...fields });

export const put = (phone, type, list, updatedAt) =>
  phone.account.records.change((draft) => list.map((record) => draft.put(type, record, updatedAt)));

export const stockOf = (phone) => phone.account.records.all('items');

/** Every record by its id, and every photo's bytes by its name. */
export const contentsOf = ({ account: { records, photos } }) => ({
  ...Object.fromEntries(
    RECORD_TYPES.map((type) => [
      type,
      Object.fromEntries(records.all(type).map((record) => [record.id, record])),
    ]),
  ),
  photos: Object.fromEntries(
    [...photos.files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('hex')]),
  ),
});
