import {voucherAlertsRead} from '../../../entities/alert';
import type {Unsubscribe} from '../../../shared/device';
import {observeEnvironment, type AppThunk} from '../../../shared/store';

/** Calls `open` once for each tapped notification, with null for one that several vouchers share. */
export const followReminderTaps =
  (open: (voucherId: string | null) => void): AppThunk<Unsubscribe> =>
  (dispatch, _, {device}) => {
    const followed = new Set<string>();
    return device.reminders.onTap(({id, voucherId}) => {
      if (followed.has(id)) return;
      followed.add(id);
      // The tap can arrive before the app hears that it is in the foreground.
      dispatch(observeEnvironment());
      if (voucherId) dispatch(voucherAlertsRead(voucherId));
      open(voucherId);
    });
  };
