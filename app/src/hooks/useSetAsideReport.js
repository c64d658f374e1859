import { useEffect } from 'react';
import { useStore } from 'zustand';
import { counted } from '../services/formats';
import useAccount from './useAccount';
import usePrompts from './usePrompts';

/** Tells the user, once loading ends, of any records that had to be set aside. */
export default function useSetAsideReport() {
  const { tell } = usePrompts();
  const count = useStore(useAccount().records.store, (state) =>
    state.loaded.items ? state.newlySetAside : 0,
  );

  useEffect(() => {
    if (count === 0) return;
    tell({
      title: `${counted(count, 'record')} couldn’t be read`,
      message:
        'The damaged data has been set aside, and everything else is here. Restoring a backup brings it back.',
    });
  }, [count, tell]);
}
