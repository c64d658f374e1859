// Finds the fibres that a text claims and the tag doesn't back.
const { fold, isSmallPrint, wordList } = require('./tag-words');

const SURE = 0.7;
// Each fibre, then the other words on a tag that prove it.
const FIBRES = new Map(
  wordList(`COTTON,COTON,ALGODON SILK,SOIE WOOL,MERINO,LAINE MERINO LAMBSWOOL CASHMERE MOHAIR ALPACA ANGORA LINEN,FLAX
    HEMP BAMBOO LEATHER,SUEDE SUEDE SHEARLING SHEEPSKIN LAMBSKIN FUR MINK DOWN POLYESTER,POLIESTER NYLON,POLYAMIDE
    POLYAMIDE,NYLON SPANDEX,ELASTANE,LYCRA ELASTANE,SPANDEX,LYCRA LYCRA RAYON,VISCOSE VISCOSE,RAYON MODAL
    LYOCELL,TENCEL TENCEL ACRYLIC ACETATE WOOLEN,WOOL,MERINO WOOLLEN,WOOL,MERINO CALFSKIN COWHIDE GOATSKIN DEERSKIN
    PIGSKIN NUBUCK CAMELHAIR,CAMEL RAMIE`).map((entry) => [entry.split(',')[0], entry.split(',')]),
);
const NAME = [...FIBRES.keys()].join('|');
const IMITATION = new RegExp(
  `(?:FAUX|VEGAN|IMITATION|SYNTHETIC|\\bPU)[ -]?(?:${NAME})|(?:${NAME})-(?:LIKE|LOOK|FEEL)|SILK[ -]SCREEN`,
  'g',
);
// "Down" is a filling only when it is said to be: not in "button-down", nor in "a stripe down the sleeve".
const DIRECTION =
  /BUTTON[ -]DOWN|(?<!(?:GOOSE|DUCK|%) ?)\bDOWN\b(?![ -](?:FILL|JACKET|VEST|COAT|PUFFER|PARKA))/g;
const CLAIM = new RegExp(`(?:(\\d+) ?% ?(?:ORGANIC |RECYCLED |PIMA )?|\\b)(${NAME})\\b`, 'g');

const inPlainTerms = (text) =>
  fold(text)
    .replace(/ ?PER ?CENT\b/g, '%')
    .replace(/(?:100 ?% ?)?\b(?:PURE|ALL)[ -]/g, '100% ')
    .replace(/CAMEL(?:['’]S)?[ -]HAIR/g, 'CAMELHAIR');

/** Each run of letters on the tag, with the percentage that last came before it on its line. */
function printedWords(lines) {
  return lines
    .filter((line) => line.confidence >= SURE)
    .flatMap((line) =>
      inPlainTerms(line.text)
        .replace(IMITATION, ' ')
        .split(/(?<!\d)(?=\d+ ?%)/),
    )
    .flatMap((part) =>
      (part.replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O').match(/[A-Z]+/g) ?? []).map((letters) => ({
        letters,
        percent: /^(\d+) ?%/.exec(part)?.[1],
      })),
    );
}

/** Claims such as "silk" or "100% cotton", in lower case. A share must match too: 60% cotton isn't 100% cotton. */
function unbackedFibres(text, lines) {
  const printed = printedWords(lines);
  // PIMACOTTON shows cotton, but WOOLRICH doesn't show wool.
  const shows = ({ letters }, proof) =>
    letters === proof || (letters.includes(proof) && isSmallPrint(letters));
  const isBacked = ([, percent, fibre]) =>
    printed.some(
      (word) =>
        (!percent || percent === word.percent) && FIBRES.get(fibre).some((proof) => shows(word, proof)),
    );
  const claims = [...inPlainTerms(text).replace(IMITATION, ' ').replace(DIRECTION, ' ').matchAll(CLAIM)];
  return [...new Set(claims.filter((claim) => !isBacked(claim)).map(([claim]) => claim.toLowerCase()))];
}

// Only names that no ordinary word holds: "fur" is in "furniture".
const RUN_TOGETHER = /(?<!faux|vegan)(cotton|silk|cashmere|linen|leather|suede|merino|mohair|alpaca|wool)/gi;

/** Sets apart the fibres in a style tag such as "silkblouse". */
const withFibresApart = (tag) => (/[ -]/.test(tag) ? tag : tag.replace(RUN_TOGETHER, ' $1 '));

module.exports = { unbackedFibres, withFibresApart };
