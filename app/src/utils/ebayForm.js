// The publish form's values, and the listing that they make. The seller's own answers are kept in `item.ebay`.
import { aspectField } from '@flipwren/common/ebay/aspects';
import { conditionIdFor } from '@flipwren/common/ebay/conditions';
import { CONDITION_NOTE_LIMIT, TITLE_LIMIT, descriptorField } from '@flipwren/common/ebay/listing';
import { aspectsFromFacts, factBehind } from './ebayFacts.js';
import { withEbay } from './ebayRecords.js';
import { photosToPost } from './listingPhotos.js';
import { centsFromText, textFromCents } from './money.js';
import { flawText, publicDescription } from './publicText.js';
import { fitTitle } from './titles.js';
import { oneLine } from './wording.js';

const FACTS = { title: 'title', price: 'askingPrice', condition: 'condition' };
const NO_PARCEL = { pounds: '', ounces: '', length: '', width: '', height: '' };

const factOf = (item, field) => item[FACTS[field] ?? factBehind(field.replace(aspectField(''), ''))] ?? null;

export const withAnswer = (item, field, value) =>
  withEbay(item, { answers: { ...item.ebay?.answers, [field]: { value, fact: factOf(item, field) } } });

/** An answer lapses when the editor changes the fact behind it, so an old size or price can't go out again. */
export function answerTo(item, field) {
  const answer = item.ebay?.answers?.[field];
  return answer?.fact === factOf(item, field) ? answer.value : undefined;
}

/** What stands in the form's text inputs. */
export const typedValues = (item) => ({
  title: answerTo(item, 'title') ?? fitTitle(item.title, TITLE_LIMIT),
  price: answerTo(item, 'price') ?? textFromCents(item.askingPrice),
  parcel: answerTo(item, 'parcel') ?? NO_PARCEL,
});

export const photoNamesFor = (item) => photosToPost(item).map(({ name }) => name);

function parcelOf(typed) {
  const [pounds, ounces, length, width, height] = Object.keys(NO_PARCEL).map((name) =>
    /^\d*[.,]?\d*$/.test(typed[name].trim()) ? Number(typed[name].replace(',', '.')) : NaN,
  );
  // Carriers round a weight up.
  return { ounces: Math.ceil(pounds * 16 + ounces), length, width, height };
}

const policyFor = (policies, ...ids) =>
  ids.map((id) => policies.find((policy) => policy.id === id)).find(Boolean);

function conditionFor(item, conditions) {
  const withId = (id) => conditions.find((condition) => condition.id === id);
  const condition = withId(answerTo(item, 'condition')) ?? withId(conditionIdFor(item.condition, conditions));
  const described = (condition?.descriptors ?? []).map(({ id }) => [id, answerTo(item, descriptorField(id))]);
  const flaws = item.flaws.map(flawText).filter(Boolean).join('; ');
  return {
    conditionId: condition?.id ?? null,
    descriptors: Object.fromEntries(described),
    // The description always holds every flaw. A note that held only some would mislead.
    conditionNote: flaws.length <= CONDITION_NOTE_LIMIT ? flaws : '',
  };
}

function aspectsFor(item, aspects) {
  const known = aspectsFromFacts(item, aspects);
  return Object.fromEntries(
    aspects
      .map(({ name }) => [name, answerTo(item, aspectField(name)) ?? known[name] ?? []])
      .filter(([, values]) => values.length > 0),
  );
}

/** The listing that the screen shows, and that Publish sends unchanged. */
export function listingOf(item, category, setup) {
  const typed = typedValues(item);
  const shipping = policyFor(setup.shippingPolicies, answerTo(item, 'shipping'), setup.shippingPolicyId);
  return {
    title: oneLine(typed.title),
    description: publicDescription(item).text,
    price: centsFromText(typed.price),
    categoryId: category.id,
    ...conditionFor(item, category.conditions),
    aspects: aspectsFor(item, category.aspects),
    shippingPolicyId: shipping.id,
    returnPolicyId: policyFor(setup.returnPolicies, answerTo(item, 'returns'), setup.returnPolicyId).id,
    parcel: shipping.needsParcel ? parcelOf(typed.parcel) : null,
    photos: photoNamesFor(item),
  };
}

/** Pins what was only a default, so that a later revision doesn't follow a new suggestion or new settings. */
export const withChoicesPinned = (item, listing, category) =>
  Object.entries({ category, shipping: listing.shippingPolicyId, returns: listing.returnPolicyId }).reduce(
    (pinned, [field, value]) => withAnswer(pinned, field, value),
    item,
  );

/** The price that went live becomes the asking price. */
export const withPublishedPrice = (item, price) => withAnswer({ ...item, askingPrice: price }, 'price', null);
