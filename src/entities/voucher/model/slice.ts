import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {allDataDeleted} from '../../../shared/store';
import {voucherSchema, type Voucher} from './voucher';

export const vouchersSchema = z.object({items: z.array(voucherSchema)});

type VouchersState = z.infer<typeof vouchersSchema>;

declare module '../../../shared/store' {
  interface RootState {
    vouchers: VouchersState;
  }
}

export const NO_VOUCHERS: VouchersState = {items: []};

// Searching the draft would wrap every voucher in a proxy.
const itemsOf = (draft: VouchersState) => (original(draft) ?? draft).items;

const slice = createSlice({
  name: 'vouchers',
  initialState: NO_VOUCHERS,
  reducers: {
    /** Each replaces the voucher with its id, or is added. */
    vouchersSaved(state, {payload}: PayloadAction<Voucher[]>) {
      const fresh = new Map(payload.map(voucher => [voucher.id, voucher]));
      const items = itemsOf(state).map(voucher => {
        const saved = fresh.get(voucher.id) ?? voucher;
        fresh.delete(voucher.id);
        return saved;
      });
      return {items: [...items, ...fresh.values()]};
    },
    vouchersDeleted(state, {payload}: PayloadAction<Voucher[]>) {
      const ids = new Set(payload.map(voucher => voucher.id));
      return {items: itemsOf(state).filter(voucher => !ids.has(voucher.id))};
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => NO_VOUCHERS),
});

export const vouchersReducer = slice.reducer;
export const {vouchersSaved, vouchersDeleted} = slice.actions;
