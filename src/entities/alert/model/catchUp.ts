import {instantOf} from '../../../shared/lib';
import {selectTimeZone, selectToday, type AppThunk} from '../../../shared/store';
import {remindersDue, selectSettings, type DueReminder} from '../../settings';
import {selectHasVouchers, selectNotUsedByDay, type ExpiryGroup} from '../../voucher';
import {alertsCaughtUp, type Alert} from './slice';

const WIDEST_ZONE_GAP_MS = 26 * 3_600_000;

function typeOf(daysLeft: number): Alert['type'] {
  if (daysLeft < 0) return 'expired';
  return daysLeft === 0 ? 'today' : 'soon';
}

function alertsOf(
  {dueAt, daysLeft, group}: DueReminder<ExpiryGroup>,
  alertedUpTo: number,
): Alert[] {
  const firedAt = new Date(dueAt).toISOString();
  // Time already passed over counts only for vouchers known to have been the same then.
  const vouchers = group.vouchers.filter(
    ({updatedAt}) => dueAt > alertedUpTo || updatedAt <= firedAt,
  );
  return vouchers.map(voucher => ({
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
 * `allOfToday` is for when today's reminder time has itself moved into the past.
 */
export const catchUpAlerts =
  ({beforeChange = false, allOfToday = false} = {}): AppThunk =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const now = device.clock.now();
    const timeZone = selectTimeZone(state);
    const alertedUpTo = state.alerts.alertedUpTo ?? now;
    // In a new zone, a reminder time that was still to come may lie before `alertedUpTo`.
    const overlap = (state.alerts.timeZone ?? timeZone) === timeZone ? 0 : WIDEST_ZONE_GAP_MS;
    const midnight = allOfToday ? instantOf(selectToday(state), '00:00', timeZone) - 1 : now;
    const due = remindersDue(selectNotUsedByDay(state), selectSettings(state), {
      timeZone,
      after: Math.min(alertedUpTo - overlap, midnight),
      until: now,
    });
    // While nothing falls due, the stored mark can stay behind, so an idle app writes nothing.
    const markHolds = state.alerts.timeZone === timeZone && alertedUpTo <= now;
    if (due.length === 0 && !beforeChange && (markHolds || !selectHasVouchers(state))) return;
    dispatch(alertsCaughtUp({due: due.flatMap(one => alertsOf(one, alertedUpTo)), now, timeZone}));
  };
