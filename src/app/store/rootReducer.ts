import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {alertsReducer} from '../../entities/alert';
import {giftsReducer} from '../../entities/gift';
import {libraryMemoryReducer} from '../../entities/library-memory';
import {settingsReducer} from '../../entities/settings';
import {vouchersReducer} from '../../entities/voucher';
import {importListReducer, librarySearchReducer} from '../../features/register-voucher';
import {reminderStatusReducer} from '../../features/remind';
import {sentQuestionReducer} from '../../features/send-gift';
import {environmentReducer, type RootState} from '../../shared/store';
import {storageReducer} from '../storage/status';

export const rootReducer: Reducer<RootState> = combineReducers({
  vouchers: vouchersReducer,
  settings: settingsReducer,
  alerts: alertsReducer,
  gifts: giftsReducer,
  libraryMemory: libraryMemoryReducer,
  environment: environmentReducer,
  importList: importListReducer,
  librarySearch: librarySearchReducer,
  reminderStatus: reminderStatusReducer,
  sentQuestion: sentQuestionReducer,
  storage: storageReducer,
});
