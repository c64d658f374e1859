// Decides whether a proposed size is what the tag prints.
const { isPlainLetterSize, namesASystem, sizesIn } = require('./size-grammar');
const { lineAbove, lineBefore, lineBelow, rowOf } = require('./tag-layout');
const { fold, squash } = require('./tag-words');

const SURE = 0.9;
// Wash temperatures, what a seam or a button reads as, and the second line of Forever 21.
const NOT_A_SIZE_ALONE = new Set(['0', '00', '1', '11', '21', '30', '40', '50', '60']);
const CUTS = ['Petite', 'Tall', 'Youth'];
const LEAD_IN = /^(EXTRA|\d?X+)-?$/;
const UNIT = /^(MONTHS|YEARS|CM)$/;

const isSure = (line) => line.exact && line.confidence >= SURE;
const textOf = (lines) => lines.map((line) => line.text).join(' ');

/** A number alone could be anything. With no words to show which way is up, a 6 could even be a 9. */
function standsAsASize({ value }, line, lines) {
  if (!/^\d+$/.test(value) || squash(line.text) !== value) return true;
  return (
    !NOT_A_SIZE_ALONE.has(value) &&
    lines.some((other) => other.confidence >= SURE && /[a-z]{3}/i.test(other.text)) &&
    rowOf(line, lines).length === 1
  );
}

/** The line with the neighbours that complete it: the EXTRA above LARGE, the MONTHS below 18, the L34 after W32. */
function inContext(line, lines) {
  const row = rowOf(line, lines);
  const saying = (shape, near) => (near && shape.test(fold(near.text)) ? [near] : []);
  const stack = [...saying(LEAD_IN, lineAbove(line, lines)), line, ...saying(UNIT, lineBelow(line, lines))];
  return row.length > 1 && sizesIn(textOf(row)).length > 0 ? row : stack;
}

function sizesOnLine(line, lines) {
  const context = inContext(line, lines);
  if (!context.every(isSure)) return [];
  if (context.length > 1) return sizesIn(textOf(context));
  const whole = sizesIn(line.text);
  const sizes = whole.length > 0 ? whole : sizesIn(/\bsize.*/i.exec(line.text)?.[0] ?? '');
  if (sizes.length === 0 || sizes[0].labelled) return sizes;
  // Shoe tags are tables, with US, UK and EU beside or above their numbers.
  const heading = [lineBefore(line, lines), lineAbove(line, lines)].find(
    (near) => near && namesASystem(near.text),
  );
  if (!heading) return sizes.filter((size) => standsAsASize(size, line, lines));
  const headsOneColumn = heading.text.replace(/size|\W/gi, '').length <= 3;
  return headsOneColumn ? sizesIn(textOf([heading, line])) : [];
}

function sizesOnTag(lines) {
  const sizes = lines.flatMap((line) => sizesOnLine(line, lines));
  // "S M L" is a chart, which says nothing about this item.
  const letters = new Set(sizes.filter(isPlainLetterSize).map(({ value }) => value));
  return letters.size > 1 ? sizes.filter((size) => !isPlainLetterSize(size)) : sizes;
}

/** The size in its usual short form when the tag shows it, otherwise null. A size from abroad keeps its system. */
function verifySize(proposal, lines, printed = sizesOnTag(lines)) {
  const [wanted] = sizesIn(proposal ?? '');
  if (!wanted) return null;
  const isHome = ({ system }) => !system || system === 'US';
  const matches = printed.filter(
    ({ value, system }) => value === wanted.value && (!system || !wanted.system || system === wanted.system),
  );
  if (matches.length === 0) return null;
  const says = (text, cut) => fold(text).includes(fold(cut));
  const cuts = CUTS.filter((cut) => says(proposal, cut) && lines.some((line) => says(line.text, cut)));
  return [...(matches.some(isHome) ? [] : [matches[0].system]), wanted.value, ...cuts].join(' ');
}

module.exports = { sizesOnTag, verifySize };
