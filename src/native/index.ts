import type {Device} from '../shared/device';
import {backupFiles} from './backupFiles';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {gallery} from './gallery';
import {gifts} from './gifts';
import {incomingShares} from './incomingShares';
import {mlKitRecognizer} from './mlKit';
import {photoLibrary} from './photoLibrary';
import {photos, removeLeftoverPicks} from './photos';
import {startReminders} from './reminders';
import {screen} from './screen';
import Vision from './specs/NativeVisionIOS';
import {storage} from './storage';
import {clock, haptics, system} from './system';
import {visionRecognizer} from './vision';

export function startDevice(): Device {
  removeLeftoverPicks().catch(console.warn);
  backupFiles.clearStaging().catch(console.warn);
  return {
    backupFiles,
    camera,
    clipboard,
    clock,
    gallery,
    gifts,
    haptics,
    incomingShares,
    photoLibrary,
    photos,
    recognizer: Vision ? visionRecognizer(Vision) : mlKitRecognizer,
    reminders: startReminders(),
    screen,
    storage,
    system,
  };
}
