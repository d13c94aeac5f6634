import type {Device} from '../../src/shared/device';
import {createBrowserRecognizer} from '../recognition';
import {camera} from './camera';
import {clock} from './clock';
import {gallery} from './gallery';
import {gifts} from './gifts';
import {phone} from './phone';
import {openBrowserPhotos} from './photos';
import {reminders} from './reminders';
import {screen} from './screen';
import {storage} from './storage';
import {system} from './system';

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
