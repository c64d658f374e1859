// Spots rows that aren't items at all, or whose cells have slid out of their columns.
import { OUR_ID } from './fields.js';
import { isPlainlyHeader } from './header.js';
import { keyOf } from './words.js';

const PERIOD =
  '(?:grand|sub|running|monthly|yearly|ytd|q[1-4]|\\d{4}|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const SUMMED = `(?:${PERIOD}|costs?|cogs|paid|spent|sales|sold|profit|items|value|inventory|for .*|\\(.*\\))`;
const TOTALS = new RegExp(`^(?:${PERIOD}[ -]?){0,2}(?:totals?|sum|average)(?: ${SUMMED}){0,2} ?:?$`, 'i');
const SPLIT_VALUE = /\d,\d{3}\b|, \S/;

export const isFilled = (cell) => cell.trim() !== '';

// The word stands in the title's column, or in any other when the title is empty or is a count.
function isTotals(cells, titleIndex) {
  const title = cells[titleIndex]?.trim() ?? '';
  const labels = /^[\d,.]*(?: items)?$/i.test(title) ? cells : [title];
  return labels.some((cell) => TOTALS.test(cell.trim())) && !cells.some((cell) => OUR_ID.test(cell));
}

const hasSlid = (cells, { names, delimiter, spaced }, usualWidth) =>
  cells.slice(names.length).some(isFilled) ||
  (cells.length > Math.max(names.length, usualWidth) && !spaced && SPLIT_VALUE.test(cells.join(delimiter)));

const asLine = (cells) => cells.map(keyOf).join(' ').trimEnd();

/**
 * Makes a function that is given each row in turn, and says why it can't be read as an item, or gives null.
 * `usualWidth` is how many cells most of the file's rows have, and `titleIndex` is the title's column.
 */
export function shapeChecker(header, usualWidth, titleIndex) {
  const mark = header.delimiter === '\t' ? 'a tab' : `“${header.delimiter}”`;
  let inOtherTable = false;

  return (row) => {
    const { cells, broken } = row;
    if (broken) return 'A quotation mark is out of place or never closed, or the row is far too long.';
    if (isPlainlyHeader(row)) {
      inOtherTable = asLine(cells) !== asLine(header.names);
      if (!inOtherTable) return 'It repeats the column names.';
    }
    if (inOtherTable)
      return 'It is in a second table, with other columns. Import that table as its own file.';
    if (isTotals(cells, titleIndex)) return 'It is a row of totals, not an item.';
    if (!hasSlid(cells, header, usualWidth)) return null;
    return `It has more cells than there are columns. Put quotation marks around a value with ${mark} in it.`;
  };
}
