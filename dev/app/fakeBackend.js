// A backend client for the app's own tests: fixed JSON, with switches for failure, delay and the daily limit.
import { DAILY_LIMIT_MESSAGE } from '@flipwren/common/errors';
import { UserError } from '../../app/src/utils/errors';

export const FIXED_ESTIMATE = {
  itemName: 'Brown suede jacket',
  priceFast: 1800,
  priceLikely: 2500,
  priceTop: 3400,
  waitFast: 7,
  waitLikely: 21,
  waitTop: 60,
  confirmNotes: ['Real suede or faux? Read the label.'],
  marketPrices: {
    ebay: 2500,
    poshmark: 2800,
    mercari: 2200,
    depop: 2400,
    facebook: 1500,
    etsy: 4000,
    grailed: null,
  },
  kind: 'clothing',
  vintage: false,
  confidence: 'medium',
  searchTerms: 'brown suede jacket',
};

export const FIXED_LISTING = {
  title: 'Suede Jacket Brown Zip Front Collared',
  description: 'Brown suede jacket with a zip front and a collar.',
  category: 'Men > Coats & Jackets',
  condition: 'good',
  brand: null,
  size: null,
  priceMin: 1800,
  priceMax: 3400,
  styleTags: ['western', 'casual'],
  needsConfirm: ['title', 'brand', 'size'],
  confirmReasons: {},
  flaws: [],
  unexplainedFlawPhotos: [],
  tagText: [],
};

const userFor = (email) => ({
  id: email.replace(/\W/g, '-'),
  email,
  isPro: email.startsWith('pro'),
  proUntil: email.startsWith('pro') ? '2099-01-01T00:00:00.000Z' : null,
  hasPassword: true,
  freeChecksUsed: 0,
  freeListingsUsed: 0,
  ebayConnected: false,
  ebayAvailable: false,
});

/**
 * `replies` maps "METHOD /path" to what it answers, and may be added to. Set `failure` to an error code, such as
 * 'NO_REPLY' or 'DAILY_LIMIT', to refuse every call, and `delay` to a promise that each call waits for.
 */
export function createFakeBackend() {
  const backend = {
    failure: null,
    delay: null,
    calls: [],
    replies: {
      'POST /auth/login': ({ body }) => ({ token: body.email, user: userFor(body.email) }),
      'GET /account': ({ token }) => ({ user: userFor(token) }),
      'POST /checks': () => FIXED_ESTIMATE,
      'POST /listings/write': () => FIXED_LISTING,
    },
    async send(method, path, options = {}) {
      const route = `${method} ${path}`;
      backend.calls.push({ route, ...options });
      await backend.delay;
      const code = options.signal?.aborted ? 'CANCELLED' : backend.failure;
      if (code)
        throw new UserError(code === 'DAILY_LIMIT' ? DAILY_LIMIT_MESSAGE : `Refused: ${code}`, { code });
      return backend.replies[route]?.(options) ?? {};
    },
  };
  return backend;
}
