import {alertsAnswered} from '../../../entities/alert';
import type {Unsubscribe} from '../../../shared/device';
import {observeEnvironment, type AppThunk} from '../../../shared/store';
import {vouchersOf} from './revise';

interface Destinations {
  openVoucher(id: string): void;
  /** For a notification that several vouchers share. */
  openList(ids: string[]): void;
}

/** Opens each tapped notification once, and reads the alerts of its vouchers. */
export const followReminderTaps =
  ({openVoucher, openList}: Destinations): AppThunk<Unsubscribe> =>
  (dispatch, getState, {device}) => {
    const followed = new Set<string>();
    return device.reminders.onTap(reminder => {
      if (followed.has(reminder.id)) return;
      followed.add(reminder.id);
      // The tap can arrive before the app hears that it is in the foreground.
      dispatch(observeEnvironment());
      const vouchers = vouchersOf(reminder, getState());
      dispatch(alertsAnswered(vouchers));
      if (reminder.voucherId) openVoucher(reminder.voucherId);
      else openList(vouchers.map(({id}) => id));
    });
  };
