import { useContext } from 'react';
import { SessionContext } from '../context/SessionContext';

/** Signing in and out. */
export default function useSession() {
  return useContext(SessionContext);
}
