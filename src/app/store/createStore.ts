import {configureStore, type Store} from '@reduxjs/toolkit';
import {selectImportList} from '../../features/register-voucher';
import {createReminderSync} from '../../features/remind';
import type {Device} from '../../shared/device';
import type {AppDispatch, RootState, Services} from '../../shared/store';
import {createPersistence} from '../storage/persistence';
import {recordAlerts} from './recordAlerts';
import {rootReducer} from './rootReducer';
import {createYieldToScreen} from './yieldToScreen';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

const unsavedPhotosOf = (state: RootState) =>
  selectImportList(state).items.flatMap(({photo}) => photo?.name ?? []);

export function createStore(device: Device) {
  const {yieldToScreen, setForeground} = createYieldToScreen();
  const persistence = createPersistence({device, yieldToScreen}, rootReducer);
  const services: Services = {device, persistence, unsavedPhotosOf, yieldToScreen};
  const reminderSync = createReminderSync(services);
  const store: AppStore = configureStore({
    reducer: persistence.reducer,
    middleware: defaultMiddleware =>
      // The two checks would walk thousands of vouchers on every action.
      defaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordAlerts, reminderSync.middleware),
  });
  return {
    store,
    persistence,
    remindersSynced: reminderSync.finished,
    onForegroundChange(inForeground: boolean) {
      persistence.skipTimer();
      setForeground(inForeground);
    },
  };
}
