import {offsetsOf, selectSettings} from '../../../entities/settings';
import {selectNotUsedByDay} from '../../../entities/voucher';
import type {ScheduledReminder} from '../../../shared/device';
import {addDays, addMonths, daysBetween, instantOf, wallClock, type Day} from '../../../shared/lib';
import {selectTimeZone, type RootState} from '../../../shared/store';
import {createSummaryPlanner, type SummarySpan} from './summaries';
import {upcomingReminders} from './upcoming';
import {askingToOpen, hasAny, isSilent, putIntoWords, type Reminder} from './wording';

/** Android's limit. iOS keeps 64. */
export const MAX_PENDING = 50;
/** Enough for an app that is opened once a week. */
const EXACT_DAYS = 8;
/** Enough for Android to plan again in time, even if some deliveries fail to wake the app. */
const FEWEST_EXACT = 8;
const SUMMARY_WARNING_DAYS = 3;

interface Year {
  today: Day;
  lastDay: Day;
}

/** One for each voucher if all fit, or else if the coming year's do. Otherwise they stay shared. */
function separateIfRoom(shared: Reminder[], {lastDay}: Year, places: number): Reminder[] {
  const fits = (reminders: Reminder[]) =>
    reminders.reduce((sum, {vouchers}) => sum + vouchers.length, 0) <= places;
  const toSeparate = [shared, shared.filter(({day}) => day <= lastDay)].find(fits) ?? [];
  const separate = toSeparate.flatMap(reminder =>
    reminder.vouchers.map((voucher): Reminder => ({...reminder, vouchers: [voucher]})),
  );
  return [...separate, ...shared.slice(toSeparate.length)];
}

/** The longest run of exact reminders that leaves room for summaries of the rest of the year. */
function fitIntoPlaces(upcoming: Reminder[], state: RootState, year: Year, places: number) {
  const settings = selectSettings(state);
  const groups = selectNotUsedByDay(state);
  const numberOf = (day: Day) => daysBetween(year.today, day);
  const summariesAfter = createSummaryPlanner(
    groups.map(({day}) => numberOf(day)),
    offsetsOf(settings),
    numberOf(year.lastDay),
  );

  function longestRun(warning: number) {
    for (let length = places; ; length--) {
      const exact = upcoming.slice(0, length);
      const sounding = exact.filter(reminder => !isSilent(reminder));
      const rest = summariesAfter(numberOf(sounding.at(-1)?.day ?? year.today), warning);
      if (length + rest.spans.length <= places || sounding.length <= 1) return {exact, ...rest};
    }
  }

  function summaryOf({from, to}: SummarySpan): Reminder[] {
    const [day, lastDay] = [addDays(year.today, from), addDays(year.today, to)];
    const vouchers = groups
      .filter(group => group.day >= day && group.day <= lastDay)
      .flatMap(group => group.vouchers);
    const fireAt = instantOf(day, settings.remindTime, selectTimeZone(state));
    return hasAny(vouchers) ? [{fireAt, day, vouchers, summary: true}] : [];
  }

  // If too few exact ones are left, summaries give up their warning, and so reach further.
  const withWarning = longestRun(SUMMARY_WARNING_DAYS);
  const nearest = upcoming.filter(({day}) => numberOf(day) < EXACT_DAYS);
  const {exact, spans, coversAll} =
    withWarning.exact.length >= Math.max(nearest.length, FEWEST_EXACT)
      ? withWarning
      : longestRun(0);
  const reminders = [...exact, ...spans.flatMap(summaryOf)];
  return {
    reminders: reminders.slice(0, places),
    coversAll: coversAll && reminders.length <= places,
  };
}

/** The notifications that should be pending, soonest first. */
export function planFor(state: RootState, now: number, places = MAX_PENDING): ScheduledReminder[] {
  const today = wallClock(now, selectTimeZone(state)).day;
  const year = {today, lastDay: addMonths(today, 12)};
  const upcoming = separateIfRoom(upcomingReminders(state, now, places + 1), year, places);
  const {reminders, coversAll} =
    upcoming.length <= places
      ? {reminders: upcoming, coversAll: true}
      : fitIntoPlaces(upcoming, state, year, places);

  const plan = reminders.map(reminder => putIntoWords(reminder, state));
  if (coversAll) return plan;
  // A silent one is easily missed, so the last one with a sound asks too.
  const askFrom = plan.map(({silent}) => silent).lastIndexOf(false);
  return plan.map((reminder, place) =>
    place < askFrom ? reminder : askingToOpen(reminder, state),
  );
}
