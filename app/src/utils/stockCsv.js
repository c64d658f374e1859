// Reads a seller's spreadsheet of stock. docs/data-formats.md gives the rules.
import { cellReader, refuse } from './csv/cells.js';
import { assignColumns } from './csv/columns.js';
import { createHabits } from './csv/habits.js';
import { QUESTIONS } from './csv/questions.js';
import { itemsOfRow } from './csv/rowItems.js';
import { isFilled, shapeChecker } from './csv/rowShape.js';
import { MAX_ROWS, sheetSteps, TOO_MANY } from './csv/sheet.js';
import { cleanText, shortened } from './csv/words.js';
import { UserError } from './errors.js';
import { resultOf, stretch } from './steps.js';
import { oneLine } from './wording.js';

const LONGEST_LABEL = 60;

const refusal = (message, columns = []) => ({
  items: [],
  problems: [{ row: null, label: '', message, waiting: false }],
  questions: [],
  notes: [],
  columns,
});

function messageOf(error) {
  if (error instanceof UserError) return error.message;
  throw error;
}

/** Counts a row towards each of `raised`, keeping the first row's cell as the example. */
function tally(totals, raised, row) {
  for (const [id, example] of raised) {
    if (!totals.has(id)) totals.set(id, { id, example, row, count: 0 });
    totals.get(id).count += 1;
  }
}

/** The row's `items`, or the `message` that says why it has none; and what it `asked`. */
function readRow(cells, context) {
  const reader = cellReader(cells, context);
  const { asked, notes } = reader;
  try {
    const items = itemsOfRow(reader);
    const withAnswer = (answer) => [...asked].find(([id, cell]) => reader.ask(id, cell) === answer);
    const [id, cell] = withAnswer('skip') ?? withAnswer(undefined) ?? [];
    return id
      ? { asked, message: QUESTIONS[id].cause(cell), waiting: !withAnswer('skip') }
      : { asked, notes, items };
  } catch (error) {
    // An answered question stays on show even if its answer led here, so that it can be changed.
    return { asked: [...asked].filter(([id]) => context.answers[id]), message: messageOf(error) };
  }
}

function* itemSteps({ header, rows, samples, usualWidth }, answers) {
  const { columns, problem } = assignColumns(
    header.names.slice(0, samples.length),
    samples,
    answers.columns ?? {},
  );
  if (problem) return refusal(problem, columns);
  const columnOf = new Map(columns.map((column) => [column.field, column]));
  const titleIndex = columnOf.get('title').index;
  const habits = createHabits(columns, header.delimiter);

  const shapeProblem = shapeChecker(header, usualWidth, titleIndex);
  const misshapen = [];
  for (const row of rows) {
    const message = shapeProblem(row);
    if (!message) habits.learnFrom(row.cells);
    yield (0.2 * misshapen.push(message && { asked: [], message })) / rows.length;
  }

  const [items, problems, questions, notes] = [[], [], new Map(), new Map()];
  for (const [index, { number, cells }] of rows.entries()) {
    const read = misshapen[index] ?? readRow(cells, { columnOf, habits, answers });
    tally(questions, read.asked, number);
    if (read.items) {
      tally(notes, read.notes, number);
      if (items.push(...read.items) > MAX_ROWS) refuse(TOO_MANY);
    } else {
      const label = oneLine(
        cleanText(shortened(cells[titleIndex]?.trim() || cells.find(isFilled), LONGEST_LABEL)),
      );
      problems.push({ row: number, label, message: read.message, waiting: read.waiting ?? false });
    }
    yield 0.2 + (0.8 * index) / rows.length;
  }
  return { items, problems, questions: [...questions.values()], notes: [...notes.values()], columns };
}

/** `readStockCsv` as steps. */
export function* stockCsvSteps(text, answers = {}) {
  try {
    const sheet = yield* stretch(sheetSteps(text), 0, 0.2);
    return yield* stretch(itemSteps(sheet, answers), 0.2, 1);
  } catch (error) {
    return refusal(messageOf(error));
  }
}

/**
 * `items` have the Item's field names, with money in cents. Every other filled row is among the `problems`, as
 * `{ row, label, message, waiting }`; a null `row` stands for the whole file. A `waiting` row needs an answer to
 * one of the `questions`. `answers` maps their ids to options, and under `columns`, column indexes to fields.
 */
export const readStockCsv = (text, answers) => resultOf(stockCsvSteps(text, answers));
