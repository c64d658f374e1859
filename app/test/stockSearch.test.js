import fc from 'fast-check';
import { sortStock, STOCK_ORDERS } from '../src/utils/stockOrder';
import { findStock } from '../src/utils/stockSearch';
import { soldItem, stockItem } from './support/stock';

const RUNS = { seed: 12, numRuns: 300 };
const since = (market, day) => ({ market, postedAt: `2026-12-${day}T12:00:00.000Z` });
const STOCK = [
  stockItem('jeans', {
    title: 'Jeans, size 4',
    brand: 'Levi’s',
    bin: '10',
    askingPrice: 2400,
    on: [since('ebay', 20), since('depop', 10)],
  }),
  stockItem('tee', {
    title: 'Striped T-Shirt, L',
    brand: 'J.Crew',
    bin: '4',
    askingPrice: 900,
    on: [since('ebay', 15), { market: 'depop', removed: true }],
  }),
  stockItem('scarf', { title: 'Hermès silk scarf (blue)', bin: '40', stockCode: 'K7M2QX' }),
  soldItem('vase', {
    title: 'Blue vase',
    bin: 'Shelf A',
    on: ['mercari'],
    soldAt: '2027-01-05T12:00:00.000Z',
  }),
];
const names = (items) => items.map((item) => item.id.replace('item-', ''));
const find = (wanted, stock = STOCK) => names(Object.values(findStock(stock, wanted)).flat()).sort();

test.each([
  ['  ', ['jeans', 'scarf', 'tee', 'vase']],
  ...['levis', "LEVI'S", 'jeans levi'].map((query) => [query, ['jeans']]),
  ...['j crew', 'jcrew', 'J. Crew', 'tshirt', 't-shirt', 'shirt l', 'bin 4', 'Bin #4'].map((query) => [
    query,
    ['tee'],
  ]),
  ...['hermes', 'k7m2qx', '7M2', 'bin 40', 'scarf (blue'].map((query) => [query, ['scarf']]),
  ['shelf a', ['vase']],
  ['blue', ['scarf', 'vase']],
  ['blue jeans', []],
  ['null', []],
])('searching for %j finds %j', (query, found) => {
  expect(find({ query })).toEqual(found);
});

test('any item is found by its own title, brand, stock code or bin', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const isFound = (field, value) =>
    expect(find({ query: value }, [stockItem('it', { [field]: value })])).toEqual(['it']);
  fc.assert(fc.property(fc.constantFrom('title', 'brand', 'stockCode', 'bin'), text, isFound), RUNS);
});

test('the marketplace filter takes where an item is listed or sold, not where it was taken down', () => {
  expect(find({ market: 'depop' })).toEqual(['jeans']);
  expect(find({ market: 'ebay' })).toEqual(['jeans', 'tee', 'vase']);
  expect(find({ market: 'ebay', query: 'blue' })).toEqual(['vase']);
  expect(find({ stillListed: true })).toEqual(['vase']);
});

test.each([
  ['newest', ['vase', 'scarf', 'tee', 'jeans']],
  ['oldest', ['jeans', 'tee', 'scarf', 'vase']],
  ['dearest', ['vase', 'jeans', 'tee', 'scarf']],
  ['cheapest', ['tee', 'jeans', 'vase', 'scarf']],
  ['title', ['vase', 'scarf', 'jeans', 'tee']],
  ['bin', ['tee', 'jeans', 'scarf', 'vase']],
])('sorted by %s: %j', (order, sorted) => {
  expect(names(sortStock(STOCK, order))).toEqual(sorted);
});

test('an order doesn’t depend on how storage gave the items back', () => {
  const stock = [...STOCK, stockItem('twin-1'), stockItem('twin-2'), stockItem('twin-3')];
  const shuffled = fc.shuffledSubarray(stock, { minLength: stock.length });
  const isSteady = (items, order) =>
    expect(names(sortStock(items, order))).toEqual(names(sortStock(stock, order)));
  fc.assert(fc.property(shuffled, fc.constantFrom(...Object.keys(STOCK_ORDERS)), isSteady), RUNS);
});
