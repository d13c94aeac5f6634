import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {GUTTER, TOUCH_TARGET} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {useDoubleTapShield} from './DoubleTapGuard';
import {layout} from './layout';
import {LiveText} from './LiveText';

const SHOWN_MS = 6000;
// Any larger, and the snackbar would cover the barcode that it speaks of.
const WORDS = {tone: 'background', maxFontSizeMultiplier: 1.5} as const;
const STILL = {animation: {scale: 0}};

/** `subject` names what the message is about, on a line of its own. */
type ShowToast = (message: string, action?: Action, subject?: string) => void;

interface Toast {
  turn: number;
  message: string;
  action?: Action;
  subject?: string;
}

const ToastContext = createContext<ShowToast>(() => {});

export const useToast = (): ShowToast => use(ToastContext);

function ToastAction({label, onPress, onDone}: Action & {onDone(): void}) {
  useDoubleTapShield();
  return (
    <AppPressable
      role="button"
      aria-label={label}
      onPress={() => {
        onDone();
        onPress();
      }}
      style={({pressed}) => [layout.centered, styles.action, pressed && styles.pressed]}>
      <AppText kind="smallStrong" {...WORDS}>
        {label}
      </AppText>
    </AppPressable>
  );
}

interface Props {
  ref: Ref<{dismiss(): void}>;
  /** The height of whatever the screen keeps at its foot. */
  clearance: number;
  children: ReactNode;
}

export function ToastHost({ref, clearance, children}: Props) {
  const [toast, setToast] = useState<Toast>();
  const reduceMotion = useReducedMotion();

  const dismiss = () => setToast(undefined);
  useImperativeHandle(ref, () => ({dismiss}));

  const show = useCallback<ShowToast>((message, action, subject) => {
    setToast(last => ({turn: (last?.turn ?? 0) + 1, message, action, subject}));
    // It would lie behind the keyboard.
    Keyboard.dismiss();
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
          contentStyle={styles.content}
          onDismiss={() => setToast(current => (current === toast ? undefined : current))}>
          <View style={layout.row}>
            <View style={[layout.fill, styles.words]}>
              {toast.subject !== undefined && (
                <AppText kind="smallStrong" {...WORDS} numberOfLines={1}>
                  {toast.subject}
                </AppText>
              )}
              <LiveText kind="small" {...WORDS}>
                {toast.message}
              </LiveText>
            </View>
            {toast.action && <ToastAction {...toast.action} onDone={dismiss} />}
          </View>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: GUTTER},
  content: {justifyContent: 'center', marginVertical: 4},
  words: {paddingVertical: 4},
  action: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
  pressed: {opacity: 0.6},
});
