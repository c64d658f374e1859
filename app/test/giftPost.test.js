import fc from 'fast-check';
import { giftFrom, giftPost } from '../src/utils/giftPost';
import { anyItem, itemWith, RUNS } from './support/listings';

const postFor = (fields) =>
  giftPost({ name: 'High chair', details: '', pickup: '', picking: 'simmer', ...fields });

test('an item becomes a give, with its flaws and none of its sales talk', () => {
  const item = itemWith({
    title: 'Suede Jacket (retail $1,200)',
    description: 'Brown, with a 2.5 in collar. Paid $7.99 for it! Fully lined\nFree shipping.',
    size: 'M',
    condition: 'good',
    flaws: [{ name: 'Small stain', location: 'left cuff' }],
  });
  expect(postFor({ ...giftFrom(item), pickup: 'Porch, near the library' }).split('\n\n')).toEqual([
    'GIVE: Suede Jacket',
    'Hi neighbors! I’d love to pass this on to someone who can use it.',
    'Brown, with a 2.5 in collar. Fully lined. The size is M. It’s in good condition.\n' +
      'Please note: Small stain (left cuff).',
    'Pickup: Porch, near the library.',
    expect.stringContaining('simmer for a day'),
  ]);
});

test('no post holds an amount or changes with the cost or price', () => {
  const property = fc.property(anyItem, (item) => {
    const post = postFor(giftFrom(item));
    expect(post).toMatch(/^GIVE: Jacket/);
    expect(post).not.toMatch(/\$|20/);
    expect(postFor(giftFrom({ ...item, cost: 7319, askingPrice: 4250 }))).toBe(post);
  });
  fc.assert(property, RUNS);
});

test.each(['Worth 40 bucks.', 'It was 40$ new.', 'Cost me 40 dollars', 'It was $.99', 'Asking 40 OBO.'])(
  '%j is left out',
  (details) => {
    expect(postFor({ details })).toBe(postFor({}));
  },
);

test.each(['Fisher-Price 3-in-1 chair', '12 shipping boxes', 'Price sticker on the lid'])(
  '%j is no talk of money',
  (text) => {
    expect(postFor({ name: text, details: text }).split(text)).toHaveLength(3);
  },
);

test('what still needs confirming stays out, and a gift with no name has no post', () => {
  const item = itemWith({
    title: 'Gucci scarf',
    description: 'Pure silk.',
    needsConfirm: ['title', 'description'],
  });
  expect(giftFrom(item)).toEqual({ name: '', details: '' });
  expect(postFor(giftFrom(item))).toBe('');
});
