import fc from 'fast-check';
import { MARKETS } from '@flipwren/common/markets';
import { composeTitle, fitTitle, keywordsOf } from '../src/utils/titles';
import { EMOJI, RUNS, words } from './support/listings';

const wordsIn = (text) => text.trim().split(/\s+/);

describe.each(MARKETS)('a title for $name', ({ titleLimit }) => {
  test('keeps the limit and is made of the leading whole words', () => {
    const property = fc.property(words(1, 40), (title) => {
      const fitted = fitTitle(title, titleLimit);
      expect(fitted.length).toBeLessThanOrEqual(titleLimit);
      expect(wordsIn(fitted)).toEqual(wordsIn(title).slice(0, wordsIn(fitted).length));
      expect(fitTitle(fitted, titleLimit)).toBe(fitted);
    });
    fc.assert(property, RUNS);
  });

  test('from one overlong word is as many whole characters as fit', () => {
    const characters = fc.array(fc.constantFrom('a', 'e\u0301', 'コ', ...EMOJI), {
      minLength: titleLimit + 1,
    });
    const property = fc.property(characters, (pieces) => {
      const fitting = pieces.filter((_, at) => pieces.slice(0, at + 1).join('').length <= titleLimit);
      expect(fitting).not.toEqual([]);
      expect(fitTitle(pieces.join(''), titleLimit)).toBe(fitting.join(''));
    });
    fc.assert(property, { ...RUNS, numRuns: 40 });
  });
});

test.each([
  ['Brown Suede Jacket', 18, 'Brown Suede Jacket'],
  ['Brown Suede Jacket', 17, 'Brown Suede'],
  ['Brown Suede Jacket', 11, 'Brown Suede'],
  ['  Brown \n Suede\u00A0Jacket ', 80, 'Brown Suede Jacket'],
  ['Jacket by Alder & Finch', 18, 'Jacket by Alder'],
  ['Suede Jacket - Size XXL', 20, 'Suede Jacket'],
  [`e${'\u0301'.repeat(9)}`, 3, 'e\u0301\u0301'],
  ['', 80, ''],
])('fitTitle(%j, %i) is %j', (title, limit, fitted) => {
  expect(fitTitle(title, limit)).toBe(fitted);
});

test.each([
  [{ brand: 'Alder & Finch', size: 'M' }, 'Alder & Finch Suede Jacket Size M'],
  [{ brand: null, size: 'One Size' }, 'Suede Jacket One Size'],
  [{ brand: 'Sue', size: null }, 'Sue Suede Jacket'],
  [{ brand: null, size: null }, 'Suede Jacket'],
])('%j goes into a title and comes out again', (tag, title) => {
  expect(composeTitle('Suede Jacket', tag)).toBe(title);
  expect(keywordsOf({ ...tag, title })).toBe('Suede Jacket');
});

test('a brand that the keywords already name is not repeated', () => {
  expect(composeTitle('Vintage Levi’s jeans', { brand: "LEVI'S", size: '32' })).toBe(
    'Vintage Levi’s jeans Size 32',
  );
});
