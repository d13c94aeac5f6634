import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';
import {useDevice} from '../device';
import {useDoubleTapShield} from './DoubleTapGuard';
import {Inert} from './Inert';

// A store, since React searches every mounted screen for the readers of a context that changes.
function createCounter() {
  let count = 0;
  const listeners = new Set<() => void>();
  return {
    hasAny: () => count > 0,
    add(step: number) {
      count += step;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const OpenOverlays = createContext(createCounter());

/** Whether a dialog or sheet lies over the screens. */
export function useIsOverlayOpen(): boolean {
  const {subscribe, hasAny} = use(OpenOverlays);
  return useSyncExternalStore(subscribe, hasAny);
}

export function OverlayHost({children}: {children: ReactNode}) {
  const [overlays] = useState(createCounter);
  const covered = useSyncExternalStore(overlays.subscribe, overlays.hasAny);
  return (
    <OpenOverlays value={overlays}>
      <Inert covered={covered}>{children}</Inert>
    </OpenOverlays>
  );
}

/** For a dialog or sheet: while it is mounted, it takes Back and covers the app. */
export function useOverlay(onBack: () => void) {
  const {system} = useDevice();
  const overlays = use(OpenOverlays);
  const back = useEffectEvent(onBack);

  useDoubleTapShield();
  useEffect(() => system.onBack(() => back()), [system]);
  useEffect(() => {
    Keyboard.dismiss();
    overlays.add(1);
    return () => overlays.add(-1);
  }, [overlays]);
}
