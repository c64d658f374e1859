import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import useAccount from './useAccount';

/** A tapped reminder opens its item's checklist. The one that many items share opens the inventory. */
export default function useReminderTaps() {
  const { records, services } = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    let listening = true;
    const open = (itemId) => {
      if (!listening) return;
      if (records.get('items', itemId)) navigation.navigate('Sold', { itemId });
      else navigation.navigate('Tabs', { screen: 'Inventory' }, { pop: true });
    };
    // The tap that launches the app comes before the stock has loaded. A failed load has its own screen.
    const stop = services.reminders.onOpen((id) =>
      records.allLoaded.then(
        () => open(id),
        () => {},
      ),
    );
    return () => {
      listening = false;
      stop();
    };
  }, [navigation, records, services]);
}
