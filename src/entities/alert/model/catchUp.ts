import {selectTimeZone, type AppThunk} from '../../../shared/store';
import {remindersDue, selectSettings, type DueReminder} from '../../settings';
import {selectUnspentByDay, type ExpiryGroup} from '../../voucher';
import {alertsCaughtUp, type Alert} from './slice';

function typeOf(daysLeft: number): Alert['type'] {
  if (daysLeft < 0) return 'expired';
  return daysLeft === 0 ? 'today' : 'soon';
}

function alertsOf({at, daysLeft, group}: DueReminder<ExpiryGroup>): Alert[] {
  const firedAt = new Date(at).toISOString();
  return group.vouchers.map(voucher => ({
    id: `${voucher.id}.${group.day}.${daysLeft}`,
    voucherId: voucher.id,
    voucherName: voucher.name,
    type: typeOf(daysLeft),
    offsetDays: Math.max(daysLeft, 0),
    firedAt,
    read: false,
  }));
}

/**
 * Appends what fell due since the last call. It must also run before each change to vouchers or
 * settings, so that every stretch of time is judged by the state that held during it.
 */
export const catchUpAlerts =
  (): AppThunk =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const now = device.clock.now();
    const due = remindersDue(selectUnspentByDay(state), selectSettings(state), {
      timeZone: selectTimeZone(state),
      after: state.alerts.alertedUpTo ?? now,
      until: now,
    });
    dispatch(alertsCaughtUp({due: due.flatMap(alertsOf), now}));
  };
