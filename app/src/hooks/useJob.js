import { useEffect, useRef, useState } from 'react';
import useAction from './useAction';

/**
 * An action that takes a while and can be stopped. `work(stage, ...args)` calls `stage(text)` for the
 * `{ signal, onProgress }` of each part. Leaving the screen stops it, and being stopped is no error.
 * `options` are useAction's.
 */
export default function useJob(work, options) {
  const controller = useRef(null);
  const [progress, setProgress] = useState(null);
  useEffect(() => () => controller.current?.abort(), []);

  const action = useAction(async (...args) => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const stage = (text) => ({ signal, onProgress: (share) => setProgress({ text, share }) });
    try {
      await work(stage, ...args);
    } catch (error) {
      if (error.code !== 'CANCELLED') throw error;
    } finally {
      setProgress(null);
    }
  }, options);

  return { ...action, progress, stop: () => controller.current?.abort() };
}
