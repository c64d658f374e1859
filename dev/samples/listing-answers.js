// The stand-in model's listing. It names the sample tag's brand and size whatever it is shown, as a guessing model
// would, so only the real tag reader decides whether they reach the listing.
const { matchSample } = require('./check-answers');
const { SAMPLE_TAG } = require('./tags');

const FLAWS = [
  { name: 'Small stain', location: 'Lower front, near the hem' },
  { name: 'Loose stitching', location: 'Left side seam' },
  { name: 'Light scuff', location: 'Upper back' },
];

// None names a fibre, which the sample tag might not show.
const DRAFTS = {
  'flannel-shirt': {
    keywords: "Men's Plaid Flannel Shirt Long Sleeve",
    description: 'Plaid flannel shirt with a button front, long sleeves and two chest pockets.',
    category: 'Men > Shirts > Casual button-down',
    styleTags: ['flannel', 'plaid', 'workwear'],
  },
  'denim-jacket': {
    keywords: "Men's Sherpa Denim Trucker Jacket Blue",
    description: 'Blue denim trucker jacket with a sherpa collar. Button front and two flap chest pockets.',
    category: 'Men > Coats and jackets > Denim jackets',
    styleTags: ['trucker', 'sherpa', 'denim', 'western'],
  },
  'leather-boots': {
    keywords: 'Lace-Up Work Boots Brown',
    description: 'Brown lace-up work boots that reach above the ankle.',
    category: 'Men > Shoes > Boots',
    styleTags: ['work boots', 'lace-up', 'heritage'],
  },
  'film-camera': {
    keywords: '35mm Film Camera with Lens',
    description: '35mm film camera with its lens. Not tested with film.',
    category: 'Cameras > Film cameras',
    styleTags: ['35mm', 'film', 'analog'],
  },
  'casserole-dish': {
    keywords: 'Casserole Dish with Lid Turquoise Daisy',
    description: 'Turquoise casserole dish with a daisy pattern, two handles and its lid.',
    category: 'Home > Kitchen > Bakeware',
    styleTags: ['mid-century', 'daisy', 'turquoise'],
  },
  headphones: {
    keywords: 'Wireless Over-Ear Headphones',
    description: 'Wireless over-ear headphones with a padded band. Untested, and no cable is included.',
    category: 'Electronics > Audio > Headphones',
    styleTags: ['wireless', 'over-ear'],
  },
  'pottery-vase': {
    keywords: 'Pottery Vase Green Drip Glaze',
    description: 'Pottery vase with a green drip glaze.',
    category: 'Home > Decor > Vases',
    styleTags: ['pottery', 'drip glaze', 'green'],
  },
  paperback: {
    keywords: 'The Last Harbor Paperback Novel',
    description: 'Paperback copy of the novel The Last Harbor.',
    category: 'Books > Fiction',
    styleTags: ['paperback', 'fiction'],
  },
};

async function listingAnswer({ images, texts }) {
  const { sample, recognised } = await matchSample(images[0]);
  const { keywords, ...draft } = DRAFTS[sample.id];
  const flaws = texts
    .filter((text) => text.startsWith('Flaw photo'))
    .map((_, photo) => ({ ...FLAWS[photo % FLAWS.length], photo }));
  return {
    ...SAMPLE_TAG,
    ...draft,
    // Nobody should take a made-up listing for that of their own item.
    title: `${SAMPLE_TAG.brand} ${recognised ? '' : 'Sample '}${keywords} Size ${SAMPLE_TAG.size}`,
    condition: flaws.length > 0 ? 'good' : 'excellent',
    priceMin: sample.answer.priceFast,
    priceMax: sample.answer.priceTop,
    flaws,
    needsConfirm: [],
  };
}

module.exports = { listingAnswer };
