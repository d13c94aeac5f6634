import type {Device, DeviceScreen, GiftHandOff, GiftParcel} from '../../src/shared/device';
import {createBrowserRecognizer} from '../recognition';
import {camera} from './camera';
import {clock} from './clock';
import {gallery} from './gallery';
import {phone} from './phone';
import {openBrowserPhotos} from './photos';
import {reminders} from './reminders';
import {storage} from './storage';
import {system} from './system';

const handOffTo = (channel: string) => async (parcel: GiftParcel) =>
  phone.set({lastHandOff: {channel, ...parcel}});
const gifts: GiftHandOff = {
  openSmsComposer: handOffTo('Text message (SMS)'),
  openSmsLink: text => handOffTo('Text message (sms: link)')({text, photoName: null}),
  canOpenKakaoTalk: async () => phone.get().kakaoTalkInstalled,
  openKakaoTalk: handOffTo('KakaoTalk'),
  openShareSheet: handOffTo('Share sheet'),
  // The panel shows the stored photo itself, so there are no copies.
  clearSharedCopies: async () => {},
};

const prefersDark = matchMedia('(prefers-color-scheme: dark)');
const screen: DeviceScreen = {
  setFullBrightness: async fullBrightness => phone.set({fullBrightness}),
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

export async function openBrowserDevice(): Promise<Device> {
  return {
    camera,
    clipboard: {copy: async clipboard => phone.set({clipboard})},
    clock,
    gallery,
    gifts,
    haptics: {tick: () => void navigator.vibrate?.(10)},
    photos: await openBrowserPhotos(),
    recognizer: createBrowserRecognizer(),
    reminders,
    screen,
    storage,
    system,
  };
}
