import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {settingsChanged} from '../../../entities/settings';
import type {NotificationPermission} from '../../../shared/device';
import {fireAndForget} from '../../../shared/lib';
import type {AppThunk, RootState} from '../../../shared/store';

declare module '../../../shared/store' {
  interface RootState {
    permission: NotificationPermission | null;
  }
}

const slice = createSlice({
  name: 'permission',
  // Null until the device has answered.
  initialState: null as NotificationPermission | null,
  reducers: {
    permissionObserved: (_, {payload}: PayloadAction<NotificationPermission>) => payload,
    /** Unlike what a run of the plan observes, an answer calls for a new run. */
    permissionAnswered: (_, {payload}: PayloadAction<NotificationPermission>) => payload,
  },
});

export const permissionReducer = slice.reducer;
export const {permissionObserved, permissionAnswered} = slice.actions;

export const selectPermission = (state: RootState): NotificationPermission | null =>
  state.permission;

export const askToNotify =
  (): AppThunk =>
  (dispatch, _, {device}) => {
    dispatch(settingsChanged({askedToNotify: true}));
    fireAndForget(
      device.reminders.requestPermission().then(answer => dispatch(permissionAnswered(answer))),
    );
  };

/** The system lists the permission in its settings only once the app has asked for it. */
export const changePermission =
  (): AppThunk =>
  (dispatch, getState, {device}) => {
    if (selectPermission(getState()) === 'undetermined') dispatch(askToNotify());
    else fireAndForget(device.system.openSettings());
  };
