import {UnreadableData} from '../entities/stored-data';
import {sweepPhotos} from '../features/delete-voucher';
import {markUsedFromReminder, reportNotMarked, syncRequested} from '../features/remind';
import {clearOldSharedCopies} from '../features/send-gift';
import type {Device, ReminderEvent, Unsubscribe} from '../shared/device';
import {failureOf, fireAndForget} from '../shared/lib';
import {appResumed, observeEnvironment} from '../shared/store';
import {loadFailed, loadStarted, loadSucceeded} from './storage/status';
import {createStore, type AppStore} from './store/createStore';

/** Keeps a loaded store in step with the device. */
function followDevice({dispatch}: AppStore, device: Device): Unsubscribe[] {
  function resume() {
    dispatch(observeEnvironment());
    dispatch(appResumed());
    fireAndForget(dispatch(clearOldSharedCopies()));
  }
  resume();

  return [
    device.clock.onTick(() => dispatch(observeEnvironment())),
    device.system.onForegroundChange(inForeground => inForeground && resume()),
  ];
}

/**
 * Makes the process's one store, outside React, so that the screens and work done with no screen
 * share it. Until its data has loaded, nothing is written, swept or cancelled.
 */
export function startApp(device: Device) {
  const {store, persistence, remindersSynced, onForegroundChange} = createStore(device);
  const subscriptions = [device.system.onForegroundChange(onForegroundChange)];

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
  let loading = load(false);

  /** Android may end the process as soon as this resolves. */
  async function handleReminderEvent({type, reminder}: ReminderEvent) {
    await loading;
    if (store.getState().storage.loaded) {
      // A process that slept has seen no minutes pass.
      store.dispatch(observeEnvironment());
      if (type === 'markUsed') await store.dispatch(markUsedFromReminder(reminder));
      store.dispatch(syncRequested());
      await remindersSynced();
    } else if (type === 'markUsed') {
      await store.dispatch(reportNotMarked(reminder, ({storage}) => storage.failedTitle));
    }
  }
  subscriptions.push(device.reminders.onEvent(handleReminderEvent));

  return {
    device,
    store,
    retryLoad(abandonDamaged: boolean) {
      if (store.getState().storage.loadFailure) loading = load(abandonDamaged);
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}

export type RunningApp = ReturnType<typeof startApp>;
