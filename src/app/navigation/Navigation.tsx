import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import type {StackRoutes} from '../../shared/routes';
import {navigationThemeOf, usePalette} from '../../shared/theme';
import {ToastHost} from '../../shared/ui';
import {RepairNotice} from '../storage/RepairNotice';
import {ExternalEvents} from './ExternalEvents';
import {Screens} from './Screens';

const ABOVE_FOOTER = 76;
const ABOVE_ADD_BUTTON = 136;
const UNTITLED = {enabled: false};

export function Navigation() {
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [shown, setShown] = useState<string>();
  const toast = useRef<{dismiss(): void}>(null);
  const depth = useRef(0);

  function noteShown() {
    const index = navigation.getRootState()?.index ?? 0;
    // On a newly opened screen, a snackbar could cover the barcode or seem to be about it.
    if (index > depth.current) toast.current?.dismiss();
    depth.current = index;
    setShown(navigation.getCurrentRoute()?.name);
  }

  return (
    <ToastHost
      ref={toast}
      clearance={shown === 'Home' || shown === 'Vouchers' ? ABOVE_ADD_BUTTON : ABOVE_FOOTER}>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={UNTITLED}
        onReady={noteShown}
        onStateChange={noteShown}>
        <Screens />
      </NavigationContainer>
      {shown !== undefined && <ExternalEvents navigation={navigation} />}
      <RepairNotice />
    </ToastHost>
  );
}
