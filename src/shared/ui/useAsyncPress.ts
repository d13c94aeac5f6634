import {useRef, useState} from 'react';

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
