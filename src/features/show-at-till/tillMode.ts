import {weakMapMemoize} from '@reduxjs/toolkit';
import type {DeviceScreen} from '../../shared/device';
import {fireAndForget} from '../../shared/lib';

const AWAKE_MS = 5 * 60_000;
/** Time for the next screen to take over, so that the display doesn't dim in between. */
const HANDOVER_MS = 100;

/** Till mode is full brightness, and a display that stays awake for the first five minutes. */
export const tillModeOf = weakMapMemoize((screen: DeviceScreen) => {
  let holders = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function set(on: boolean) {
    clearTimeout(timer);
    fireAndForget(screen.setFullBrightness(on));
    screen.setKeepAwake(on);
    if (on) timer = setTimeout(() => screen.setKeepAwake(false), AWAKE_MS);
  }

  return {
    set,
    hold() {
      holders += 1;
      set(true);
    },
    release() {
      holders -= 1;
      if (holders > 0) return;
      clearTimeout(timer);
      timer = setTimeout(() => set(false), HANDOVER_MS);
    },
  };
});
