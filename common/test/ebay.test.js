// Sizes and conditions as eBay wants them.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { conditionIdFor } = require('../ebay/conditions');
const { splitSize, standardSize } = require('../ebay/sizes');
const { CONDITIONS } = require('../goods');

const OPTIONS = ['XS', 'M', 'XL', '2XL', '2X', '2XLT', '10', '10.5', '42', '32 in', 'One Size'].map(
  (value) => ({ value }),
);

test('a size is found however the tag spells it', () => {
  const spellings = {
    M: ['m', 'Medium', 'Size M', ' M '],
    XS: ['X-Small', 'extra small'],
    '2XL': ['XXL', 'XX-Large', '2xl'],
    '2X': ['2x'],
    '2XLT': ['XXLT'],
    10.5: ['10½', '10 1/2', 'US 10.5', '10,5'],
    '32 in': ['32', '32"'],
    'One Size': ['OS', 'one size'],
  };
  for (const [size, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.equal(standardSize(text, OPTIONS)?.value, size, text);
  }
});

test('a foreign, double or unknown size matches nothing', () => {
  for (const text of ['EU 42', 'UK 10', 'M/L', '10-12', '10W', 'See description', '']) {
    assert.equal(standardSize(text, OPTIONS), undefined, text);
  }
});

test('waist and inseam are split only where that is certain', () => {
  for (const text of ['33x32', '33 × 32', 'W33 L32', '33W 32L', '33W x 32L', 'w33/l32']) {
    assert.deepEqual(splitSize(text), { size: '33', inseam: '32' }, text);
  }
  assert.deepEqual(splitSize('26/28'), { size: '26/28', inseam: null });
});

test("each of our conditions takes the category's own word for it, or is asked", () => {
  const choices = (ids, descriptors = []) =>
    CONDITIONS.map(
      (condition) =>
        conditionIdFor(
          condition,
          ids.split(' ').map((id) => ({ id, descriptors })),
        ) ?? 'ask',
    ).join(' ');
  assert.equal(choices('1000 1500 1750 2990 3000 3010'), '1000 1500 2990 3000 3010 ask');
  assert.equal(choices('1000 1500 2500 3000 7000'), '1000 1500 3000 3000 3000 7000');
  assert.equal(choices('1000 2750 4000 5000 6000'), '1000 2750 4000 5000 6000 ask');
  assert.equal(choices('2750 4000', [{ id: '40001' }]), 'ask ask ask ask ask ask');
});
