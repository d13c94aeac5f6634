import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {addDays, type Day} from '../../../shared/lib';
import {selectToday, type RootState} from '../../../shared/store';
import {groupByBrand} from './brand';
import {groupByStatus} from './status';
import {LIMITS, type Voucher} from './voucher';

const SOON_DAYS = 7;

export const selectVouchers = (state: RootState): Voucher[] => state.vouchers.items;

export const selectVoucher = createSelector(
  [selectVouchers, (_: RootState, id: string) => id],
  (vouchers, id) => vouchers.find(voucher => voucher.id === id),
);

export const selectHasVouchers = (state: RootState): boolean => selectVouchers(state).length > 0;

export const selectIsFull = (state: RootState): boolean =>
  selectVouchers(state).length >= LIMITS.vouchers;

/** Soonest day first. */
export const selectVouchersByDay = createSelector([selectVouchers], vouchers => {
  const byDay = new Map<Day, Voucher[]>();
  for (const voucher of vouchers) {
    const sameDay = byDay.get(voucher.expiryDate);
    if (sameDay) sameDay.push(voucher);
    else byDay.set(voucher.expiryDate, [voucher]);
  }
  // Sorting the days alone takes a fraction of the comparisons.
  return new Map([...byDay.keys()].sort().map(day => [day, byDay.get(day) ?? []]));
});

// `flat` takes many times as long.
export const selectByExpiry = createSelector([selectVouchersByDay], byDay =>
  ([] as Voucher[]).concat(...byDay.values()),
);

export const selectUnused = createSelector(
  [selectByExpiry, selectToday],
  (vouchers, today) => groupByStatus(vouchers, today).unused,
);

export const selectExpiringSoon = createSelector([selectUnused, selectToday], (unused, today) => {
  const lastDay = addDays(today, SOON_DAYS);
  return unused.filter(voucher => voucher.expiryDate <= lastDay);
});

/** The brands with something to spend: most vouchers first, then soonest to expire. */
export const selectUnusedBrands = createSelector([selectUnused], unused =>
  groupByBrand(unused)
    .filter(({key}) => key !== '')
    .sort((a, b) => b.vouchers.length - a.vouchers.length),
);

export const selectSavedBrands = createSelector(
  [selectVouchers],
  vouchers => [...new Set(vouchers.map(voucher => voucher.brand))].filter(Boolean),
  // Most changes leave the brands as they were, and collating them is slow on a phone.
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Another voucher with this code, an unused one if there is one. Empty codes never match. */
export function selectDuplicate(state: RootState, code: string): Voucher | undefined {
  if (code === '') return undefined;
  const matches = (voucher: Voucher) => voucher.barcodeValue === code;
  return selectUnused(state).find(matches) ?? selectVouchers(state).find(matches);
}

/** The vouchers that reminders and alerts are about, soonest day first. */
export const selectNotUsedByDay = createSelector([selectVouchersByDay], byDay =>
  [...byDay]
    .map(([day, vouchers]) => ({day, vouchers: vouchers.filter(({usedAt}) => !usedAt)}))
    .filter(({vouchers}) => vouchers.length > 0),
);
