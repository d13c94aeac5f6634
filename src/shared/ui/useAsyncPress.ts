import {useEffect, useRef, useState} from 'react';

const DOUBLE_TAP_MS = 350;

/** Ignores presses while the last one's work is still running. */
export function useAsyncPress<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work(...args).finally(() => {
      running.current = false;
      setBusy(false);
    });
  };
  return [press, busy] as const;
}

/** True just after `meaning` changes, when a double tap's second half would hit the new meaning. */
export function useJustChanged(meaning: unknown, before = meaning): boolean {
  const [settled, setSettled] = useState(before);
  const changed = settled !== meaning;
  useEffect(() => {
    if (!changed) return;
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [changed, meaning]);
  return changed;
}
