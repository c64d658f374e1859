// The stand-in model's listing. It names the sample tag's brand and size whatever it is shown, as a guessing model
// would, so only the real tag reader decides whether they reach the listing.
const { SAMPLE_TAG } = require('./tags');

const FLAWS = [
  { name: 'Small stain', location: 'Lower front, near the hem' },
  { name: 'Loose stitching', location: 'Left side seam' },
  { name: 'Light scuff', location: 'Upper back' },
];

const SHIRT = {
  keywords: "Men's Plaid Flannel Shirt Long Sleeve",
  description: 'Plaid flannel shirt with a button front, long sleeves and two chest pockets.',
  category: 'Men > Shirts > Casual button-down',
  styleTags: ['flannel', 'plaid', 'workwear'],
  priceMin: 1800,
  priceMax: 3400,
};

async function listingAnswer({ texts }) {
  const { keywords, ...draft } = SHIRT;
  const flaws = texts
    .filter((text) => text.startsWith('Flaw photo'))
    .map((_, photo) => ({ ...FLAWS[photo % FLAWS.length], photo }));
  return {
    ...SAMPLE_TAG,
    ...draft,
    title: `${SAMPLE_TAG.brand} ${keywords} Size ${SAMPLE_TAG.size}`,
    condition: flaws.length > 0 ? 'good' : 'excellent',
    flaws,
    needsConfirm: [],
  };
}

module.exports = { listingAnswer };
