import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {afterPaint} from '../../../shared/lib';
import {
  appResumed,
  environmentObserved,
  type AppDispatch,
  type RootState,
} from '../../../shared/store';
import {applyPlan} from './applyPlan';
import {permissionAnswered} from './permission';

const PLAN_INPUTS = ['vouchers', 'settings', 'environment'] as const;
const deviceMayDiffer = isAnyOf(appResumed, permissionAnswered);

/** The one caller of the scheduler: no screen schedules or cancels, so none can forget to. */
export const syncReminders: Middleware<object, RootState, AppDispatch> = ({dispatch, getState}) => {
  let running = false;
  let outdated = false;
  let settled = true;

  async function run() {
    running = true;
    while (outdated) {
      await afterPaint();
      outdated = false;
      settled = await dispatch(applyPlan()).catch(() => false);
    }
    running = false;
  }

  return next => action => {
    const before = getState();
    const result = next(action);
    const after = getState();
    const retry = !settled && environmentObserved.match(action);
    if (retry || deviceMayDiffer(action) || PLAN_INPUTS.some(key => before[key] !== after[key])) {
      outdated = true;
      if (!running) void run();
    }
    return result;
  };
};
