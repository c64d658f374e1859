// Which proposed brands, sizes and fibres the lines of a tag bear out.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { unbackedFibres } = require('../rules/listing/fibres');
const { verifyBrand } = require('../rules/listing/verify-brand');
const { verifySize } = require('../rules/listing/verify-size');
const { linesOf } = require('./support/listings');

const forAll = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 300 });
const label = (...parts) => JSON.stringify(parts);

test('a brand is verified whatever its case, accents, spacing and line breaks', () => {
  for (const [brand, ...rows] of [
    ["Levi's", 'LEVIS®'],
    ['Chloé', 'CHLOE'],
    ['J.Crew', 'J. CREW'],
    ['Rag and Bone', 'rag&bone'],
    ['The North Face', 'THE', 'NORTH', 'FACE'],
    ['Banana Republic', ['BANANA', 'REPUBLIC']],
    ['Eileen Fisher', 'EILEENFISHER', 'M'],
    ['Patagonia', 'www.patagonia.com'],
    ['Calvin Klein', 'Calvin Klein Jeans'],
    ['Forever 21', 'FOREVER', '21'],
  ]) {
    assert.equal(verifyBrand(brand, linesOf(...rows)), brand);
  }
});

test('near misses, parts of other names, places and care text are not brands', () => {
  for (const [brand, ...rows] of [
    ['Nike', 'LIKE'],
    ['Nike', { text: 'NIKE', confidence: 0.7 }],
    ['Gap', 'SINGAPORE'],
    ['Lee', 'EILEEN FISHER'],
    ['Polo', 'U.S. POLO ASSN.'],
    ['Ralph Lauren', 'LAUREN RALPH LAUREN'],
    ['Jordan', 'MADE IN', 'JORDAN'],
    ['Brooklyn', 'MADE IN', 'BROOKLYN'],
    ['Only', 'DRY CLEAN', 'ONLY'],
    ['Machine wash coid', 'Machine wash coid'],
    ['Katoen', '100% COTTON', 'KATOEN', 'MACHINE WASH'],
    ['M/M', 'M/M'],
    ['.*', 'NIKE'],
    [null, 'NIKE'],
  ]) {
    assert.equal(verifyBrand(brand, linesOf(...rows)), null, label(brand, rows));
  }
});

test('a size is verified in any of the ways that tags print it', () => {
  for (const [proposal, size, ...rows] of [
    ['Medium', 'M', 'M/M'],
    ['m', 'M', 'MEDIUM'],
    ['S', 'S', 'S/P/CH'],
    ['S', 'S', '(S)'],
    ['XL', 'XL', 'X-LARGE'],
    ['XL', 'XL', 'EXTRA', 'LARGE'],
    ['2XL', 'XXL', 'X X L'],
    ['S/M', 'S/M', 'S/M'],
    ['3/25', '3/25', '3/25'],
    ['25', '25', '3/25'],
    ['32 x 34', '32x34', 'W32L34'],
    ['W32 L34', '32x34', '32×34'],
    ['32x34', '32x34', ['W32', 'L34']],
    ['2T', '2T', '2T'],
    ['US 10.5', '10.5', 'US 10½ UK 9.5'],
    ['8P', '8P', '8P'],
    ['18M', '18M', '18 MONTHS'],
    ['40', '40', 'SIZE', '40'],
    ['L', 'L', '100% COTTON SIZE L'],
    ['OSFA', 'One Size', 'ONE SIZE'],
    ['Petite M', 'M Petite', 'PETITE', 'M'],
    ['Petite M', 'M', 'M'],
    ['12', 'UK 12', 'US 8 UK 12'],
    ['42', 'EU 42', ['US', 'UK', 'EUR'], ['9', '8', '42']],
    ['8', 'UK 8', ['US', '9'], ['UK', '8']],
  ]) {
    assert.equal(verifySize(proposal, linesOf('ACME', ...rows)), size, label(proposal, rows));
  }
});

test('parts of sizes, wash symbols, shares, charts and doubtful readings are not sizes', () => {
  for (const [proposal, ...rows] of [
    ['L', 'XL'],
    ['XL', 'XXL'],
    ['L', 'EXTRA', 'LARGE'],
    ['L', ['X', 'L']],
    ['L', "LAVER A L'EAU"],
    ['L', 'L 34'],
    ['L', ['W', '32', 'L', '34']],
    ['M', 'M 9'],
    ['M', 'S/M'],
    ['M', 'S M L XL'],
    ['M', 'S', 'M', 'L'],
    ['M', '6-9 M'],
    ['10', '10.5'],
    ['10', '10/12'],
    ['2', '1 2'],
    ['18', '18', 'MONTHS'],
    ['34', '32x34'],
    ['34x32', 'W32 L34'],
    ['US 12', 'US 8 UK 12'],
    ['9', 'US UK EUR', '9'],
    ['30', '30'],
    ['52', 'US 52% VISCOSE'],
    ['24', ['24', 'Polyester']],
    ['3/4', '3/4/19'],
    ['M', { text: 'M', exact: false }],
    ['M', { text: 'M', confidence: 0.8 }],
    [null, 'M'],
  ]) {
    assert.equal(verifySize(proposal, linesOf('ACME', ...rows)), null, label(proposal, rows));
  }
  assert.equal(verifySize('6', linesOf('6')), null, 'with no words, a 6 may be a 9');
});

test('a fibre needs its name, and any share its figure, on the tag', () => {
  for (const [text, row, unbacked] of [
    ['Silk and cotton blouse', '100%COTTON', ['silk']],
    ['100% cotton tee', '60%COTTON40%POLYESTER', ['100% cotton']],
    ['60% cotton, 40% polyester', '60%COTTON40%POLYESTER', []],
    ['Rayon with spandex', '95% VISC0SE 5% ELASTANE', []],
    ['Merino wool sweater', '100% WOOL', ['merino']],
    ['Wool shirt', 'WOOLRICH', ['wool']],
    ['Leather jacket', 'FAUX LEATHER', ['leather']],
    ['Faux leather jacket with a silky lining', 'ACME', []],
    ['Button-down jacket with a stripe down the arm', 'ACME', []],
    ['Down jacket', '100% POLYESTER', ['down']],
  ]) {
    assert.deepEqual(unbackedFibres(text, linesOf(row)), unbacked, text);
  }
});

test('a brand with one letter changed, added or dropped is never verified', () => {
  const name = fc.stringMatching(/^Q[A-Z]{3,10}$/);
  forAll(name, fc.nat(10), fc.nat(1), fc.stringMatching(/^[A-Z]?$/), (printed, at, dropped, added) => {
    const proposal = [...printed].toSpliced(at, dropped, added).join('');
    assert.equal(verifyBrand(proposal, linesOf(printed)), proposal === printed ? printed : null);
  });
});

test('of all plain sizes, a tag verifies its own and no other', () => {
  const size = fc.oneof(
    fc.constantFrom('XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', '1X', '2X', 'M/L'),
    fc
      .tuple(fc.integer({ min: 2, max: 18 }), fc.constantFrom('', '.5', 'P', 'T', 'W'))
      .map((parts) => parts.join('')),
  );
  forAll(size, size, fc.constantFrom('SIZE ', 'Size: ', 'SIZE', 'US '), (printed, other, lead) => {
    const lines = linesOf('ACME', lead + printed, '100% COTTON');
    assert.equal(verifySize(printed, lines), printed);
    if (other !== printed) assert.equal(verifySize(other, lines), null);
  });
});
