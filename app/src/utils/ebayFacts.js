// Fills eBay's item specifics from what the seller has confirmed. Whatever that doesn't settle is left to ask.
import { splitSize, standardSize } from '@flipwren/common/ebay/sizes';
import { isAnsweredNone } from './listingEdits.js';

const SIZE = /^(US Shoe )?Size( \(.*\))?$/;
// Never a material: "faux leather" names leather too.
const READ_FROM_TITLE = /^(Department|Type|Style|Pattern|Sleeve Length|(Exterior |Main )?Color)$/;
const NOT_REGULAR = / (petites?|plus|tall|big|juniors?|maternity) /;
const SPELLINGS = { mens: 'men', womens: 'women', ladies: 'women', grey: 'gray' };

/** Lower-case words with a space on each side, so that `includes` finds only whole words. */
function wordsOf(text) {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  return ` ${words.map((word) => (Object.hasOwn(SPELLINGS, word) ? SPELLINGS[word] : word)).join(' ')} `;
}

/** The one option that the words name. "Coffee Mug" outranks "Mug", but "Red" beside "Blue" settles nothing. */
function namedIn(words, options) {
  const named = options.map(({ value }) => [value, wordsOf(value)]).filter(([, own]) => words.includes(own));
  const fullest = named.filter(([, own]) => !named.some(([, other]) => other !== own && other.includes(own)));
  return fullest.length === 1 ? fullest[0][0] : null;
}

function sizeTypeOf(size, words) {
  const allowed = size.onlyWith?.find(({ aspect }) => aspect === 'Size Type')?.values;
  if (allowed?.length === 1) return allowed[0];
  // A tag says so when a size is anything but regular.
  return (allowed?.includes('Regular') ?? true) && !NOT_REGULAR.test(words) ? 'Regular' : null;
}

/** The item's own field that an aspect restates, if any. */
export function factBehind(aspectName) {
  if (aspectName === 'Brand') return 'brand';
  return SIZE.test(aspectName) || ['Size Type', 'Inseam'].includes(aspectName) ? 'size' : null;
}

/** `{ aspectName: [value] }` for the aspects that the item's brand, size, title and category settle. */
export function aspectsFromFacts(item, aspects) {
  const brand = item.brand?.trim() || (isAnsweredNone(item, 'brand') ? 'Unbranded' : '');
  // Without the brand, or Red Wing boots would all be red.
  const title = wordsOf(item.title).replace(wordsOf(brand), ' ');
  const tag = splitSize(item.size?.trim() ?? '');
  const size = standardSize(tag.size, aspects.find(({ name }) => SIZE.test(name))?.options ?? []);

  function valueFor({ name, options, closed, required }) {
    const listed = (text) => text && options.find(({ value }) => wordsOf(value) === wordsOf(text))?.value;
    if (name === 'Brand') return listed(brand) || (!closed && brand);
    if (SIZE.test(name)) return standardSize(tag.size, options)?.value ?? (!closed && item.size?.trim());
    if (name === 'Inseam') return tag.inseam && standardSize(tag.inseam, options)?.value;
    if (name === 'Size Type') return size && listed(sizeTypeOf(size, title));
    if (!required || !READ_FROM_TITLE.test(name)) return null;
    return namedIn(name === 'Department' ? title + wordsOf(item.category) : title, options);
  }

  return Object.fromEntries(
    aspects.map((aspect) => [aspect.name, [valueFor(aspect)]]).filter(([, [value]]) => value),
  );
}
