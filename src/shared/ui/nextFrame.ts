import {startTransition, useEffect, useState, type ReactNode} from 'react';

const waiting = new Set<() => void>();

function drawWaiting() {
  const updates = [...waiting];
  waiting.clear();
  updates.forEach(update => startTransition(update));
}

/**
 * Draws an update once the frame is painted, in slices that a tap can interrupt. Gives the way to
 * cancel it. `useDeferredValue` starts at once, and so can hold that frame up.
 */
export function inNextFrame(update: () => void) {
  if (waiting.size === 0) requestAnimationFrame(drawWaiting);
  waiting.add(update);
  return () => void waiting.delete(update);
}

/** Follows `value` a frame behind. */
export function useNextFrame<Value>(value: Value, initial = value): Value {
  const [drawn, setDrawn] = useState(initial);
  useEffect(
    () => (drawn === value ? undefined : inNextFrame(() => setDrawn(value))),
    [drawn, value],
  );
  return drawn;
}

/** Appears a moment after what surrounds it, and from then on keeps step. */
export const NextFrame = ({children}: {children: ReactNode}) =>
  useNextFrame(true, false) && children;
