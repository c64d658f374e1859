// Finds where a text names a size, leaving alone the "small" of a small stain and the "8" of 8 inches.
const { sizesIn } = require('./size-grammar');
const { WORD_SIGN, fold } = require('./tag-words');

// A size stands apart from other letters and digits, and isn't half of a fraction such as 3/4.
const START = `(?<!${WORD_SIGN}['’.-]?|[$#&]|\\b[1-7]/(?=[248] ))`;
const END = `(?!['’.-]?${WORD_SIGN}|[&%"”]|(?<=\\b[1-7])/[248] )`;
const NOT_A_MEASURE =
  '(?! ?(?:x ?\\d|(?:in(?! [a-z])|inch|inches|cm|mm|ft|oz|lbs?|ml|qt|buttons?|pockets?|pieces?|pairs?|holes?|zoom|optical)\\b))';
const NOT_AN_ADJECTIVE =
  `(?! (?:wash|weight|blue|gr[ae]y|brown|faint|light|dark|logo|print|floral|check|plaid|pocket|button
  |stain|hole|mark|spot|tear|rip|snag|scuff|chip|crack|scratch|dent|patch|area|amount)(?:e?s)?\\b)`.replace(
    /\n */g,
    '',
  );

const SIZE_WORDS = { S: 'small', M: 'medium', L: 'large' };
const EXTRA_WORD = '(?:(?:extra|[2-6]?x)[ -]?){1,5}(?:small|large)';
const LETTERS = `(?:${EXTRA_WORD}|small|medium|large|[2-6]?x{1,5}[sl]|p?[sml])`;
const JEANS =
  '(?:w ?[2-5]\\d[ /x×]*l ?[23]\\d|[2-5]\\d ?w[ /x×]*[23]\\d ?l|[2-5]\\d ?[x×] ?(?:2[6-9]|3[0-8]))';
const NUMBER = '\\d\\d?(?:\\.5| 1/2|½)?(?:[/-]\\d\\d?)?(?: months|dd|[a-dtpwrymxl])?';
const SYSTEM = '(?:US|UK|EUR?)';
const VALUE = `(?:${SYSTEM} ?)?(?:${JEANS}|${LETTERS}(?:[/-](?:${LETTERS}|t?[pg]))*|w?${NUMBER})`;
const CUE = '(?:(?:tagged|marked|labell?ed|fits like)(?: as)?(?: an?)?(?: size)?|sized?(?: is)?|sz\\.?)';
const WEARER = "(?<=\\b(?:(?:wo)?men|ladie|kid|boy|girl|youth|adult|unisex|petite)['’]?s?['’]? )";

const shape = (source, flags = 'gi') =>
  new RegExp(`${START}(?:${source})(?:-sized?)?${END}${NOT_A_MEASURE}`, flags);

/** Wording that can only be a size. The group `name`, where there is one, is the size without its lead-in. */
const SIZE_SHAPES = [
  shape(`one[ -]size(?: fits (?:all|most))?`),
  shape(`${CUE}[ :-]*(?<name>${VALUE})`),
  shape(`${WEARER}${VALUE}${NOT_AN_ADJECTIVE}`),
  shape(
    `${JEANS}|${LETTERS}/(?:${LETTERS}|t?[pg])|(?<!iphone )[2-6]?x{1,5}[sl]|${EXTRA_WORD}${NOT_AN_ADJECTIVE}`,
  ),
  shape(`${SYSTEM} ?${NUMBER}|(?<!\\d )[SML]|[2-5]T|[1-4]X|\\d\\d?P|[3-5]\\dR|W[2-5]\\d`, 'g'),
];

/** A size word that ends a title or fills a style tag describes nothing, so it is a size. */
const CLOSING_SIZE_WORD = shape('(?:small|medium|large)$');

/** Matches one size wherever it stands alone, as proposed, in short or in words. */
function sizeShape(size) {
  const literal = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
  const values = sizesIn(size).map(({ value }) => value);
  const spellings = [fold(size), ...values, ...values.flatMap((value) => SIZE_WORDS[value] ?? [])];
  const guarded = (text) => literal(text) + (/^(small|medium|large)$/i.test(text) ? NOT_AN_ADJECTIVE : '');
  return shape(spellings.map(guarded).join('|'));
}

module.exports = { SIZE_SHAPES, CLOSING_SIZE_WORD, sizeShape };
