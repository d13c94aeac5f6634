import {use, useEffect} from 'react';
import {useDevice} from '../../shared/device';
import {ScreenFocusContext, useIsOverlayOpen} from '../../shared/ui';
import {tillModeOf} from './tillMode';

/**
 * Till mode while a code is in view, nothing covers the screen and the app is in the foreground.
 * `shown` names the voucher or photo in view, and each new one gets its own five minutes.
 */
export function useTillMode(shown: string | null) {
  const {screen, system} = useDevice();
  const covered = useIsOverlayOpen();
  const seen = use(ScreenFocusContext) && !covered ? shown : null;

  useEffect(() => {
    if (seen === null) return;
    const tillMode = tillModeOf(screen);
    const unsubscribe = system.onForegroundChange(tillMode.set);
    tillMode.hold();
    return () => {
      unsubscribe();
      tillMode.release();
    };
  }, [seen, screen, system]);
}
