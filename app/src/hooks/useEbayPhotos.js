import { useCallback, useState } from 'react';
import { photoNamesFor } from '../utils/ebayForm';
import useAccount from './useAccount';
import useRemote from './useRemote';

/** Sends eBay the item's photos that it lacks, while the seller reviews. `reload` carries on after a failure. */
export default function useEbayPhotos(item) {
  const { ebay } = useAccount();
  const [sent, setSent] = useState(0);
  const names = photoNamesFor(item);
  const namesKey = JSON.stringify(names);
  const send = useCallback(
    (signal) => ebay.sendPhotos(item.id, JSON.parse(namesKey), { onProgress: setSent, signal }),
    [ebay, item.id, namesKey],
  );
  return { ...useRemote(send), total: names.length, sent };
}
