import {useLayoutEffect, useMemo, useSyncExternalStore, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useDevice, type ThemeChoice} from '../shared/device';
import {LanguageContext, type Language} from '../shared/i18n';
import {PaletteContext, PALETTES, paperThemeOf} from '../shared/theme';
import {DoubleTapGuard, layout, OverlayHost, TextSizeContext} from '../shared/ui';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

interface Props {
  theme: ThemeChoice;
  language: Language;
  children: ReactNode;
}

/** What every screen stands on: language, theme, text size, safe areas, gestures and dialogs. */
export function RootProviders({theme, language, children}: Props) {
  const {screen, system} = useDevice();
  const textSize = useSyncExternalStore(system.onTextSizeChange, system.textSize);
  const systemScheme = useSyncExternalStore(screen.onSystemSchemeChange, screen.systemScheme);
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);
  useLayoutEffect(() => screen.setSystemBars(palette.scheme), [screen, palette]);

  return (
    <GestureHandlerRootView style={[layout.fill, {backgroundColor: palette.background}]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LanguageContext value={language}>
          <PaletteContext value={palette}>
            <TextSizeContext value={textSize}>
              <ScreenErrorBoundary>
                <DoubleTapGuard>
                  <PaperProvider theme={paperTheme}>
                    <OverlayHost>{children}</OverlayHost>
                  </PaperProvider>
                </DoubleTapGuard>
              </ScreenErrorBoundary>
            </TextSizeContext>
          </PaletteContext>
        </LanguageContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
