import { useState, useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import useAccount from './useAccount';

const CATCH_UP_MS = 500;

function watchWhileShown(records, type, navigation, catchesUp) {
  let list = null;
  let timer = null;
  return {
    read() {
      if (records.store.getState().loaded[type] && (!list || navigation.isFocused()))
        list = records.all(type);
      return list;
    },
    subscribe(onChange) {
      function catchUp() {
        list = records.all(type);
        onChange();
      }
      function follow() {
        clearTimeout(timer);
        if (catchesUp && list) timer = setTimeout(catchUp, CATCH_UP_MS);
        onChange();
      }
      const stops = [
        records.store.subscribe(follow),
        navigation.addListener('focus', onChange),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/**
 * Every record of a type, or null while they load. A screen that is out of sight keeps the list it last
 * showed, so a save elsewhere never makes it sort a large stock again. One that is cheap to redraw
 * can ask to catch up once the changes pause, and is then ready when it is next shown.
 */
export default function useRecords(type, { catchesUp = false } = {}) {
  const { records } = useAccount();
  const navigation = useNavigation();
  const [{ subscribe, read }] = useState(() => watchWhileShown(records, type, navigation, catchesUp));
  return useSyncExternalStore(subscribe, read);
}
