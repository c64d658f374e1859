// Finds where a text names a brand, however it is cased, accented or punctuated. Text must be in Unicode form NFD.
const { KNOWN_BRANDS, WORD_BRANDS } = require('./known-brands');
const { fold, isSmallPrint, wordList } = require('./tag-words');

const SIGN = '[\\p{L}\\p{N}]';
const BETWEEN_WORDS = '(?:\\s+and\\s+|[^\\p{L}\\p{N}]{0,3})';
// Words of a name that describe goods as well: a rejected Old Navy must not take "navy" with it.
const DESCRIBES_GOODS = new Set(
  wordList(`BLACK WHITE BLUE NAVY GREEN BROWN GRAY GREY PINK GOLD SILVER STONE POLO JEANS DENIM SHIRT DRESS BOOT SPORT
    ATHLETIC OUTDOOR CLASSIC VINTAGE AMERICAN FRENCH FACE FREE UNDER TRUE HOUSE HOME KIDS BABY BRAND`),
);

const wordsOf = (name) =>
  (
    fold(name)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  ).filter(isNotGlue);
const isNotGlue = (word, _index, words) => words.length === 1 || !['THE', 'AND'].includes(word);

function shapeOf(spellings) {
  const spelled = (word) => [...word].map((letter) => `${letter}\\p{M}*`).join("['’.-]?");
  const any = spellings
    .filter((words) => words.length > 0)
    .map((words) => words.map(spelled).join(BETWEEN_WORDS));
  return new RegExp(`(?<!${SIGN}['’]?)(?:${any.join('|') || '(?!)'})(?:['’]?s)?(?!${SIGN})[®™]?`, 'giu');
}

const spellingsOf = (name) => [/^the\s/i.test(name) ? ['THE', ...wordsOf(name)] : [], wordsOf(name)];

/** Matches the whole name. */
const brandShape = (name) => shapeOf(spellingsOf(name));

/** Matches the name or a telling part of it, such as "Hilfiger", or "Levi" for Levi's. */
function brandOrPartShape(name) {
  const parts = wordsOf(name.replace(/['’]s\b/gi, '')).filter(
    (word) => word.length >= 4 && !DESCRIBES_GOODS.has(word) && !isSmallPrint(word),
  );
  return shapeOf([...spellingsOf(name), ...parts.map((word) => [word])]);
}

const KNOWN_BRAND = shapeOf(KNOWN_BRANDS.flatMap(spellingsOf));
const WORD_BRAND = new RegExp(
  `\\b(?:${WORD_BRANDS.flatMap((name) => [name, fold(name)]).join('|')})\\b`,
  'g',
);
/** Any name at all, where the wording says that it is the maker's. */
const ANNOUNCED_BRAND =
  /\b(?:[Bb]rand(?::| is)|(?:[Mm]ade|[Dd]esigned) by) (?<name>\p{Lu}[\p{L}\p{M}'’-]*(?: (?:& )?\p{Lu}[\p{L}\p{M}'’-]*)*)/gu;

module.exports = { brandShape, brandOrPartShape, KNOWN_BRAND, WORD_BRAND, ANNOUNCED_BRAND };
