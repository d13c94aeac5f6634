import type {Device} from '../../src/shared/device';
import {createBrowserRecognizer} from '../recognition';
import {browserBackupFiles} from './backupFiles';
import {camera} from './camera';
import {clock} from './clock';
import {gallery} from './gallery';
import {openGifts} from './gifts';
import {openIncomingShares} from './incomingShares';
import {phone} from './phone';
import {photoLibrary} from './photoLibrary';
import {openBrowserPhotos} from './photos';
import {reminders} from './reminders';
import {screen} from './screen';
import {storage} from './storage';
import {system} from './system';

export async function openBrowserDevice(): Promise<Device> {
  const [photos, incomingShares, gifts] = await Promise.all([
    openBrowserPhotos(),
    openIncomingShares(),
    openGifts(),
  ]);
  return {
    backupFiles: browserBackupFiles(photos),
    camera,
    clipboard: {
      copy: async clipboard => phone.set({clipboard}),
      read: async () => phone.get().clipboard,
    },
    clock,
    gallery,
    gifts,
    haptics: {tick: () => void navigator.vibrate?.(10)},
    incomingShares,
    photoLibrary,
    photos,
    recognizer: createBrowserRecognizer(),
    reminders,
    screen,
    storage,
    system,
  };
}
