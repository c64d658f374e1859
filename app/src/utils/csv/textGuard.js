// The apostrophe that keeps a spreadsheet from acting on a text cell: put on at export, taken off at import.
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const FORMULA = '\\s*[=+\\-@＝＋－＠]';
// Excel turns the size "10-12" into a date, and the stock codes "004217" and "12E345" into numbers.
const MANGLED = [
  '0\\d+',
  '\\d{12,}',
  '\\d+e\\d+',
  '(?:\\d+ )?\\d{1,4}(?:[-/:]\\d{1,4}){1,2}',
  `${MONTH}[- ]?\\d{1,4}`,
  `\\d{1,2}[- ]?${MONTH}\\d{0,4}`,
];
// Text that itself begins with apostrophes gets one more, so that taking one off always gives it back.
const NEEDS_GUARD = new RegExp(`^'*(?:${FORMULA}|(?:${MANGLED.join('|')})$)`, 'i');

export const guarded = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);
export const unguarded = (text) => (text[0] === "'" && NEEDS_GUARD.test(text) ? text.slice(1) : text);
