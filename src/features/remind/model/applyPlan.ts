import type {ScheduledReminder} from '../../../shared/device';
import type {AppThunk} from '../../../shared/store';
import {MAX_PENDING, planFor} from './plan';
import {reviseDelivered, reviseOverdue} from './revise';
import {statusObserved} from './status';

// Two runs of three steps each still end within the minute that Android gives a background task.
const CALL_TIMEOUT_MS = 5000;

function withTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer from the phone')), CALL_TIMEOUT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Makes the calls side by side, so that none holds up another. Resolves to how many failed. */
async function tryEach(
  reminders: ScheduledReminder[],
  call: (reminder: ScheduledReminder) => Promise<unknown>,
) {
  let succeeded = 0;
  const calls = reminders.map(async reminder => call(reminder).then(() => succeeded++));
  await withTimeout(Promise.allSettled(calls)).catch(() => {});
  return reminders.length - succeeded;
}

const idOf = ({id}: ScheduledReminder) => id;
const contentOf = (reminder: ScheduledReminder) => JSON.stringify(reminder);

function without(reminders: ScheduledReminder[], others: ScheduledReminder[], keyOf = contentOf) {
  const keys = new Set(others.map(keyOf));
  return reminders.filter(reminder => !keys.has(keyOf(reminder)));
}

/** `waiting` means that the phone has yet to deliver a reminder that is due. */
export type SyncOutcome = 'done' | 'waiting' | 'failed';

/** Brings the device's pending and delivered notifications in line with the state. */
export const applyPlan =
  (): AppThunk<Promise<SyncOutcome>> =>
  async (dispatch, getState, {device: {reminders, clock}, persistence}) => {
    // A cleared notification can't be brought back, so a change must first be stored or refused.
    await persistence.flush().catch(() => {});
    const [permission, pending, delivered] = await withTimeout(
      Promise.all([reminders.permissionStatus(), reminders.list(), reminders.listDelivered()]),
    );
    dispatch(statusObserved({permission}));
    const ifAllowed = (wanted: ScheduledReminder[]) => (permission === 'granted' ? wanted : []);

    const state = getState();
    const now = clock.now();
    // Android still lists a reminder as pending for a moment after delivering it.
    const {toKeep, toDeliver} = reviseOverdue(without(pending, delivered, idOf), state, now);
    const {toUpdate, toClear} = reviseDelivered(delivered, state, now);
    const plan = planFor(state, now, Math.max(0, MAX_PENDING - toKeep.length));
    const stale = without(pending, [...plan, ...toKeep]);

    const [notCancelled, notDelivered, ...trayFailures] = await Promise.all([
      tryEach(without(stale, ifAllowed(toDeliver), idOf), ({id}) => reminders.cancel(id)),
      // Its row goes only once it is shown, so that a failure is tried again.
      tryEach(ifAllowed(toDeliver), reminder =>
        reminders.deliverNow(reminder).then(() => reminders.cancel(reminder.id)),
      ),
      tryEach(ifAllowed(toUpdate), reminder => reminders.updateDelivered(reminder)),
      tryEach(toClear, ({id}) => reminders.clearDelivered(id)),
    ]);

    const stuck = notCancelled + notDelivered;
    const room = Math.max(0, MAX_PENDING - (pending.length - stale.length + stuck));
    const missing = ifAllowed(without(plan, pending).slice(0, room));
    const refused = await tryEach(missing, reminder => reminders.schedule(reminder));

    if ([stuck, refused, ...trayFailures].some(failures => failures > 0)) return 'failed';
    return toKeep.length > 0 ? 'waiting' : 'done';
  };
