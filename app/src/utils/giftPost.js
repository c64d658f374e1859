// A gift post in a Buy Nothing group's manner: friendly sentences, flaws named, and no word of money.
import { flawText } from './publicText.js';
import { inWords, oneLine, paragraphs } from './wording.js';

// A word of trade counts only beside a number, so that Fisher-Price toys and shipping boxes can be given.
const NUMBER = String.raw`\.?\d[\d,]*(?:\.\d+)?`;
const AMOUNT = String.raw`[$€£] ?${NUMBER}|${NUMBER} ?(?:[$€£¢](?!\d)|(?:dollars?|bucks|usd|obo)\b)`;
const QUOTED = String.raw`\b(?:paid|cost|asking|msrp|retail(?:s|ed)?)(?: price)?(?: me| for| at|:)? (?:${AMOUNT}|${NUMBER})`;
const HAGGLING = String.raw`\b(?:obo|(?:or )?best offer|offers welcome|free shipping|price is firm)\b`;
const MONEY = new RegExp([QUOTED, AMOUNT, HAGGLING].join('|'), 'gi');
const SENTENCE = /\S.*?(?:[.!?](?=\s|$)|$)/g;

const CONDITION_SENTENCES = {
  newWithTags: 'It’s new, with the tags still on.',
  newWithoutTags: 'It’s new and unused.',
  excellent: 'It’s in excellent condition.',
  good: 'It’s in good condition.',
  fair: 'It’s well used, with some life left in it.',
  poor: 'It needs some mending, or could be used for parts.',
};

/** When the giver picks a neighbor. Groups prefer an offer that is left to "simmer" to first come, first served. */
export const PICKING_NAMES = { simmer: 'After a day', flash: 'Today' };
const PICKING_SENTENCES = {
  simmer: 'Comment if you’d like it. I’ll let this simmer for a day, then message the person I pick.',
  flash: 'This is a flash give: comment with when you could come by, and I’ll message someone today.',
};

export const mentionsMoney = (text) => text.search(MONEY) >= 0;

const withoutAmounts = (text) =>
  oneLine(
    oneLine(text)
      .replace(MONEY, ' ')
      .replace(/\( *\)|[ ,:–-]+$/g, ' '),
  );

const withoutMoneySentences = (text) =>
  text
    .split('\n')
    .map((line) => (line.match(SENTENCE) ?? []).filter((sentence) => !mentionsMoney(sentence)).join(' '))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

const sentence = (text) => text && (/[.!?]$/.test(text) ? text : `${text}.`);

/** The gift's name and details as far as an item gives them. What still needs confirming is left out. */
export function giftFrom(item) {
  const sure = (field) => (item.needsConfirm.includes(field) ? '' : (item[field] ?? ''));
  // Flaws are named even when unconfirmed: a warning too many harms nobody.
  const flaws = inWords(item.flaws.map(flawText).map(withoutAmounts).filter(Boolean));
  const measurements = withoutAmounts(item.measurements);
  const lines = [
    [
      withoutMoneySentences(sure('description')),
      sure('size') && `The size is ${oneLine(item.size)}`,
      CONDITION_SENTENCES[sure('condition')],
    ],
    [measurements && `Measurements: ${measurements}`],
    [flaws && `Please note: ${flaws}`],
  ].map((line) => line.filter(Boolean).map(sentence).join(' '));
  return { name: withoutAmounts(sure('title')), details: lines.filter(Boolean).join('\n') };
}

/** The post, or an empty text while the gift has no name. */
export function giftPost({ name, details, pickup, picking }) {
  const [gift, place] = [withoutAmounts(name), withoutAmounts(pickup)];
  if (!gift) return '';
  return paragraphs(
    `GIVE: ${gift}`,
    'Hi neighbors! I’d love to pass this on to someone who can use it.',
    sentence(withoutMoneySentences(details)),
    place && sentence(`Pickup: ${place}`),
    PICKING_SENTENCES[picking],
  );
}
