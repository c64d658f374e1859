import { useCallback, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import useAccount from './useAccount';
import useRemote from './useRemote';

/** Sends those of `names` that aren't in `atEbay`, while the seller reviews. With no `atEbay` yet, it waits. */
export default function useEbayPhotos(itemId, names, atEbay) {
  const { ebay } = useAccount();
  const arrivals = useMemo(() => createStore(() => atEbay ?? []), [atEbay]);
  const arrived = useStore(arrivals);
  const namesKey = JSON.stringify(names);

  const send = useCallback(
    (signal) => {
      const missing = JSON.parse(namesKey).filter((name) => !arrivals.getState().includes(name));
      const onSent = (name) => arrivals.setState((before) => [...before, name], true);
      return ebay.sendPhotos(itemId, missing, { onSent, signal });
    },
    [ebay, itemId, namesKey, arrivals],
  );
  const { error, loading, done } = useRemote(atEbay ? send : null);
  return {
    error,
    loading,
    done,
    total: names.length,
    sent: names.filter((name) => arrived.includes(name)).length,
  };
}
