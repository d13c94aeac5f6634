import {useEffect, useEffectEvent, useSyncExternalStore, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useDevice} from '../device';
import {useDoubleTapShield} from './DoubleTapGuard';
import {Inert} from './Inert';

export const OVERLAY_SPRING = {stiffness: 1400, damping: 70, mass: 1, overshootClamping: true};

// Not a context, since React searches every mounted screen for the readers of one that changes.
let openOverlays = 0;
const listeners = new Set<() => void>();

function countOverlay(step: number) {
  openOverlays += step;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Whether a dialog or sheet lies over the screens. */
export const useIsOverlayOpen = () => useSyncExternalStore(subscribe, () => openOverlays > 0);

export function OverlayHost({children}: {children: ReactNode}) {
  return <Inert covered={useIsOverlayOpen()}>{children}</Inert>;
}

/** For a dialog or sheet: while it is mounted, it takes Back and covers the app. */
export function useOverlay(onBack: () => void) {
  const {system} = useDevice();
  const back = useEffectEvent(onBack);

  useDoubleTapShield();
  useEffect(() => system.onBack(() => back()), [system]);
  useEffect(() => {
    Keyboard.dismiss();
    countOverlay(1);
    return () => countOverlay(-1);
  }, []);
}
