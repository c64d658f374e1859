// One-tap answers for a brand or size that needs confirming, from the lines that the tag reader saw.
import { writerOf } from './listingEdits.js';
import { oneLine } from './wording.js';

const MOST_FROM_TAG = 4;
const LONGEST_BRAND = 32;
const LETTER_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL', 'One Size'];
const SHOE_SIZES = ['6', '7', '8', '9', '10', '11', '12'];
const SIZE_LABEL = /^(?:size|sz|taille|talla)\b[ :.]*/i;
const SIZE =
  /^(?:(?:x{0,3}|[2-6]x)[sl]|m|small|medium|(?:x-?)?large|one size|(?:us|uk|eur?)? ?\d{1,2}(?:\.5)?[prstwx]?|w? ?\d\d ?[xl/ ] ?l?\d\d)$/i;
// The reader may lose the spaces between words.
const SMALL_PRINT =
  /%|\b(?:made ?in|(?:machine|hand) ?wash|wash\b|bleach|tumble|dry ?clean|do ?not|rn ?#?\d|est\.? ?\d{4})/i;

const unique = (texts) => [...new Set(texts)];
const withoutLabel = (line) => oneLine(line).replace(SIZE_LABEL, '');
const isSize = (line) => SIZE.test(withoutLabel(line));

/** The lines that could be a brand: not a size, a fibre or care advice. */
const brandAnswers = (tagText) =>
  unique(tagText.map(oneLine))
    .filter((line) => /\p{L}/u.test(line) && line.length <= LONGEST_BRAND)
    .filter((line) => !isSize(line) && !SIZE_LABEL.test(line) && !SMALL_PRINT.test(line))
    .slice(0, MOST_FROM_TAG);

/** Sizes seen on the tag, then the standard ones for this kind of item. */
function sizeAnswers(tagText, kind) {
  const seen = tagText.filter(isSize).map(withoutLabel).slice(0, MOST_FROM_TAG);
  const standard = kind === 'shoes' || kind === 'sneakers' ? SHOE_SIZES : LETTER_SIZES;
  const spelled = (size) => standard.find((known) => known.toLowerCase() === size.toLowerCase()) ?? size;
  return [...seen.map(spelled), ...standard];
}

/** The answers for 'brand' or 'size'. A value that is there but in doubt comes first. */
export function tagAnswers(item, field) {
  const { tagText } = writerOf(item);
  const answers = field === 'brand' ? brandAnswers(tagText) : sizeAnswers(tagText, item.estimate?.kind);
  return unique([item[field], ...answers].filter(Boolean));
}
