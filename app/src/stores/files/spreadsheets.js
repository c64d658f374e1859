// Stock out to a CSV file, and in from one.
import { formatISO } from 'date-fns/formatISO';
import { strToU8 } from 'fflate';
import { duplicateSteps } from '../../utils/csv/duplicates';
import { CSV_HEAD, csvLines, itemsToExport } from '../../utils/csv/export';
import { importedItem } from '../../utils/csv/imported';
import { MAX_CSV_BYTES, TOO_LARGE } from '../../utils/csv/sheet';
import { UserError } from '../../utils/errors';
import { stretch } from '../../utils/steps';
import { stockCsvSteps } from '../../utils/stockCsv';
import { makeFile } from './outgoing';

const BYTES_PER_READ = 128 * 1024;
const ITEMS_PER_WRITE = 250;

export function createSpreadsheets({ records, services }) {
  async function write(pace, { year }) {
    const items = itemsToExport(records.all('items'), year);
    const subject = year ? `sales-${year}` : `stock-${formatISO(new Date(), { representation: 'date' })}`;
    return makeFile(
      services.files,
      { name: `flipwren-${subject}.csv`, mimeType: 'text/csv' },
      async (append) => {
        await append(strToU8(CSV_HEAD));
        for (let at = 0; at < items.length; at += ITEMS_PER_WRITE) {
          await pace.reach(at / items.length);
          await append(strToU8(csvLines(items.slice(at, at + ITEMS_PER_WRITE))));
        }
      },
    );
  }

  /** Gives a picked file's text, and closes the file. Reading the text names what didn't decode. */
  async function read(pace, { file }) {
    try {
      if (file.size > MAX_CSV_BYTES) throw new UserError(TOO_LARGE);
      const decoder = new TextDecoder();
      const pieces = [];
      for (let at = 0; at < file.size; at += BYTES_PER_READ) {
        await pace.reach(at / file.size);
        pieces.push(
          decoder.decode(await file.read(at, Math.min(BYTES_PER_READ, file.size - at)), { stream: true }),
        );
      }
      return [...pieces, decoder.decode()].join('');
    } finally {
      await file.close();
    }
  }

  /** What `readStockCsv` gives, with its items split into `fresh` and `known`. Nothing is saved. */
  async function preview(pace, { text, answers }) {
    const reading = await pace.run(stretch(stockCsvSteps(text, answers), 0, 0.9));
    const split = await pace.run(stretch(duplicateSteps(reading.items, records.all('items')), 0.9, 1));
    return { ...reading, ...split };
  }

  function add(draft, fields) {
    const keepsId = Boolean(fields.id) && !draft.get('items', fields.id);
    const item = importedItem(fields, {
      keepsId,
      newId: services.newId,
      now: draft.now,
      settings: records.settings(),
    });
    draft.put('items', item, item.updatedAt);
  }

  /** Saves in batches. If it stops part of the way, a new preview of the same file offers just the rest. */
  async function save(pace, { items }) {
    for (let at = 0; at < items.length; at += ITEMS_PER_WRITE) {
      await pace.reach(at / items.length);
      await records.change((draft) =>
        items.slice(at, at + ITEMS_PER_WRITE).forEach((item) => add(draft, item)),
      );
    }
  }

  return { write, read, preview, save };
}
