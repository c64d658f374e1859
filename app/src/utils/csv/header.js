// Finds the header row and the separator: the pair under which the most column names are ones we know.
import { oneLine } from '../wording.js';
import { OTHER_CURRENCY } from './amounts.js';
import { FIELDS, LOOSE_HEADERS, marketField } from './fields.js';
import { rowBatches } from './table.js';
import { cleanText, keyOf, marketOf } from './words.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 40;
const TEXT_SEARCHED = 32_000;
const LONGEST_NAME = 80;
const TITLE_SCORE = 1000;
const FIGURE = /^\W*\d/;
const ASIDE = /\(.*\)|\[.*\]/;
// Leaving a quantity out would lose items, so any name with the word counts: "Qty on hand", "Quantity left".
const SOME_QUANTITY = /^(?!.*sold).*(?:qty|quantity)/i;
const OTHER_UNIT = /%|cents/i;
const NEEDS_GROUP = /^(?:date|price|cost|amount|platform|marketplace)$/i;

const MEANINGS = new Map([
  ...Object.entries(FIELDS).flatMap(([field, { headers }]) =>
    headers.map((header, rank) => [keyOf(header), { fields: [field], rank }]),
  ),
  ...LOOSE_HEADERS.flatMap(([headers, fields], group) =>
    headers.split(', ').map((header, place) => [keyOf(header), { fields, rank: 100 * (group + 1) + place }]),
  ),
]);

/** The `fields` that a column of this name may hold, and the name's `rank` among rivals. */
export function meaningOf(name) {
  if (name === '' || name.length > LONGEST_NAME) return undefined;
  if (marketOf(name)) return { fields: [marketField(marketOf(name))], rank: 0 };
  const spelled = name.replace('#', ' number').replace('%', ' percent').replace(OTHER_CURRENCY, '');
  const plain = OTHER_UNIT.test(name) ? spelled : spelled.replace(ASIDE, '').replace(/usd\W*$/i, '');
  const meaning = MEANINGS.get(keyOf(spelled)) ?? MEANINGS.get(keyOf(plain));
  return meaning ?? (SOME_QUANTITY.test(name) ? { fields: ['quantity'], rank: 1 } : undefined);
}

// A row of data can hold header words too ("eBay", "Sold"), so a title column outweighs all others.
function scoreOf({ cells }) {
  const fields = cells.map((cell) => meaningOf(cleanText(cell))?.fields).filter(Boolean);
  const hasTitle = fields.some(([field]) => field === 'title' || field === 'description');
  return (hasTitle ? TITLE_SCORE : 0) + (hasTitle || fields.length > 1 ? fields.length : 0);
}

// "eBay", "Sold" and "Box" are values as well as column names, and "Cost" or "Sold date" never is.
const namesFigures = (cell) => {
  const { fields = [] } = meaningOf(cleanText(cell)) ?? {};
  return fields.length === 1 && ['amount', 'date'].includes(FIELDS[fields[0]].kind);
};

/** Whether a row holds no figure, and names a title column and a column of figures. */
export const isPlainlyHeader = (row) =>
  !row.cells.some((cell) => FIGURE.test(cell)) && row.cells.some(namesFigures) && scoreOf(row) > TITLE_SCORE;

/** "Date" and "Price" under the group names "Purchase" and "Sale" become "Purchase Date", "Sale Price". */
function namesOf(row, above) {
  const names = row.cells.map((cell) => oneLine(cleanText(cell)));
  const groups = above?.cells.map(cleanText) ?? [];
  if (!groups.slice(1).some(Boolean)) return names;
  let group = '';
  return names.map((name, index) => {
    group = groups[index] || group;
    const joined = `${group} ${name}`.trim();
    return NEEDS_GROUP.test(name) && meaningOf(joined) ? joined : name;
  });
}

/** `{ delimiter, number, names, spaced }`, or null. `spaced` is true when a space follows each separator. */
export function findHeader(text) {
  let best = { score: 0 };
  for (const delimiter of DELIMITERS) {
    const rows = [];
    for (const batch of rowBatches(text.slice(0, TEXT_SEARCHED), delimiter)) {
      if (rows.push(...batch.rows) >= ROWS_SEARCHED) break;
    }
    // The row after a header may be the real one, under group names. Any further down heads another table.
    const first = rows.findIndex(isPlainlyHeader);
    for (const row of rows.slice(0, first < 0 ? ROWS_SEARCHED : first + 2)) {
      const score = scoreOf(row);
      if (score > best.score) best = { score, delimiter, row, above: rows[row.number - 2] };
    }
  }
  const { delimiter, row, above } = best;
  if (!row) return null;
  const spaced = row.cells.length > 1 && row.cells.slice(1).every((cell) => cell.startsWith(' '));
  return { delimiter, number: row.number, names: namesOf(row, above), spaced };
}
