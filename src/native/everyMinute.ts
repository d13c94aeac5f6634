import type {Unsubscribe} from '../shared/device';

const MINUTE = 60_000;

/** Aims at each next minute anew, so that ticks don't drift and one lands on midnight. */
export function everyMinute(now: () => number, listener: () => void): Unsubscribe {
  const wait = (): ReturnType<typeof setTimeout> =>
    setTimeout(
      () => {
        timer = wait();
        listener();
      },
      MINUTE - (now() % MINUTE),
    );
  let timer = wait();
  return () => clearTimeout(timer);
}
