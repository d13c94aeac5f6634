import {eventSource, type Emit} from './nativeModule';
import type {OS} from './phone';
import {createScreenModules} from './screen';

function createDatabase() {
  const rows = new Map<string, string>();
  return {
    getValues: jest.fn(async (_name: string, keys: string[]) =>
      keys.map(key => ({key, value: rows.get(key) ?? null})),
    ),
    setValues: jest.fn(async (_name: string, entries: {key: string; value: string}[]) => {
      entries.forEach(({key, value}) => rows.set(key, value));
      return entries;
    }),
    removeValues: async (_name: string, keys: string[]) => keys.forEach(key => rows.delete(key)),
    getKeys: async () => [...rows.keys()],
  };
}

/** React Native's mocks of AppState and Linking keep no listeners. Gives the function that emits. */
export function driveEvents(source) {
  const listeners = new Set<(event: unknown) => void>();
  source.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return (event: unknown) => [...listeners].forEach(listener => listener(event));
}

export function createSystemModules(os: OS, emit: Emit) {
  const settings = {
    languages: ['en-US'],
    timeZone: 'Asia/Seoul',
    /** The screen's level on iOS, and the window's override on Android. */
    brightness: os === 'ios' ? 0.4 : -1,
    scheme: 'light',
    schemeOverride: 'unspecified',
    changeScheme(change: {scheme?: string; schemeOverride?: string}) {
      const before = getColorScheme();
      Object.assign(settings, change);
      if (getColorScheme() !== before) emit('appearanceChanged', {colorScheme: getColorScheme()});
    },
  };
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockImplementation(() => ({timeZone: settings.timeZone}));
  const getColorScheme = () =>
    settings.schemeOverride === 'unspecified' ? settings.scheme : settings.schemeOverride;

  const modules = {
    RNAsyncStorage: createDatabase(),
    RNCClipboard: {...eventSource, setString: jest.fn(), getString: jest.fn(async () => '')},
    RNHapticFeedback: {trigger: jest.fn()},
    RNLocalize: {
      getLocales: () =>
        settings.languages.map(languageTag => {
          const [languageCode, countryCode] = languageTag.split('-');
          return {languageTag, languageCode, countryCode, isRTL: false};
        }),
    },
    ...createScreenModules(settings, os),
    Appearance: {
      ...eventSource,
      getColorScheme,
      // It takes effect on the UI thread, after the call has returned.
      setColorScheme: (schemeOverride: string) =>
        void Promise.resolve().then(() => settings.changeScheme({schemeOverride})),
    },
    DeviceEventManager: {invokeDefaultBackPressHandler: jest.fn()},
    SettingsManager: {getConstants: () => ({settings: {}}), setValues: jest.fn()},
    HibernationAndroid: os === 'android' ? {isEnabled: async () => true} : null,
    WindowThemeAndroid:
      os === 'android' ? {rememberChoice: jest.fn(), setSystemBars: jest.fn()} : null,
  };

  return {settings, modules};
}
