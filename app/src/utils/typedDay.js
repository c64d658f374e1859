// A purchase or sale date as the seller types it. The seller is in the US, so the month comes first.
import { endOfDay, isSameDay } from 'date-fns';
import { dateReadings } from './csv/dates.js';

function read(text) {
  const { monthFirst, dayFirst } = dateReadings(text);
  const day = monthFirst ?? dayFirst;
  return day && new Date(day);
}

/** Noon of the day that the text names, or null. With no year, it is the latest such day that has come. */
export function dayFromText(text, now) {
  const yearless = [0, 1].map((yearsBack) => read(`${text} ${now.getFullYear() - yearsBack}`));
  return read(text) ?? yearless.find((day) => day && day <= endOfDay(now)) ?? null;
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
  return (isSameDay(day, now) ? now : day).toISOString();
}
