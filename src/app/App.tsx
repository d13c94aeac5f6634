import {useLayoutEffect} from 'react';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider} from 'react-redux';
import {selectSettings} from '../entities/settings';
import {DeviceContext, useDevice} from '../shared/device';
import {languageOf} from '../shared/i18n';
import {selectLanguage, useAppSelector} from '../shared/store';
import {Navigation} from './navigation/Navigation';
import {RootProviders} from './RootProviders';
import type {RunningApp} from './startApp';
import {LoadFailurePage} from './storage/LoadFailurePage';

function LoadedApp() {
  const {screen} = useDevice();
  const theme = useAppSelector(state => selectSettings(state).theme);
  const language = useAppSelector(selectLanguage);
  useLayoutEffect(() => screen.setThemeChoice(theme), [screen, theme]);
  return (
    <RootProviders theme={theme} language={language}>
      <Navigation />
    </RootProviders>
  );
}

/** Draws nothing until the data is loaded, so that its first frame has the stored theme. */
function LoadingApp({onRetry}: {onRetry: RunningApp['retryLoad']}) {
  const {system} = useDevice();
  const loaded = useAppSelector(state => state.storage.loaded);
  const failure = useAppSelector(state => state.storage.loadFailure);
  if (loaded) return <LoadedApp />;
  if (!failure) return null;
  return (
    <RootProviders theme="system" language={languageOf(system.languages())}>
      <LoadFailurePage failure={failure} onRetry={onRetry} />
    </RootProviders>
  );
}

export function App({app}: {app: RunningApp}) {
  return (
    <DeviceContext value={app.device}>
      <Provider store={app.store}>
        {/* Preloading can flash the keyboard at launch on iOS. */}
        <KeyboardProvider preload={false}>
          <LoadingApp onRetry={app.retryLoad} />
        </KeyboardProvider>
      </Provider>
    </DeviceContext>
  );
}
