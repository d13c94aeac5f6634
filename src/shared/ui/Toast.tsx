import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {CORNER, GUTTER, LETTERING, TARGET} from '../theme';
import type {Action} from './ActionButton';
import {Copy} from './Copy';

const SHOWN_MS = 6000;
const STILL = {animation: {scale: 0}};

type ShowToast = (message: string, action?: Action) => void;

const ToastContext = createContext<ShowToast>(() => {});

export const useToast = (): ShowToast => use(ToastContext);

interface Props {
  ref: Ref<{dismiss(): void}>;
  /** The height of whatever the screen keeps at its foot. */
  clearance: number;
  children: ReactNode;
}

export function ToastHost({ref, clearance, children}: Props) {
  const [toast, setToast] = useState<{turn: number; message: string; action?: Action}>();
  const reduceMotion = useReducedMotion();

  useImperativeHandle(ref, () => ({dismiss: () => setToast(undefined)}), []);

  const show = useCallback<ShowToast>((message, action) => {
    setToast(last => ({turn: (last?.turn ?? 0) + 1, message, action}));
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Snackbar
          key={toast.turn}
          visible
          role="status"
          elevation={0}
          duration={SHOWN_MS}
          theme={reduceMotion ? STILL : undefined}
          wrapperStyle={{bottom: clearance}}
          style={styles.bar}
          onDismiss={() => setToast(current => (current === toast ? undefined : current))}
          action={
            toast.action && {
              ...toast.action,
              style: styles.action,
              contentStyle: styles.target,
              labelStyle: LETTERING.smallStrong,
            }
          }>
          <Copy kind="small" tone="background">
            {toast.message}
          </Copy>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: GUTTER},
  action: {borderRadius: CORNER},
  target: {minHeight: TARGET},
});
