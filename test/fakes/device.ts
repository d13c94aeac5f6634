import {fakeDisk} from './disk';
import {fakeEvent} from './events';
import {fakeGifts} from './gifts';
import {fakeScheduler} from './scheduler';
import {fakeScreen} from './screen';
import {fakeSystem} from './system';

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
    gifts: fakeGifts(),
    screen: fakeScreen(phone, schemes),
    system: fakeSystem(phone, {foreground, back}),
  };
}
