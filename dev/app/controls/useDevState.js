// What the dev controls show, read from the control server and the twins once a second.
import { useCallback, useEffect, useState } from 'react';
import { CONTROL_URL } from '../browser/addresses';

const REFRESH_MS = 1000;

const readState = async ({ billing, reminders }) => ({
  server: await fetch(`${CONTROL_URL}/state`)
    .then((reply) => reply.json())
    .catch(() => null),
  buyer: await billing.switches.read(),
  subscription: await billing.getStatus(),
  reminders: await reminders.pending(),
  remindersAllowed: await reminders.isAllowed(),
});

/** `[state, refresh]`. The state is null at first, and its `server` is null while that doesn't answer. */
export default function useDevState(services) {
  const [state, setState] = useState(null);
  const refresh = useCallback(() => readState(services).then(setState), [services]);

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return [state, refresh];
}
