// Shortening and joining text. Length is counted in UTF-16 units, the strictest count that any site uses.

// A flag, or a character with its accents, skin tones and joined emoji. Hermes has no Intl.Segmenter.
const CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.?)*/gu;

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** The whole words of `text` that fit in `limit`; empty when not even the first does. */
export function wholeWords(text, limit) {
  if (text.length <= limit) return text;
  let end = Math.max(limit, 0);
  while (end > 0 && !/\s/.test(text[end])) end -= 1;
  return text.slice(0, end).trimEnd();
}

function leading(pieces, limit) {
  let length = 0;
  return pieces.filter((piece) => (length += piece.length) <= limit).join('');
}

/** The start of one long word. A character is split only when it alone is over the limit. */
export const wholeCharacters = (word, limit) =>
  leading(word.match(CHARACTER) ?? [], limit) || leading([...word], limit);

/** "brand", "brand and size", "title, brand and size". */
export const inWords = (names) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');

/** Joins the parts that have any text, with a blank line between each two. */
export const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');
