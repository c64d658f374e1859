// Reads one row's cells as text, amounts, dates and marketplaces. A cell that can't be read refuses the row.
import { MAX_PRICE } from '@flipwren/common/limits';
import { UserError } from '../errors.js';
import { oneLine } from '../wording.js';
import { OTHER_CURRENCY } from './amounts.js';
import { FIELDS } from './fields.js';
import { answerTo } from './questions.js';
import { unguarded } from './textGuard.js';
import { cleanText, marketsOf, quoted, saysNothing, tickOf } from './words.js';

const LONGEST = { lines: 20_000, other: 1000 };
// Marketplaces' reports write what they took off a sale as negative amounts.
const DEDUCTIONS = ['soldFee', 'soldShipping', 'soldOtherCosts'];
const NO_MARKETPLACE = /^(?:elsewhere|other|in[ -]person|cash|local(?:ly)?|(?:garage|yard) sale)$/i;
export const SAVE_AS_UTF8 = 'Save the sheet as “CSV UTF-8” and import that.';

export function refuse(message) {
  throw new UserError(message);
}

/** `columnOf` maps each field to its column. `asked` and `notes` collect what reading the row brought up. */
export function cellReader(cells, { columnOf, habits, answers }) {
  const asked = new Map();
  const notes = new Map();
  const nameOf = (field) => columnOf.get(field)?.name || FIELDS[field].name;
  const refuseCell = (field, cell, why) => refuse(`${nameOf(field)} ${quoted(cell)} ${why}`);

  /** The user's answer, or undefined. The row is read to its end either way, to find its other questions. */
  function ask(question, cell) {
    if (!asked.has(question)) asked.set(question, cell);
    return answerTo(question, answers);
  }

  function text(field) {
    const raw = cells[columnOf.get(field)?.index];
    if (!raw) return '';
    const { kind } = FIELDS[field];
    const cell = unguarded(kind === 'lines' ? cleanText(raw) : oneLine(cleanText(raw)));
    const longest = LONGEST[kind] ?? LONGEST.other;
    if (cell.length > longest) refuse(`${nameOf(field)} is longer than ${longest} characters.`);
    if (cell.includes('\ufffd')) refuseCell(field, cell, `has letters in another encoding. ${SAVE_AS_UTF8}`);
    return cell;
  }

  function value(field) {
    const cell = text(field);
    return saysNothing(cell) ? '' : cell;
  }

  function amount(field) {
    const cell = value(field);
    if (!cell) return null;
    const readings = habits.amounts(cell);
    let cents = readings.point ?? readings.comma;
    if (cents === null && tickOf(cell) === 'no') return null;
    if (cents === null) {
      refuseCell(
        field,
        cell,
        OTHER_CURRENCY.test(cell) ? 'isn’t in US dollars.' : 'isn’t an amount, such as 7.99.',
      );
    }
    if (cents !== (readings.comma ?? cents)) {
      cents =
        readings[habits.decimalMark(cell) ?? ask('decimalMark', cell)] ?? Math.min(cents, readings.comma);
    }
    if (cents < 0 && DEDUCTIONS.includes(field) && habits.isNeverPositive(field)) cents = -cents;
    if (cents < 0) refuseCell(field, cell, 'is negative.');
    if (cents > MAX_PRICE) refuseCell(field, cell, 'is over $100,000.');
    return cents;
  }

  function date(field, cell = value(field)) {
    if (!cell) return null;
    const readings = habits.dates(cell);
    const day = readings.monthFirst ?? readings.dayFirst;
    if (!day && tickOf(cell) === 'no') return null;
    if (!day) refuseCell(field, cell, 'isn’t a real date with a day, month and year, such as Mar 14, 2024.');
    if (day === (readings.dayFirst ?? day)) return day;
    return readings[habits.dateOrder() ?? ask('dateOrder', cell)] ?? day;
  }

  function markets(field) {
    const found = marketsOf(value(field));
    const named = found.unknown.find((name) => !NO_MARKETPLACE.test(name));
    if (named) ask('otherMarket', named);
    return found;
  }

  return { asked, notes, ask, nameOf, refuseCell, text, value, amount, date, markets };
}
