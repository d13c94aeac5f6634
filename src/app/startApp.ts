import {UnreadableData} from '../entities/stored-data';
import {loadBarcodeDrawing} from '../entities/voucher';
import {sweepPhotos} from '../features/delete-voucher';
import {clearOldSharedCopies} from '../features/send-gift';
import type {Device, Unsubscribe} from '../shared/device';
import {failureOf, fireAndForget} from '../shared/lib';
import {appResumed, observeEnvironment} from '../shared/store';
import {loadFailed, loadStarted, loadSucceeded} from './storage/status';
import {createStore, type AppStore} from './store/createStore';

const AFTER_FIRST_SCREEN_MS = 500;

/** Keeps a loaded store in step with the device. */
function followDevice({dispatch}: AppStore, device: Device): Unsubscribe[] {
  function resume() {
    dispatch(observeEnvironment());
    dispatch(appResumed());
    fireAndForget(dispatch(clearOldSharedCopies()));
  }
  resume();

  const preload = setTimeout(() => fireAndForget(loadBarcodeDrawing()), AFTER_FIRST_SCREEN_MS);
  return [
    device.clock.onTick(() => dispatch(observeEnvironment())),
    device.system.onForegroundChange(inForeground => inForeground && resume()),
    () => clearTimeout(preload),
  ];
}

/**
 * Makes the process's one store, outside React, so that the screens and work done with no screen
 * share it. Until its data has loaded, nothing is written, swept or cancelled.
 */
export function startApp(device: Device) {
  const {store, persistence} = createStore(device);
  const subscriptions = [device.system.onForegroundChange(persistence.setForeground)];

  /** `abandonDamaged` goes on without vouchers that have no good copy. */
  async function load(abandonDamaged: boolean) {
    store.dispatch(loadStarted());
    const loaded = await persistence.load(store, abandonDamaged).catch((error: unknown) => {
      store.dispatch(loadFailed(error instanceof UnreadableData ? error.reason : failureOf(error)));
    });
    if (!loaded) return;
    fireAndForget(store.dispatch(sweepPhotos(name => loaded.rejectedText.includes(name))));
    subscriptions.push(...followDevice(store, device));
    store.dispatch(loadSucceeded(loaded.repairs));
  }
  void load(false);

  return {
    device,
    store,
    retryLoad(abandonDamaged: boolean) {
      if (store.getState().storage.loadFailure) void load(abandonDamaged);
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}

export type RunningApp = ReturnType<typeof startApp>;
