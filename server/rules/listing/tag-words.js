// Compares text as a tag prints it, and tells the small print that every tag has from a name.

// A letter or digit, for use in patterns. \p{L} takes milliseconds to compile each time it appears in one.
const WORD_SIGN = '[A-Za-z0-9\\u00D8-\\u1FFF]';

const wordList = (text) => text.trim().split(/\s+/);

const fold = (text) =>
  text.replace(/[®™©]/g, ' ').normalize('NFKD').replace(/\p{M}/gu, '').normalize().toUpperCase();

/** Letters and digits alone. OCR drops spaces freely, so they can't be part of a comparison. */
const squash = (text) =>
  fold(text)
    .replace(/\bAND\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const CARE_WORDS = wordList(`
  AND ALL ANY AS AT BE BY DO IF IN IS NO NON NOT OF ON OR OUT THE TO USE FOR FROM WITH WHEN WHILE BEFORE AFTER ONLY
  MADE IMPORTED ASSEMBLED DESIGNED KNITTED FABRIC MATERIAL CARE SEE REVERSE INSTRUCTIONS KEEP AWAY FIRE RN CA CU WPL
  STYLE SIZE ITEM LOT FIT SLIM REGULAR RELAXED SMALL MEDIUM LARGE EXTRA PETITE TALL MONTHS EST SINCE
  MACHINE HAND WASH WASHING WASHABLE COLD WARM HOT COOL WATER GENTLE DELICATE CYCLE BLEACH CHLORINE TUMBLE DRY LOW HEAT
  IRON STEAM LIGHT CLEAN FLAT LAY LINE HANG RESHAPE DAMP LIKE SIMILAR DARK COLOR COLORS COLOUR COLOURS SEPARATELY INSIDE
  NEEDED NECESSARY REMOVE PROMPTLY SETTING LOWEST MILD DETERGENT SOFTENER CLOSE FASTENERS MESH BAG WRING TURN CLEVERCARE
  BODY SHELL LINING RIB TRIM TRIMS FILL UPPER SOLE EXCLUSIVE DECORATION ELASTIC ORGANIC RECYCLED PURE GENUINE VIRGIN FINE
  COTTON PIMA POLYESTER NYLON POLYAMIDE SPANDEX ELASTANE LYCRA RAYON VISCOSE MODAL LYOCELL TENCEL ACRYLIC ACETATE SILK
  WOOL MERINO LAMBSWOOL CASHMERE MOHAIR ALPACA ANGORA LINEN FLAX HEMP LEATHER SUEDE DOWN USA US UK EU EUR GB MX INFO
  FABRIQUE FAIT EN AU AUX DE LA LE NE PAS OU SI LAVER MAIN EAU FROIDE SECHER SEC NETTOYER REPASSAGE CORPS HORS GARNITURES
  COTON SOIE LAINE ELASTHANNE HECHO ALGODON POLIESTER VISCOSA NAILON ELASTANO LAVAR EXCLUYENDO ADORNOS DECORACION
  HERGESTELLT BAUMWOLLE`);

function countryNames() {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters.flatMap((first) => letters.map((second) => first + second));
  return ['en', 'fr', 'es'].flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.flatMap((code) => names.of(code) ?? []).map(squash);
  });
}

const SMALL_PRINT = new Set([...CARE_WORDS, ...countryNames()]);

/** Whether letters that have lost their spaces split wholly into care words and countries. */
function splitsIntoSmallPrint(letters) {
  const starts = [0];
  for (let end = 1; end <= letters.length; end += 1) {
    if (starts.some((start) => SMALL_PRINT.has(letters.slice(start, end)))) starts.push(end);
  }
  return starts.at(-1) === letters.length;
}

/** True of "MADE IN PERU", "100%COTTON" and "RN 54023", and of text with no letters at all. */
const isSmallPrint = (text) => splitsIntoSmallPrint(fold(text).replace(/\P{L}/gu, ''));

module.exports = { WORD_SIGN, wordList, fold, squash, isSmallPrint };
