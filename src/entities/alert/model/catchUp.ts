import {instantOf, wallClock} from '../../../shared/lib';
import {selectTimeZone, selectToday, type AppThunk, type RootState} from '../../../shared/store';
import {remindersDue, selectSettings} from '../../settings';
import {
  differenceBetween,
  selectHasVouchers,
  selectNotUsedByDay,
  selectVouchers,
  type Voucher,
} from '../../voucher';
import {alertIdOf} from './alertId';
import {alertsAnswered, alertsCaughtUp, type Alert} from './slice';

function typeOf(daysLeft: number): Alert['type'] {
  if (daysLeft < 0) return 'expired';
  return daysLeft === 0 ? 'today' : 'soon';
}

interface Span {
  after: number;
  now: number;
  timeZone: string;
  /** By how many milliseconds a new zone or reminder time has just brought the reminders forward. */
  earlierBy?: number;
}

function alertsBetween(state: RootState, {after, now, timeZone, earlierBy = 0}: Span): Alert[] {
  const present = new Date(now).toISOString();
  const span = {timeZone, after: after - earlierBy, until: now};
  return remindersDue(selectNotUsedByDay(state), selectSettings(state), span).flatMap(
    ({dueAt, daysLeft, group}) => {
      const firedAt = new Date(dueAt).toISOString();
      const plannedFor = new Date(dueAt + earlierBy).toISOString();
      // One that was added or changed since is not known to have been due then.
      const unchanged = group.vouchers.filter(
        ({updatedAt}) => updatedAt <= plannedFor || updatedAt > present,
      );
      return unchanged.map(voucher => ({
        id: alertIdOf(voucher, daysLeft),
        voucherId: voucher.id,
        voucherName: voucher.name,
        voucherBrand: voucher.brand,
        type: typeOf(daysLeft),
        offsetDays: Math.max(daysLeft, 0),
        firedAt,
        read: false,
      }));
    },
  );
}

function missedAlerts(state: RootState, now: number): Alert[] {
  const timeZone = selectTimeZone(state);
  const after = state.alerts.alertedUpTo ?? now;
  const lastZone = state.alerts.timeZone ?? timeZone;
  const missed = alertsBetween(state, {after, now, timeZone: lastZone});
  if (lastZone === timeZone) return missed;
  // In a new zone, a reminder time that was still to come may lie before `alertedUpTo`.
  const noonIn = (zone: string) => instantOf(wallClock(after, lastZone).day, '12:00', zone);
  const earlierBy = Math.max(0, noonIn(lastZone) - noonIn(timeZone));
  return [...missed, ...alertsBetween(state, {after, now, timeZone, earlierBy})];
}

/** Appends what fell due since the last call. */
export const catchUpAlerts =
  (): AppThunk =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const now = device.clock.now();
    const timeZone = selectTimeZone(state);
    const due = missedAlerts(state, now);
    // While nothing falls due, the stored mark can stay behind, so an idle app writes nothing.
    const {alertedUpTo, timeZone: lastZone} = state.alerts;
    const markHolds =
      alertedUpTo === null
        ? !selectHasVouchers(state)
        : lastZone === timeZone && alertedUpTo <= now;
    if (due.length > 0 || !markHolds) dispatch(alertsCaughtUp({due, now, timeZone}));
  };

/** Today's alerts, when the reminder time has moved from the future into the past. */
function skippedAlerts(before: RootState, after: RootState, now: number): Alert[] {
  const timeZone = selectTimeZone(after);
  const timeIn = (state: RootState) =>
    instantOf(selectToday(after), selectSettings(state).remindTime, timeZone);
  const [oldTime, newTime] = [timeIn(before), timeIn(after)];
  if (oldTime <= now || newTime > now) return [];
  return alertsBetween(after, {after: oldTime - 1, now, timeZone, earlierBy: oldTime - newTime});
}

function usedExtendedOrDeleted(before: Voucher[], after: Voucher[]): Voucher[] {
  const {was, now} = differenceBetween(before, after);
  const current = new Map(now.map(voucher => [voucher.id, voucher]));
  return was.filter(({id, expiryDate, usedAt}) => {
    const voucher = current.get(id);
    return voucher?.expiryDate !== expiryDate || (voucher.usedAt !== null && usedAt === null);
  });
}

/**
 * Follows any change to vouchers or settings. The time up to it is judged by the state that held
 * `before`, so a voucher that is added, restored or unmarked brings no alerts from its past.
 */
export const updateAlertsAfterChange =
  (before: RootState): AppThunk =>
  (dispatch, getState, {device}) => {
    const after = getState();
    const now = device.clock.now();
    const due = [...missedAlerts(before, now), ...skippedAlerts(before, after, now)];
    dispatch(alertsCaughtUp({due, now, timeZone: selectTimeZone(after)}));

    const answered = usedExtendedOrDeleted(selectVouchers(before), selectVouchers(after));
    if (answered.length > 0) dispatch(alertsAnswered(answered));
  };
