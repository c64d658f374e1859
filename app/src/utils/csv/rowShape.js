// Spots rows that aren't items at all, or whose cells have slid out of their columns.
import { OUR_ID } from './fields.js';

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

/**
 * Why a row can't be read as an item, or null. `usualWidth` is how many cells most of the file's rows have, and
 * `titleIndex` is the title's column.
 */
export function shapeProblem({ cells, broken }, { names, delimiter, spaced }, usualWidth, titleIndex) {
  if (broken) return 'A quotation mark is out of place or never closed, or the row is far too long.';
  if (isTotals(cells, titleIndex)) return 'It is a row of totals, not an item.';
  if (names.every((name, index) => name === (cells[index] ?? '').trim()))
    return 'It repeats the column names.';

  const hasSlid =
    cells.slice(names.length).some(isFilled) ||
    (cells.length > Math.max(names.length, usualWidth) && !spaced && SPLIT_VALUE.test(cells.join(delimiter)));
  if (!hasSlid) return null;
  const mark = delimiter === '\t' ? 'a tab' : `“${delimiter}”`;
  return `It has more cells than there are columns. Put quotation marks around a value with ${mark} in it.`;
}
