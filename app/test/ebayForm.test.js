// What the publish form fills in by itself, and what it leaves to ask.
import { listingProblems } from '@flipwren/common/ebay/listing';
import { categoryById } from '../../dev/server/ebay/categories';
import { categoryOf } from '../../server/rules/ebay/categories';
import { listingOf, withAnswer, withChoicesPinned, withPublishedPrice } from '../src/utils/ebayForm';
import { newItem } from '../src/utils/items';
import { withConfirmed } from '../src/utils/listingEdits';

function rulesOf(categoryId) {
  const { aspects, conditions } = categoryById(categoryId);
  return categoryOf(
    categoryId,
    { aspects },
    { itemConditionPolicies: [{ categoryId, itemConditions: conditions }] },
  );
}

const [JACKETS, JEANS, SHOES, MUGS] = ['57988', '11483', '15709', '20695'].map(rulesOf);
const SETUP = {
  shippingPolicyId: '1',
  returnPolicyId: '3',
  shippingPolicies: [{ id: '1' }, { id: '2', needsParcel: true }],
  returnPolicies: [{ id: '3' }],
};

const jacket = (fields) =>
  newItem({
    id: '00000000-0000-4000-8000-000000000001',
    cost: 1234,
    title: 'Patagonia Men’s Grey Faux Leather Jacket',
    brand: 'patagonia',
    size: 'Medium',
    condition: 'excellent',
    askingPrice: 4200,
    photos: [{ name: 'front.jpg', kind: 'front' }],
    ...fields,
  });
const listed = (item, rules = JACKETS, setup = SETUP) => listingOf(item, rules, setup);
const asked = (item, rules = JACKETS) => Object.keys(listingProblems(listed(item, rules), rules));

test('a complete listing leaves nothing to ask, names no material and holds no cost', () => {
  const listing = listed(jacket());
  expect(listing.aspects).toEqual({
    Brand: ['Patagonia'],
    Size: ['M'],
    'Size Type': ['Regular'],
    Type: ['Jacket'],
    Color: ['Gray'],
    Department: ['Men'],
  });
  expect(listing.conditionId).toBe('2990');
  expect(asked(jacket())).toEqual([]);
  expect(JSON.stringify(listing)).not.toMatch(/12\.?34/);
});

test.each([
  ['two colors', { title: 'Women’s Red Blue Jacket' }, ['aspects.Color']],
  ['a color only in the brand', { brand: 'Red Wing', title: 'Red Wing Mens Jacket' }, ['aspects.Color']],
  ['a brand left blank', { brand: null }, ['aspects.Brand']],
  ['a foreign size', { size: 'EU 50' }, ['aspects.Size', 'aspects.Size Type']],
  ['a petite cut', { title: 'Womens Petite Blue Jacket' }, ['aspects.Size Type']],
  ['clothing in poor condition', { condition: 'poor' }, ['condition']],
])('%s is asked, not guessed', (_name, fields, questions) => {
  expect(asked(jacket(fields))).toEqual(questions);
});

test('"No brand" becomes Unbranded, and the fullest type in the title wins', () => {
  const mug = withConfirmed(jacket({ brand: null, title: 'White Coffee Mug' }), 'brand');
  expect(listed(mug, MUGS).aspects).toEqual({ Brand: ['Unbranded'], Type: ['Coffee Mug'], Color: ['White'] });
});

test('sizes take the form that eBay wants', () => {
  expect(listed(jacket({ size: '33x32' }), JEANS).aspects).toMatchObject({ Size: ['33'], Inseam: ['32 in'] });
  expect(listed(jacket({ size: 'XXXL' })).aspects).toMatchObject({
    Size: ['3XL'],
    'Size Type': ['Big & Tall'],
  });
  expect(listed(jacket({ size: 'US 10½' }), SHOES).aspects['US Shoe Size']).toEqual(['10.5']);
  expect(asked(withAnswer(jacket({ size: '3XL' }), 'aspects.Size Type', ['Regular']))).toEqual([
    'aspects.Size',
  ]);
});

test('an 81-character title is cut at a word', () => {
  expect(listed(jacket({ title: `${'word '.repeat(15)}Jacket` })).title).toBe('word '.repeat(15).trim());
});

test('an answer stands until the editor changes the fact behind it', () => {
  const answered = withAnswer(withAnswer(jacket(), 'aspects.Size', ['S']), 'aspects.Color', ['Black']);
  expect(listed(answered).aspects).toMatchObject({ Size: ['S'], Color: ['Black'] });
  expect(listed({ ...answered, size: 'XL' }).aspects).toMatchObject({ Size: ['XL'], Color: ['Black'] });
});

test('a published price does not come back over a later asking price', () => {
  const published = withPublishedPrice(withAnswer(jacket(), 'price', '35'), 3500);
  expect(listed(published).price).toBe(3500);
  expect(listed({ ...published, askingPrice: 4200 }).price).toBe(4200);
});

test('a published listing keeps its shipping when the default changes', () => {
  const published = withChoicesPinned(jacket(), listed(jacket()), { id: JACKETS.id });
  expect(listed(published, JACKETS, { ...SETUP, shippingPolicyId: '2' }).shippingPolicyId).toBe('1');
});

test('calculated shipping asks for the package, and reads it as typed', () => {
  const calculated = withAnswer(jacket(), 'shipping', '2');
  const packed = (pounds) =>
    withAnswer(calculated, 'parcel', { pounds, ounces: '', length: '14', width: ' 9', height: '2,5' });
  expect(asked(calculated)).toEqual(['parcel']);
  expect(asked(packed('heavy'))).toEqual(['parcel']);
  expect(listed(packed('1.3')).parcel).toEqual({ ounces: 21, length: 14, width: 9, height: 2.5 });
});
