// A photo and a model's answer for tests to send and expect.
const sharp = require('sharp');

/** An answer as the model gives it. */
const APPRAISAL = {
  itemName: 'Wool flannel shirt',
  kind: 'clothing',
  vintage: false,
  searchTerms: 'wool flannel shirt plaid',
  priceLikely: 2500,
  priceFast: 1800,
  priceTop: 3400,
  waitLikely: 14,
  waitFast: 4,
  waitTop: 45,
  marketPrices: {
    poshmark: 2700,
    mercari: 2200,
    depop: 2600,
    facebook: 1200,
    offerup: null,
    craigslist: null,
    nextdoor: null,
    vinted: 1600,
    grailed: 2800,
    etsy: null,
  },
  confidence: 'medium',
  confirmNotes: ['Check the cuffs for moth holes.'],
};

/** A plain picture, as a sharp pipeline that the caller gives a format. */
const picture = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

module.exports = { APPRAISAL, picture };
