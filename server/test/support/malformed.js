// Generators that spoil a good request: odd values in its fields, and damaged bytes in its body.
const fc = require('fast-check');

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '👗',
  '-1',
  '1e999',
  '9'.repeat(30),
  "'; --",
  '%',
  '../..',
  '__proto__',
  'constructor',
  'x'.repeat(3000),
  '2027-02-31T25:00:60Z',
  '2016-12-31T23:59:60Z',
];
const ODD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 53,
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
  { length: 1e9 },
];

const oddText = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 4 },
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(...ODD_VALUES),
  fc.array(oddText, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const isContainer = (value) => typeof value === 'object' && value !== null;
const pathsIn = (value) => [
  [],
  ...Object.entries(isContainer(value) ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner).map((path) => [key, ...path]),
  ),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) });
}

/** These bytes with a few of them overwritten, and sometimes cut short. */
function damagedBytes(bytes) {
  const position = fc.nat(bytes.length - 1);
  const edits = fc.array(fc.tuple(position, fc.nat(255)), { minLength: 1, maxLength: 4 });
  return fc.tuple(edits, fc.oneof(position, fc.constant(bytes.length))).map(([changes, end]) => {
    const copy = Buffer.from(bytes);
    for (const [index, byte] of changes) copy[index] = byte;
    return copy.subarray(0, end);
  });
}

/** The JSON text of this value, with one part of it, or the whole, made odd. */
const spoiledJson = (good) =>
  fc
    .tuple(fc.constantFrom(...pathsIn(good)), oddValue)
    .map(([path, odd]) => JSON.stringify(replaced(good, path, odd)) ?? '');

module.exports = { oddText, damagedBytes, spoiledJson };
