// What eBay checks only when a listing goes live or is revised. It shares no code with the server's own rules.
const { categoryById } = require('./categories');
const { demand } = require('./refusal');

const CONDITION_IDS = {
  NEW: '1000',
  NEW_OTHER: '1500',
  NEW_WITH_DEFECTS: '1750',
  SELLER_REFURBISHED: '2500',
  LIKE_NEW: '2750',
  PRE_OWNED_EXCELLENT: '2990',
  USED_EXCELLENT: '3000',
  PRE_OWNED_FAIR: '3010',
  USED_VERY_GOOD: '4000',
  USED_GOOD: '5000',
  USED_ACCEPTABLE: '6000',
  FOR_PARTS_OR_NOT_WORKING: '7000',
};

const demandOfUser = (condition, text, extra) =>
  demand(condition, 25002, `A user error has occurred. ${text}`, extra);

function checkAspect(world, category, aspect, given) {
  const { localizedAspectName: name, aspectConstraint: rules, aspectValues = [] } = aspect;
  const values = given[name] ?? [];
  demandOfUser(
    values.length > 0 || !rules.aspectRequired,
    `The item specific ${name}\u00a0is missing. Add ${name} to this listing, enter a valid value, and then try again.`,
    { parameters: { 2: name } },
  );
  demandOfUser(
    values.length <= (rules.itemToAspectCardinality === 'MULTI' ? 30 : 1),
    `${name} has too many values.`,
  );
  for (const value of values) {
    const listed = aspectValues.find(({ localizedValue }) => localizedValue === value);
    const fits = (listed?.valueConstraints ?? []).every((rule) =>
      rule.applicableForLocalizedAspectValues.includes(given[rule.applicableForLocalizedAspectName]?.[0]),
    );
    demand(
      !category.standardSizes?.includes(name) || (listed && fits && !world.retiredSizes.has(value)),
      25129,
      `The product aspects for this category no longer support custom values for ${name}.`,
      { parameters: { 3: name, 4: value } },
    );
    demandOfUser(
      listed || rules.aspectMode !== 'SELECTION_ONLY',
      `${value} is not a valid value for ${name}.`,
    );
    demandOfUser(rules.aspectDataType !== 'NUMBER' || Number(value) > 0, `${name} must be greater than 0.`);
  }
}

function checkCondition(category, item) {
  const condition = category.conditions.find(
    ({ conditionId }) => conditionId === CONDITION_IDS[item.condition],
  );
  demand(
    condition || (category.conditions.length === 0 && !item.condition),
    25021,
    'The provided condition id is invalid for the selected primary category id.',
  );
  for (const wanted of condition?.conditionDescriptors ?? []) {
    const given = item.conditionDescriptors?.find(({ name }) => name === wanted.conditionDescriptorId);
    demandOfUser(
      wanted.conditionDescriptorValues.some((value) => value.conditionDescriptorValueId === given?.values[0]),
      `${wanted.conditionDescriptorName} is a required field.`,
    );
  }
  return condition?.conditionDescription ?? 'Not specified';
}

function checkPolicies(seller, item, { listingPolicies = {}, merchantLocationKey }) {
  const policy = (type) =>
    seller.policies[type].find((each) => each[`${type}PolicyId`] === listingPolicies[`${type}PolicyId`]);
  demand(policy('fulfillment'), 25007, 'The offer has invalid data in the associated Fulfillment policy.');
  demand(policy('payment'), 25008, 'The offer has invalid data in the associated Payment policy.');
  demand(policy('return'), 25009, 'The offer has invalid data in the associated Return policy.');
  demand(seller.locations.has(merchantLocationKey), 25012, 'Invalid inventory location.');
  const { weight, dimensions, packageType } = item.packageWeightAndSize ?? {};
  const calculated = policy('fulfillment').shippingOptions?.some(({ costType }) => costType === 'CALCULATED');
  demand(
    !calculated || (weight?.value > 0 && dimensions),
    25020,
    'The package weight is not valid or is missing.',
  );
  demand(packageType !== 'MAILING_BOX', 25101, 'Invalid <ShippingPackage>.');
}

/** Refuses as eBay would, or gives the listing as a buyer would see it. */
function checkedListing(world, seller, item, offer) {
  const { title, aspects = {}, imageUrls = [], brand, mpn } = item.product ?? {};
  const description = offer.listingDescription ?? item.product?.description;
  const price = offer.pricingSummary?.price?.value;
  const category = categoryById(offer.categoryId);
  demand(seller.registered, 25018, 'Incomplete account information.');
  demand(category, 25005, 'The offer has an invalid category ID.');
  demand(Number(price) >= 0.99, 25003, 'The offer has an invalid price.');
  demand(offer.availableQuantity >= 1, 25004, 'The offer has an invalid quantity.');
  demand(offer.listingDuration === 'GTC', 25016, 'The listingDuration value is invalid.');
  demand(title && description, 25017, 'The title or description is missing.');
  demandOfUser(
    !/<(script|form|iframe)/i.test(description),
    'The description may not contain active content.',
  );
  demand(
    !/\breplica\b/i.test(title),
    25019,
    'Cannot revise listing. <b>The title</b> may contain improper words.',
  );
  demandOfUser(!brand === !mpn, 'Input data for tag <BrandMPN> is invalid or missing.');
  demandOfUser(imageUrls.length > 0, 'Add at least 1 photo.');
  for (const image of imageUrls.map((url) => world.images.get(url))) {
    demand(image, 25015, 'The offer has an invalid picture URL.');
    demand(Math.max(image.width, image.height) >= 500, 25014, 'The offer has invalid pictures.');
  }
  checkPolicies(seller, item, offer);
  const conditionName = checkCondition(category, item);
  for (const aspect of category.aspects) checkAspect(world, category, aspect, aspects);
  return {
    title,
    description,
    price,
    categoryId: category.id,
    conditionName,
    conditionNote: item.conditionDescription,
    aspects,
    imageUrls,
    parcel: item.packageWeightAndSize,
    policies: offer.listingPolicies,
  };
}

module.exports = { CONDITION_IDS, checkedListing };
