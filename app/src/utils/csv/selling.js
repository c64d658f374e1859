// Reads where a row's item is listed, and its sale.
import { MARKET_IDS } from '@flipwren/common/markets';
import { refuse } from './cells.js';
import { marketField } from './fields.js';
import { statusOf, tickOf } from './words.js';

const MARKET_FIELDS = MARKET_IDS.map((market) => [market, marketField(market)]);
const LINK_OR_NUMBER = /^https?:\/\/|^[a-z]?\d{9,}$/i;

/** 'sold', 'live', 'draft' or 'held' (not sold, and perhaps listed), when the row says so in words or ticks. */
export function readStatus(row) {
  const said = (field, meanings) => {
    const cell = row.value(field);
    const status = cell && (meanings[tickOf(cell)] ?? statusOf(cell));
    if (cell && !status) row.ask('otherStatus', cell);
    return status;
  };
  const statuses = [
    said('status', {}),
    said('isSold', { yes: 'sold', no: 'held' }),
    said('isListed', { yes: 'live', no: 'draft' }),
  ];
  return ['sold', 'live', 'draft', 'held'].find((status) => statuses.includes(status));
}

/** `places` are `{ market, postedAt }`. `soldOn` is a marketplace whose own column says "sold". */
export function readListings(row) {
  const { known, unknown } = row.markets('listedOn');
  const dates = row
    .value('listedAt')
    .split(';')
    .map((cell) => row.date('listedAt', cell.trim()));
  const places = new Map(known.map((market, index) => [market, dates[index] ?? dates[0]]));
  let soldOn = null;

  for (const [market, field] of MARKET_FIELDS) {
    const cell = row.value(field);
    if (!cell) continue;
    const mark = LINK_OR_NUMBER.test(cell) ? 'yes' : (tickOf(cell) ?? statusOf(cell));
    if (mark === 'no' || mark === 'draft') continue;
    places.set(market, mark ? dates[0] : row.date(field, cell));
    if (mark === 'sold') soldOn = market;
  }
  return {
    places: [...places].map(([market, postedAt]) => ({ market, postedAt })),
    elsewhere: unknown.length > 0,
    listedAt: dates[0],
    soldOn,
  };
}

/** Where an unsold item is live. */
export function livePlaces(row, { title }, status, { places, elsewhere, listedAt }) {
  if (status === 'draft') return [];
  if (places.length > 0 || elsewhere || (status !== 'live' && !listedAt)) return places;
  const market = row.ask('listedOn', title);
  return MARKET_IDS.includes(market) ? [{ market, postedAt: listedAt }] : [];
}

function saleMarket(row, title, { places, elsewhere, soldOn }) {
  const { known, unknown } = row.markets('soldMarket');
  if (known.length > 1)
    row.refuseCell('soldMarket', row.value('soldMarket'), 'names more than one marketplace.');
  if (known.length + unknown.length > 0) return known[0] ?? null;
  if (soldOn) return soldOn;
  if (places.length + elsewhere === 1) return places[0]?.market ?? null;
  const market = row.ask('soldMarket', title);
  return MARKET_IDS.includes(market) ? market : null;
}

function priceForSale(row, { title, askingPrice }) {
  if (askingPrice === null) refuse('It is marked as sold, but has no sold price.');
  row.ask('soldPrice', title);
  return askingPrice;
}

function dateForSale(row, { title, purchasedAt }, { places, listedAt }) {
  if (row.ask('soldAt', title) !== 'latest') return new Date().toISOString();
  const dates = [purchasedAt, listedAt, ...places.map((place) => place.postedAt)].filter(Boolean);
  return dates.sort().pop() ?? refuse('It is sold, but the row has no date at all.');
}

/** The Item's sale fields, or null when the row isn't a sale. A null `soldFee` is for the app to estimate. */
export function readSale(row, item, status, listings) {
  const [price, at] = [row.amount('soldPrice'), row.date('soldAt')];
  // A formula often leaves $0.00 as the sold price of what hasn't sold, so that alone makes no sale.
  const saysSold = status === 'sold' || listings.soldOn || row.markets('soldMarket').known.length > 0;
  if (!price && !at && !saysSold) return null;
  if (['live', 'held'].includes(statusOf(row.value('status'))) || tickOf(row.value('isSold')) === 'no') {
    refuse('It has a sale, but its status says that it isn’t sold.');
  }
  return {
    soldPrice: price ?? priceForSale(row, item),
    soldAt: at ?? dateForSale(row, item, listings),
    soldMarket: saleMarket(row, item.title, listings),
    soldFee: row.amount('soldFee'),
    soldFeeIsEstimate: tickOf(row.value('soldFeeIsEstimate')) === 'yes',
    soldShipping: row.amount('soldShipping') ?? 0,
    soldOtherCosts: row.amount('soldOtherCosts') ?? 0,
  };
}
