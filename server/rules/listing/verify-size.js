// Decides whether a proposed size is what the tag prints.
const { isPlainLetterSize, namesASystem, sizesIn } = require('./size-grammar');
const { lineAbove, lineBefore, linesBeside } = require('./tag-layout');
const { fold } = require('./tag-words');

const SURE = 0.9;
// Wash temperatures, and what a seam or a button reads as.
const NOT_A_SIZE_ALONE = new Set(['0', '00', '1', '11', '30', '40', '50', '60']);
const CUTS = ['Petite', 'Tall', 'Youth'];

/** A number alone could be anything. With no words to show which way is up, a 6 could even be a 9. */
function standsAsASize({ value }, line, lines) {
  if (!/^\d+$/.test(value) || fold(line.text) !== value) return true;
  return (
    !NOT_A_SIZE_ALONE.has(value) &&
    lines.some((other) => other.confidence >= SURE && /[a-z]{3}/i.test(other.text)) &&
    linesBeside(line, lines, 1.5).every((other) => sizesIn(other.text).length > 0 || namesASystem(other.text))
  );
}

function sizesOnLine(line, lines) {
  const whole = sizesIn(line.text);
  const sizes = whole.length > 0 ? whole : sizesIn(/\bsize.*/i.exec(line.text)?.[0] ?? '');
  if (sizes.length === 0 || sizes[0].labelled) return sizes;
  // Shoe tags are tables, with US, UK and EU beside or above their numbers.
  const heading = [lineBefore(line, lines), lineAbove(line, lines)].find(
    (near) => near && namesASystem(near.text),
  );
  if (!heading) return sizes.filter((size) => standsAsASize(size, line, lines));
  const headsOneColumn = heading.text.replace(/size|\W/gi, '').length <= 3;
  return headsOneColumn ? sizesIn(`${heading.text} ${line.text}`) : [];
}

function sizesOnTag(lines) {
  const sizes = lines
    .filter((line) => line.exact && line.confidence >= SURE)
    .flatMap((line) => sizesOnLine(line, lines));
  const letters = new Set(sizes.filter(isPlainLetterSize).map(({ value }) => value));
  return letters.size > 1 ? sizes.filter((size) => !isPlainLetterSize(size)) : sizes;
}

/** The size in its usual short form when the tag shows it, otherwise null. A size from abroad keeps its system. */
function verifySize(proposal, lines) {
  const [wanted] = sizesIn(proposal ?? '');
  if (!wanted) return null;
  const isHome = ({ system }) => !system || system === 'US';
  const matches = sizesOnTag(lines).filter(
    ({ value, system }) => value === wanted.value && (!system || !wanted.system || system === wanted.system),
  );
  if (matches.length === 0) return null;
  const says = (text, cut) => fold(text).includes(fold(cut));
  const cuts = CUTS.filter((cut) => says(proposal, cut) && lines.some((line) => says(line.text, cut)));
  return [...(matches.some(isHome) ? [] : [matches[0].system]), wanted.value, ...cuts].join(' ');
}

module.exports = { verifySize };
