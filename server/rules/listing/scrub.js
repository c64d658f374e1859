// Takes every brand and size that the tag doesn't back out of the model's text, and mends the gap.
const { ANNOUNCED_BRAND, KNOWN_BRAND, brandOrPartShape, brandShape } = require('./brand-mentions');
const { CLOSING_SIZE_WORD, SIZE_SHAPES, sizeShape } = require('./size-mentions');
const { verifyBrand } = require('./verify-brand');
const { verifySize } = require('./verify-size');

// A noncharacter, which marks each cut until the words and punctuation that led up to it are gone too.
const CUT = '\uFFFF';
const MENDS = [
  [
    /(?:\b(?:made by|by|from|in an?|in|is an?|is) )?\uFFFF(?:[ ,/]*\uFFFF)*(?= ?(?:[,.;)]|$|in\b|with\b))/gim,
    CUT,
  ],
  [/\( *\uFFFF *\)|\b(?:brand|size): *\uFFFF|\uFFFF-(?=\p{L})/giu, CUT],
  [/(^|[.!?] )\uFFFF[\uFFFF ,.;:|/>–—-]*(\p{L}?)/gmu, (_, start, letter) => start + letter.toUpperCase()],
  [/[ ,;:|/>–—-]*\uFFFF[\uFFFF ]*(?=[,.;:!?)]|$)/gm, ''],
  [/([|/>–—-]) \uFFFF \1/g, '$1'],
  [/[ \uFFFF]+/g, ' '],
];

const mend = (text) => MENDS.reduce((mended, [shape, fix]) => mended.replace(shape, fix), text).trim();

/** Cuts until nothing matches, since closing one gap can bring the halves of another name together. */
function cutAll(text, rules, spared) {
  const marked = rules.reduce((current, { shape, isBacked }) => {
    const safe = spared ? [...current.matchAll(spared)] : [];
    const isSpared = ({ 0: words, index }) =>
      safe.some((span) => span.index <= index && index + words.length <= span.index + span[0].length);
    return [...current.matchAll(shape)]
      .filter((match) => !isSpared(match) && !isBacked?.(match.groups?.name ?? match[0]))
      .reduceRight(
        (rest, match) => rest.slice(0, match.index) + CUT + rest.slice(match.index + match[0].length),
        current,
      );
  }, text);
  return marked === text ? text : cutAll(mend(marked), rules, spared);
}

/** `proposed` and `verified` are each `{ brand, size }`. */
function createScrubber(proposed, verified, lines) {
  const rejected = (field) => proposed[field] && !verified[field];
  const ownBrand = verified.brand && brandShape(verified.brand);
  const brandRules = [
    ...[ANNOUNCED_BRAND, KNOWN_BRAND].map((shape) => ({
      shape,
      isBacked: (name) => verifyBrand(name, lines),
    })),
    ...(rejected('brand') ? [{ shape: brandOrPartShape(proposed.brand) }] : []),
  ];
  const wholeRejectedBrand = rejected('brand') ? [{ shape: brandShape(proposed.brand) }] : [];
  const rejectedSize = rejected('size') ? [{ shape: sizeShape(proposed.size) }] : [];
  const unlessOnTag = (shape) => ({ shape, isBacked: (size) => verified.size && verifySize(size, lines) });
  const scrubber = (sizeRules) => (text) =>
    cutAll(
      text.normalize('NFD'),
      [...wholeRejectedBrand, ...brandRules, ...sizeRules, ...rejectedSize],
      ownBrand,
    ).normalize();
  const everySize = [...SIZE_SHAPES, CLOSING_SIZE_WORD];

  return {
    sentences: scrubber(SIZE_SHAPES.map(unlessOnTag)),
    keywords: scrubber(everySize.map(unlessOnTag)),

    /** Scrubbed keywords without the verified brand and size either, so that each can be put in its place. */
    bare(text) {
      const sizes = verified.size ? [...everySize, sizeShape(verified.size)] : [];
      const rules = [ownBrand, ...sizes].filter(Boolean).map((shape) => ({ shape }));
      return cutAll(text.normalize('NFD'), rules).normalize();
    },
  };
}

module.exports = { createScrubber };
