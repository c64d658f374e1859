// Amounts and dates as this phone's owner reads them.
import { formatDistanceToNowStrict, isThisYear, isToday, isYesterday, format } from 'date-fns';
import { getLocales } from 'expo-localization';
import { moneyFormats } from '../utils/money';

const [{ languageTag }] = getLocales();
const numbers = new Intl.NumberFormat(languageTag);
const MINUTE_MS = 60_000;
const SIZE_UNITS = [
  [1e9, 'GB'],
  [1e6, 'MB'],
  [1e3, 'KB'],
];

export const { dollars, shortDollars, signedDollars } = moneyFormats(languageTag);

export const numeral = (count) => numbers.format(count);

/** "1 item", "2,000 items". */
export const counted = (count, one, many = `${one}s`) => `${numeral(count)} ${count === 1 ? one : many}`;

/** "840 KB", "12.5 MB". */
export function fileSize(bytes) {
  const [size, unit] = SIZE_UNITS.find(([least]) => bytes >= least) ?? SIZE_UNITS.at(-1);
  return `${numeral(Math.round((bytes / size) * 10) / 10)}\u00a0${unit}`;
}

export const fullDate = (date) => format(date, 'MMM d, yyyy');

export function dayName(date) {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return isThisYear(date) ? format(date, 'MMM d') : fullDate(date);
}

export const timeAgo = (date) =>
  Date.now() - new Date(date) < MINUTE_MS ? 'just now' : formatDistanceToNowStrict(date, { addSuffix: true });
