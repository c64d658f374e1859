// How one file writes its dates and amounts, learned from the cells that can be read only one way.
import { amountReadings } from './amounts.js';
import { dateReadings } from './dates.js';
import { FIELDS } from './fields.js';
import { cleanText } from './words.js';

const LONGEST_VALUE = 60;

// A sheet repeats the same few prices and days, so each spelling is worked out once.
function remembered(readingsOf) {
  const known = new Map();
  return (text) => {
    if (!known.has(text)) known.set(text, readingsOf(text.length > LONGEST_VALUE ? '' : text));
    return known.get(text);
  };
}

const onlyOne = (set) => (set.size === 1 ? [...set][0] : null);

export function createHabits(columns, delimiter) {
  const [dates, amounts] = [remembered(dateReadings), remembered(amountReadings)];
  const columnsOf = (...kinds) => columns.filter(({ field }) => kinds.includes(FIELDS[field]?.kind));
  const [dateColumns, amountColumns] = [columnsOf('date', 'mark'), columnsOf('amount')];
  const [orders, marks, positiveFields] = [new Set(), new Set(), new Set()];

  function learnFrom(cells) {
    for (const { index } of dateColumns) {
      const { monthFirst, dayFirst } = dates(cleanText(cells[index] ?? ''));
      if (!monthFirst !== !dayFirst) orders.add(monthFirst ? 'monthFirst' : 'dayFirst');
    }
    for (const { index, field } of amountColumns) {
      const { point, comma } = amounts(cleanText(cells[index] ?? ''));
      if ((point === null) !== (comma === null)) marks.add(point === null ? 'comma' : 'point');
      if ((point ?? comma) > 0) positiveFields.add(field);
    }
  }

  // Spreadsheets that write decimal commas separate with semicolons, so among commas a "7,99" may be a slip.
  function decimalMark(text) {
    if (marks.size === 0) return delimiter !== ';' && text.includes(',') ? 'point' : null;
    return delimiter === ',' && marks.has('comma') ? null : onlyOne(marks);
  }

  return {
    dates,
    amounts,
    learnFrom,
    decimalMark,
    dateOrder: () => onlyOne(orders),
    isNeverPositive: (field) => !positiveFields.has(field),
  };
}
