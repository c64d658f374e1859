// Turns one row into its items: one, or as many as its quantity says.
import { NO_SALE, stateOf } from '../items.js';
import { refuse } from './cells.js';
import { readDetails } from './details.js';
import { importKeyOf } from './duplicates.js';
import { COST_OF, OUR_ID } from './fields.js';
import { livePlaces, readListings, readSale, readStatus } from './selling.js';
import { conditionOf, folded, keyOf } from './words.js';

const MOST_OF_ONE = 500;

function readCondition(row) {
  const cell = row.value('condition');
  const condition = cell && conditionOf(cell);
  if (condition === undefined) row.notes.set('condition', cell);
  return condition ?? '';
}

function readQuantity(row, isSold) {
  const cell = row.value('quantity');
  if (!cell) return 1;
  const quantity = Number(/^x? ?(\d+)(?:[.,]00?)? ?(?:x|pcs?)?$/.exec(folded(cell))?.[1]);
  if (!(quantity <= MOST_OF_ONE))
    row.refuseCell('quantity', cell, `isn’t a whole number up to ${MOST_OF_ONE}.`);
  if (isSold && quantity > 1)
    refuse(`It has one sale but a quantity of ${quantity}. Give each sale its own row.`);
  if (!isSold && quantity === 0) refuse('Its quantity is 0, and it has no sale.');
  return Math.max(quantity, 1);
}

/** Each item's cost. A lot's odd cents go to its first items, so that the shares add up. */
function costsOf(row, cost, quantity) {
  const covers = () =>
    Object.keys(COST_OF).find((answer) => COST_OF[answer].test(row.nameOf('cost'))) ??
    row.ask('costOf', String(quantity));
  const costs = Array(quantity).fill(cost);
  if (cost === 0 || covers() !== 'lot') return costs;
  return costs.map((_, index) => Math.floor(cost / quantity) + (index < cost % quantity ? 1 : 0));
}

function addDetails(row, item) {
  const cell = row.text('details');
  const { fields, ebayListing } =
    readDetails(cell) ?? row.refuseCell('details', cell, 'is damaged. Clear that cell.');
  Object.assign(item, fields);
  const onEbay = item.postings.find(({ market }) => market === 'ebay');
  if (onEbay && ebayListing) onEbay.externalId = ebayListing;
}

export function itemsOfRow(row) {
  const id = OUR_ID.test(row.text('id')) ? row.text('id') : null;
  const title = row.text('title');
  if (!id && !keyOf(title)) refuse('It has no title.');
  const cost = row.amount('cost');
  if (cost === null) row.notes.set('cost', title);

  // Every field is here from the start, since an object that grows is several times slower to build.
  const item = {
    id,
    updatedAt: id && row.date('updatedAt'),
    title,
    cost: cost ?? 0,
    askingPrice: row.amount('askingPrice'),
    brand: row.text('brand') || null,
    size: row.text('size') || null,
    // Some exports write the number 101 as 101.0.
    stockCode: id ? row.text('stockCode') : row.text('stockCode').replace(/^(\d+)\.0$/, '$1'),
    bin: row.text('bin'),
    purchasedAt: row.date('purchasedAt'),
    category: row.text('category'),
    condition: readCondition(row),
    measurements: row.text('measurements'),
    description: row.text('description'),
    postings: [],
    ...NO_SALE,
    state: null,
    importKey: null,
  };
  const status = readStatus(row);
  const listings = readListings(row);
  const sale = readSale(row, item, status, listings);
  const places = sale ? listings.places : livePlaces(row, item, status, listings);
  // Another sheet's old sales would raise hundreds of reminders. Our own export names only what is still up.
  const removed = Boolean(sale) && !id;
  if (removed && places.some(({ market }) => market !== sale.soldMarket)) row.notes.set('takenDown', title);

  Object.assign(item, sale);
  item.postings = places.map(({ market, postedAt }) => ({ market, postedAt, removed }));
  if (id && row.text('details')) addDetails(row, item);
  item.state = stateOf(item);
  item.importKey = importKeyOf(item);
  const quantity = readQuantity(row, Boolean(sale));
  return quantity === 1
    ? [item]
    : costsOf(row, item.cost, quantity).map((share) => ({ ...item, cost: share }));
}
