import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance, Platform, Settings, StatusBar} from 'react-native';
import type {DeviceScreen} from '../shared/device';
import {setFullBrightness} from './brightness';
import WindowTheme from './specs/NativeWindowThemeAndroid';

export const screen: DeviceScreen = {
  setFullBrightness,
  setKeepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
  systemScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  onSystemSchemeChange(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  setThemeChoice(choice) {
    // SceneDelegate and MainApplication read the choice before the next launch's first frame.
    if (Platform.OS === 'ios') Settings.set({themeChoice: choice});
    else WindowTheme?.rememberChoice(choice);
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  },
  setSystemBars(scheme) {
    const overDarkPage = scheme === 'dark';
    if (Platform.OS === 'ios')
      StatusBar.setBarStyle(overDarkPage ? 'light-content' : 'dark-content');
    else WindowTheme?.setSystemBars(overDarkPage);
  },
};
