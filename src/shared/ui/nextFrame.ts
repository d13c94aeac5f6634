import {startTransition, useEffect, useState, type ReactNode} from 'react';

/**
 * Follows `value` once the frame is painted, in slices that a tap can interrupt. `useDeferredValue`
 * starts at once, and so can hold that frame up.
 */
export function useNextFrame<Value>(value: Value, initial = value): Value {
  const [drawn, setDrawn] = useState(initial);
  useEffect(() => {
    if (drawn === value) return;
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(value)));
    return () => cancelAnimationFrame(frame);
  }, [drawn, value]);
  return drawn;
}

/** Appears a moment after what surrounds it, and from then on keeps step. */
export const NextFrame = ({children}: {children: ReactNode}) =>
  useNextFrame(true, false) && children;
