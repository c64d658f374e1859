// Fills a marketplace's guide (content/guides) with one item, within that marketplace's limits.
import { marketById } from '@flipwren/common/markets';
import { photosToPost } from './listingPhotos.js';
import { moneyFormats, textFromCents } from './money.js';
import { publicDescription } from './publicText.js';
import { fitTitle } from './titles.js';
import { oneLine, paragraphs } from './wording.js';

const APPAREL = ['clothing', 'shoes', 'sneakers', 'handbags', 'accessories'];
const HASHTAG = /#[\p{L}\p{N}]+/gu;

const TITLE_STYLES = {
  // Letters, digits and punctuation only, and each of % : & + once.
  plain: (title) =>
    title
      .normalize()
      .replace(/[^\p{L}\p{Nd}\p{P}\p{Sm}™©®]/gu, ' ')
      .replace(/[%:&+]/g, (mark, at, all) =>
        all.indexOf(mark) === at ? mark : mark === '&' ? ' and ' : ' ',
      ),
  // Words in capitals are calmed; sizes such as XXXL and short names such as USA are not.
  fewCapitals: (title) =>
    title.replace(/\p{Lu}[\p{Lu}'’]{3,}/gu, (word) =>
      /^X+[SL]$/.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
    ),
};

function titleFor(guide, item) {
  const styled = oneLine(TITLE_STYLES[guide.title?.style]?.(item.title) ?? item.title);
  const text = fitTitle(styled, marketById(guide.market).titleLimit);
  return { text, isCut: text !== styled };
}

const tagsFor = ({ tags }, item) =>
  item.styleTags.map(oneLine).filter((tag) => tag && tag.length <= (tags.length ?? Infinity));

function descriptionFor(guide, item) {
  const { limit, opensWithTitle, hashtags: most } = guide.description;
  const opening = opensWithTitle ? titleFor(guide, item).text : '';
  const plain = publicDescription(item, { limit, opening });
  if (!most) return plain;

  // Hashtags that the seller typed count first. Those past the limit stay as plain words.
  const typed = plain.text.toLowerCase().match(HASHTAG) ?? [];
  const added = [
    ...new Set(item.styleTags.map((tag) => `#${tag.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')}`)),
  ]
    .filter((tag) => tag !== '#' && !typed.includes(tag))
    .slice(0, Math.max(0, most - typed.length));
  let count = 0;
  const text = plain.text.replace(HASHTAG, (tag) => (++count <= most ? tag : tag.slice(1)));
  const tagged = paragraphs(text, added.join(' '));
  return { ...plain, text: tagged.length <= limit ? tagged : text };
}

/** The asking price as the marketplace's form takes it. */
function priceFor({ price: { wholeDollars, least = 0 } }, { askingPrice }) {
  const rounded = askingPrice > 0 ? Math.max(1, Math.round(askingPrice / 100)) * 100 : 0;
  return Math.max(least, wholeDollars ? rounded : askingPrice);
}

const { shortDollars: dollarsIn } = moneyFormats('en-US');
const valueOr = (value, remark) => (value?.trim() ? { texts: [oneLine(value)] } : { remark });

// Each gives `texts` to copy, with the `limit` they keep and a `remark`; or the `problem` that stops it.
const FILLERS = {
  photos(guide, item, name) {
    const photos = photosToPost(item, guide.photos);
    if (photos.length === 0) return { problem: 'This listing has no photos yet.' };
    const isCut = photos.length < item.photos.length;
    return {
      photos,
      remark: isCut && `${name} takes ${guide.photos}, so the front and flaws are picked first.`,
    };
  },
  title(guide, item, name) {
    const { text, isCut } = titleFor(guide, item);
    if (text.length < (guide.title?.least ?? 1))
      return { problem: `${name} needs a longer title, in words.` };
    return {
      texts: [text],
      limit: marketById(guide.market).titleLimit,
      remark: isCut && 'Shortened to fit.',
    };
  },
  description(guide, item, name) {
    const { limit, leastWords = 1, least = 1 } = guide.description;
    const { text, isCut } = descriptionFor(guide, item);
    if (text.length > limit) {
      return {
        problem: `Flaws and measurements alone are over ${name}’s ${limit} characters. Shorten them.`,
      };
    }
    if (text.length < least || text.split(/\s+/).length < leastWords) {
      return { problem: `${name} needs a longer description.` };
    }
    return {
      texts: [text],
      limit,
      remark: isCut && 'Shortened to fit. Flaws and measurements are all there.',
    };
  },
  price(guide, item, name) {
    const { wholeDollars, least, most } = guide.price;
    const price = priceFor(guide, item);
    if (price > most) return { problem: `${name} takes prices up to ${dollarsIn(most)}.` };
    const why = item.askingPrice < least ? `starts at ${dollarsIn(least)}` : 'takes whole dollars';
    return {
      price,
      texts: [wholeDollars ? String(price / 100) : textFromCents(price)],
      remark: price !== item.askingPrice && `You ask ${dollarsIn(item.askingPrice)}, but ${name} ${why}.`,
    };
  },
  condition(guide, item, name) {
    const isApparel = item.estimate ? APPAREL.includes(item.estimate.kind) : Boolean(item.size);
    const words = (isApparel && guide.apparelConditions) || guide.conditions;
    const flatters = item.condition === 'poor' && words.poor === words.fair;
    return {
      remark: flatters && `${name} has no lower grade, so say plainly what is wrong.`,
      ...valueOr(words[item.condition], 'Not in your listing. Pick the one that fits.'),
    };
  },
  tags(guide, item) {
    const tags = tagsFor(guide, item).slice(0, guide.tags.most);
    if (tags.length === 0) return { remark: 'None in your listing. You can skip this.' };
    return { texts: guide.tags.together ? [tags.join(', ')] : tags };
  },
  category: (guide, item) => valueOr(item.category, 'Not in your listing. Pick the closest one.'),
  brand: (guide, item) => valueOr(item.brand, 'No brand. Leave it empty, or pick the unbranded choice.'),
  size: (guide, item) => valueOr(item.size, 'No size. Skip it if the form lets you.'),
};

/** The guide's steps, each `{ field, label, note }` and what its filler gives. */
export const guideSteps = (guide, item) =>
  guide.steps.map((step) => ({
    texts: [],
    ...step,
    ...FILLERS[step.field]?.(guide, item, marketById(guide.market).name),
  }));
