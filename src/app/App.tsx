import {useEffect, useLayoutEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {selectSettings} from '../entities/settings';
import {DeviceContext, useDevice, type Device} from '../shared/device';
import {languageOf} from '../shared/i18n';
import {selectLanguage, useAppSelector} from '../shared/store';
import {Navigation} from './navigation/Navigation';
import {startApp, type RunningApp} from './startApp';
import {LoadFailurePage} from './storage/LoadFailurePage';
import {RootProviders} from './RootProviders';

function Running() {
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
export function App({device}: {device: Device}) {
  const [attempt, setAttempt] = useState({abandonDamaged: false});
  const [outcome, setOutcome] = useState<{app?: RunningApp; error?: unknown}>();

  useEffect(() => {
    const starting = startApp(device, attempt.abandonDamaged).then(
      app => ({app}),
      (error: unknown) => ({app: undefined, error}),
    );
    void starting.then(setOutcome);
    return () => void starting.then(({app}) => app?.stop());
  }, [device, attempt]);

  function retry(abandonDamaged: boolean) {
    setOutcome(undefined);
    setAttempt({abandonDamaged});
  }

  if (!outcome) return null;
  return (
    <DeviceContext value={device}>
      {outcome.app ? (
        <Provider store={outcome.app.store}>
          <Running />
        </Provider>
      ) : (
        <RootProviders theme="system" language={languageOf(device.system.languages())}>
          <LoadFailurePage error={outcome.error} onRetry={retry} />
        </RootProviders>
      )}
    </DeviceContext>
  );
}
