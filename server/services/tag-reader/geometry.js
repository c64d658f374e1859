// Where print lies. A box is four corners at any slant; an area is `{ left, top, width, height }`.
const LINE_SHAPE = 1.5;
const WORD_GAP = 0.6;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const right = (area) => area.left + area.width;
const bottom = (area) => area.top + area.height;
const sharedWidth = (a, b) => Math.min(right(a), right(b)) - Math.max(a.left, b.left);
const sharedHeight = (a, b) => Math.min(bottom(a), bottom(b)) - Math.max(a.top, b.top);

/** The slant, in degrees, that most of the print follows; null when no box is long enough to tell. */
function slantOf(boxes) {
  const lines = boxes.flatMap(([start, across, , down]) => {
    const [end, side] = distance(start, across) >= distance(start, down) ? [across, down] : [down, across];
    const length = distance(start, end);
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    return length >= LINE_SHAPE * distance(start, side) ? [{ length, angle }] : [];
  });
  if (lines.length === 0) return null;
  const total = (group, part) => group.reduce((sum, line) => sum + line.length * part(line.angle), 0);
  const [agreeing] = lines
    .map((line) => lines.filter((other) => Math.abs(Math.sin(other.angle - line.angle)) < 0.25))
    .sort((a, b) => total(b, () => 1) - total(a, () => 1));
  // A line has no direction, so angles are doubled before they are averaged.
  const doubled = Math.atan2(
    total(agreeing, (angle) => Math.sin(2 * angle)),
    total(agreeing, (angle) => Math.cos(2 * angle)),
  );
  return Math.round((doubled * 90) / Math.PI);
}

function areaAround(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

const cornersOf = (area) =>
  [area.left, right(area)].flatMap((x) => [area.top, bottom(area)].map((y) => ({ x, y })));

const union = (areas) => areaAround(areas.flatMap(cornersOf));

/** The area that a box on picture `from` covers once that picture is turned into `to`. */
function areaAfterTurn(box, degrees, from, to) {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return areaAround(
    box.map((point) => {
      const [x, y] = [point.x - from.width / 2, point.y - from.height / 2];
      return { x: x * cos - y * sin + to.width / 2, y: x * sin + y * cos + to.height / 2 };
    }),
  );
}

const grow = (area, sideways, upwards = sideways) => ({
  left: area.left - sideways,
  top: area.top - upwards,
  width: area.width + 2 * sideways,
  height: area.height + 2 * upwards,
});

/** How much of `area` lies under `other`, from 0 to 1. */
const covered = (area, other) =>
  (Math.max(0, sharedWidth(area, other)) * Math.max(0, sharedHeight(area, other))) /
  (area.width * area.height);

function continues(a, b) {
  const [lower, taller] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  return sharedHeight(a, b) > 0.6 * taller && -sharedWidth(a, b) < WORD_GAP * lower;
}

/** Joins the pieces of each row, so that a widely spaced "X L" is never read as "L". */
function joinRows(areas) {
  const rows = [];
  for (const area of areas.toSorted((a, b) => a.left - b.left)) {
    const index = rows.findIndex((row) => continues(row, area));
    if (index < 0) rows.push(area);
    else rows[index] = union([rows[index], area]);
  }
  return rows;
}

module.exports = { slantOf, areaAround, areaAfterTurn, cornersOf, union, grow, covered, joinRows };
