import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {catchUpAlerts} from '../../entities/alert';
import {settingsChanged} from '../../entities/settings';
import {voucherAdded, voucherRemoved, voucherReplaced} from '../../entities/voucher';
import {environmentObserved, type AppDispatch} from '../../shared/store';

const changesWhatIsDue = isAnyOf(voucherAdded, voucherReplaced, voucherRemoved, settingsChanged);

export const recordAlerts: Middleware<object, unknown, AppDispatch> =
  ({dispatch}) =>
  next =>
  action => {
    if (changesWhatIsDue(action)) dispatch(catchUpAlerts());
    const result = next(action);
    if (environmentObserved.match(action)) dispatch(catchUpAlerts());
    if (settingsChanged.match(action) && action.payload.remindTime) {
      dispatch(catchUpAlerts({allOfToday: true}));
    }
    return result;
  };
