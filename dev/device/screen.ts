import type {DeviceScreen} from '../../src/shared/device';
import {phone} from './phone';

const prefersDark = matchMedia('(prefers-color-scheme: dark)');

export const screen: DeviceScreen = {
  setFullBrightness: async fullBrightness => phone.set({fullBrightness}),
  setKeepAwake: keptAwake => phone.set({keptAwake}),
  systemScheme: () => (prefersDark.matches ? 'dark' : 'light'),
  onSystemSchemeChange(listener) {
    // A query of its own: reading `matches` on one swallows its next change event.
    const query = matchMedia(prefersDark.media);
    query.addEventListener('change', listener);
    return () => query.removeEventListener('change', listener);
  },
  setThemeChoice: themeChoice => phone.set({themeChoice}),
  setSystemBars: scheme => void (document.documentElement.dataset.theme = scheme),
};
