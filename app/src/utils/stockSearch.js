// Finding stock by title, brand, stock code or bin, and by marketplace.
import { awaitsTakeDown, openPostings } from './postings.js';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const JOINERS = /[.&-]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~“”–—]+/g;

const folded = (text) => text.normalize('NFKD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
const spaced = (text) => ` ${text} `.replace(SEPARATORS, ' ');

/** "Bin 4" for a bare code such as "4" or "A2"; a name such as "Shelf A" stands by itself. */
export const binName = (bin) => (/[^\s\d#./-]{3}/.test(bin) || bin === '' ? bin : `Bin ${bin}`);

// A changed item is a new object, so its words are worked out once and never go stale.
const knownWords = new WeakMap();

function wordsOf(item) {
  if (!knownWords.has(item)) {
    const text = folded(`${item.title} ${item.brand ?? ''} ${item.stockCode} ${binName(item.bin)}`);
    // "J.Crew" is found both as "j crew" and as "jcrew".
    const joined = text.replace(JOINERS, '');
    knownWords.set(item, spaced(joined === text ? text : `${joined} ${text}`));
  }
  return knownWords.get(item);
}

function matching(items, query) {
  const phrase = spaced(folded(query));
  if (phrase === ' ') return items;
  // "Bin 4" asks for that bin: not for Bin 40, nor for a size 4 in another.
  const inBin = /^ bin ./.test(phrase) ? items.filter((item) => wordsOf(item).endsWith(phrase)) : [];
  if (inBin.length > 0) return inBin;
  // One or two characters, such as a size, are inside nearly every title, so they must begin a word.
  const parts = phrase.match(/\S+/g).map((word) => (/^\w\w?$/.test(word) ? ` ${word}` : word));
  return items.filter((item) => {
    const words = wordsOf(item);
    return parts.every((part) => words.includes(part));
  });
}

/** The marketplace where an item sold, if it did, and those where it is still listed. */
export const marketsOf = (item) =>
  [item.soldMarket, ...openPostings(item).map((posting) => posting.market)].filter(Boolean);

/** The items that hold every word of `query` and pass the filters, by state, in the order given. */
export function findStock(items, { query = '', market = null, stillListed = false }) {
  const found = { draft: [], live: [], sold: [] };
  for (const item of matching(items, query)) {
    const passes = (!market || marketsOf(item).includes(market)) && (!stillListed || awaitsTakeDown(item));
    if (passes) found[item.state].push(item);
  }
  return found;
}
