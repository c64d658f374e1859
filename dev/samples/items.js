// The sample items, and what the stand-in model says of each. The figures are made up; prices are in dollars.
const { MARKET_IDS } = require('@flipwren/common/markets');

// `verdict` is what a $3 tag gives on eBay alone, with a minimum profit of $10.
const ITEMS = [
  {
    id: 'flannel-shirt',
    label: 'Shirt',
    verdict: 'Buy',
    backdrop: '#EFE4D0',
    itemName: 'Red plaid flannel shirt',
    searchTerms: 'red plaid flannel shirt heavy cotton',
    kind: 'clothing',
    confidence: 'high',
    prices: [18, 25, 34],
    waits: [5, 14, 45],
    elsewhere: { poshmark: 24, mercari: 21, depop: 26, vinted: 15, grailed: 22, facebook: 12 },
    confirmNotes: ['Count the buttons, and look for thinning at the elbows.'],
  },
  {
    id: 'denim-jacket',
    label: 'Jacket',
    verdict: 'Buy',
    backdrop: '#EDBF94',
    itemName: 'Sherpa-lined denim jacket',
    searchTerms: 'vintage sherpa denim trucker jacket',
    kind: 'clothing',
    confidence: 'medium',
    vintage: true,
    prices: [42, 58, 80],
    waits: [7, 21, 60],
    elsewhere: {
      poshmark: 55,
      mercari: 48,
      depop: 62,
      vinted: 35,
      grailed: 60,
      etsy: 64,
      facebook: 30,
      offerup: 28,
    },
    confirmNotes: ['Read the neck label: one made in the USA sells for more.'],
  },
  {
    id: 'leather-boots',
    label: 'Boots',
    verdict: 'Buy',
    backdrop: '#B9CDB4',
    itemName: 'Brown leather work boots',
    searchTerms: 'brown leather cap toe work boots',
    kind: 'shoes',
    confidence: 'medium',
    prices: [45, 64, 90],
    waits: [6, 18, 50],
    elsewhere: {
      poshmark: 72,
      mercari: 54,
      depop: 52,
      vinted: 38,
      grailed: 62,
      facebook: 35,
      offerup: 32,
      craigslist: 30,
    },
    confirmNotes: ['Find the maker and size inside the tongue.', 'Bend each sole to check for cracks.'],
  },
  {
    id: 'film-camera',
    label: 'Camera',
    verdict: 'Buy',
    backdrop: '#F3CF6E',
    itemName: '35mm film camera with lens',
    searchTerms: 'vintage 35mm SLR film camera 50mm lens',
    kind: 'cameras',
    confidence: 'medium',
    vintage: true,
    prices: [55, 85, 130],
    waits: [4, 16, 55],
    elsewhere: { mercari: 72, etsy: 98, facebook: 55, offerup: 50, craigslist: 50, nextdoor: 40 },
    confirmNotes: [
      'Wind it and fire the shutter at every speed.',
      'Shine a light through the lens to look for haze or fungus.',
    ],
  },
  {
    id: 'casserole-dish',
    label: 'Dish',
    verdict: 'Buy',
    backdrop: '#F2C3BC',
    itemName: 'Turquoise daisy casserole dish',
    searchTerms: 'vintage turquoise daisy casserole dish lid',
    kind: 'home',
    confidence: 'high',
    vintage: true,
    prices: [24, 34, 48],
    waits: [8, 25, 70],
    elsewhere: {
      poshmark: 32,
      mercari: 30,
      etsy: 42,
      facebook: 20,
      offerup: 18,
      craigslist: 15,
      nextdoor: 15,
    },
    confirmNotes: [],
  },
  {
    id: 'headphones',
    label: 'Headphones',
    verdict: 'Maybe',
    backdrop: '#C3D6EE',
    itemName: 'Wireless over-ear headphones',
    searchTerms: 'black wireless over ear headphones',
    kind: 'electronics',
    confidence: 'medium',
    prices: [10, 14, 22],
    waits: [10, 30, 75],
    elsewhere: { mercari: 13, facebook: 10, offerup: 10, craigslist: 8, nextdoor: 8 },
    confirmNotes: ['Priced as untested. Pair them and listen to both sides.'],
  },
  {
    id: 'pottery-vase',
    label: 'Vase',
    verdict: 'Maybe',
    backdrop: '#DDD0E6',
    itemName: 'Green drip-glaze pottery vase',
    searchTerms: 'green drip glaze studio pottery vase',
    kind: 'home',
    confidence: 'low',
    prices: [8, 12, 40],
    waits: [14, 45, 120],
    elsewhere: { poshmark: 14, mercari: 11, facebook: 9 },
    confirmNotes: [
      'Look under the base for a potter’s mark; a known one changes the price.',
      'Run a finger round the rim for chips.',
    ],
  },
  {
    id: 'paperback',
    label: 'Book',
    verdict: 'Pass',
    backdrop: '#C9A988',
    itemName: 'Paperback novel, The Last Harbor',
    searchTerms: 'The Last Harbor paperback',
    kind: 'media',
    confidence: 'high',
    prices: [4, 5, 7],
    waits: [20, 60, 150],
    elsewhere: { mercari: 5, facebook: 2, nextdoor: 1 },
    confirmNotes: [],
  },
];

function toSample({ id, label, verdict, backdrop, prices, waits, elsewhere, ...said }) {
  const [priceFast, priceLikely, priceTop] = prices.map((dollars) => dollars * 100);
  const [waitFast, waitLikely, waitTop] = waits;
  const dollarsOn = { ...elsewhere, ebay: prices[1] };
  const marketPrices = Object.fromEntries(
    MARKET_IDS.map((market) => [market, market in dollarsOn ? dollarsOn[market] * 100 : null]),
  );
  const figures = { priceFast, priceLikely, priceTop, waitFast, waitLikely, waitTop, marketPrices };
  return { id, label, verdict, backdrop, answer: { vintage: false, ...said, ...figures } };
}

/** By id: `{ id, label, verdict, backdrop, answer }`, with `answer` in cents as POST /checks gives it. */
const SAMPLES = Object.fromEntries(ITEMS.map((item) => [item.id, toSample(item)]));

module.exports = { SAMPLES };
