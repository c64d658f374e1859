import { useCallback, useEffect, useState } from 'react';
import { listingProblems } from '@flipwren/common/ebay/listing';
import { listingOf, withAnswer } from '../utils/ebayForm';
import useAccount from './useAccount';
import useAction from './useAction';
import useEbayCategory from './useEbayCategory';
import useRemote from './useRemote';

const NO_RULES = { id: null, aspects: [], conditions: [] };
const TYPING_PAUSE_MS = 700;

/**
 * The publish form at work. Photos go up and the fee is quoted while the seller reviews, so that Publish has
 * little left to do. `atEbay` is the useRemote of the item's listing.
 */
export default function useEbayReview({ item, setup, atEbay, photos, onPublished }) {
  const { ebay, listings } = useAccount();
  const [tried, setTried] = useState(false);
  const [edited, setEdited] = useState(false);
  const { state, listingId } = atEbay.data;
  const isLive = state === 'live';

  const category = useEbayCategory(item);
  const rules = category.rules ?? NO_RULES;
  const listing = listingOf(item, rules, setup);
  const problems = {
    ...(!category.rules && { category: 'Choose a category.' }),
    ...listingProblems(listing, rules),
  };
  const isComplete = Object.keys(problems).length === 0;
  const request = { itemId: item.id, listing, relists: state === 'sold' ? listingId : null };

  const requestKey = JSON.stringify(request);
  const askFee = useCallback(
    async (signal) => {
      const asked = JSON.parse(requestKey);
      return { ...(await ebay.quote(asked, signal)), categoryId: asked.listing.categoryId };
    },
    [ebay, requestKey],
  );
  const quote = useRemote(isComplete && photos.done && !isLive ? askFee : null, {
    delay: edited ? TYPING_PAUSE_MS : 0,
  });
  // The listing fee goes by category, so the last one stands while eBay checks an edit.
  const quoted = quote.lastData?.categoryId === listing.categoryId ? quote.lastData : null;

  const send = useAction(
    async () => {
      const published = await (isLive ? ebay.revise : ebay.publish)(request, category.choice);
      onPublished({ ...published, revised: isLive });
    },
    { inline: true },
  );

  const failure = send.error ?? photos.error ?? (quote.error?.field ? quote.error : null);
  const { reload: reloadRules } = category;
  const { reload: reloadListing } = atEbay;
  useEffect(() => {
    // eBay's lists, or the listing itself, have changed since they were read.
    if (/^(aspects|condition)/.test(failure?.field)) reloadRules();
    if (failure?.code === 'NOT_FOUND') reloadListing();
  }, [failure, reloadRules, reloadListing]);

  return {
    listing,
    rules,
    category,
    photos,
    isLive,
    problems,
    tried,
    failure,
    listingFee: quoted?.listingFee ?? null,
    feeIsUnavailable: Boolean(quote.error ?? quoted),
    preparing:
      category.loading || (isComplete && (atEbay.loading || photos.loading || (quote.loading && !quoted))),
    sending: send.busy,

    /** What to show beside a field. A blank isn't called wrong until the seller has tried to publish. */
    errorFor: (field, { isBlank = false } = {}) =>
      ((tried || !isBlank) && problems[field]) || (failure?.field === field ? failure.message : null),

    answer(field, value) {
      send.clearError();
      setEdited(true);
      listings.edit(item.id, (stored) => withAnswer(stored, field, value));
    },

    submit() {
      setTried(true);
      send.clearError();
      if (photos.error || failure?.field === 'photos') photos.reload();
      else if (isComplete) send.run();
    },
  };
}
