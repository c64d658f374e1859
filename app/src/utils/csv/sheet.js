// Opens CSV text as a sheet: its header, its filled rows and a sample of each column.
import { refuse, SAVE_AS_UTF8 } from './cells.js';
import { addSamples } from './columns.js';
import { findHeader } from './header.js';
import { isFilled } from './rowShape.js';
import { rowBatches } from './table.js';

export const MAX_CSV_BYTES = 20 * 1024 * 1024;
export const MAX_ROWS = 50_000;
export const TOO_LARGE = 'This file is over 20 MB. Split it into smaller files and import each.';
export const TOO_MANY =
  'This file has over 50,000 rows or items. Split it into smaller files and import each.';
const MAX_COLUMNS = 1000;

function refuseUnlessCsv(text) {
  if (text.length > MAX_CSV_BYTES) refuse(TOO_LARGE);
  const start = text.slice(0, 400);
  if (start.startsWith('PK\x03\x04')) {
    refuse(`This is an Excel or Numbers workbook or a zip archive, not a CSV file. ${SAVE_AS_UTF8}`);
  }
  if (start.startsWith('\ufffd') || start.slice(0, 4).includes('\0') || start.startsWith('%PDF')) {
    refuse(`This file isn’t CSV text in the UTF-8 encoding. ${SAVE_AS_UTF8}`);
  }
  if (!/\S/.test(text)) refuse('This file is empty. Export the sheet again and import that.');
}

/** Steps that return `{ header, rows, samples, usualWidth }`. They throw when no row could be read. */
export function* sheetSteps(fileText) {
  refuseUnlessCsv(fileText);
  let text = fileText.replaceAll('\ufeff', '').replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const header = findHeader(text);
  if (!header)
    refuse('No header row was found. Above the items, name the columns, such as Title, Cost and Price.');
  // A quote opens a value only straight after the separator.
  if (header.spaced) text = text.replace(new RegExp(`([${header.delimiter}]) (?="(?!"))`, 'g'), '$1');

  const rows = [];
  const samples = header.names.slice(0, MAX_COLUMNS).map(() => []);
  if (header.names.slice(MAX_COLUMNS).some(isFilled))
    refuse('This file has over 1,000 columns. Remove some.');
  const widths = new Map();
  for (const batch of rowBatches(text, header.delimiter)) {
    for (const row of batch.rows) {
      if (row.number <= header.number || !row.cells.some(isFilled)) continue;
      if (rows.push(row) > MAX_ROWS) refuse(TOO_MANY);
      addSamples(samples, row.cells);
      widths.set(row.cells.length, (widths.get(row.cells.length) ?? 0) + 1);
    }
    yield batch.share;
  }
  if (rows.length === 0) refuse('This file has column names, but no rows below them.');
  const [[usualWidth]] = [...widths].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  return { header, rows, samples, usualWidth };
}
