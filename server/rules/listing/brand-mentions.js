// Patterns for where a text names a brand, however it is cased or punctuated. They expect text without accents.
const { KNOWN_BRANDS, WORD_BRANDS } = require('./known-brands');
const { WORD_SIGN, fold, isSmallPrint, wordList } = require('./tag-words');

const BETWEEN_WORDS = "(?:\\s+and\\s+|[\\s&+.,/'’_–-]{0,3})";
// Words of a name that describe goods as well: a rejected Old Navy must not take "navy" with it.
const DESCRIBES_GOODS = new Set(
  wordList(`BLACK WHITE BLUE NAVY GREEN BROWN GRAY GREY PINK GOLD SILVER STONE POLO JEANS DENIM SHIRT DRESS BOOT SPORT
    ATHLETIC OUTDOOR CLASSIC VINTAGE AMERICAN FRENCH FACE FREE UNDER TRUE HOUSE HOME KIDS BABY BRAND`),
);

function wordsOf(name) {
  const words =
    fold(name)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter((word) => words.length === 1 || !['THE', 'AND'].includes(word));
}

function shapeOf(spellings, suffix = '') {
  const spelled = (word) => [...word].join("['’.-]?");
  const any = spellings
    .filter((words) => words.length > 0)
    .map((words) => words.map(spelled).join(BETWEEN_WORDS));
  const ending = "(?:['’]?s|-(?:style|inspired|like))?";
  return new RegExp(
    `(?<!${WORD_SIGN})(?:${any.join('|') || '(?!)'})${suffix}${ending}(?!${WORD_SIGN})[®™]?`,
    'gi',
  );
}

const spellingsOf = (name) => [/^the\s/i.test(name) ? ['THE', ...wordsOf(name)] : [], wordsOf(name)];

/** Matches the whole name. */
const brandShape = (name) => shapeOf(spellingsOf(name));

/** Matches a telling part of the name, or a word that starts with one: "Hilfiger", "Levi", "NikeLab". */
function brandPartShape(name) {
  const parts = wordsOf(name.replace(/['’]s\b/gi, '')).filter(
    (word) => word.length >= 4 && !DESCRIBES_GOODS.has(word) && !isSmallPrint(word),
  );
  return shapeOf(
    parts.map((word) => [word]),
    '[a-z]*',
  );
}

const KNOWN_BRAND = shapeOf(KNOWN_BRANDS.flatMap(spellingsOf));
const WORD_BRAND = new RegExp(
  `\\b(?:${WORD_BRANDS.flatMap((name) => [name, fold(name)]).join('|')})\\b`,
  'g',
);
/** Any name at all, where the wording says that it is the maker's. */
const ANNOUNCED_BRAND =
  /\b(?:[Bb]rand(?::| is)|(?:[Mm]ade|[Dd]esigned) by) (?<name>[A-Z][\w'’-]*(?: (?:& )?[A-Z][\w'’-]*)*)/g;

module.exports = { brandShape, brandPartShape, KNOWN_BRAND, WORD_BRAND, ANNOUNCED_BRAND };
