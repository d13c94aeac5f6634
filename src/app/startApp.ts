import {loadBarcodeDrawing} from '../entities/voucher';
import {sweepPhotos} from '../features/delete-voucher';
import {clearOldSharedCopies} from '../features/send-gift';
import type {Device} from '../shared/device';
import {fireAndForget} from '../shared/lib';
import {appResumed, observeEnvironment} from '../shared/store';
import {hasRejectedData} from './storage/load';
import {openStore} from './store/openStore';

const AFTER_FIRST_SCREEN_MS = 500;

/** Loads the data, and keeps the store in step with the device until `stop` is called. */
export async function startApp(device: Device, abandonDamaged = false) {
  const {store, saveAll} = await openStore(device, abandonDamaged);
  // Rejected data may be all that refers to a photo.
  const maySweep = !(await hasRejectedData(device.storage));

  function resume() {
    store.dispatch(observeEnvironment());
    store.dispatch(appResumed());
    fireAndForget(store.dispatch(clearOldSharedCopies()));
  }
  resume();
  if (maySweep) fireAndForget(store.dispatch(sweepPhotos()));

  const preload = setTimeout(() => fireAndForget(loadBarcodeDrawing()), AFTER_FIRST_SCREEN_MS);
  const subscriptions = [
    device.clock.onTick(() => store.dispatch(observeEnvironment())),
    // Timers stop in the background, and with them redux-persist.
    device.system.onForegroundChange(inForeground => (inForeground ? resume() : void saveAll())),
    () => clearTimeout(preload),
  ];
  return {store, stop: () => subscriptions.forEach(unsubscribe => unsubscribe())};
}

export type RunningApp = Awaited<ReturnType<typeof startApp>>;
