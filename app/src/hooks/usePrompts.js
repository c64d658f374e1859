import { useContext } from 'react';
import { PromptContext } from '../context/PromptContext';

/** `confirm`, `choose`, `tell` and `toast`; see PromptProvider. */
export default function usePrompts() {
  return useContext(PromptContext);
}
