// How the lines read from a tag sit beside and above each other.
const right = (line) => line.left + line.width;
const middle = (line) => line.top + line.height / 2;
const gapAcross = (a, b) => Math.max(a.left, b.left) - Math.min(right(a), right(b));
const drop = (from, to) => (middle(to) - middle(from)) / Math.max(from.height, to.height);

/** The other lines in the same row within `reach` line heights, nearest first. */
const linesBeside = (line, lines, reach) =>
  lines
    .filter((other) => other !== line && Math.abs(drop(line, other)) < 0.4)
    .filter((other) => gapAcross(line, other) < reach * line.height)
    .sort((a, b) => gapAcross(line, a) - gapAcross(line, b));

/** The line and all that follow closely on either side of it, from left to right. */
function rowOf(line, lines) {
  const row = new Set([line]);
  for (const member of row) linesBeside(member, lines, 1.5).forEach((other) => row.add(other));
  return [...row].sort((a, b) => a.left - b.left);
}

function nearestStacked(line, lines, direction) {
  const away = (other) => direction * drop(line, other);
  return lines
    .filter((other) => gapAcross(line, other) < 0 && away(other) >= 0.4 && away(other) < 2.2)
    .sort((a, b) => direction * (middle(a) - middle(b)))[0];
}

const lineAbove = (line, lines) => nearestStacked(line, lines, -1);
const lineBelow = (line, lines) => nearestStacked(line, lines, 1);
const lineBefore = (line, lines) => linesBeside(line, lines, 6).find((other) => other.left < line.left);
const lineAfter = (line, lines) => linesBeside(line, lines, 6).find((other) => other.left > line.left);

module.exports = { rowOf, lineAbove, lineBelow, lineBefore, lineAfter };
