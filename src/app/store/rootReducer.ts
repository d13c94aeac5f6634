import {combineReducers} from '@reduxjs/toolkit';
import {alertsReducer} from '../../entities/alert';
import {giftsReducer} from '../../entities/gift';
import {settingsReducer} from '../../entities/settings';
import {vouchersReducer} from '../../entities/voucher';
import {permissionReducer} from '../../features/remind';
import {messengerOpenReducer} from '../../features/send-gift';
import {environmentReducer} from '../../shared/store';
import {storageReducer} from '../storage/status';

export const rootReducer = combineReducers({
  vouchers: vouchersReducer,
  settings: settingsReducer,
  alerts: alertsReducer,
  gifts: giftsReducer,
  environment: environmentReducer,
  permission: permissionReducer,
  messengerOpen: messengerOpenReducer,
  storage: storageReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
