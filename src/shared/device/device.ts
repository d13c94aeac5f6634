import {createContext, use} from 'react';
import type {BackupFiles} from './backupFiles';
import type {Clipboard} from './clipboard';
import type {GiftHandOff} from './giftHandOff';
import type {IncomingShares} from './incomingShares';
import type {KeyValueStorage} from './keyValueStorage';
import type {PhotoLibrary} from './photoLibrary';
import type {Camera, Gallery, PhotoFiles} from './photos';
import type {Recognizer} from './recognizer';
import type {ReminderScheduler} from './reminderScheduler';
import type {DeviceScreen} from './screen';
import type {Clock, Haptics, System} from './system';

/** Everything that needs a phone. The entry point hands it to the app. */
export interface Device {
  backupFiles: BackupFiles;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  gallery: Gallery;
  gifts: GiftHandOff;
  haptics: Haptics;
  incomingShares: IncomingShares;
  photoLibrary: PhotoLibrary;
  photos: PhotoFiles;
  recognizer: Recognizer;
  reminders: ReminderScheduler;
  screen: DeviceScreen;
  storage: KeyValueStorage;
  system: System;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceContext above it');
  return device;
}
