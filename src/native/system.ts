import {weakMapMemoize} from '@reduxjs/toolkit';
import {AppState, BackHandler, Dimensions, Linking, Text, TextInput} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getLocales} from 'react-native-localize';
import {version} from '../../package.json';
import type {Clock, Haptics, System} from '../shared/device';
import {everyMinute} from './everyMinute';
import Hibernation from './specs/NativeHibernationAndroid';

export const clock: Clock = {
  now: () => Date.now(),
  // Intl asks the phone each time. On iOS it refuses some names, unless it reported them itself.
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  onTick: listener => everyMinute(clock.now, listener),
};

const textSizeAt = weakMapMemoize((scale: number) => ({scale, Text, TextInput}));

export const system: System = {
  appVersion: version,
  languages: () => getLocales().map(locale => locale.languageTag),
  textSize: () => textSizeAt(Dimensions.get('window').fontScale),
  onTextSizeChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
  onForegroundChange(listener) {
    let reported: boolean | undefined;
    const subscription = AppState.addEventListener('change', state => {
      // iOS's "inactive" counts as leaving: in the background it is too late to restore brightness.
      const inForeground = state === 'active';
      if (inForeground === reported) return;
      reported = inForeground;
      listener(inForeground);
    });
    return () => subscription.remove();
  },
  onBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  hibernatesWhenUnused: async () => Hibernation?.isEnabled() ?? false,
  openSettings: () => Linking.openSettings(),
};

export const haptics: Haptics = {
  tick: () => trigger('impactLight'),
};
