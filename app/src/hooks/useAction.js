import { useRef, useState } from 'react';
import { messageFor } from '../utils/errors';
import usePrompts from './usePrompts';

/**
 * Wraps what a button does: a second tap is ignored while the first is at work, and a failure is shown in a
 * dialog. With `inline` the caller shows `error` itself, as a form does.
 */
export default function useAction(work, { inline = false } = {}) {
  const { tell } = usePrompts();
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (working.current) return;
    working.current = true;
    setBusy(true);
    setError(null);
    try {
      await work(...args);
    } catch (failure) {
      setError(failure);
      // The sign-in screen explains an ended sign-in itself.
      if (!inline && failure.code !== 'SIGNED_OUT')
        tell({ title: 'That didn’t work', message: messageFor(failure) });
    } finally {
      working.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, clearError: () => setError(null) };
}
