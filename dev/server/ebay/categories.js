// The stand-in's few categories, with aspects and conditions written in eBay's own shapes.
const list = (text) => text.split(', ');

function aspect(name, values = [], constraint = {}) {
  return {
    localizedAspectName: name,
    aspectConstraint: {
      aspectRequired: true,
      aspectUsage: 'RECOMMENDED',
      aspectMode: 'FREE_TEXT',
      aspectDataType: 'STRING',
      aspectEnabledForVariations: false,
      itemToAspectCardinality: 'SINGLE',
      ...constraint,
    },
    ...(values.length > 0 && {
      aspectValues: values.map((value) => (typeof value === 'string' ? { localizedValue: value } : value)),
    }),
  };
}

const onlyFor = (sizeType, sizes) =>
  list(sizes).map((localizedValue) => ({
    localizedValue,
    valueConstraints: [
      { applicableForLocalizedAspectName: 'Size Type', applicableForLocalizedAspectValues: [sizeType] },
    ],
  }));

const conditions = (names) =>
  Object.entries(names).map(([conditionId, conditionDescription]) => ({ conditionId, conditionDescription }));

const descriptor = (id, name, values) => ({
  conditionDescriptorId: id,
  conditionDescriptorName: name,
  conditionDescriptorConstraint: { usage: 'REQUIRED', mode: 'SELECTION_ONLY', cardinality: 'SINGLE' },
  conditionDescriptorValues: list(values).map((value, index) => ({
    conditionDescriptorValueId: `${id}${index}`,
    conditionDescriptorValueName: value,
  })),
});

const OPTIONAL = { aspectRequired: false };
const CLOSED = { aspectMode: 'SELECTION_ONLY' };
const MULTI = { itemToAspectCardinality: 'MULTI' };

const BRAND = aspect('Brand', list("Unbranded, Canon, Carhartt, Levi's, Nike, Patagonia, Pyrex, Red Wing"));
const COLOR = aspect(
  'Color',
  list('Beige, Black, Blue, Brown, Gray, Green, Multicolor, Orange, Pink, Red, White'),
);
const DEPARTMENT = aspect('Department', list('Men, Women, Teens, Unisex Adults'), CLOSED);
const MATERIAL = aspect('Material', list('Cotton, Denim, Leather, Polyester, Suede, Wool'), {
  ...OPTIONAL,
  ...MULTI,
});
const SIZE_TYPE = aspect('Size Type', list('Regular, Big & Tall, Petites, Plus'));
const LETTER_SIZE = aspect('Size', [
  ...list('XS, S, M, L, XL, 2XL'),
  ...onlyFor('Big & Tall', '3XL, 4XL, LT, XLT'),
  ...onlyFor('Plus', '1X, 2X, 3X'),
]);
const WAISTS = list('26, 27, 28, 29, 30, 31, 32, 33, 34, 36, 38, 40');

const APPAREL = conditions({
  1000: 'New with tags',
  1500: 'New without tags',
  1750: 'New with imperfections',
  2990: 'Pre-owned - Excellent',
  3000: 'Pre-owned - Good',
  3010: 'Pre-owned - Fair',
});

const clothing = (id, name, words, aspects) => ({
  id,
  name,
  words,
  path: ['Clothing, Shoes & Accessories', 'Clothing'],
  aspects: [BRAND, ...aspects, SIZE_TYPE, COLOR, DEPARTMENT, MATERIAL],
  conditions: APPAREL,
  standardSizes: ['Size', 'Size Type'],
});

const CATEGORIES = [
  clothing('57988', 'Coats, Jackets & Vests', /jacket|coat|vest|parka|blazer|fleece/i, [
    LETTER_SIZE,
    aspect('Type', list('Blazer, Coat, Jacket, Vest')),
  ]),
  clothing('11483', 'Jeans', /jeans|denim|pants/i, [
    aspect('Size', WAISTS),
    aspect('Inseam', list('28 in, 30 in, 32 in, 34 in, 36 in')),
  ]),
  clothing('57990', 'Shirts & Tops', /shirt|\btops?\b|polo|blouse|sweater|hoodie|pullover/i, [LETTER_SIZE]),
  clothing('63861', 'Dresses', /dress|skirt/i, [LETTER_SIZE]),
  {
    id: '15709',
    name: 'Athletic Shoes',
    words: /shoe|sneaker|boot|loafer/i,
    path: ['Clothing, Shoes & Accessories', 'Shoes'],
    aspects: [
      BRAND,
      aspect('US Shoe Size', list('6, 7, 8, 8.5, 9, 9.5, 10, 10.5, 11, 12')),
      COLOR,
      DEPARTMENT,
    ],
    conditions: APPAREL,
    standardSizes: ['US Shoe Size'],
  },
  {
    id: '15230',
    name: 'Film Cameras',
    words: /camera|35mm/i,
    path: ['Cameras & Photo', 'Film Photography'],
    aspects: [BRAND, aspect('Type', list('Compact, Instant, Rangefinder, SLR')), aspect('Model')],
    conditions: conditions({
      1000: 'New',
      1500: 'Open box',
      2500: 'Seller refurbished',
      3000: 'Used',
      7000: 'For parts or not working',
    }),
  },
  {
    id: '20695',
    name: 'Mugs',
    words: /mug|cup|bowl|dish|kitchen/i,
    path: ['Home & Garden', 'Kitchen, Dining & Bar'],
    aspects: [
      BRAND,
      aspect('Type', list('Coffee Mug, Mug, Tea Cup, Travel Mug')),
      COLOR,
      aspect('Number of Items in Set', [], { ...OPTIONAL, aspectDataType: 'NUMBER', aspectFormat: 'int32' }),
    ],
    conditions: conditions({ 1000: 'New', 1500: 'Open box', 3000: 'Used' }),
  },
  {
    id: '261186',
    name: 'Books',
    words: /book|novel|hardcover|paperback/i,
    path: ['Books & Magazines'],
    aspects: [
      aspect('Book Title'),
      aspect('Author', [], MULTI),
      aspect('Language', list('English, French, Spanish')),
    ],
    conditions: conditions({
      1000: 'Brand New',
      2750: 'Like New',
      4000: 'Very Good',
      5000: 'Good',
      6000: 'Acceptable',
    }),
  },
  {
    id: '261328',
    name: 'Trading Card Singles',
    words: /\bcards?\b|rookie/i,
    path: ['Sports Mem, Cards & Fan Shop'],
    aspects: [aspect('Sport', list('Baseball, Basketball, Football'))],
    conditions: [
      {
        conditionId: '2750',
        conditionDescription: 'Graded',
        conditionDescriptors: [
          descriptor('27501', 'Professional Grader', 'PSA, BGS'),
          descriptor('27502', 'Grade', '10, 9, 8'),
        ],
      },
      {
        conditionId: '4000',
        conditionDescription: 'Ungraded',
        conditionDescriptors: [
          descriptor('40001', 'Card Condition', 'Near mint or better, Excellent, Very good, Poor'),
        ],
      },
    ],
  },
  {
    id: '88433',
    name: 'Every Other Thing',
    words: /other|else|misc/i,
    path: ['Everything Else'],
    aspects: [],
    conditions: [],
  },
];

const categoryById = (id) => CATEGORIES.find((category) => category.id === id);

module.exports = { CATEGORIES, categoryById };
