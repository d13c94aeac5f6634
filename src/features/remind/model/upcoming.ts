import {alertIdOf, selectAlertedIds} from '../../../entities/alert';
import {remindersDue, selectSettings} from '../../../entities/settings';
import {selectNotUsedByDay} from '../../../entities/voucher';
import {addDays} from '../../../shared/lib';
import {selectTimeZone, type RootState} from '../../../shared/store';
import {hasAny, type Reminder} from './wording';

/** The next `count` moments at which something is due, each with all of its vouchers. */
export function upcomingReminders(state: RootState, now: number, count: number): Reminder[] {
  const alerted = selectAlertedIds(state);
  const due = remindersDue(selectNotUsedByDay(state), selectSettings(state), {
    timeZone: selectTimeZone(state),
    after: now,
    // One spare, as today's may have been sent.
    soonest: count + 1,
  }).sort((a, b) => a.dueAt - b.dueAt || a.daysLeft - b.daysLeft);

  const moments = new Map<string, Reminder>();
  for (const {dueAt, daysLeft, group} of due) {
    // Silent ones stay apart, even when the reminder time is 00:05 too.
    const key = `${dueAt} ${daysLeft < 0}`;
    const moment = moments.get(key);
    if (!moment && moments.size === count) break;
    // A later reminder time, or a flight west, makes one that was sent today fall due again.
    const vouchers = group.vouchers.filter(voucher => !alerted.has(alertIdOf(voucher, daysLeft)));
    if (moment) moment.vouchers.push(...vouchers);
    else if (hasAny(vouchers)) {
      const day = addDays(group.day, -daysLeft);
      moments.set(key, {fireAt: dueAt, day, vouchers, summary: false});
    }
  }
  return [...moments.values()];
}
