// The stand-in's Taxonomy and Metadata APIs.
const express = require('express');
const { CATEGORIES, categoryById } = require('./categories');
const { gate } = require('./gate');
const { demand } = require('./refusal');

const TAXONOMY = '/commerce/taxonomy/v1';
const TREE = { categoryTreeId: '0', categoryTreeVersion: '134' };

const suggestionOf = ({ id, name, path }) => ({
  category: { categoryId: id, categoryName: name },
  categoryTreeNodeLevel: path.length + 1,
  categoryTreeNodeAncestors: path
    .map((categoryName, index) => ({
      categoryId: `${index + 1}`,
      categoryName,
      categoryTreeNodeLevel: index + 1,
    }))
    .reverse(),
});

function taxonomyRoutes(world) {
  const router = express.Router();
  const call = gate(world);

  router.get(
    `${TAXONOMY}/get_default_category_tree_id`,
    call('getDefaultCategoryTreeId'),
    ({ query }, res) => {
      demand(query.marketplace_id === 'EBAY_US', 62002, 'Missing marketplace ID.');
      res.json(TREE);
    },
  );

  router.get(
    `${TAXONOMY}/category_tree/0/get_category_suggestions`,
    call('getCategorySuggestions'),
    (req, res) => {
      demand(req.query.q, 62007, 'Missing keyword(s).');
      const found = CATEGORIES.filter(({ words }) => words.test(req.query.q));
      if (found.length === 0) res.status(204).end();
      else res.json({ ...TREE, categorySuggestions: found.map(suggestionOf) });
    },
  );

  router.get(
    `${TAXONOMY}/category_tree/0/get_item_aspects_for_category`,
    call('getItemAspectsForCategory'),
    (req, res) => {
      const category = categoryById(req.query.category_id);
      demand(category, 62005, 'The specified category ID does not belong to specified category tree.');
      const aspects = category.aspects.map((aspect) => ({
        ...aspect,
        aspectValues: aspect.aspectValues?.filter(
          ({ localizedValue }) => !world.retiredSizes.has(localizedValue),
        ),
      }));
      res.json({ aspects });
    },
  );

  router.get(
    '/sell/metadata/v1/marketplace/EBAY_US/get_item_condition_policies',
    call('getItemConditionPolicies'),
    (req, res) => {
      const ids = /^categoryIds:\{([\d|]+)\}$/.exec(req.query.filter)?.[1].split('|');
      const itemConditionPolicies = CATEGORIES.filter(
        ({ id, conditions }) => conditions.length > 0 && (ids?.includes(id) ?? true),
      ).map(({ id, conditions }) => ({
        categoryId: id,
        categoryTreeId: '0',
        itemConditionRequired: true,
        itemConditions: conditions,
      }));
      if (itemConditionPolicies.length === 0) res.status(204).end();
      else res.json({ itemConditionPolicies });
    },
  );

  return router;
}

module.exports = { taxonomyRoutes };
