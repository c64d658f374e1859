// Decides whether a proposed brand is what the tag prints. No letter may differ: LIKE is one letter from NIKE.
const { sizesIn } = require('./size-grammar');
const { lineAbove, lineAfter, lineBefore, lineBelow } = require('./tag-layout');
const { fold, isSmallPrint, squash } = require('./tag-words');

const SURE = 0.8;
const MAX_NAME_LINES = 4;
// All that may share a line with the name. Anything else could be the rest of another name: U.S. POLO ASSN. isn't Polo.
const BEFORE_NAME = '(?:THE|BY|WWW)?';
const AFTER_NAME =
  `(?:COM?|INC|LTD|LLC|TM|BRAND|COMPANY|JEANS|DENIM|SPORT|SPORTSWEAR|COLLECTION|PETITES?|KIDS|WOM[AE]NS?
  |MENS|GOLF|ACTIVE|ORIGINALS|AUTHENTIC|DRIFIT
  |NEWYORK|LONDON|PARIS|MILANO|USA|(?:ESTD?|SINCE)\\d{4}|MADEIN[A-Z]+|RN\\d+)*`.replace(/\s/g, '');
// Marks of care text that still show when the rest of it is misread, or is in words that aren't listed.
const CARE_MARK =
  /%|\d{5}|\bSTYLE ?#|\bMADE IN\b|\bWASH\b|BLEACH|TUMBLE|POLYESTER|VISCOSE|LAVER|SECHER|NETTOYER|DECORA[CT]ION/;
const LEADS_TO_A_PLACE = /(MADEIN|FABRIQUE(EN|AU)|HECHOEN)$/;

const isCareText = (text) => isSmallPrint(text) || CARE_MARK.test(fold(text));
const isSize = (text) => sizesIn(text).length > 0;

/** Every way to read on from a line, rightwards or downwards, since names are often stacked. */
function runsFrom(line, lines, length) {
  if (!line || line.confidence < SURE || length === 0) return [];
  const onward = [lineAfter(line, lines), lineBelow(line, lines)].flatMap((next) =>
    runsFrom(next, lines, length - 1),
  );
  return [line.text, ...onward.map((rest) => `${line.text} ${rest}`)];
}

/** The lines stacked above this one in lettering as large as its own. */
function paragraphAbove(line, lines) {
  const above = lineAbove(line, lines);
  return above && line.height < 1.25 * above.height ? [above, ...paragraphAbove(above, lines)] : [];
}

/** A line in the middle of the care text, in the same lettering, is more care text, in whatever language. */
function sitsInSmallPrint(line, lines) {
  const leadIns = [lineAbove(line, lines), lineBefore(line, lines)];
  return (
    leadIns.some((other) => other && LEADS_TO_A_PLACE.test(squash(other.text))) ||
    (lineBelow(line, lines) &&
      paragraphAbove(line, lines).some((other) => isCareText(other.text) && !isSize(other.text)))
  );
}

/** Under CHAPS in lettering as large, RALPH LAUREN is the rest of that name. A lone letter may be a logo. */
function endsAnotherName(line, lines) {
  const [above] = paragraphAbove(line, lines);
  return (
    above?.confidence >= SURE &&
    squash(above.text).length > 2 &&
    !isCareText(above.text) &&
    !isSize(above.text)
  );
}

/** The proposal when it fills one or more neighbouring lines of the tag, otherwise null. */
function verifyBrand(proposal, lines) {
  const name = squash(fold(proposal ?? '').replace(/^\s*THE\s/, ''));
  if (name.length < 2 || isCareText(proposal) || isSize(proposal)) return null;
  const shape = new RegExp(`^${BEFORE_NAME}${name}${AFTER_NAME}$`);
  const mayStartName = (text) =>
    text.includes(name) || [name, `THE${name}`].some((whole) => whole.startsWith(text));
  const startsName = (line) =>
    mayStartName(squash(line.text)) &&
    runsFrom(line, lines, MAX_NAME_LINES).some((run) => shape.test(squash(run))) &&
    !sitsInSmallPrint(line, lines) &&
    !endsAnotherName(line, lines);
  return lines.some(startsName) ? proposal.trim() : null;
}

module.exports = { verifyBrand };
