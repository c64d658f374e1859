// The format of stored records: its number, its migrations, and what makes a record readable.
import { MARKET_IDS } from '@flipwren/common/markets';
import { isObject, listOf, mapOf, maybe, oneOf, shape, text, unlessAbsent } from './shapes.js';

/** MIGRATIONS[n - 1] takes `(type, record)` in format n and gives the record in format n + 1. */
const MIGRATIONS = [];

export const DATA_FORMAT = MIGRATIONS.length + 1;
export const RECORD_TYPES = ['settings', 'checks', 'hauls', 'items'];

export const DEFAULT_SETTINGS = {
  id: 'main',
  onboarded: false,
  marketplaces: ['ebay'],
  minProfit: 1000,
  ownFees: {},
  source: 'thrift',
  scanMode: false,
  subscriber: false,
  lastBackupAt: null,
};

const whole = Number.isSafeInteger;
const date = (value) => text(value) && !Number.isNaN(Date.parse(value));
const plainName = (value) => text(value) && /^\w[\w.-]*$/.test(value);
const market = oneOf(MARKET_IDS);

const PRICED = {
  id: plainName,
  createdAt: date,
  estimate: maybe(
    shape({
      itemName: text,
      priceFast: whole,
      priceLikely: whole,
      priceTop: whole,
      marketPrices: mapOf(maybe(whole)),
      confirmNotes: listOf(text),
    }),
  ),
  ownPrice: maybe(shape({ market, price: whole })),
};

const SHAPES = {
  settings: shape({
    id: plainName,
    marketplaces: unlessAbsent(listOf(market)),
    minProfit: unlessAbsent(whole),
    ownFees: unlessAbsent(mapOf(shape({ percent: Number.isFinite, fixed: whole }))),
  }),
  checks: shape({ ...PRICED, photo: plainName, tagPrice: whole, status: text }),
  hauls: shape({ id: plainName, createdAt: date }),
  items: shape({
    ...PRICED,
    cost: whole,
    title: text,
    description: text,
    stockCode: text,
    bin: text,
    brand: maybe(text),
    size: maybe(text),
    askingPrice: maybe(whole),
    styleTags: listOf(text),
    needsConfirm: listOf(text),
    photos: listOf(shape({ name: plainName, kind: text })),
    flaws: listOf(shape({ name: text, location: text })),
    postings: listOf(shape({ market, postedAt: date })),
    soldAt: maybe(date),
    soldPrice: maybe(whole),
    soldMarket: maybe(market),
    soldFee: maybe(whole),
  }),
};

/** A record written in `format`, brought to today's. Null when it isn't a record that the app can show. */
export function upgradeRecord(type, record, format) {
  if (!RECORD_TYPES.includes(type) || !isObject(record)) return null;
  const upgraded = MIGRATIONS.slice(format - 1).reduce((older, migrate) => migrate(type, older), record);
  if (!SHAPES[type](upgraded)) return null;
  return type === 'settings' ? { ...DEFAULT_SETTINGS, ...upgraded } : upgraded;
}

/** The photo files that a record needs. */
export function photoNamesOf(type, record) {
  if (type === 'checks') return [record.photo];
  return type === 'items' ? record.photos.map((photo) => photo.name) : [];
}
