import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {compareText} from '../../../shared/lib';
import {allDataDeleted, type RootState} from '../../../shared/store';

const MAX_ALERTS = 500;

const alertSchema = z.object({
  /** Voucher, expiry date and offset, so that an extended voucher is alerted afresh. */
  id: z.string(),
  voucherId: z.string(),
  voucherName: z.string(),
  type: z.enum(['soon', 'today', 'expired']),
  offsetDays: z.int(),
  firedAt: z.iso.datetime(),
  read: z.boolean(),
});

export const alertsSchema = z.object({
  items: z.array(alertSchema),
  /** Kept because a later reminder time, or a clock set back, makes an alert fall due again. */
  deletedIds: z.array(z.string()),
  alertedUpTo: z.number().nullable(),
  /** The zone whose reminder times `alertedUpTo` has covered. */
  timeZone: z.string().nullable(),
});

export type Alert = z.infer<typeof alertSchema>;
type AlertsState = z.infer<typeof alertsSchema>;

declare module '../../../shared/store' {
  interface RootState {
    alerts: AlertsState;
  }
}

export const NO_ALERTS: AlertsState = {
  items: [],
  deletedIds: [],
  alertedUpTo: null,
  timeZone: null,
};

const slice = createSlice({
  name: 'alerts',
  initialState: NO_ALERTS,
  reducers: {
    alertsCaughtUp(state, {payload}: PayloadAction<{due: Alert[]; now: number; timeZone: string}>) {
      state.alertedUpTo = payload.now;
      state.timeZone = payload.timeZone;
      if (payload.due.length === 0) return;
      const known = new Set([...state.items.map(alert => alert.id), ...state.deletedIds]);
      state.items = [...payload.due.filter(alert => !known.has(alert.id)), ...state.items]
        .sort((a, b) => compareText(b.firedAt, a.firedAt) || a.offsetDays - b.offsetDays)
        .slice(0, MAX_ALERTS);
    },
    alertRead(state, {payload: id}: PayloadAction<string>) {
      const alert = state.items.find(item => item.id === id);
      if (alert) alert.read = true;
    },
    voucherAlertsRead(state, {payload: voucherId}: PayloadAction<string>) {
      for (const alert of state.items) alert.read ||= alert.voucherId === voucherId;
    },
    allAlertsRead(state) {
      for (const alert of state.items) alert.read = true;
    },
    alertDeleted(state, {payload: id}: PayloadAction<string>) {
      state.items = state.items.filter(alert => alert.id !== id);
      state.deletedIds = [id, ...state.deletedIds].slice(0, MAX_ALERTS);
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => NO_ALERTS),
});

export const alertsReducer = slice.reducer;
export const {alertsCaughtUp, alertRead, voucherAlertsRead, allAlertsRead, alertDeleted} =
  slice.actions;

export const selectAlerts = (state: RootState): Alert[] => state.alerts.items;

export const selectUnreadCount = createSelector(
  [selectAlerts],
  alerts => alerts.filter(alert => !alert.read).length,
);
