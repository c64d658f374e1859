// The real tag reader on drawn, uncropped photos, judged by what the rules then verify.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const sharp = require('sharp');
const { drawTag } = require('../../dev/samples/tags');
const { verifyBrand } = require('../rules/listing/verify-brand');
const { verifySize } = require('../rules/listing/verify-size');
const { createTagReader } = require('../services/tag-reader');
const { picture } = require('./support/fixtures');

const BRANDS = ['Alder & Finch', 'Alder', 'Nike', 'Portugal', 'Only'];
const SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL', '3', '6', '7', '9', '30', '40', '32x34', '34x32'];
const NAME = { text: 'ALDER & FINCH', size: 64, weight: 'bold' };

const reader = createTagReader({ timeLimitMs: 300_000 });

/** Whatever passes when a model proposes every brand and size above. */
async function verifiedOn(photo) {
  const lines = await reader.read(await photo);
  return [
    ...BRANDS.filter((brand) => verifyBrand(brand, lines)),
    ...SIZES.filter((size) => verifySize(size, lines)),
  ];
}

for (const quarterTurns of [0, 1, 2, 3]) {
  test(`a small, tilted tag is read after ${quarterTurns} quarter turns`, async () => {
    assert.deepEqual(await verifiedOn(drawTag({ quarterTurns, zoom: 0.6, tilt: 11 })), [
      'Alder & Finch',
      'M',
    ]);
  });
}

test('a 6 on a tab beside the label is not a 9 when the photo is upside down', async () => {
  const photo = drawTag({ tab: { text: '6', size: 48, side: 'beside' }, zoom: 0.7, quarterTurns: 2 });
  assert.deepEqual(await verifiedOn(photo), ['Alder & Finch', '6']);
});

test('pale print on a dark label is read, and its wash symbols are no size', async () => {
  const lines = [
    NAME,
    { text: 'W32 L34', size: 48 },
    { text: 'WITH LIKE COLORS', size: 30 },
    { degrees: '40', letter: 'P', size: 60 },
  ];
  assert.deepEqual(await verifiedOn(drawTag({ lines, tab: null, paper: 'black', ink: 'white' })), [
    'Alder & Finch',
    '32x34',
  ]);
});

test('a widely spaced XL is never an L, even with its X out of the frame', async () => {
  const photo = await drawTag({ lines: [NAME, { text: 'X L', size: 70 }], tab: null, tilt: 0 });
  assert.deepEqual(await verifiedOn(photo), ['Alder & Finch', 'XL']);
  const rightHalf = sharp(photo).extract({ left: 808, top: 0, width: 792, height: 1200 });
  assert.deepEqual(await verifiedOn(rightHalf.toBuffer()), []);
});

test('a photo with no print gives no lines, whatever its shape or colours', async () => {
  for (const photo of [picture(1, 1), picture(1600, 2), picture(3, 900), picture().toColourspace('b-w')]) {
    assert.deepEqual(await reader.read(await photo.jpeg().toBuffer()), []);
  }
});
