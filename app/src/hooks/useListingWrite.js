import { AccessibilityInfo } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { photosOfKind } from '../utils/listingPhotos';
import useAccount from './useAccount';
import useOnline from './useOnline';
import usePrompts from './usePrompts';

const OFFLINE = 'You’re offline. Fill it in by hand for now.';

/** Having a listing written: how that stands, any `obstacle`, and `run`, which may first `askForPhoto(kind)`. */
export default function useListingWrite(item, askForPhoto) {
  const navigation = useNavigation();
  const { listings } = useAccount();
  const { toast } = usePrompts();
  const online = useOnline();
  const status = useStore(listings.writes, (state) => state[item.id]);

  async function run() {
    if (listings.writes.getState()[item.id]?.running) return;
    if (photosOfKind(item, 'front').length === 0) return askForPhoto('front');
    const failure = await listings.write(item.id);
    // In the editor the result is there to be seen, and a toast would cover what is left to confirm.
    const say = navigation.isFocused() ? AccessibilityInfo.announceForAccessibility : toast;
    if (!failure) say('Listing written');
    if (failure?.code === 'FREE_LIMIT' && navigation.isFocused())
      navigation.navigate('Paywall', { reason: 'listings' });
  }

  return { ...status, obstacle: online ? null : OFFLINE, run };
}
