// What a date cell could mean. "3/4/2024" has two readings, and choosing between them is the caller's job.
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { folded } from './words.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const EARLIEST_YEAR = 1950;
// A day is kept as its noon, so that it stays the same day when the phone changes time zone.
const NOON = 12;

const INSTANT = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d[\d:.]*(?:z|[+-]\d\d(?::?\d\d)?)$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME = /(?:,? (?:at )?|t)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.?m\.?)?(?: [a-z]{2,4})?$/;
const SERIAL = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2}|[a-z]+)[-/. ]+(\d{1,2})$|^(\d{4})(\d\d)(\d\d)$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?:of )?([a-z]{3,})[-/., '’]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., '’]+(\d{4}|\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)$/;

const latestYear = () => new Date().getFullYear() + 1;
const isoOf = (date) =>
  date.getFullYear() >= EARLIEST_YEAR && date.getFullYear() <= latestYear() ? date.toISOString() : null;

function dayOf(yearText, monthText, dayText) {
  let year = Number(yearText);
  if (yearText.length === 2) year += year + 2000 <= latestYear() ? 2000 : 1900;
  const month = monthText.length > 2 ? MONTHS.findIndex((name) => name.startsWith(monthText)) : monthText - 1;
  const day = Number(dayText);
  return isExists(year, month, day) ? isoOf(new Date(year, month, day, NOON)) : null;
}

function onlyReading(text) {
  // Spreadsheets count days from December 30, 1899.
  if (SERIAL.test(text)) return isoOf(new Date(1899, 11, 30 + parseInt(text, 10), NOON));
  let parts = YEAR_FIRST.exec(text);
  if (parts) return dayOf(...parts.slice(1).filter(Boolean));
  parts = DAY_THEN_NAME.exec(text);
  if (parts) return dayOf(parts[3], parts[2], parts[1]);
  parts = NAME_THEN_DAY.exec(text);
  return parts && dayOf(parts[3], parts[1], parts[2]);
}

/** `{ monthFirst, dayFirst }`: the ISO date under each order, or null where the text isn't a date. */
export function dateReadings(cell) {
  const whole = folded(cell).replace(/[–—]/g, '-');
  const text = whole.replace(WEEKDAY, '').replace(TIME, '');
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return { monthFirst: dayOf(year, first, second), dayFirst: dayOf(year, second, first) };
  const date = INSTANT.test(whole) ? isoOf(parseISO(whole.toUpperCase())) : onlyReading(text);
  return { monthFirst: date, dayFirst: date };
}
