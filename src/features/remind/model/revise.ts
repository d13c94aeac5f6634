import {offsetsOf, reminderTimeOf, selectSettings} from '../../../entities/settings';
import {selectNotUsedByDay, type Voucher} from '../../../entities/voucher';
import type {ScheduledReminder} from '../../../shared/device';
import {DAY_MS, daysBetween, instantOf, wallClock, type Day} from '../../../shared/lib';
import {selectTimeZone, type RootState} from '../../../shared/store';
import {LAST_DAYS} from './summaries';
import {hasAny, putIntoWords} from './wording';

// The plan looks only ahead. This file keeps true the notifications whose time has come.

function expiryGroupsOf({voucherId, subject, fireAt, silent}: ScheduledReminder, state: RootState) {
  const groups = selectNotUsedByDay(state);
  if (subject) return groups.filter(({day}) => subject.expiryDates.includes(day));
  if (voucherId) return groups;
  // A shared one from version 1.0 doesn't say which it counts, but these are all that it could.
  const sentOn = wallClock(fireAt, selectTimeZone(state)).day;
  return groups.filter(({day}) => {
    const daysLeft = daysBetween(sentOn, day);
    return silent ? daysLeft === -1 : daysLeft >= 0 && daysLeft < LAST_DAYS;
  });
}

/** The vouchers that a notification still stands for, most urgent first. */
export const vouchersOf = (reminder: ScheduledReminder, state: RootState): Voucher[] =>
  expiryGroupsOf(reminder, state)
    .flatMap(group => group.vouchers)
    .filter(({id}) => reminder.voucherId === null || id === reminder.voucherId);

/** What it should say on `day`: itself if that is the same, and null if nothing is left to say. */
function reworded(reminder: ScheduledReminder, day: Day, state: RootState) {
  const {id, fireAt, silent, subject} = reminder;
  const vouchers = vouchersOf(reminder, state).filter(
    ({expiryDate}) => silent || expiryDate >= day,
  );
  if (!hasAny(vouchers)) return null;
  if (!subject) return reminder;
  const current = putIntoWords({fireAt, day, vouchers, summary: subject.summary}, state);
  const same = current.title === reminder.title && current.body === reminder.body;
  return same ? reminder : {...current, id};
}

/** Android is holding it back, or a new zone or reminder time has moved its time into the past. */
function isOverdue({fireAt, silent, subject}: ScheduledReminder, state: RootState, now: number) {
  // After a day its alarm must be gone: a force stop drops alarms and keeps their rows.
  if (fireAt <= now - DAY_MS) return false;
  if (!subject) return fireAt <= now;

  const {day, expiryDates} = subject;
  const settings = selectSettings(state);
  const timeZone = selectTimeZone(state);
  const time = fireAt <= now ? '00:00' : reminderTimeOf(settings, {expired: silent});
  const isSwitchedOn = (date: Day) => offsetsOf(settings).includes(daysBetween(day, date));
  return instantOf(day, time, timeZone) <= now && expiryDates.some(isSwitchedOn);
}

const messageOf = ({voucherId, title, body}: ScheduledReminder) => [voucherId, title, body].join();

/** An overdue reminder is left to the phone while it is true and on its way, or else sent anew. */
export function reviseOverdue(pending: ScheduledReminder[], state: RootState, now: number) {
  const today = wallClock(now, selectTimeZone(state)).day;
  const toKeep: ScheduledReminder[] = [];
  // After a long flight east, yesterday's and today's can come to say the same.
  const toDeliver = new Map<string, ScheduledReminder>();
  for (const reminder of pending.filter(one => isOverdue(one, state, now))) {
    const current = reworded(reminder, today, state);
    if (current === reminder && reminder.fireAt <= now) toKeep.push(reminder);
    else if (current) toDeliver.set(messageOf(current), {...current, fireAt: now});
  }
  return {toKeep, toDeliver: [...toDeliver.values()]};
}

/** A delivered notification that no longer holds is cleared, or corrected if it is today's. */
export function reviseDelivered(delivered: ScheduledReminder[], state: RootState, now: number) {
  const today = wallClock(now, selectTimeZone(state)).day;
  const toUpdate: ScheduledReminder[] = [];
  const toClear: ScheduledReminder[] = [];
  for (const reminder of delivered) {
    const day = reminder.subject?.day ?? today;
    // One for a day yet to come was delivered by a clock that ran ahead.
    const current = day > today ? null : reworded(reminder, day, state);
    if (current === reminder) continue;
    if (current && day === today) toUpdate.push(current);
    else toClear.push(reminder);
  }
  return {toUpdate, toClear};
}
