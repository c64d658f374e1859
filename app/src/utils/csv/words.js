// The words that sellers put in cells: marketplaces, ticks, statuses and conditions.
import { CONDITION_NAMES } from '@flipwren/common/goods';
import { MARKETS } from '@flipwren/common/markets';
import { oneLine } from '../wording.js';

const NOT_ASCII = /[^ -~]/;
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f\u200b]/g;
const NOTHING = /^(?:[-–—]*|n\/a)$/i;
const LIST_MARKS = /[,;/|+&\n]| and /i;
const LONGEST_QUOTE = 40;

// Normalising is a call into the operating system on a phone, so plain text skips it.
const normal = (text, form) => (NOT_ASCII.test(text) ? text.normalize(form) : text);

export const cleanText = (text) => normal(text.replace(UNPRINTABLE, ''), 'NFC').trim();
export const folded = (text) => oneLine(normal(text, 'NFKC')).toLowerCase();
export const saysNothing = (text) => NOTHING.test(text);

/** Letters and digits alone, so that "Sold price", "SOLD_PRICE" and "soldPrice" are one word. */
export const keyOf = (text) => folded(text).replace(/[\s!-/:-@[-`{-~]|\ufe0f/g, '');

export const shortened = (text, length) =>
  text.length > length ? `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…` : text;
export const quoted = (text) => `“${shortened(oneLine(text), LONGEST_QUOTE)}”`;

/** Makes a look-up from `{ meaning: 'spelling, other spelling' }`. It gives undefined for any other text. */
function vocabulary(meanings) {
  const words = new Map(
    Object.entries(meanings).flatMap(([meaning, list]) =>
      list.split(',').map((word) => [keyOf(word), meaning]),
    ),
  );
  words.delete('');
  return (text) => words.get(keyOf(text));
}

const NICKNAMES = {
  poshmark: 'posh, pm',
  mercari: 'merc',
  facebook: 'fb, fbm, fbmp, fb marketplace',
  craigslist: 'cl',
};

export const marketOf = vocabulary(
  Object.fromEntries(
    MARKETS.map(({ id, longName }) => [id, `${id}, ${id}.com, ${longName}, ${NICKNAMES[id] ?? ''}`]),
  ),
);

/** The marketplaces named in "eBay, Posh & Whatnot", and the names that aren't ours. */
export function marketsOf(text) {
  const only = text && marketOf(text);
  if (!text || only) return { known: only ? [only] : [], unknown: [] };
  const names = text
    .split(LIST_MARKS)
    .map((name) => name.trim())
    .filter((name) => name !== '' && tickOf(name) !== 'no')
    .flatMap((name) => (!marketOf(name) && name.split(' ').every(marketOf) ? name.split(' ') : [name]));
  return {
    known: [...new Set(names.map(marketOf).filter(Boolean))],
    unknown: names.filter((name) => !marketOf(name)),
  };
}

export const tickOf = vocabulary({
  yes: 'yes, y, x, true, 1, ✓, ✔, ✅, ☑',
  no: 'no, n, false, 0, none, not listed, not sold, not yet, ☐',
});

export const statusOf = vocabulary({
  sold: 'sold, shipped, delivered, complete, completed, sold out',
  live: 'live, listed, active, for sale, posted, cross listed, relisted, published',
  draft:
    'draft, drafted, unlisted, not listed, to list, death pile, inactive, ended, delisted, removed, expired',
  held: 'in stock, available, unsold, not sold, inventory, in inventory, on hand, new, returned',
});

const CONDITION_SHORTHAND = {
  newWithTags: 'nwt, bnwt, nib, bnib, new in box, new with box',
  newWithoutTags: 'nwot, bnwot, nwob, new without box',
  excellent: 'euc, like new, used like new, pre-owned excellent, used excellent',
  good: 'guc, vguc, very good, pre-owned good, used good',
  fair: 'acceptable, pre-owned fair, used fair',
  poor: 'for parts, for parts or not working',
};

export const conditionOf = vocabulary(
  Object.fromEntries(
    Object.entries(CONDITION_NAMES).map(([id, name]) => [id, `${id}, ${name}, ${CONDITION_SHORTHAND[id]}`]),
  ),
);
