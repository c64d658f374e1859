import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import useAccount from './useAccount';

/**
 * Every record of a type, or null while they load. A screen that is out of sight keeps the list it last
 * showed, so a save elsewhere never makes it sort a large stock again.
 */
export default function useRecords(type) {
  const { records } = useAccount();
  const focused = useIsFocused();
  const latest = useStore(records.store, ({ loaded }) =>
    focused && loaded[type] ? records.all(type) : null,
  );
  const [shown, setShown] = useState(latest);
  if (latest && latest !== shown) setShown(latest);
  return latest ?? shown;
}
