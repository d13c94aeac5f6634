import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../../shared/device';
import {fireAndForget} from '../../shared/lib';

// One screen can hand over to the next in either order, so the last to let go restores.
const holders = new Set<object>();

/** Full brightness while `wanted`, the screen is on top and the app is in the foreground. */
export function useFullBrightness(wanted: boolean) {
  const {screen, system} = useDevice();
  const active = useIsFocused() && wanted;

  useEffect(() => {
    if (!active) return;
    const setFull = (full: boolean) => fireAndForget(screen.setFullBrightness(full));
    const unsubscribe = system.onForegroundChange(setFull);
    holders.add(setFull);
    setFull(true);
    return () => {
      unsubscribe();
      holders.delete(setFull);
      if (holders.size === 0) setFull(false);
    };
  }, [active, screen, system]);
}
