import {fakeDisk} from './disk';
import {fakeEvent} from './events';
import {fakeScheduler} from './scheduler';

const NOW = '2027-01-07T12:00+09:00';

export function fakeDevice({
  now = NOW,
  timeZone = 'Asia/Seoul',
  language = 'en-US',
  permission = 'granted',
  scheme = 'light',
} = {}) {
  const [ticks, foreground, back, schemes] = Array.from({length: 4}, fakeEvent);
  const {disk, storage, photos} = fakeDisk();
  const phone = {
    now: Date.parse(now),
    timeZone,
    language,
    scheme,
    fullBrightness: false,
    disk,
    setClock(time) {
      phone.now = new Date(time).getTime();
      reminders.deliverDue();
      ticks.emit();
    },
    setScheme(next) {
      phone.scheme = next;
      schemes.emit();
    },
    leave: () => foreground.emit(false),
    comeBack: () => foreground.emit(true),
    pressBack: () => back.listeners.at(-1)(),
  };
  const reminders = fakeScheduler(() => phone.now, permission);
  const resolves = () => jest.fn(async () => {});

  return {
    phone,
    storage,
    photos,
    reminders,
    camera: {requestPermission: jest.fn(async () => 'granted'), Viewfinder: jest.fn(() => null)},
    gallery: {pick: jest.fn(async () => [])},
    recognizer: {recognize: jest.fn(async uri => disk.photos.get(uri.split('/').pop()).content)},
    clipboard: {copy: resolves()},
    clock: {now: () => phone.now, timeZone: () => phone.timeZone, onTick: ticks.on},
    haptics: {tick: jest.fn()},
    gifts: {
      openSmsComposer: resolves(),
      openSmsLink: resolves(),
      canOpenKakaoTalk: jest.fn(async () => true),
      openKakaoTalk: resolves(),
      openShareSheet: resolves(),
      clearSharedCopies: resolves(),
    },
    screen: {
      setFullBrightness: async full => void (phone.fullBrightness = full),
      systemScheme: () => phone.scheme,
      onSystemSchemeChange: schemes.on,
      setThemeChoice: jest.fn(),
      setSystemBars: jest.fn(),
    },
    system: {
      appVersion: '1.0.0',
      languages: () => [phone.language],
      onForegroundChange: foreground.on,
      onBack: back.on,
      hibernatesWhenUnused: jest.fn(async () => false),
      openSettings: resolves(),
    },
  };
}
