// What a column can hold, and the headers that sellers give it. A field's `name` is the header that we export.
import { MARKETS } from '@flipwren/common/markets';

/** When two columns fit one field, the header that comes earlier in `headers` wins. */
const field = (name, kind, headers) => ({ name, kind, headers: [name, ...(headers?.split(', ') ?? [])] });

/** The field for a column that is headed by a marketplace, with a tick or date in each row. */
export const marketField = (market) => `on:${market}`;

/** The fields that the preview offers for any column. */
export const USUAL_FIELDS = {
  title: field(
    'Title',
    'text',
    'item title, listing title, item name, product name, product title, name, item, product, items, listing',
  ),
  cost: field(
    'Cost',
    'amount',
    'unit cost, cost each, cost per item, cost per unit, item cost, cogs, cog, cost of goods, cost of goods sold, ' +
      'purchase price, price paid, paid, amount paid, paid price, buy price, buy cost, purchase cost, cost price, ' +
      'my cost, bought for, cost basis, total cost, lot cost, total paid, spent',
  ),
  askingPrice: field(
    'Price',
    'amount',
    'asking price, asking, list price, listing price, listed price, price listed, listed for, current price, ' +
      'start price, selling price, sell price, ask',
  ),
  brand: field('Brand', 'text', 'brand name, maker, make, manufacturer, designer'),
  size: field('Size', 'text', 'item size, tag size'),
  stockCode: field(
    'Stock code',
    'text',
    'sku, sku number, custom label sku, custom label, stock number, inventory number, item number, item no, item id, code',
  ),
  bin: field(
    'Bin',
    'text',
    'bin number, storage bin, bin location, storage location, storage, box, tote, shelf, location',
  ),
  purchasedAt: field(
    'Purchase date',
    'date',
    'date purchased, purchased date, date of purchase, date bought, bought date, buy date, date acquired, ' +
      'acquired date, acquisition date, date sourced, source date, date',
  ),
  quantity: field('Quantity', 'count', 'qty, units, count, pieces, pcs, number of items'),
  status: field('Status', 'tick', 'listing status, item status, state'),
  listedOn: field(
    'Listed on',
    'market',
    'listed where, where listed, listing platform, listing platforms, listed marketplaces, listed marketplace, ' +
      'listing site, cross listed on, cross listed, marketplaces, markets, platforms, sites',
  ),
  listedAt: field(
    'Listed date',
    'date',
    'date listed, when listed, list date, listing date, date posted, posted date, start date',
  ),
  soldPrice: field(
    'Sold price',
    'amount',
    'price sold, sold for, sale price, sales price, sold amount, sale amount, order price, final price',
  ),
  soldAt: field('Sold date', 'date', 'date sold, when sold, sale date, date of sale, sales date, order date'),
  soldMarket: field(
    'Sold on',
    'market',
    'sold marketplace, sold market, sold platform, platform sold, marketplace sold, sold where, where sold, ' +
      'sold via, sale marketplace, sale platform, sales channel',
  ),
  soldFee: field(
    'Fee',
    'amount',
    'fees, total fees, selling fee, selling fees, marketplace fee, marketplace fees, platform fee, platform fees, commission',
  ),
  soldShipping: field(
    'Shipping cost',
    'amount',
    'shipping costs, shipping expense, shipping expenses, shipping label, postage, shipping',
  ),
  soldOtherCosts: field('Other costs', 'amount', 'other cost, other expenses, other fees, expenses'),
  category: field('Category', 'text', 'item category, item type, type'),
  condition: field('Condition', 'text', 'item condition'),
  measurements: field('Measurements', 'lines', 'dimensions'),
  description: field(
    'Description',
    'lines',
    'item description, listing description, product description, desc',
  ),
};

export const FIELDS = {
  ...USUAL_FIELDS,
  ...Object.fromEntries(
    MARKETS.map(({ id, name }) => [
      marketField(id),
      field(`Listed on ${name}`, 'mark', `on ${name}, ${name} listed, ${name} date, ${name} listing`),
    ]),
  ),
  isListed: field('Is listed', 'tick', 'is live'),
  isSold: field('Is sold', 'tick', 'has sold'),
  soldFeeIsEstimate: field('Fee is an estimate', 'tick'),
  id: field('Flipwren ID', 'text'),
  updatedAt: field('Flipwren saved at', 'date'),
  details: field('Flipwren details', 'lines'),
};

/** Headers that mean different things in different sheets. The cells below decide, else the first field. */
export const LOOSE_HEADERS = [
  ['sold on, sold at, sold, sale', ['soldMarket', 'soldAt', 'soldPrice', 'isSold']],
  ['listed on, listed at, listed, posted on, posted', ['listedOn', 'listedAt', 'askingPrice', 'isListed']],
  [
    'purchased on, purchased at, purchased, bought on, bought, acquired, sourced',
    [null, 'purchasedAt', 'cost'],
  ],
  ['marketplace, platform, market, site, channel, selling platform', ['listedOn', 'soldMarket']],
  ['where', [null, 'listedOn']],
];

/** Cost headers that say whether a row of several items gives the cost of each or of the lot. */
export const COST_OF = { each: /unit|each|\bper\b/i, lot: /total|\blot\b/i };

/** What our own export writes under Flipwren ID. */
export const OUR_ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
