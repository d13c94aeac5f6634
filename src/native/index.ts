import type {Device} from '../shared/device';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {gallery} from './gallery';
import {gifts} from './gifts';
import {incomingShares} from './incomingShares';
import {photoLibrary} from './photoLibrary';
import {photos, removeLeftoverPicks} from './photos';
import {recognizer} from './recognizer';
import {startReminders} from './reminders';
import {screen} from './screen';
import {storage} from './storage';
import {clock, haptics, system} from './system';

export function startDevice(): Device {
  removeLeftoverPicks().catch(console.warn);
  return {
    camera,
    clipboard,
    clock,
    gallery,
    gifts,
    haptics,
    incomingShares,
    photoLibrary,
    photos,
    recognizer,
    reminders: startReminders(),
    screen,
    storage,
    system,
  };
}
