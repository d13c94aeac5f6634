import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {allDataDeleted} from '../../../shared/store';
import type {Voucher} from './voucher';

export interface VouchersState {
  items: Voucher[];
}

const initialState: VouchersState = {items: []};

// Searching the draft would wrap every voucher in a proxy.
const itemsOf = (draft: VouchersState) => (original(draft) ?? draft).items;

const slice = createSlice({
  name: 'vouchers',
  initialState,
  reducers: {
    voucherAdded: (state, {payload}: PayloadAction<Voucher>) => ({
      items: [...itemsOf(state), payload],
    }),
    voucherReplaced: (state, {payload}: PayloadAction<Voucher>) => ({
      items: itemsOf(state).map(voucher => (voucher.id === payload.id ? payload : voucher)),
    }),
    voucherRemoved: (state, {payload: id}: PayloadAction<string>) => ({
      items: itemsOf(state).filter(voucher => voucher.id !== id),
    }),
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const vouchersReducer = slice.reducer;
export const {voucherAdded, voucherReplaced, voucherRemoved} = slice.actions;
