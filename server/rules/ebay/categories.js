// Reduces eBay's taxonomy replies to what the publish form needs.
const { INVENTORY_CONDITIONS, isApparel } = require('@flipwren/common/ebay/conditions');

const MAX_VALUE_LENGTH = 50;
// A free-text aspect such as Brand can suggest tens of thousands of values: too many to send to a phone.
const MAX_SUGGESTIONS = 300;

const suggestionsOf = (reply) =>
  (reply?.categorySuggestions ?? []).map(({ category, categoryTreeNodeAncestors = [] }) => ({
    id: category.categoryId,
    name: category.categoryName,
    path: categoryTreeNodeAncestors
      .filter((ancestor) => ancestor.categoryTreeNodeLevel !== 0)
      .map((ancestor) => ancestor.categoryName)
      .reverse(),
  }));

function formatOf({ aspectDataType, aspectFormat, aspectAdvancedDataType }) {
  if (aspectAdvancedDataType === 'NUMERIC_RANGE') return 'range';
  if (aspectDataType === 'NUMBER') return aspectFormat === 'int32' ? 'integer' : 'decimal';
  return (aspectDataType === 'DATE' && aspectFormat) || 'text';
}

const optionOf = ({ localizedValue, valueConstraints }) => ({
  value: localizedValue,
  onlyWith: valueConstraints?.map((constraint) => ({
    aspect: constraint.applicableForLocalizedAspectName,
    values: constraint.applicableForLocalizedAspectValues,
  })),
});

function aspectOf({ localizedAspectName: name, aspectConstraint: constraint, aspectValues = [] }, apparel) {
  // eBay refuses custom apparel sizes even where its taxonomy still says FREE_TEXT.
  const isStandardSize = apparel && /\bsize\b/i.test(name) && aspectValues.length > 0;
  const closed = constraint.aspectMode === 'SELECTION_ONLY' || isStandardSize;
  return {
    name,
    required: constraint.aspectRequired === true,
    multiple: constraint.itemToAspectCardinality === 'MULTI',
    closed,
    format: formatOf(constraint),
    maxLength: constraint.aspectMaxLength ?? MAX_VALUE_LENGTH,
    options: (closed ? aspectValues : aspectValues.slice(0, MAX_SUGGESTIONS)).map(optionOf),
  };
}

const conditionOf = ({ conditionId, conditionDescription, conditionDescriptors = [] }) => ({
  id: conditionId,
  name: conditionDescription,
  descriptors: conditionDescriptors
    .filter(
      (each) => each.conditionDescriptorConstraint?.usage === 'REQUIRED' && each.conditionDescriptorValues,
    )
    .map((each) => ({
      id: each.conditionDescriptorId,
      name: each.conditionDescriptorName,
      options: each.conditionDescriptorValues.map((value) => ({
        id: value.conditionDescriptorValueId,
        name: value.conditionDescriptorValueName,
      })),
    })),
});

function categoryOf(id, aspectsReply, conditionsReply) {
  // A filter that eBay dislikes is only a warning, and the reply then holds every category.
  const policy = conditionsReply?.itemConditionPolicies?.find(({ categoryId }) => categoryId === id);
  const conditions = (policy?.itemConditions ?? [])
    .filter(({ conditionId, usage }) => INVENTORY_CONDITIONS[conditionId] && usage !== 'RESTRICTED')
    .map(conditionOf);
  const aspects = (aspectsReply?.aspects ?? []).map((aspect) => aspectOf(aspect, isApparel(conditions)));
  return { id, aspects, conditions };
}

module.exports = { suggestionsOf, categoryOf };
