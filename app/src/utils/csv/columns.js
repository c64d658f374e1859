// Decides which field each column holds, from its name, its cells and the user's own choices.
import { oneLine } from '../wording.js';
import { amountReadings, OTHER_CURRENCY } from './amounts.js';
import { dateReadings } from './dates.js';
import { FIELDS } from './fields.js';
import { meaningOf } from './header.js';
import { cleanText, marketsOf, quoted, saysNothing, shortened, statusOf, tickOf } from './words.js';

const CELLS_SAMPLED = 25;
const LONGEST_SAMPLE = 80;

/** Adds a row's cells to `samples`, which keeps the first few filled ones of each column. */
export function addSamples(samples, cells) {
  cells.forEach((cell, index) => {
    if (!cell || !(samples[index]?.length < CELLS_SAMPLED)) return;
    const text = oneLine(cleanText(shortened(cell, LONGEST_SAMPLE)));
    if (!saysNothing(text)) samples[index].push(text);
  });
}

const isReadable = (readings) => Object.values(readings).some((reading) => reading !== null);

function kindOf(cell) {
  if (tickOf(cell) || statusOf(cell)) return 'tick';
  if (isReadable(dateReadings(cell))) return 'date';
  if (isReadable(amountReadings(cell))) return 'amount';
  return marketsOf(cell).known.length > 0 ? 'market' : 'text';
}

function fieldsThatFit(fields, cells) {
  if (fields.length === 1) return fields;
  if (cells.length === 0) return [];
  // "0" and "No" also fill the gaps in a column of prices or dates, so they count only when nothing else does.
  const telling = cells.filter((cell) => tickOf(cell) !== 'no');
  const kinds = (telling.length > 0 ? telling : cells).map(kindOf);
  const votes = fields.map((field) => kinds.filter((kind) => kind === FIELDS[field]?.kind).length);
  const most = Math.max(...votes);
  return most === 0 ? fields.slice(0, 1) : fields.filter((_, index) => votes[index] === most);
}

function problemWith(columns, twins) {
  const foreign = columns.find(
    ({ field, name }) => FIELDS[field]?.kind === 'amount' && OTHER_CURRENCY.test(name),
  );
  if (foreign) return `The column ${quoted(foreign.name)} isn’t in US dollars. Convert it, or leave it out.`;
  if (twins)
    return `Two columns are called ${quoted(twins.name)}. Choose what each one holds, or rename one.`;
  if (columns.some(({ field }) => field === 'title')) return null;
  return 'No column holds the titles. Choose the one that does, or name it Title.';
}

/**
 * `columns` as `{ index, name, field, example }`, with a null field for one that is left out, and the `problem`
 * that stops any row being read, if there is one. `chosen` maps a column's index to the field the user gave it.
 */
export function assignColumns(names, samples, chosen) {
  const columns = names
    .map((name, index) => ({ index, name, field: chosen[index] ?? null, example: samples[index][0] ?? '' }))
    .filter(({ name, example }) => name || example);
  const holderOf = (field) => columns.find((column) => column.field === field);
  const open = columns
    .filter(({ index }) => !(index in chosen))
    .map((column) => ({ column, ...meaningOf(column.name) }))
    .filter(({ fields }) => fields)
    .sort(
      (a, b) => !a.column.example - !b.column.example || a.rank - b.rank || a.column.index - b.column.index,
    );

  let twins = null;
  for (const { column, fields } of open) {
    const fitting = fieldsThatFit(fields, samples[column.index]).filter(Boolean);
    column.field = fitting.find((field) => !holderOf(field)) ?? null;
    const rival = column.field || !column.example ? null : holderOf(fitting[0]);
    if (rival?.name.toLowerCase() === column.name.toLowerCase() && !(rival.index in chosen)) twins = column;
  }

  const description = holderOf('description');
  if (!holderOf('title') && description && !(description.index in chosen)) description.field = 'title';
  return { columns, problem: problemWith(columns, twins) };
}
