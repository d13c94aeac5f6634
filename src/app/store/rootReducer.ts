import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {alertsReducer} from '../../entities/alert';
import {giftsReducer} from '../../entities/gift';
import {settingsReducer} from '../../entities/settings';
import {vouchersReducer} from '../../entities/voucher';
import {reminderStatusReducer} from '../../features/remind';
import {sentQuestionReducer} from '../../features/send-gift';
import {environmentReducer, type RootState} from '../../shared/store';
import {storageReducer} from '../storage/status';

export const rootReducer: Reducer<RootState> = combineReducers({
  vouchers: vouchersReducer,
  settings: settingsReducer,
  alerts: alertsReducer,
  gifts: giftsReducer,
  environment: environmentReducer,
  reminderStatus: reminderStatusReducer,
  sentQuestion: sentQuestionReducer,
  storage: storageReducer,
});
