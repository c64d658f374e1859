// Amounts and dates as this phone's owner reads them.
import { formatDistanceToNowStrict, isThisYear, isToday, isYesterday, format } from 'date-fns';
import { getLocales } from 'expo-localization';
import { moneyFormats } from '../utils/money';

const [{ languageTag }] = getLocales();
const numbers = new Intl.NumberFormat(languageTag);
const MINUTE_MS = 60_000;

export const { dollars, shortDollars, signedDollars } = moneyFormats(languageTag);

/** "1 item", "2,000 items". */
export const counted = (count, one, many = `${one}s`) =>
  `${numbers.format(count)} ${count === 1 ? one : many}`;

export const fullDate = (date) => format(date, 'MMM d, yyyy');

export function dayName(date) {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return isThisYear(date) ? format(date, 'MMM d') : fullDate(date);
}

export const timeAgo = (date) =>
  Date.now() - new Date(date) < MINUTE_MS ? 'just now' : formatDistanceToNowStrict(date, { addSuffix: true });
