// Listings for tests to work with, fixed and generated.
import fc from 'fast-check';
import { CONDITIONS } from '@flipwren/common/goods';
import { MAX_PHOTOS, MAX_PRICE } from '@flipwren/common/limits';
import { newItem } from '../../src/utils/items';

export const RUNS = { seed: 4, numRuns: 60 };
export const EMOJI = ['🧥', '👩🏽‍🎨', '👨‍👩‍👧‍👦', '🇺🇸', '❤️', '1️⃣'];

export const itemWith = (fields) =>
  newItem({ id: '0b9f3c52-6d1e-4a7b-9c08-5e2f7a41d6c3', createdAt: '2027-01-01T00:00:00.000Z', ...fields });

export const photosOf = (...kinds) => kinds.map((kind, at) => ({ name: `${at}.jpg`, kind }));

const word = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom('a', 'Zip', 'front', 'SUEDE', 'Collared', 'herringbone') },
  fc.constantFrom(...EMOJI, 'Levi’s', 'cafe\u0301', '100%', '&', '-', '#y2k', 'worn.', 'コート', '$20'),
);

export const words = (least, most) =>
  fc
    .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' ', '  ', '\n')), {
      minLength: least,
      maxLength: most,
      size: 'max',
    })
    .map((pairs) => pairs.flat().join(''));

const anyPhotos = fc
  .array(fc.constantFrom('flaw', 'other', 'other'), { maxLength: MAX_PHOTOS - 2, size: 'max' })
  .map((kinds) => photosOf(...kinds, 'tag', 'front'));

export const anyItem = fc
  .record({
    title: words(0, 30).map((rest) => `Jacket ${rest}`),
    description: words(0, 400),
    category: words(0, 4),
    condition: fc.constantFrom('', ...CONDITIONS),
    brand: fc.option(words(1, 3)),
    size: fc.option(words(1, 2)),
    measurements: words(0, 12),
    flaws: fc.array(fc.record({ name: words(1, 5), location: words(1, 8) }), { maxLength: 5 }),
    styleTags: fc.array(words(1, 4), { maxLength: 30, size: 'max' }),
    askingPrice: fc.oneof(fc.nat(500), fc.nat(20_000), fc.nat(MAX_PRICE)),
    photos: anyPhotos,
  })
  .map(itemWith);
