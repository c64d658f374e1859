// Writes stock as CSV that Excel opens rightly, and that our own import reads back.
import { CONDITION_NAMES } from '@flipwren/common/goods';
import { marketById } from '@flipwren/common/markets';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import { STATE_NAMES } from '../items.js';
import { textFromCents } from '../money.js';
import { soldProfit } from '../sales.js';
import { detailsCell } from './details.js';
import { FIELDS } from './fields.js';
import { guarded } from './textGuard.js';
import { cleanText } from './words.js';

// Without this mark Excel reads the file in the system's own encoding, and garbles accents.
const UTF8_MARK = '\ufeff';
const LINE_END = '\r\n';

const dayOf = (date) => (date ? formatISO(date, { representation: 'date' }) : '');
const listingsOf = (item) =>
  item.postings.filter(({ removed, market }) => !removed || market === item.soldMarket);

function listedDays(item) {
  const days = listingsOf(item).map((posting) => dayOf(posting.postedAt));
  return new Set(days).size === 1 ? days[0] : days.join('; ');
}

const column = (field, cellOf) => ({ name: FIELDS[field].name, cellOf, isText: false });
const amount = (field) => column(field, (item) => textFromCents(item[field]));
const day = (field) => column(field, (item) => dayOf(item[field]));
// Half of a cut emoji would reach the file as the mark of text that didn't decode.
const text = (field) => ({
  ...column(field, (item) => guarded(cleanText((item[field] ?? '').replace(/[\p{Cs}\ufffd\ufeff]/gu, '')))),
  isText: true,
});
const ifSold = ({ cellOf, ...rest }) => ({ ...rest, cellOf: (item) => (item.soldAt ? cellOf(item) : '') });

const COLUMNS = [
  ...['stockCode', 'title', 'brand', 'size', 'bin'].map(text),
  column('status', (item) => STATE_NAMES[item.state]),
  day('purchasedAt'),
  amount('cost'),
  amount('askingPrice'),
  column('listedOn', (item) =>
    listingsOf(item)
      .map(({ market }) => marketById(market).name)
      .join('; '),
  ),
  column('listedAt', listedDays),
  ...[
    day('soldAt'),
    column('soldMarket', (item) => marketById(item.soldMarket)?.name ?? 'Elsewhere'),
    amount('soldPrice'),
    amount('soldFee'),
    column('soldFeeIsEstimate', (item) => (item.soldFeeIsEstimate ? 'Yes' : 'No')),
    amount('soldShipping'),
    amount('soldOtherCosts'),
    { name: 'Profit', cellOf: (item) => textFromCents(soldProfit(item)), isText: false },
  ].map(ifSold),
  text('category'),
  column('condition', (item) => CONDITION_NAMES[item.condition] ?? ''),
  ...['measurements', 'description', 'id', 'updatedAt'].map(text),
  column('details', detailsCell),
];

export const CSV_HEAD = UTF8_MARK + Papa.unparse([COLUMNS.map(({ name }) => name)]) + LINE_END;

export const csvLines = (items) =>
  Papa.unparse(
    items.map((item) => COLUMNS.map(({ cellOf }) => cellOf(item))),
    {
      newline: LINE_END,
      quotes: (cell, index) => cell !== '' && (COLUMNS[index].isText || cell.includes(';')),
    },
  ) + LINE_END;

const yearSold = (item) => (item.soldAt ? new Date(item.soldAt).getFullYear() : null);

/** The sales of `year` in the order they were made, or with no year, all stock in the order it was bought. */
export function itemsToExport(stock, year) {
  const dateOf = year ? (item) => item.soldAt : (item) => item.purchasedAt ?? item.createdAt;
  return stock
    .filter((item) => !year || yearSold(item) === year)
    .sort((a, b) => (dateOf(a) > dateOf(b)) - (dateOf(a) < dateOf(b)));
}

/** `{ year, count, profit }` for each year with a sale, latest first. */
export function salesYears(stock) {
  const years = new Map();
  for (const item of stock.filter(({ soldAt }) => soldAt)) {
    const year = yearSold(item);
    const { count, profit } = years.get(year) ?? { count: 0, profit: 0 };
    years.set(year, { year, count: count + 1, profit: profit + soldProfit(item) });
  }
  return [...years.values()].sort((a, b) => b.year - a.year);
}
