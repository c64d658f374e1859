import { useCallback, useState } from 'react';
import useAccount from './useAccount';
import useRemote from './useRemote';

/** Sends those of `names` that aren't in `atEbay`, while the seller reviews. With no `atEbay` yet, it waits. */
export default function useEbayPhotos(itemId, names, atEbay) {
  const { ebay } = useAccount();
  const [progress, setProgress] = useState({});
  const namesKey = JSON.stringify(names);

  const send = useCallback(
    (signal) => {
      const missing = JSON.parse(namesKey).filter((name) => !atEbay.includes(name));
      let left = missing.length;
      const onSent = () => signal.aborted || setProgress({ atEbay, left: (left -= 1) });
      return ebay.sendPhotos(itemId, missing, { onSent, signal });
    },
    [ebay, itemId, namesKey, atEbay],
  );
  const { error, loading, done } = useRemote(atEbay ? send : null);

  const left =
    atEbay && progress.atEbay === atEbay
      ? progress.left
      : names.filter((name) => !atEbay?.includes(name)).length;
  return { error, loading, done, total: names.length, sent: names.length - left };
}
