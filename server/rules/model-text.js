// Tidies text that the model wrote before it is stored or shown.

// Control characters, and the marks that reverse the direction of the text after them.
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\s]+/gu;

/** One line of at most `maxLength` characters, cut between words where it has any. */
function tidyLine(text, maxLength) {
  const line = text.toWellFormed().replace(UNPRINTABLE, ' ').trim();
  if (line.length <= maxLength) return line;
  const lastSpace = line.lastIndexOf(' ', maxLength);
  return line.slice(0, lastSpace > 0 ? lastSpace : maxLength).replace(/\p{Surrogate}$/u, '');
}

module.exports = { tidyLine };
