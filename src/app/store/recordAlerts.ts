import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {catchUpAlerts} from '../../entities/alert';
import {settingsChanged} from '../../entities/settings';
import {vouchersDeleted, vouchersSaved} from '../../entities/voucher';
import {environmentObserved, type AppDispatch} from '../../shared/store';
import {rolledBack} from '../storage/status';

const changesWhatIsDue = isAnyOf(vouchersSaved, vouchersDeleted, settingsChanged);

export const recordAlerts: Middleware<object, unknown, AppDispatch> =
  ({dispatch}) =>
  next =>
  action => {
    if (changesWhatIsDue(action)) dispatch(catchUpAlerts({beforeChange: true}));
    const result = next(action);
    if (isAnyOf(environmentObserved, rolledBack)(action)) dispatch(catchUpAlerts());
    if (settingsChanged.match(action) && action.payload.remindTime) {
      dispatch(catchUpAlerts({allOfToday: true}));
    }
    return result;
  };
