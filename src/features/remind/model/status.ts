import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationPermission} from '../../../shared/device';
import type {RootState} from '../../../shared/store';

interface ReminderStatus {
  /** Null until the device has answered. */
  permission: NotificationPermission | null;
  /** The device keeps refusing the plan, or not answering. */
  failing: boolean;
}

declare module '../../../shared/store' {
  interface RootState {
    reminderStatus: ReminderStatus;
  }
}

const initialState: ReminderStatus = {permission: null, failing: false};

const slice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    statusObserved(state, {payload}: PayloadAction<Partial<ReminderStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const reminderStatusReducer = slice.reducer;
export const {statusObserved} = slice.actions;

export const selectReminderStatus = (state: RootState): ReminderStatus => state.reminderStatus;
