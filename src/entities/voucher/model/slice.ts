import {createSlice, freeze, original, type PayloadAction} from '@reduxjs/toolkit';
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

// Immer would otherwise walk through every voucher, to freeze it.
const stateOf = (items: Voucher[]) => freeze({items});

/** Each of `saved` replaces the voucher with its id, or is added. */
export function withSaved(vouchers: Voucher[], saved: Voucher[]): Voucher[] {
  const unplaced = new Map(saved.map(voucher => [voucher.id, voucher]));
  const replaced = vouchers.map(voucher => {
    const newer = unplaced.get(voucher.id);
    if (newer) unplaced.delete(voucher.id);
    return newer ?? voucher;
  });
  return replaced.concat([...unplaced.values()]);
}

const slice = createSlice({
  name: 'vouchers',
  initialState: NO_VOUCHERS,
  reducers: {
    vouchersSaved: (state, {payload}: PayloadAction<Voucher[]>) =>
      stateOf(withSaved(itemsOf(state), payload)),
    vouchersDeleted(state, {payload}: PayloadAction<Voucher[]>) {
      const ids = new Set(payload.map(voucher => voucher.id));
      return stateOf(itemsOf(state).filter(voucher => !ids.has(voucher.id)));
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => NO_VOUCHERS),
});

export const vouchersReducer = slice.reducer;
export const {vouchersSaved, vouchersDeleted} = slice.actions;
