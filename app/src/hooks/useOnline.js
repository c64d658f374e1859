import { useStore } from 'zustand';
import useAccount from './useAccount';

/** Whether the phone has a connection. */
export default function useOnline() {
  return useStore(useAccount().connection.store, (state) => state.online);
}
