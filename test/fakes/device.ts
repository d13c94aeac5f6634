import {createEventBuffer} from '../../src/native/eventBuffer';
import {fakeBackupFiles} from './backupFiles';
import {fakeDisk} from './disk';
import {fakeEvent} from './events';
import {fakeGifts} from './gifts';
import {fakePhotoLibrary} from './photoLibrary';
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
  const {library, photoLibrary} = fakePhotoLibrary(disk);
  const {documents, backupFiles} = fakeBackupFiles(disk);
  const shares = createEventBuffer();
  const phone = {
    now: Date.parse(now),
    timeZone,
    language,
    scheme,
    fullBrightness: false,
    disk,
    library,
    documents,
    clipboard: '',
    shareToApp: share => shares.post({images: [], leftOut: 0, text: '', ...share}),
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
  const contentOf = uri => (disk.copies.get(uri) ?? disk.photos.get(uri.split('/').pop())).content;

  return {
    phone,
    storage,
    photos,
    backupFiles,
    reminders,
    camera: {requestPermission: jest.fn(async () => 'granted'), Viewfinder: jest.fn(() => null)},
    gallery: {pick: jest.fn(async () => [])},
    photoLibrary,
    incomingShares: {onShare: shares.subscribe},
    recognizer: {
      recognize: jest.fn(async uri => contentOf(uri)),
      hasBarcode: jest.fn(async uri => contentOf(uri).barcodes.length > 0),
    },
    clipboard: {copy: resolves(), read: jest.fn(async () => phone.clipboard)},
    clock: {now: () => phone.now, timeZone: () => phone.timeZone, onTick: ticks.on},
    haptics: {tick: jest.fn()},
    gifts: fakeGifts(),
    screen: fakeScreen(phone, schemes),
    system: fakeSystem(phone, {foreground, back}),
  };
}
