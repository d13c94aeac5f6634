import {settingsChanged} from '../../../entities/settings';
import {fireAndForget} from '../../../shared/lib';
import type {AppThunk} from '../../../shared/store';
import {selectReminderStatus, statusObserved} from './status';
import {syncRequested} from './syncReminders';

export const askToNotify =
  (): AppThunk =>
  (dispatch, _, {device}) => {
    dispatch(settingsChanged({askedToNotify: true}));
    fireAndForget(
      device.reminders.requestPermission().then(permission => {
        dispatch(statusObserved({permission}));
        dispatch(syncRequested());
      }),
    );
  };

/** The system lists the permission in its settings only once the app has asked for it. */
export const changePermission =
  (): AppThunk =>
  (dispatch, getState, {device}) => {
    if (selectReminderStatus(getState()).permission === 'undetermined') dispatch(askToNotify());
    else fireAndForget(device.system.openSettings());
  };
