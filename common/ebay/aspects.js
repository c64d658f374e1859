// Checks item specifics ("aspects") against a category's rules. Answers are `{ aspectName: [values] }`.
const MAX_VALUES = 30;

const FORMATS = {
  integer: { shape: /^-?\d+$/, wanted: 'a whole number, without words or units' },
  decimal: { shape: /^-?(\d+(\.\d+)?|\.\d+)$/, wanted: 'a number, without words or units' },
  range: { shape: /^\d+(\.\d+)?-\d+(\.\d+)?$/, wanted: 'a range such as 10-20' },
  YYYY: { shape: /^\d{4}$/, wanted: 'a year such as 1998' },
  YYYYMM: { shape: /^\d{6}$/, wanted: 'a year and month such as 199807' },
  YYYYMMDD: { shape: /^\d{8}$/, wanted: 'a date such as 19980731' },
};

/** The form field, and the `field` of a refusal, that stands for one aspect. */
const aspectField = (name) => `aspects.${name}`;

/** The other aspect whose answer rules this option out, as Size Type "Regular" rules out Size "3XL". */
function clashOf(option, answers) {
  return option.onlyWith?.find(
    ({ aspect, values }) =>
      answers[aspect]?.length && !answers[aspect].some((value) => values.includes(value)),
  );
}

function valueProblem(aspect, value, answers) {
  const option = aspect.options.find((candidate) => candidate.value === value);
  if (option) {
    const clash = clashOf(option, answers);
    return clash ? `On eBay, ${value} needs ${clash.aspect} to be ${clash.values.join(' or ')}.` : null;
  }
  if (aspect.closed) return `eBay doesn’t take “${value}” here. Choose from its list.`;
  if (!value.trim()) return 'Enter a value, or clear this.';
  if (value.length > aspect.maxLength) return `Keep this within ${aspect.maxLength} characters.`;
  const format = FORMATS[aspect.format];
  return format && !format.shape.test(value) ? `Enter ${format.wanted}.` : null;
}

function aspectProblem(aspect, answers) {
  const values = answers[aspect.name] ?? [];
  if (values.length === 0) return aspect.required ? 'eBay needs this.' : null;
  const most = aspect.multiple ? MAX_VALUES : 1;
  if (values.length > most) return `Choose no more than ${most}.`;
  return values.map((value) => valueProblem(aspect, value, answers)).find(Boolean) ?? null;
}

/** `{ field: sentence }` for each answer that is missing or that eBay would refuse. */
function aspectProblems(aspects, answers) {
  return Object.fromEntries(
    aspects
      .map((aspect) => [aspectField(aspect.name), aspectProblem(aspect, answers)])
      .filter(([, problem]) => problem),
  );
}

module.exports = { aspectField, aspectProblems, clashOf };
