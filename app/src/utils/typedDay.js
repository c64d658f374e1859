// A purchase or sale date as the seller types it. The seller is in the US, so the month comes first.
import { endOfDay, isSameDay, isValid, parse, setHours, subYears } from 'date-fns';

const WITHOUT_YEAR = ['M d', 'MMMM d', 'd MMMM'];
const WITH_YEAR = [...WITHOUT_YEAR.flatMap((start) => [`${start} yy`, `${start} yyyy`]), 'yyyy M d'];
const EARLIEST_YEAR = 1950;
// Noon stays on the same day when the phone changes time zone.
const NOON = 12;

/** The day that the text names, or null. With no year, it is the latest such day that has come. */
export function dayFromText(text, now) {
  const words = text
    .replace(/(\d)(?:st|nd|rd|th)\b|\b(sep)t\b/gi, '$1$2')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const readAs = (patterns) =>
    patterns
      .map((pattern) => parse(words, pattern, now))
      .find((day) => isValid(day) && day.getFullYear() >= EARLIEST_YEAR);
  const thisYear = readAs(WITHOUT_YEAR);
  if (thisYear) return thisYear > now ? subYears(thisYear, 1) : thisYear;
  return readAs(WITH_YEAR) ?? null;
}

/** Why typed text can't serve as a past date, or null when it can. */
export function dayProblem(text, now) {
  const day = dayFromText(text, now);
  if (!day) return 'Enter the month, day and year, such as 12/31/26.';
  return day > endOfDay(now) ? 'Enter today or an earlier day.' : null;
}

/** The moment to store for a typed day. One that was `stored` on that same day keeps its time. */
export function momentFromText(text, stored, now) {
  const day = dayFromText(text, now);
  if (stored && isSameDay(day, stored)) return stored;
  return (isSameDay(day, now) ? now : setHours(day, NOON)).toISOString();
}
