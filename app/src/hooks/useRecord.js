import { useStore } from 'zustand';
import useAccount from './useAccount';

/** One record, kept current. Undefined until it has loaded and after it is deleted. */
export default function useRecord(type, id) {
  const { records } = useAccount();
  return useStore(records.store, () => records.get(type, id));
}
