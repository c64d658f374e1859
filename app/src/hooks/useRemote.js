import { useCallback, useEffect, useState } from 'react';
import useAccount from './useAccount';

/**
 * What `load(signal)` gives, loaded `delay` ms after that function last changed; null loads nothing. A failure
 * is tried again on reconnecting. `data` stays through a `reload`, and `lastData` through a new `load` too.
 */
export default function useRemote(load, { delay = 0 } = {}) {
  const { connection } = useAccount();
  const [round, setRound] = useState(0);
  const [outcome, setOutcome] = useState({});
  const reload = useCallback(() => setRound((count) => count + 1), []);

  useEffect(() => {
    if (!load) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const settle = (result) => signal.aborted || setOutcome({ ...result, load, round });
    const timer = setTimeout(
      () =>
        load(signal).then(
          (data) => settle({ data }),
          (error) => settle({ error }),
        ),
      delay,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [load, round, delay]);

  const isCurrent = outcome.load === load;
  const settled = isCurrent && outcome.round === round;
  const error = settled ? outcome.error : undefined;
  useEffect(() => (error ? connection.onWake(reload) : undefined), [connection, error, reload]);

  return {
    data: isCurrent ? outcome.data : undefined,
    lastData: outcome.data,
    error,
    loading: Boolean(load) && !settled,
    done: settled && !error,
    reload,
  };
}
