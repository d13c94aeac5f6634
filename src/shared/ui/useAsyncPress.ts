import {useRef, useState} from 'react';

/** Ignores presses while the last one's work is still running. */
export function useSinglePress<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  return async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    await work(...args).finally(() => (running.current = false));
  };
}

/** `useSinglePress`, and whether its work is running. */
export function useAsyncPress<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const press = useSinglePress((...args: Args) => {
    setBusy(true);
    return work(...args).finally(() => setBusy(false));
  });
  return [press, busy] as const;
}
