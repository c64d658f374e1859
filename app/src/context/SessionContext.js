// Carries the session, and through it the signed-in account's stores, to every screen.
import { createContext } from 'react';

export const SessionContext = createContext(null);
export const AccountContext = createContext(null);
