import { useStore } from 'zustand';
import useAccount from './useAccount';

/** The user as the server last described them. */
export default function useUser() {
  return useStore(useAccount().userStore);
}
