// Whether the phone is online, and the moments worth trying the server again.
import { createStore } from 'zustand/vanilla';

export function createConnection({ services: { presence } }) {
  const store = createStore(() => ({ online: true, wakes: 0 }));
  const wake = () => store.setState(({ wakes }) => ({ wakes: wakes + 1 }));

  function start() {
    const stopNetwork = presence.watchNetwork((online) => {
      const reconnected = online && !store.getState().online;
      store.setState({ online });
      if (reconnected) wake();
    });
    const stopForeground = presence.watchForeground(wake);
    return () => {
      stopNetwork();
      stopForeground();
    };
  }

  /** Calls `listener` on reconnecting and on returning to the foreground. Returns how to stop. */
  const onWake = (listener) => store.subscribe((now, before) => now.wakes !== before.wakes && listener());

  return { store, start, onWake };
}
