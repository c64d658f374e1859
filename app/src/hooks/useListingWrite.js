import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { photosOfKind } from '../utils/listingPhotos';
import useAccount from './useAccount';
import useOnline from './useOnline';
import usePrompts from './usePrompts';

function obstacleTo(item, online) {
  if (!online) return 'You’re offline. Fill it in by hand, or write it when you reconnect.';
  return photosOfKind(item, 'front').length === 0
    ? 'Add a front photo to have it written, or fill it in by hand.'
    : null;
}

/** Having an item's listing written: how that stands, any `obstacle` to it, and `run`. */
export default function useListingWrite(item) {
  const navigation = useNavigation();
  const { listings } = useAccount();
  const { toast } = usePrompts();
  const status = useStore(listings.writes, (state) => state[item.id]);

  async function run() {
    if (listings.writes.getState()[item.id]?.running) return;
    const failure = await listings.write(item.id);
    if (!failure) toast('Listing written');
    if (failure?.code === 'FREE_LIMIT' && navigation.isFocused())
      navigation.navigate('Paywall', { reason: 'listings' });
  }

  return { ...status, obstacle: obstacleTo(item, useOnline()), run };
}
