import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {StackRoutes} from '../../shared/routes';
import {navigationThemeOf, usePalette} from '../../shared/theme';
import {ToastHost} from '../../shared/ui';
import {RepairNotice} from '../storage/RepairNotice';
import {ExternalEvents} from './ExternalEvents';
import {Screens} from './Screens';

const ABOVE_FOOTER = 76;
const UNTITLED = {enabled: false};

export function Navigation() {
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const toast = useRef<{dismiss(): void}>(null);
  const shown = useRef<{depth: number; params?: object}>({depth: 0});

  function noteShown(stack: NavigationState | undefined) {
    const last = shown.current;
    const depth = stack?.index ?? 0;
    const {name, params} = stack?.routes[depth] ?? {};
    const anotherVoucher = name === 'Voucher' && depth === last.depth && params !== last.params;
    // On a newly opened screen or voucher, a snackbar could cover the barcode or seem to be about it.
    if (depth > last.depth || anotherVoucher) toast.current?.dismiss();
    // So could the keyboard of a search.
    if (depth > last.depth) Keyboard.dismiss();
    shown.current = {depth, params};
  }

  return (
    <ToastHost ref={toast} clearance={ABOVE_FOOTER}>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={UNTITLED}
        onReady={() => setReady(true)}
        onStateChange={noteShown}>
        <Screens />
      </NavigationContainer>
      {ready && <ExternalEvents navigation={navigation} />}
      <RepairNotice />
    </ToastHost>
  );
}
