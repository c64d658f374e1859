// Carries the app's dialog and toast to every screen.
import { createContext } from 'react';

export const PromptContext = createContext(null);
