import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {Keyboard} from 'react-native';
import type {Action} from './ActionButton';
import {Snackbar, type SnackbarContent} from './Snackbar';

const SHOWN_MS = 6000;

type ShowToast = (message: string, action?: Action, subject?: string) => void;

const ToastContext = createContext<ShowToast>(() => {});

export const useToast = (): ShowToast => use(ToastContext);

interface Props {
  ref: Ref<{dismiss(): void}>;
  clearance: number;
  children: ReactNode;
}

export function ToastHost({ref, clearance, children}: Props) {
  const [toast, setToast] = useState<SnackbarContent & {turn: number}>();

  const dismiss = () => setToast(undefined);
  useImperativeHandle(ref, () => ({dismiss}));

  const show = useCallback<ShowToast>((message, action, subject) => {
    setToast(last => ({turn: (last?.turn ?? 0) + 1, message, action, subject}));
    // It would lie behind the keyboard.
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(current => (current === toast ? undefined : current)),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Snackbar key={toast.turn} {...toast} clearance={clearance} onDismiss={dismiss} />}
    </ToastContext>
  );
}
