import { useContext } from 'react';
import { AccountContext } from '../context/SessionContext';

/** The signed-in account's stores and services. */
export default function useAccount() {
  return useContext(AccountContext);
}
