import { useEffect } from 'react';
import { useNavigationState } from '@react-navigation/native';
import { useStore } from 'zustand';
import { newsHeadline } from '../content/ebayWords';
import useAccount from './useAccount';
import usePrompts from './usePrompts';

/** Announces what eBay reports as it comes in, and gives how much of it the seller has yet to look at. */
export default function useEbayNews() {
  const { ebay } = useAccount();
  const { toast } = usePrompts();
  const news = useStore(ebay.store, (state) => state.news);
  const saleInView = useNavigationState(({ routes, index }) =>
    routes[index].name === 'Sold' ? routes[index].params.itemId : null,
  );

  useEffect(
    () =>
      ebay.store.subscribe((now, before) => {
        if (now.news.length > before.news.length) toast(newsHeadline(now.news.at(-1)));
      }),
    [ebay, toast],
  );

  const isSeen = news.some((item) => item.id === saleInView && item.ebay.news === 'sold');
  useEffect(() => {
    // If this can't be stored, the notice stays and can be dismissed later.
    if (isSeen) ebay.dismissNews([saleInView]).catch(() => {});
  }, [ebay, isSeen, saleInView]);

  return news.length;
}
