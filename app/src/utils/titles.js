// Listing titles: brand first, size last, and cut to a marketplace's limit.
import { oneLine, wholeCharacters, wholeWords } from './wording.js';

// What a cut can leave hanging: "Jacket -", "Alder &", "Jacket Size".
const LOOSE_END = /(?: (?:[-–—|/&+,:;·•]+|Size))+$/;

/** The title on one line, cut at a word boundary. Only a first word that is too long by itself is split. */
export function fitTitle(title, limit) {
  const line = oneLine(title);
  if (line.length <= limit) return line;
  return wholeWords(line, limit).replace(LOOSE_END, '') || wholeCharacters(line, limit);
}

const sizeWords = (size) => size && (/\bsize\b/i.test(size) ? size : `Size ${size}`);
const searchable = (text) => ` ${oneLine(text.toLowerCase().replace(/['’,.]/g, ''))} `;

/** Keywords between the brand and the size, neither of which is said twice. */
export function composeTitle(keywords, { brand, size }) {
  const unlessSaid = (words) => (words && !searchable(keywords).includes(searchable(words)) ? words : '');
  return oneLine(`${unlessSaid(brand)} ${keywords} ${unlessSaid(sizeWords(size))}`);
}

/** The reverse of `composeTitle`. */
export function keywordsOf({ title, brand, size }) {
  let words = ` ${title} `;
  if (brand && words.startsWith(` ${brand} `)) words = words.slice(brand.length + 1);
  if (size && words.endsWith(` ${sizeWords(size)} `)) words = words.slice(0, -sizeWords(size).length - 1);
  return words.trim();
}
