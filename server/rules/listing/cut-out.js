// Cuts phrases out of a text and mends the gaps, so that what is left still reads as a sentence.

// A noncharacter, which marks each cut until the words and punctuation that led up to it are gone too.
const CUT = '\uFFFF';
const MENDS = [
  // "shirt by ▒, ▒, with pockets"
  [
    /(?:\b(?:made by|by|from|in an?|in|is an?|is) )?\uFFFF(?:[ ,/]*\uFFFF)*(?= ?(?:[,.;)]|$|in\b|with\b))/gim,
    CUT,
  ],
  // "(▒)", "Brand: ▒", "#▒" and "▒-branded"
  [/\( *\uFFFF *\)|\b(?:brand|size): *\uFFFF|[#@]\uFFFF|\uFFFF-(?=[a-z])/gi, CUT],
  // At the start of a sentence, then at the end of a clause, then between two separators.
  [
    /(^|[.!?] )\uFFFF[\uFFFF ,.;:|/>–—-]*((?:[a-z](?![A-Z]))?)/gm,
    (_, start, letter) => start + letter.toUpperCase(),
  ],
  [/[ ,;:|/>–—-]*\uFFFF[\uFFFF ]*(?=[,.;:!?)]|$)/gm, ''],
  [/([|/>–—-]) \uFFFF \1/g, '$1'],
  [/[ \uFFFF]+/g, ' '],
];

const mend = (text) => MENDS.reduce((mended, [shape, fix]) => mended.replace(shape, fix), text).trim();

/** The text in unaccented letters and of the same length, so that a place in one is that place in the other. */
const plainTwin = (text) =>
  text.replace(/[^ -~]/g, (sign) => {
    const plain = sign.normalize('NFKD').replace(/\p{M}/gu, '').normalize();
    return plain.length === 1 ? plain : sign;
  });

const endOf = (match) => match.index + match[0].length;

function mark(text, { shape, keepIf }, spared) {
  const plain = plainTwin(text);
  const safe = spared ? [...plain.matchAll(spared)] : [];
  return [...plain.matchAll(shape)]
    .filter((match) => !safe.some((span) => span.index <= match.index && endOf(match) <= endOf(span)))
    .filter((match) => !keepIf?.(match.groups?.name ?? match[0]))
    .reduceRight((rest, match) => rest.slice(0, match.index) + CUT + rest.slice(endOf(match)), text);
}

/**
 * Cuts what each rule's `shape` matches, unless its `keepIf` approves or it lies within a match of `spared`. Goes on
 * until nothing matches, since closing one gap can bring the halves of another name together.
 */
function cutOut(text, rules, spared) {
  const marked = rules.reduce((current, rule) => mark(current, rule, spared), text);
  return marked === text ? text : cutOut(mend(marked), rules, spared);
}

module.exports = { cutOut };
