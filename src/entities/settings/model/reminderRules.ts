import {addDays, instantOf, wallClock, type Day} from '../../../shared/lib';
import type {Settings} from './settings';

export const REMINDER_TOGGLES = [
  {setting: 'remind30', daysLeft: 30},
  {setting: 'remind7', daysLeft: 7},
  {setting: 'remind3', daysLeft: 3},
  {setting: 'remind1', daysLeft: 1},
  {setting: 'remindToday', daysLeft: 0},
] as const;

const JUST_EXPIRED = {daysLeft: -1, time: '00:05'};

/** The days left on which the settings call for a reminder, most first. */
export function offsetsOf(settings: Settings): number[] {
  const chosen = REMINDER_TOGGLES.flatMap(({setting, daysLeft}) =>
    settings[setting] ? daysLeft : [],
  );
  return settings.remindToday ? [...chosen, JUST_EXPIRED.daysLeft] : chosen;
}

export const reminderTimeOf = (settings: Settings, {expired}: {expired: boolean}): string =>
  expired ? JUST_EXPIRED.time : settings.remindTime;

interface DueReminder<Group> {
  dueAt: number;
  /** -1 for the morning after the last day. */
  daysLeft: number;
  group: Group;
}

interface Span {
  timeZone: string;
  after: number;
  until?: number;
  /** Only this many of the soonest moments are needed; later ones may be incomplete. */
  soonest?: number;
}

/** When the settings call for a reminder about each expiry day. `groups` go soonest first. */
export function remindersDue<Group extends {day: Day}>(
  groups: Group[],
  settings: Settings,
  {timeZone, after, until = Infinity, soonest = Infinity}: Span,
): DueReminder<Group>[] {
  const firstDay = wallClock(after, timeZone).day;
  const due = offsetsOf(settings).flatMap(daysLeft => {
    const time = reminderTimeOf(settings, {expired: daysLeft < 0});
    const firstExpiry = addDays(firstDay, daysLeft);
    const found: DueReminder<Group>[] = [];
    for (const group of groups) {
      if (group.day < firstExpiry) continue;
      const dueAt = instantOf(addDays(group.day, -daysLeft), time, timeZone);
      if (dueAt > until || found.length === soonest) break;
      if (dueAt > after) found.push({dueAt, daysLeft, group});
    }
    return found;
  });
  return due.sort((a, b) => a.dueAt - b.dueAt);
}
