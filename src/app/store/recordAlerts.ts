import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {catchUpAlerts, updateAlertsAfterChange} from '../../entities/alert';
import {
  allDataDeleted,
  environmentObserved,
  type AppDispatch,
  type RootState,
} from '../../shared/store';
import {rolledBack} from '../storage/status';

const mayHaveMissedAlerts = isAnyOf(environmentObserved, rolledBack);

/** Goes by what changed in the state, so that no way of changing a voucher can leave alerts out. */
export const recordAlerts: Middleware<object, RootState, AppDispatch> =
  ({dispatch, getState}) =>
  next =>
  action => {
    const before = getState();
    const result = next(action);
    const {vouchers, settings, storage} = getState();
    const changed = vouchers !== before.vouchers || settings !== before.settings;
    if (mayHaveMissedAlerts(action)) dispatch(catchUpAlerts());
    else if (changed && storage.loaded && !allDataDeleted.match(action)) {
      dispatch(updateAlertsAfterChange(before));
    }
    return result;
  };
