import {createAction, isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {
  appResumed,
  environmentObserved,
  type AppDispatch,
  type RootState,
  type Services,
} from '../../../shared/store';
import {applyPlan, type SyncOutcome} from './applyPlan';
import {statusObserved} from './status';

/** The device may differ from the plan, though nothing in the state has changed. */
export const syncRequested = createAction('reminders/syncRequested');

const PLAN_INPUTS = ['vouchers', 'settings', 'environment'] as const;
const deviceMayDiffer = isAnyOf(appResumed, syncRequested);

/** Applies the plan, one run at a time. No screen schedules or cancels, so none can forget to. */
export function createReminderSync({persistence, yieldToScreen}: Services) {
  let running: Promise<void> | undefined;
  let outdated = false;
  let outcome: SyncOutcome = 'done';

  async function run(dispatch: AppDispatch) {
    while (outdated) {
      await yieldToScreen();
      // A form shows its result only once the change is stored.
      await persistence.flush().then(yieldToScreen, yieldToScreen);
      outdated = false;
      const failedBefore = outcome === 'failed';
      outcome = await dispatch(applyPlan()).catch(() => 'failed' as const);
      const failed = outcome === 'failed';
      // A first failure is tried again at once. Only a second is worth telling the user.
      outdated ||= failed && !failedBefore;
      dispatch(statusObserved({failing: failed && failedBefore}));
    }
    running = undefined;
  }

  const middleware: Middleware<object, RootState, AppDispatch> =
    ({dispatch, getState}) =>
    next =>
    action => {
      const before = getState();
      const result = next(action);
      const after = getState();
      const retry = outcome !== 'done' && environmentObserved.match(action);
      if (retry || deviceMayDiffer(action) || PLAN_INPUTS.some(key => before[key] !== after[key])) {
        outdated = true;
        running ??= run(dispatch);
      }
      return result;
    };

  /** `finished` resolves once every change so far has been applied, or has failed to be. */
  return {middleware, finished: async () => running};
}
