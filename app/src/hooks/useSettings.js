import { useStore } from 'zustand';
import useAccount from './useAccount';

/** The seller's settings, kept current. */
export default function useSettings() {
  const { records } = useAccount();
  return useStore(records.store, records.settings);
}
