// Reads text that is nothing but a size, in the many ways that tags and models write one.
const { fold } = require('./tag-words');

const SYSTEM_NAMES = { USA: 'US', EUR: 'EU', MEX: 'MX', JPN: 'JP', AUS: 'AU', CAN: 'CA' };
const SYSTEM = 'USA?|UK|EUR?|FR|IT|DE|MEX|MX|JPN?|AUS?|CAN|CN|BR|ASIA|CM';
const NUMBER = '(?:00|0|[1-6]\\d|[1-9])';
const WAIST = '(2[2-9]|[3-5]\\d)';
const LEG = '(2[6-9]|3[0-8])';

const letterSize = (extras, letter) => (extras > 2 ? `${extras}X` : 'X'.repeat(extras)) + letter;
const jeans = ([, waist, leg]) => [`${waist}x${leg}`, waist];

/** 3/25 gives one size on two scales, so each half is true. 10/12 is a range, so neither is. */
function pair([, first, second]) {
  const whole = `${first}/${second}`;
  return second - first > 10 ? [whole, first, second] : [whole];
}

// Each form gives the size in full, then any part of it that is true alone. Spaces are optional, as OCR drops them.
const FORMS = [
  ['ONE ?SIZE(?: ?FITS ?(?:ALL|MOST))?|OSF[AM]|O/S', () => ['One Size']],
  [`W ?${WAIST}[ /X×*-]*L ?${LEG}`, jeans],
  [`${WAIST} ?W[ /X×*-]*${LEG} ?L`, jeans],
  [`${WAIST} ?[X×*] ?${LEG}`, jeans],
  [`W ?${WAIST}`, ([, waist]) => [waist]],
  // Before a number, L is the length of a leg and M is a man's shoe.
  [`L ?${LEG}`, () => []],
  ['M ?(1?\\d(?:\\.5)?)(?![-/])', ([, number]) => [number]],
  ['(\\d\\d?) ?[-/] ?(\\d\\d?) ?M(?:ONTHS|OS)?', ([, from, to]) => [`${from}-${to}M`]],
  ['(\\d\\d?) ?(?:MONTHS|MOS)', ([, months]) => [`${months}M`]],
  // S/M is one size, and neither S nor M. M/M is M in two languages.
  ['(X{0,2}[SL]|M) ?[/-] ?(X{0,2}[SL]|M)', ([, ...ends]) => [[...new Set(ends)].join('/')]],
  ['([2-6]) ?X[ -]?(S(?:MALL)?|L(?:ARGE)?)', ([, count, word]) => [letterSize(Number(count), word[0])]],
  [
    '((?:(?:EXTRA|X)[ -]?){0,5})(S(?:MALL)?|L(?:ARGE)?)',
    ([, extras, word]) => [letterSize(extras.split('X').length - 1, word[0])],
  ],
  ['M(?:EDIUM|ED)?', () => ['M']],
  ['P(?:XS|XL|[SML])|[2-4]?XLT|[0-6]X', ([text]) => [text]],
  [`(${NUMBER}) ?[-/] ?(${NUMBER})`, pair],
  ['(1?\\d) 1[/⁄]2', ([, whole]) => [`${whole}.5`]],
  ['[2-4][02468](?:DD|[A-D])|[3-5]\\d[SL]', ([text]) => [text]],
  [`(${NUMBER}(?:[.,]5)?) ?([TPWRYM])?`, ([, number, cut = '']) => [number.replace(',', '.') + cut]],
].map(([source, sizesOf]) => [new RegExp(`^(?:${source})(?=$|[^A-Z0-9]|${SYSTEM})`), sizesOf]);

const LABEL = new RegExp(`^(?:(?:SIZE|TAILLE|TALLA|SZ)|(${SYSTEM}))\\.?`);
const FILLER = new RegExp(
  `^(?:${[
    '[ /|:,()·•-]',
    "(?:WOMEN|MEN|KID|BOY|GIRL)['’]?S?|HOMMES?|FEMMES?|LADIES|UNISEX|ADULT|YOUTH|PETITE|TALL|REGULAR|SHORT|LONG|SLIM|FIT",
    // The French and Spanish for a letter size, and the Chinese height and girth.
    '(?:[TEX]*(?:CH|P|G)|PETIT|MOYEN|GRANDE?|CHICO|MEDIANO)(?![A-Z])',
    '1\\d\\d/\\d{2,3}[A-C]?',
  ].join('|')})`,
);
const LETTER_SIZE = /^(?:(?:(?:\d?X+)?[SL]|M)(?:\/|$))+$/;

const isPlainLetterSize = ({ value, system }) => !system && LETTER_SIZE.test(value);

/** `[{ value, system, labelled }]`, the fullest first. Empty unless all of the text is about size. */
function sizesIn(text) {
  const sizes = [];
  let label = { system: null, labelled: false };
  let rest = fold(text.replace('½', ' 1/2')).replace(/\s+/g, ' ');
  while (rest) {
    const [shape, sizesOf] = FORMS.find(([form]) => form.test(rest)) ?? [];
    const named = !shape && LABEL.exec(rest);
    const match = named || (shape ?? FILLER).exec(rest);
    if (!match) return [];
    if (named) label = { system: label.system ?? SYSTEM_NAMES[named[1]] ?? named[1] ?? null, labelled: true };
    if (shape) {
      sizes.push(...sizesOf(match).map((value) => ({ value, ...label })));
      label = { system: null, labelled: false };
    }
    rest = rest.slice(match[0].length);
    // "1 2" may be a widely spaced 12, and "3/4/19" is a date.
    if (/\d$/.test(match[0]) && /^[ /:,-]+\d\d?(?!\d)/.test(rest)) return [];
  }
  return sizes;
}

const namesASystem = (text) => new RegExp(`^(?:(?:${SYSTEM}|SIZE)\\W*)+$`).test(fold(text));

module.exports = { sizesIn, namesASystem, isPlainLetterSize };
