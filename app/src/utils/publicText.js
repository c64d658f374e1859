// The description that buyers read. It is built from named fields only, so the cost can never get in.
import { CONDITION_NAMES } from '@flipwren/common/goods';
import { oneLine, paragraphs, wholeWords } from './wording.js';

const GAP = '\n\n'.length;

/** "Small stain (lining, lower back)". */
export function flawText(flaw) {
  const [name, location] = [oneLine(flaw.name), oneLine(flaw.location)];
  return name && location ? `${name} (${location})` : name || location;
}

const labelled = (values) =>
  Object.entries(values)
    .filter(([, value]) => value?.trim())
    .map(([label, value]) => `${label}: ${value.trim()}`)
    .join('\n');

/** Ends on a full sentence when that costs no more than half of what fits. */
function shortened(prose, limit) {
  const words = wholeWords(prose, limit);
  const sentences = words.match(/^[^]*[.!?](?=\s|$)/)?.[0] ?? '';
  return words !== prose && sentences.length >= words.length / 2 ? sentences : words;
}

/**
 * The item's description with its facts, measurements and flaws, under any `opening` line. To keep within `limit`
 * the prose is shortened, and then the facts go. The opening, measurements and flaws are never cut: if they alone
 * are over the limit, so is the text.
 */
export function publicDescription(item, { limit = Infinity, opening = '' } = {}) {
  const facts = labelled({ Brand: item.brand, Size: item.size, Condition: CONDITION_NAMES[item.condition] });
  const disclosures = labelled({
    Measurements: item.measurements,
    Flaws: item.flaws.map(flawText).filter(Boolean).join('; '),
  });
  const details = [facts, disclosures].filter(Boolean).join('\n');
  const prose = item.description.trim();

  const whole = paragraphs(opening, prose, details);
  if (whole.length <= limit) return { text: whole, isCut: false };
  const room = limit - paragraphs(opening, details).length;
  const text =
    room >= 0 ? paragraphs(opening, shortened(prose, room - GAP), details) : paragraphs(opening, disclosures);
  return { text, isCut: true };
}
