import {createContext, use, useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useDevice} from '../device';
import {useDoubleTapShield} from './DoubleTapGuard';
import {Inert} from './Inert';

const CountOverlays = createContext<(count: (open: number) => number) => void>(() => {});
const OverlayOpen = createContext(false);

/** Whether a dialog or sheet lies over the screens. */
export const useIsOverlayOpen = (): boolean => use(OverlayOpen);

export function OverlayHost({children}: {children: ReactNode}) {
  const [open, setOpen] = useState(0);
  return (
    <CountOverlays value={setOpen}>
      <OverlayOpen value={open > 0}>
        <Inert covered={open > 0}>{children}</Inert>
      </OverlayOpen>
    </CountOverlays>
  );
}

/** For a dialog or sheet: while it is mounted, it takes Back and covers the app. */
export function useOverlay(onBack: () => void) {
  const {system} = useDevice();
  const countOverlays = use(CountOverlays);
  const back = useEffectEvent(onBack);

  useDoubleTapShield();
  useEffect(() => system.onBack(() => back()), [system]);
  useEffect(() => {
    Keyboard.dismiss();
    countOverlays(open => open + 1);
    return () => countOverlays(open => open - 1);
  }, [countOverlays]);
}
