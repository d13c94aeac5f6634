import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {StackRoutes} from '../../shared/routes';
import {navigationThemeOf, usePalette} from '../../shared/theme';
import {ToastHost} from '../../shared/ui';
import {StorageNews} from '../storage/StorageNews';
import {Arrivals} from './Arrivals';
import {Screens} from './Screens';

const ABOVE_FOOTER = 76;
const ABOVE_ADD_BUTTON = 136;
const UNTITLED = {enabled: false};

export function Navigation() {
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const routes = useNavigationContainerRef<StackRoutes>();
  const [shown, setShown] = useState<string>();
  const noteShown = () => setShown(routes.getCurrentRoute()?.name);

  return (
    <ToastHost
      clearance={shown === 'Home' || shown === 'Vouchers' ? ABOVE_ADD_BUTTON : ABOVE_FOOTER}>
      <NavigationContainer
        ref={routes}
        theme={theme}
        documentTitle={UNTITLED}
        onReady={noteShown}
        onStateChange={noteShown}>
        <Screens />
      </NavigationContainer>
      {shown !== undefined && <Arrivals routes={routes} />}
      <StorageNews />
    </ToastHost>
  );
}
