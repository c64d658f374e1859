// The marketplaces, read from the versioned fee file. docs/fees.md describes its fields.
const { markets } = require('./marketplaces.json');

const MARKETS = markets.map(({ market, ...entry }) => ({ id: market, longName: entry.name, ...entry }));
const MARKET_IDS = MARKETS.map((market) => market.id);
const BY_ID = new Map(MARKETS.map((market) => [market.id, market]));

const marketById = (id) => BY_ID.get(id);

module.exports = { MARKETS, MARKET_IDS, marketById };
