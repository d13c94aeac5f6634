import {selectSettings} from '../../../entities/settings';
import {selectNotUsedByDay, selectVoucher} from '../../../entities/voucher';
import type {ScheduledReminder} from '../../../shared/device';
import {DAY_MS} from '../../../shared/lib';
import {selectLanguage, selectTimeZone, type AppThunk, type RootState} from '../../../shared/store';
import {permissionObserved} from './permission';
import {MAX_PENDING, planReminders} from './plan';
import {namedVoucherId} from './wording';

export const planFor = (state: RootState, now: number, places?: number): ScheduledReminder[] =>
  planReminders(
    {
      groups: selectNotUsedByDay(state),
      settings: selectSettings(state),
      timeZone: selectTimeZone(state),
      language: selectLanguage(state),
      now,
    },
    places,
  );

/**
 * Android may deliver late. After a day, though, the alarm is gone (a force stop drops alarms and
 * keeps their rows), and it would hold its place for ever.
 */
function isOnItsWay(reminder: ScheduledReminder, state: RootState, now: number): boolean {
  if (reminder.fireAt > now || reminder.fireAt <= now - DAY_MS) return false;
  return selectVoucher(state, namedVoucherId(reminder))?.usedAt === null;
}

const contentOf = ({id, voucherId, fireAt, title, body, silent}: ScheduledReminder) =>
  JSON.stringify([id, voucherId, fireAt, title, body, silent]);

function missingFrom(others: ScheduledReminder[], reminders: ScheduledReminder[]) {
  const present = new Set(others.map(contentOf));
  return reminders.filter(reminder => !present.has(contentOf(reminder)));
}

async function countFailures<Item>(items: Item[], attempt: (item: Item) => Promise<unknown>) {
  let failures = 0;
  for (const item of items) await attempt(item).catch(() => failures++);
  return failures;
}

/** Brings the device in line with the plan. Resolves to whether nothing is left to do. */
export const applyPlan =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {device: {reminders, clock}}) => {
    const permission = await reminders.permissionStatus();
    dispatch(permissionObserved(permission));

    const held = await reminders.list();
    const now = clock.now();
    const onTheirWay = held.filter(reminder => isOnItsWay(reminder, getState(), now));
    const plan = planFor(getState(), now, MAX_PENDING - onTheirWay.length);

    const stale = missingFrom([...plan, ...onTheirWay], held);
    const stuck = await countFailures(stale, ({id}) => reminders.cancel(id));

    const room = Math.max(0, MAX_PENDING - (held.length - stale.length + stuck));
    const wanted = permission === 'granted' ? missingFrom(held, plan).slice(0, room) : [];
    const refused = await countFailures(wanted, reminder => reminders.schedule(reminder));

    return stuck + refused + onTheirWay.length === 0;
  };
