// What an amount cell could mean. "1.234" has two readings, and choosing between them is the caller's job.
import { centsFromText } from '../money.js';
import { folded } from './words.js';

export const OTHER_CURRENCY = /[€£¥₹₩₱]|\b(?:eur|gbp|cad|aud|nzd|jpy|mxn|chf|euros?)\b|\b(?:ca?|au?|nz)\$/i;

const DOLLAR_MARK = /us ?\$|usd|\$|dollars?/g;
const NEGATIVE = /^[-−–] ?(.+)$|^\((.+)\)$/;
// Excel's Accounting format shows zero as "$ -".
const ZERO = /^(?:free|gift|gifted|\$ ?-)$/;
const WHOLE_DOLLARS = /^\$ ?\d{1,3},\d{3}$/;
// Unlike a typed price, a formula's result has any number of decimals, and may have an exponent.
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?(?:e([+-]\d{1,2}))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(?:e([+-]\d{1,2}))?$/;

function centsOf(spelling, digits, sign) {
  const [, dollars, decimals = '', exponent = 0] = spelling.exec(digits) ?? [];
  if (!dollars && !decimals) return null;
  // Moving the point in the text, not by multiplying, keeps 1.005 from rounding down.
  const cents = Math.round(Number(`0${dollars.replace(/\D/g, '')}.${decimals}0e${Number(exponent) + 2}`));
  return cents && sign * cents;
}

/** `{ point, comma }`: the cents under each decimal mark, or null where the text isn't an amount. */
export function amountReadings(cell) {
  const text = folded(cell);
  if (ZERO.test(text)) return { point: 0, comma: 0 };
  const signed = text.replace(DOLLAR_MARK, ' ').trim();
  const negative = NEGATIVE.exec(signed);
  const digits = negative ? (negative[1] ?? negative[2]).trim() : signed;
  const [point, comma] = [WITH_POINT, WITH_COMMA].map((spelling) =>
    centsOf(spelling, digits, negative ? -1 : 1),
  );
  if ((point ?? comma) !== null && !WHOLE_DOLLARS.test(text)) return { point, comma };
  const typed = centsFromText(text);
  return { point: typed, comma: typed };
}
