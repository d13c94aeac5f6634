import {remindersDue, type DueReminder, type Settings} from '../../../entities/settings';
import type {ExpiryGroup} from '../../../entities/voucher';
import type {ScheduledReminder} from '../../../shared/device';
import type {Language} from '../../../shared/i18n';
import {addDays, instantOf, wallClock, type Day} from '../../../shared/lib';
import {countVouchers, exactReminder, lookAheadNotice, type Occasion} from './wording';

/** Android's limit. iOS keeps 64. */
export const MAX_PENDING = 50;
const EXACT_DAYS = 8;
const LOOK_AHEAD = {from: 3, to: 13};

interface PlanInput {
  /** Vouchers not yet used, by expiry day, soonest first. */
  groups: ExpiryGroup[];
  settings: Settings;
  now: number;
  timeZone: string;
  language: Language;
}

type Due = DueReminder<ExpiryGroup>;
/** Everything due at one instant, most urgent first. */
type Moment = [Due, ...Due[]];

// A voucher that can still be used matters more than one that just expired.
const urgency = ({daysLeft}: Due) => (daysLeft < 0 ? Number.MAX_VALUE : daysLeft);

function momentsOf(due: Due[]): Moment[] {
  const moments: Moment[] = [];
  for (const reminder of [...due].sort((a, b) => a.dueAt - b.dueAt || urgency(a) - urgency(b))) {
    const last = moments.at(-1);
    if (last?.[0].dueAt === reminder.dueAt) last.push(reminder);
    else moments.push([reminder]);
  }
  return moments;
}

function sharedOccasion(moment: Moment): Occasion {
  const [{dueAt, daysLeft, group}] = moment;
  const count = countVouchers(moment.map(reminder => reminder.group));
  return {dueAt, daysLeft, voucher: group.vouchers[0], count};
}

interface Stretch {
  first: ExpiryGroup;
  groups: ExpiryGroup[];
  lastDay: Day;
}

/** Splits the expiries after `announcedUpTo` into as few look-ahead notices as will cover them. */
function stretchesAfter(announcedUpTo: Day, groups: ExpiryGroup[]): Stretch[] {
  const stretches: Stretch[] = [];
  let reach = announcedUpTo;
  for (const group of groups) {
    const last = stretches.at(-1);
    if (group.day > reach) {
      if (stretches.length > MAX_PENDING) break;
      stretches.push({first: group, groups: [group], lastDay: group.day});
      reach = addDays(group.day, LOOK_AHEAD.to - LOOK_AHEAD.from);
    } else if (last) {
      last.groups.push(group);
      last.lastDay = group.day;
    }
  }
  return stretches;
}

/** The longest exact run that leaves room to announce the rest, and never less than 8 days. */
function rationPlaces(moments: Moment[], {groups, now, timeZone}: PlanInput, places: number) {
  const {day: today, time} = wallClock(now, timeZone);
  const exactUntil = instantOf(addDays(today, EXACT_DAYS), time, timeZone);
  const laterDay = (day: Day, {group}: Due) => (group.day > day ? group.day : day);
  const shortest = moments.filter(([{dueAt}]) => dueAt <= exactUntil).length;

  for (let length = places; ;) {
    const exact = moments.slice(0, length);
    const announcedUpTo = exact.flat().reduce(laterDay, addDays(today, EXACT_DAYS - 1));
    const stretches = stretchesAfter(announcedUpTo, groups);
    const affordable = Math.max(shortest, places - stretches.length);
    if (length <= affordable) return {exact, stretches: stretches.slice(0, places - length)};
    length = affordable;
  }
}

/** The notifications that should be pending, soonest first. */
export function planReminders(input: PlanInput, places = MAX_PENDING): ScheduledReminder[] {
  const {groups, settings, now, timeZone, language} = input;
  const due = remindersDue(groups, settings, {timeZone, after: now, soonest: places + 1});

  if (countVouchers(due.map(reminder => reminder.group)) <= places) {
    return due.flatMap(({dueAt, daysLeft, group}) =>
      group.vouchers.map(voucher => exactReminder({dueAt, daysLeft, voucher, count: 1}, language)),
    );
  }

  const moments = momentsOf(due);
  const {exact, stretches} =
    moments.length <= places
      ? {exact: moments, stretches: []}
      : rationPlaces(moments, input, places);
  const notices = stretches.map(({first, groups: covered, lastDay}) => {
    const daysLeft = LOOK_AHEAD.from;
    const dueAt = instantOf(addDays(first.day, -daysLeft), settings.remindTime, timeZone);
    const count = countVouchers(covered);
    return lookAheadNotice({dueAt, daysLeft, voucher: first.vouchers[0], count, lastDay}, language);
  });
  return [...exact.map(moment => exactReminder(sharedOccasion(moment), language)), ...notices].sort(
    (a, b) => a.fireAt - b.fireAt,
  );
}
