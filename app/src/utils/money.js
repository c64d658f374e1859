// Reading and writing amounts. Money is whole US cents everywhere else.
import { MAX_PRICE } from '@flipwren/common/limits';

const CURRENCY_MARK = /^(?:us ?\$|usd|\$) ?| ?(?:us ?\$|usd|\$|dollars?)$/g;
const IN_CENTS = /^(\d{1,2}) ?(?:¢|c|cents?)$/;
// Each captures the dollars, then the cents. "1.234" fits none: it could be either $1,234 or $1.23.
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** The cents in an amount as people type it, or null when the text is empty or isn't one amount. */
export function centsFromText(text) {
  const amount = String(text ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_MARK, '');
  if (!/\d/.test(amount)) return null;
  if (IN_CENTS.test(amount)) return parseInt(amount, 10);

  const parts = SPELLINGS.find((spelling) => spelling.test(amount))?.exec(amount);
  if (!parts) return null;
  const cents = Number(parts[1].replace(/\D/g, '') + (parts[2] ?? '').padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Why typed text can't serve as a price, or null when it can. */
export function priceProblem(text, { optional = false } = {}) {
  if (text.trim() === '') return optional ? null : 'Enter an amount.';
  const cents = centsFromText(text);
  if (cents === null) return 'Enter dollars and cents, such as 7.99.';
  return cents > MAX_PRICE ? 'Enter an amount up to $100,000.' : null;
}

/** An amount as it stands in an input or a file: "7.99", or "" for none. */
export const textFromCents = (cents) => (cents == null ? '' : (cents / 100).toFixed(2));

/** Formatters that show US dollars in a locale's number format. */
export function moneyFormats(locale) {
  const inDollars = (digits) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'USD',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const [whole, exact] = [inDollars(0), inDollars(2)];
  const show = (format, cents) => (cents < 0 ? '−' : '') + format.format(Math.abs(cents) / 100);
  return {
    dollars: (cents) => show(exact, cents),
    /** Leaves out ".00". */
    shortDollars: (cents) => show(cents % 100 === 0 ? whole : exact, cents),
    signedDollars: (cents) => (cents > 0 ? '+' : '') + show(exact, cents),
  };
}
