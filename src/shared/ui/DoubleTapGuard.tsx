import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

const DOUBLE_TAP_MS = 350;
/** How far a finger strays between the two halves of a double tap. */
const DRIFT = 32;

interface Tap {
  control: object;
  x: number;
  y: number;
  shielded: boolean;
}

interface Guard {
  /** Notes a tap. False when it is a double tap's second half, landing on something new. */
  admit(control: object, event?: GestureResponderEvent): boolean;
  /** Something new may lie under the last tap. With `control`, only if that is what was tapped. */
  shield(control?: object): void;
}

export const DoubleTapContext = createContext<Guard>({admit: () => true, shield() {}});

/**
 * When a tap changes what lies under the finger, that spot is covered for the rest of a double tap.
 * A control that stays takes every tap, and so does the rest of the screen.
 */
export function DoubleTapGuard({children}: {children: ReactNode}) {
  const root = useRef<View>(null);
  const lastTap = useRef<Tap>(null);
  const [spot, setSpot] = useState<{left: number; top: number}>();

  const guard = useMemo<Guard>(() => {
    function remember(tap: Tap | null) {
      lastTap.current = tap;
      setSpot(undefined);
    }
    return {
      admit(control, event) {
        const {pageX, pageY} = event?.nativeEvent ?? {};
        // A key or a screen reader presses at no spot.
        if (!pageX || !pageY) return true;
        const {left = 0, top = 0} = root.current?.getBoundingClientRect() ?? {};
        const [x, y] = [pageX - left, pageY - top];
        const last = lastTap.current;
        if (last?.shielded && Math.abs(x - last.x) < DRIFT && Math.abs(y - last.y) < DRIFT) {
          return false;
        }
        const tap = {control, x, y, shielded: false};
        remember(tap);
        setTimeout(() => lastTap.current === tap && remember(null), DOUBLE_TAP_MS);
        return true;
      },
      shield(control) {
        const tap = lastTap.current;
        if (!tap || tap.shielded || (control && control !== tap.control)) return;
        tap.shielded = true;
        setSpot({left: tap.x - DRIFT, top: tap.y - DRIFT});
      },
    };
  }, []);

  return (
    <View ref={root} style={styles.root}>
      <DoubleTapContext value={guard}>{children}</DoubleTapContext>
      {/* A view rather than a check alone, so that it keeps the tap from text fields too. */}
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </View>
  );
}

/** For what can come up under a finger: shields the last tap on mount, and when `change` changes. */
export function useDoubleTapShield(change?: unknown) {
  const guard = use(DoubleTapContext);
  useLayoutEffect(() => guard.shield(), [guard, change]);
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden'},
  shield: {position: 'absolute', width: 2 * DRIFT, height: 2 * DRIFT},
});
