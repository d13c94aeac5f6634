import {createSelector, createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {compareText, DAY_MS, wallClock} from '../../../shared/lib';
import {allDataDeleted, type RootState} from '../../../shared/store';
import type {Voucher} from '../../voucher';
import {isDueAfter} from './alertId';

const MAX_ALERTS = 500;

const alertSchema = z.object({
  id: z.string(),
  voucherId: z.string(),
  /** The name and brand to show once the voucher is deleted. */
  voucherName: z.string(),
  voucherBrand: z.string(),
  type: z.enum(['soon', 'today', 'expired']),
  offsetDays: z.int(),
  firedAt: z.iso.datetime(),
  read: z.boolean(),
});

export const alertsSchema = z.object({
  items: z.array(alertSchema),
  /** Kept because a later reminder time, or a flight west, makes an alert fall due again. */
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

// Searching the draft would wrap every alert in a proxy.
const withoutProxy = (draft: AlertsState) => original(draft) ?? draft;

function withNewAlerts({items, deletedIds}: AlertsState, due: Alert[], now: number): Alert[] {
  const fresh = new Map(due.map(alert => [alert.id, alert]));
  for (const {id} of items) fresh.delete(id);
  for (const id of deletedIds) fresh.delete(id);
  if (fresh.size === 0) return items;
  // The last day's all stay, since they are the record of what must not be sent again.
  const dayAgo = new Date(now - DAY_MS).toISOString();
  return [...fresh.values(), ...items]
    .sort((a, b) => compareText(b.firedAt, a.firedAt) || a.offsetDays - b.offsetDays)
    .filter((alert, place) => place < MAX_ALERTS || alert.firedAt > dayAgo);
}

const slice = createSlice({
  name: 'alerts',
  initialState: NO_ALERTS,
  reducers: {
    alertsCaughtUp(draft, {payload}: PayloadAction<{due: Alert[]; now: number; timeZone: string}>) {
      const {due, now, timeZone} = payload;
      const state = withoutProxy(draft);
      let items = withNewAlerts(state, due, now);
      let {deletedIds} = state;
      if (now < (state.alertedUpTo ?? now) || timeZone !== state.timeZone) {
        // The date may have gone back. Alerts for days yet to come are untrue, and come again.
        const today = wallClock(now, timeZone).day;
        items = items.filter(({id}) => !isDueAfter(today, id));
        deletedIds = deletedIds.filter(id => !isDueAfter(today, id));
      }
      return {items, deletedIds, alertedUpTo: now, timeZone};
    },
    /** The user has dealt with these vouchers, or opened a notification about them. */
    alertsAnswered(draft, {payload}: PayloadAction<Voucher[]>) {
      const vouchers = new Map(payload.map(voucher => [voucher.id, voucher]));
      withoutProxy(draft).items.forEach((alert, place) => {
        const voucher = vouchers.get(alert.voucherId);
        if (!voucher) return;
        const {name: voucherName, brand: voucherBrand} = voucher;
        draft.items[place] = {...alert, voucherName, voucherBrand, read: true};
      });
    },
    alertRead(state, {payload: id}: PayloadAction<string>) {
      const alert = state.items.find(item => item.id === id);
      if (alert) alert.read = true;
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
export const {alertsCaughtUp, alertsAnswered, alertRead, allAlertsRead, alertDeleted} =
  slice.actions;

export const selectAlerts = (state: RootState): Alert[] => state.alerts.items;

export const selectUnreadCount = createSelector(
  [selectAlerts],
  alerts => alerts.filter(alert => !alert.read).length,
);

/** The alerts that have fallen due, including those that the user deleted. */
export const selectAlertedIds = createSelector(
  [selectAlerts, (state: RootState) => state.alerts.deletedIds],
  (alerts, deletedIds) => new Set([...alerts.map(alert => alert.id), ...deletedIds]),
);
