import {afterPaint} from '../../shared/lib';

/** `afterPaint`, for work that must finish in the background too, where timers stop. */
export function createYieldToScreen() {
  let inForeground = true;
  const waiting = new Set<() => void>();

  return {
    yieldToScreen: () =>
      new Promise<void>(resume => {
        if (!inForeground) return resume();
        waiting.add(resume);
        void afterPaint().then(() => {
          waiting.delete(resume);
          resume();
        });
      }),
    setForeground(foreground: boolean) {
      inForeground = foreground;
      waiting.forEach(resume => resume());
    },
  };
}
