// What becomes of the model's draft once it is held to the tag.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { CONFIRMABLE_FIELDS } = require('@flipwren/common/goods');
const fc = require('fast-check');
const { groundListing } = require('../rules/listing/ground-listing');
const { DRAFT, linesOf } = require('./support/listings');

const SHARP = ['ALDER & FINCH', 'M', '100% COTTON'];

const forAll = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 200 });
const ground = (changes, rows = [], flawPhotos = 0) =>
  groundListing({ ...DRAFT, ...changes }, { sent: true, failed: false, lines: linesOf(...rows) }, flawPhotos);
const publicText = ({ title, description, category, styleTags, flaws }) =>
  [title, description, category, ...styleTags, ...flaws.flatMap((flaw) => [flaw.name, flaw.location])].join(
    '\n',
  );
const everywhere = (text) => ({
  title: text,
  description: text,
  category: text,
  styleTags: [text],
  flaws: [{ name: text, location: text, photo: null }],
});

test('a verified brand leads the title and the size ends it, once each', () => {
  for (const title of [
    'Flannel Shirt',
    'Flannel Shirt by Alder and Finch, Medium',
    'Size M ALDER & FINCH Flannel Shirt',
  ]) {
    const listing = ground({ title }, SHARP);
    assert.equal(listing.title, 'Alder & Finch Flannel Shirt Size M');
    assert.deepEqual(listing.needsConfirm, []);
  }
});

test('letters and numbers inside a verified brand are not taken for sizes', () => {
  for (const brand of ['H&M', 'L.L.Bean', 'M Missoni', 'Polo Ralph Lauren']) {
    const description = `A shirt by ${brand}.`;
    const listing = ground({ brand, size: 'L', description }, [brand]);
    assert.deepEqual([listing.title, listing.description], [`${brand} Plaid Flannel Shirt`, description]);
  }
});

test('text reads cleanly once a rejected brand and size are out', () => {
  for (const [description, expected] of [
    ['Alder & Finch flannel shirt in size M. Button front.', 'Flannel shirt. Button front.'],
    ['Flannel shirt by Alder and Finch, size medium, with two pockets.', 'Flannel shirt, with two pockets.'],
    ["Alder & Finch's work shirt (M) in red.", 'Work shirt in red.'],
    ['Red shirt. Brand: Alder & Finch. Size: M. No pockets.', 'Red shirt. No pockets.'],
    ['Red shirt.\nSize M\nNo pockets.', 'Red shirt.\n\nNo pockets.'],
  ]) {
    const listing = ground({ description });
    assert.equal(listing.description, expected);
    assert.deepEqual(listing.needsConfirm, ['title', 'description', 'brand', 'size']);
  }
});

test('words that only look like a brand or size are left alone', () => {
  const description =
    "Women's navy top, medium wash, with 3/4 sleeves, a small logo and 8 buttons. It's 8 inches long. 1990s, U.S. made.";
  for (const size of ['S', 'M', '8', '4']) {
    const flaws = [{ name: 'Small pull', location: 'Left cuff', photo: null }];
    const listing = ground({ brand: 'Old Navy', size, description, flaws });
    assert.deepEqual([listing.description, listing.flaws], [description, flaws]);
  }
});

test('a brand or size that was never proposed is taken out too', () => {
  const listing = ground(
    {
      title: 'Patagonia Fleece XL W32 L34',
      description: 'Gucci-style fleece made by Maison Verlaine. Fits like a large. Tagged size M.',
      styleTags: ['#thenorthface', 'size 12', 'large', 'fleece', '#fleece'],
    },
    SHARP,
  );
  assert.equal(listing.title, 'Alder & Finch Fleece Size M');
  assert.equal(listing.description, 'Fleece. Tagged size M.');
  assert.deepEqual(listing.styleTags, ['fleece']);
  assert.deepEqual(listing.needsConfirm, ['title', 'description']);
});

test("a model's name keeps the letters and numbers that look like a size", () => {
  const shoes = ground({ brand: 'Nike', size: '11', title: 'Kobe 11 Size 11' }, ['NIKE', 'US 11']);
  const phone = ground({ brand: 'Apple', size: null, title: 'Apple iPhone XS' }, ['Apple']);
  assert.deepEqual([shoes.title, phone.title], ['Nike Kobe 11 Size 11', 'Apple iPhone XS']);
});

test('a rejected brand or size is found when it is joined to another word', () => {
  assert.equal(ground({ brand: 'Nike', size: 'XL', title: 'NikeLab XL-size Tee XL/TG #nike' }).title, 'Tee');
  assert.deepEqual(ground({ brand: 'Nike', styleTags: ['#vintagenike', 'nikeair', 'retro'] }).styleTags, [
    'retro',
  ]);
});

test('a fibre or a possible brand that the tag lacks flags only the field that names it', () => {
  const listing = ground({ title: 'Cotton Coach Jacket', styleTags: ['silk'] }, SHARP);
  assert.deepEqual(listing.confirmReasons, {
    title: "The tag doesn't show Coach.",
    styleTags: "The tag doesn't show silk.",
  });
});

test('a flaw photo with no flaw, and a flaw with no place, are flagged', () => {
  const stain = { name: 'Stain', location: 'Left cuff', photo: 1 };
  const listing = ground({ flaws: [stain, { ...stain, photo: 7 }] }, SHARP, 3);
  assert.deepEqual(listing.flaws, [stain, { ...stain, photo: null }]);
  assert.deepEqual(listing.unexplainedFlawPhotos, [0, 2]);
  assert.match(listing.confirmReasons.flaws, /photos 1 and 3/);
  assert.deepEqual(ground({ flaws: [{ ...stain, location: ' ' }] }, SHARP).needsConfirm, ['flaws']);
});

test("the model's own doubts are kept, and its price range is put in order", () => {
  const listing = ground(
    { needsConfirm: ['price', 'condition', 'price'], priceMin: 900, priceMax: 500 },
    SHARP,
  );
  assert.deepEqual(
    [listing.needsConfirm, listing.priceMin, listing.priceMax],
    [['condition', 'price'], 500, 900],
  );
});

const filler = fc.constantFrom('red', 'shirt', 'with pockets', 'Vintage', '🧥');
const sentenceWith = (mention) =>
  fc
    .array(
      fc.tuple(fc.oneof(filler, mention), fc.constantFrom(' ', ', ', '. ', '\n', ' - ', '/', ' (', ') ')),
    )
    .map((parts) => parts.flat().join(''));

test('a rejected brand appears nowhere, however it is written', () => {
  const word = fc.stringMatching(/^Q[a-z]{2,6}$/);
  const cases = fc.array(word, { minLength: 1, maxLength: 3 }).chain((words) => {
    const brand = words.join(' ');
    const disguises = [brand.toUpperCase(), words.join(''), words.join('-'), `${brand}'s`, `${brand}®`];
    const hidden = ['Q\u200B', 'Q\u0301', 'Ｑ'].map((letter) => brand.replace('Q', letter));
    return fc.tuple(fc.constant(brand), sentenceWith(fc.constantFrom(brand, ...disguises, ...hidden)));
  });
  forAll(cases, ([brand, text]) => {
    assert.doesNotMatch(publicText(ground({ brand, ...everywhere(text) }, SHARP)), /[qＱ]/i);
  });
});

test('a rejected size appears nowhere', () => {
  const cases = fc
    .constantFrom('XL', 'L', '12', '10.5', '32x34', '2T', '8P', '3/25', 'EU 38')
    .chain((size) => {
      const mention = fc.constantFrom(
        size,
        `size ${size}`,
        `Sz. ${size}`,
        `Men's ${size}`,
        size.toLowerCase(),
      );
      return fc.tuple(fc.constant(size), sentenceWith(mention));
    });
  forAll(cases, ([size, text]) => {
    assert.doesNotMatch(publicText(ground({ size, ...everywhere(text) }, SHARP)), /\d|\bx?l\b/i);
  });
});

test('any answer at all gives storable text, no brand or size without a tag, and a reason for each doubt', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  forAll(text, text, text, (brand, size, prose) => {
    const listing = ground({ brand, size, ...everywhere(prose) });
    assert.deepEqual([listing.brand, listing.size], [null, null]);
    assert.ok(publicText(listing).isWellFormed() && !/[\0\uFFFF]/.test(publicText(listing)));
    assert.ok(['title', 'brand', 'size'].every((field) => listing.needsConfirm.includes(field)));
    assert.ok(
      listing.needsConfirm.every(
        (field) => CONFIRMABLE_FIELDS.includes(field) && listing.confirmReasons[field],
      ),
    );
  });
});

test('a brand or fibre run into a style tag is still caught', () => {
  const listing = ground(
    { styleTags: ['vintagenike', 'guccistyle', 'silkblouse', 'cottonshirt', 'veganleather'] },
    SHARP,
  );
  assert.deepEqual(listing.styleTags, ['silkblouse', 'cottonshirt', 'veganleather']);
  assert.deepEqual(listing.confirmReasons, { styleTags: "The tag doesn't show silk." });
});

test('other words for a fibre or its share are held to the tag too', () => {
  const isFlagged = (description, fibres) =>
    ground({ description }, ['ALDER & FINCH', 'M', fibres]).needsConfirm.includes('description');
  for (const claim of ['Woolen', 'Calfskin', 'Cowhide', 'Camel hair', 'Pure cotton', '100 percent cotton']) {
    assert.equal(isFlagged(`${claim} shirt.`, '60% COTTON 40% POLYESTER'), true, claim);
  }
  assert.equal(isFlagged('Pure cotton shirt.', '100% COTTON'), false);
});

test('the lower line of a stacked name is not the brand', () => {
  const brandFor = (brand) => ground({ brand }, ['CHAPS', 'RALPH LAUREN']).brand;
  assert.deepEqual(['Ralph Lauren', 'Chaps', 'Chaps Ralph Lauren'].map(brandFor), [
    null,
    'Chaps',
    'Chaps Ralph Lauren',
  ]);
});

test('a title with nothing but the brand and size needs confirming', () => {
  assert.deepEqual(ground({ title: '' }, SHARP).needsConfirm, ['title']);
});
