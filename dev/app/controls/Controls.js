// Beside the app on a wide window; on a narrow one, behind a handle in the screen's margin.
import { useState, useSyncExternalStore } from 'react';
import Panel from './Panel';

// The same width as in controls.css.
const WIDE = window.matchMedia('(min-width: 820px)');

function watchWidth(listener) {
  WIDE.addEventListener('change', listener);
  return () => WIDE.removeEventListener('change', listener);
}

export default function Controls({ services }) {
  const wide = useSyncExternalStore(watchWidth, () => WIDE.matches);
  const [opened, setOpened] = useState(false);

  if (wide || opened) return <Panel services={services} onClose={wide ? null : () => setOpened(false)} />;
  return (
    <button
      className="handle"
      aria-label="Dev controls"
      title="Dev controls"
      onClick={() => setOpened(true)}
    />
  );
}
