// Everything the stand-in knows: its keys, sellers, tokens, images and switches. It lives in memory.
const crypto = require('node:crypto');

const KEYS = {
  clientId: 'Flipwren-dev-client',
  clientSecret: 'dev-client-secret',
  ruName: 'Flipwren-dev-runame',
};
const SCOPE = 'https://api.ebay.com/oauth/api_scope';

/** Shaped like eBay's codes and tokens, whose `^`, `#`, `=` and `+` break careless encoding. */
const newSecret = () => `v^1.1#i^1#p^3#t^+${crypto.randomBytes(25).toString('base64')}`;

const newSeller = (username) => ({
  username,
  userId: crypto.createHash('sha1').update(username).digest('base64url').slice(0, 11),
  registered: true,
  /** 'none', 'pending' or 'applied'. With `slowOptIn`, opting in stops at 'pending'. */
  optIn: 'none',
  slowOptIn: false,
  insertionFee: '0.35',
  policies: { fulfillment: [], payment: [], return: [] },
  locations: new Map(),
  items: new Map(),
  offers: new Map(),
  listings: [],
  orders: [],
});

function createWorld() {
  const sellers = new Map();
  // From the clock, so that ids don't repeat after a restart.
  let lastId = Math.floor(Date.now() / 10);
  return {
    origin: null,
    callbackUrl: null,
    sellers,
    codes: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    images: new Map(),
    signingKey: { id: crypto.randomUUID(), ...crypto.generateKeyPairSync('ec', { namedCurve: 'P-256' }) },
    retiredSizes: new Set(),
    latencyMs: 0,
    faults: [],
    calls: [],
    nextId: () => String((lastId += 1)),
    seller(username) {
      if (!sellers.has(username)) sellers.set(username, newSeller(username));
      return sellers.get(username);
    },
  };
}

module.exports = { KEYS, SCOPE, newSecret, createWorld };
