import { useCallback } from 'react';
import { TITLE_LIMIT } from '@flipwren/common/ebay/listing';
import { answerTo } from '../utils/ebayForm';
import { fitTitle } from '../utils/titles';
import useAccount from './useAccount';
import useRemote from './useRemote';

/** The item's category (the seller's choice, or else eBay's first suggestion) and that category's rules. */
export default function useEbayCategory(item) {
  const { ebay } = useAccount();
  const words = fitTitle(item.title, TITLE_LIMIT);
  const chosen = answerTo(item, 'category');
  const suggest = useCallback((signal) => ebay.findCategories(words, signal), [ebay, words]);
  const suggestions = useRemote(chosen ? null : suggest);

  const category = chosen ?? suggestions.data?.[0];
  const id = category?.id;
  const loadRules = useCallback((signal) => ebay.loadCategory(id, signal), [ebay, id]);
  const rules = useRemote(id ? loadRules : null);

  const { loading, error, reload } = id ? rules : suggestions;
  return { choice: category, rules: rules.data, words, loading, error, reload };
}
