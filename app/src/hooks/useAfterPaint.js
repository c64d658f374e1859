import { useEffect, useState } from 'react';

/** `value`, once the screen has been painted with its change. Slow work that follows it then delays no tap. */
export default function useAfterPaint(value) {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return undefined;
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setPainted(value))));
    return () => cancelAnimationFrame(frame);
  }, [painted, value]);
  return painted;
}
