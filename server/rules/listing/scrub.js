// Takes every brand and size that the tag doesn't back out of the model's text.
const { ANNOUNCED_BRAND, KNOWN_BRAND, brandPartShape, brandShape } = require('./brand-mentions');
const { cutOut } = require('./cut-out');
const { KNOWN_BRANDS } = require('./known-brands');
const { CLOSING_SIZE_WORD, SIZE_SHAPES, sizeShape } = require('./size-mentions');
const { squash } = require('./tag-words');
const { verifyBrand } = require('./verify-brand');
const { sizesOnTag, verifySize } = require('./verify-size');

const KEYWORD_SIZE_SHAPES = [...SIZE_SHAPES, CLOSING_SIZE_WORD];
const KNOWN_NAMES = KNOWN_BRANDS.map(squash);

/** `proposed` and `verified` are each `{ brand, size }`. */
function createScrubber(proposed, verified, lines) {
  const [badBrand, badSize] = ['brand', 'size'].map((field) => (verified[field] ? null : proposed[field]));
  const always = (value, shapeOf) => (value ? [{ shape: shapeOf(value) }] : []);
  const ownBrand = verified.brand && brandShape(verified.brand);
  const printedSizes = verified.size ? sizesOnTag(lines) : [];

  function scrubber(sizeShapes, isNoSize) {
    const rules = [
      ...always(badBrand, brandShape),
      ...[ANNOUNCED_BRAND, KNOWN_BRAND].map((shape) => ({
        shape,
        keepIf: (name) => verifyBrand(name, lines),
      })),
      ...always(badBrand, brandPartShape),
      ...sizeShapes.map((shape) => ({ shape, keepIf: (size) => verifySize(size, lines, printedSizes) })),
      ...always(badSize, sizeShape).map((rule) => ({ ...rule, keepIf: isNoSize })),
    ];
    return (text) => cutOut(text, rules, ownBrand);
  }

  const keywords = scrubber(KEYWORD_SIZE_SHAPES);
  const printed = lines.map((line) => squash(line.text)).join('');
  const badNames = [squash(badBrand ?? ''), ...KNOWN_NAMES.filter((name) => !printed.includes(name))];

  return {
    sentences: scrubber(SIZE_SHAPES),
    flawText: scrubber(SIZE_SHAPES, (word) => /^(small|medium|large)(-sized)?$/i.test(word)),
    keywords,

    /** Style tags run their words together, as in "vintagenike". A shorter name would be found in plain words. */
    isCleanStyleTag: (text) =>
      keywords(text) === text && !badNames.some((name) => name.length >= 4 && squash(text).includes(name)),

    /** Keywords without the verified brand and size, so that each can be put in its place. */
    bare(text) {
      const unbranded = cutOut(text, always(verified.brand, brandShape));
      const unsized = cutOut(
        unbranded,
        KEYWORD_SIZE_SHAPES.map((shape) => ({ shape })),
      );
      // Once "Size 11" has gone, any other 11 is part of the item's name.
      return unsized === unbranded ? cutOut(unsized, always(verified.size, sizeShape)) : unsized;
    },
  };
}

module.exports = { createScrubber };
