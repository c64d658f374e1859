// Splits CSV text into rows a window at a time, so that the caller can pause between windows.
import Papa from 'papaparse';

const SMALL_WINDOW = 512;
const LARGE_WINDOW = 128 * 1024;

/** The whole rows that begin at `from`, where the next one starts, and whether that one is broken. */
function readWindow(text, from, size, delimiter) {
  const window = text.slice(from, from + size);
  const isLast = from + size >= text.length;
  const found = { rows: [], next: from, broken: false };
  Papa.parse(window, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const mayGoOn = !isLast && meta.cursor >= window.length;
      if (mayGoOn || errors.length > 0) {
        // The window's edge can itself cause two errors: a quote that seems stray, and one that seems missing.
        found.broken = !mayGoOn || errors.length > 2 || (size === LARGE_WINDOW && found.next === from);
        parser.abort();
      } else if (from + meta.cursor > found.next) {
        found.rows.push(data);
        found.next = from + meta.cursor;
      }
    },
  });
  return found;
}

/**
 * Yields `{ rows, share }`, each row as `{ number, cells, broken }` and numbered as a spreadsheet would.
 * A stray quote spoils only its own line, where a parser left to itself would swallow the lines below.
 */
export function* rowBatches(text, delimiter) {
  let number = 0;
  let size = SMALL_WINDOW;
  for (let from = 0; from < text.length;) {
    const found = readWindow(text, from, size, delimiter);
    const rows = found.rows.map((cells) => ({ number: ++number, cells, broken: false }));
    from = found.next;
    if (found.broken) {
      const lineEnd = text.indexOf('\n', from) + 1 || text.length;
      rows.push({ number: ++number, cells: text.slice(from, lineEnd).split(delimiter, 100), broken: true });
      from = lineEnd;
    }
    size = found.broken ? SMALL_WINDOW : Math.min(size * 2, LARGE_WINDOW);
    yield { rows, share: from / text.length };
  }
}
