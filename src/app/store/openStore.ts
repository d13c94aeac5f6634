import {configureStore, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {syncReminders} from '../../features/remind';
import type {Device} from '../../shared/device';
import {afterPaint, failureOf} from '../../shared/lib';
import type {AppDispatch, Services} from '../../shared/store';
import {STORED_PARTS, type StoredPart} from '../storage/format';
import {loadParts} from '../storage/load';
import {dataRepaired, writeFailed, writeSucceeded} from '../storage/status';
import {createWriter} from '../storage/writer';
import {recordAlerts} from './recordAlerts';
import {rootReducer, type RootState} from './rootReducer';

interface OpenedStore {
  store: Store<RootState> & {dispatch: AppDispatch};
  /** Writes whatever is unsaved. A failure is shown to the user, not thrown. */
  saveAll(): Promise<void>;
}

/** No store exists until loading succeeds, so a failed load can't write, sweep or cancel. */
export async function openStore(device: Device, abandonDamaged = false): Promise<OpenedStore> {
  const defaults = rootReducer(undefined, {type: 'defaults'});
  const parts = await loadParts(device.storage, {
    now: device.clock.now(),
    defaults,
    abandonDamaged,
  });
  const writer = createWriter(device.storage, parts, name => store.getState()[name]);

  async function saveAll() {
    try {
      await Promise.all(STORED_PARTS.map(writer.write));
      if (store.getState().storage.writeFailure) store.dispatch(writeSucceeded());
    } catch (error) {
      store.dispatch(writeFailed(failureOf(error)));
    }
  }

  /** The small parts go at once. Vouchers take longer to encode, and let the screen go first. */
  async function saveChanges() {
    const small = STORED_PARTS.filter(part => part !== 'vouchers');
    await Promise.allSettled([...small.map(writer.write), afterPaint()]);
    await saveAll();
  }

  const save = (part: StoredPart) =>
    writer.write(part).catch(error => {
      store.dispatch(writeFailed('handled'));
      throw error;
    });

  // redux-persist says when to write. It is kept from reading, where it takes any fault for "empty".
  const reducer = persistReducer(
    {
      key: 'root',
      whitelist: STORED_PARTS,
      timeout: 0,
      serialize: false,
      storage: {getItem: async () => null, setItem: saveChanges, removeItem: writer.erase},
    },
    rootReducer,
  );
  const services: Services = {device, vault: {save, erase: writer.erase}};
  const store: OpenedStore['store'] = configureStore({
    reducer: reducer as unknown as typeof rootReducer,
    preloadedState: Object.fromEntries(parts.map(part => [part.name, part.data])),
    middleware: defaultMiddleware =>
      // The two checks would walk thousands of vouchers on every action.
      defaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordAlerts, syncReminders),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));

  const restored = parts.some(part => part.restored);
  const rejected = parts.reduce((sum, part) => sum + part.rejected, 0);
  if (restored || rejected > 0) store.dispatch(dataRepaired({restored, rejected}));
  return {store, saveAll};
}
