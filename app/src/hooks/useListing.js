import { useStore } from 'zustand';
import useAccount from './useAccount';
import useRecord from './useRecord';

/** An item as its seller sees it, with any edits that are still on their way to storage. */
export default function useListing(id) {
  const { listings } = useAccount();
  const stored = useRecord('items', id);
  const unsaved = useStore(listings.unsaved, (state) => state[id]);
  return {
    item: unsaved?.item ?? stored ?? listings.itemOf(id),
    isStored: Boolean(stored),
    saveError: unsaved?.error,
  };
}
