import { useState, useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import useAccount from './useAccount';

function watchWhileShown(records, type, navigation) {
  let list = null;
  return {
    read() {
      if (records.store.getState().loaded[type] && (!list || navigation.isFocused()))
        list = records.all(type);
      return list;
    },
    subscribe(onChange) {
      const stops = [records.store.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/**
 * Every record of a type, or null while they load. A screen that is out of sight keeps the list it last
 * showed, so a save elsewhere never makes it sort a large stock again.
 */
export default function useRecords(type) {
  const { records } = useAccount();
  const navigation = useNavigation();
  const [{ subscribe, read }] = useState(() => watchWhileShown(records, type, navigation));
  return useSyncExternalStore(subscribe, read);
}
