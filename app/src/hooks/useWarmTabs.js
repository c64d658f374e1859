import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import useAccount from './useAccount';

const PAUSE_MS = 500;

/** Once the stock has loaded, builds the named tabs one at a time, so that even the first visit is instant. */
export default function useWarmTabs(names) {
  const navigation = useNavigation();
  const loaded = useStore(useAccount().records.store, (state) => state.loaded.items);

  useEffect(() => {
    if (!loaded) return undefined;
    const warm = (name) => navigation.isFocused() && navigation.preload(name);
    const timers = names.map((name, index) => setTimeout(warm, (index + 1) * PAUSE_MS, name));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [navigation, names, loaded]);
}
