import type {UnknownAction} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid/non-secure';
import {timestampOf} from '../../../shared/device';
import {commit, commitNow, type AppThunk} from '../../../shared/store';
import {sortedByBalance} from './balance';
import {selectVouchers} from './selectors';
import {vouchersSaved} from './slice';
import {LIMITS, NOT_USED, type Voucher, type VoucherDetails} from './voucher';

export class TooManyVouchers extends Error {}

export type NewVoucher = Omit<VoucherDetails, 'amount'> & Partial<Voucher>;
export type VoucherChange = Pick<Voucher, 'id'> & Partial<Voucher>;

const created = (fields: NewVoucher, now: string): Voucher =>
  sortedByBalance({
    id: nanoid(),
    photo: null,
    amount: null,
    spends: [],
    noExtension: false,
    differsFromPhoto: false,
    ...NOT_USED,
    createdAt: now,
    updatedAt: now,
    ...fields,
  });

/** The voucher as `change` leaves it, with all that follows from the change. */
export function withChange(before: Voucher, change: Partial<Voucher>, now: string): Voucher {
  const {expiryDate = before.expiryDate, barcodeValue = before.barcodeValue} = change;
  const differsFromPhoto =
    before.differsFromPhoto ||
    expiryDate !== before.expiryDate ||
    barcodeValue !== before.barcodeValue;
  const after = sortedByBalance({...before, differsFromPhoto, updatedAt: now, ...change}, before);
  if (now > before.updatedAt) return after;
  // The clock is wrong, or was. A backup must still tell which change is the later one.
  return {...after, updatedAt: new Date(Date.parse(before.updatedAt) + 1).toISOString()};
}

interface Batch {
  add?: NewVoucher[];
  /** A change to a voucher that is gone is passed over. */
  change?: VoucherChange[];
  /** Changes to other parts, which stand or fall with these. */
  alongWith?: UnknownAction[];
  /** The screen shows the change without waiting for it to be stored. */
  shownAtOnce?: boolean;
}

/** Adds and changes any number of vouchers in one commit. Resolves to those that were added. */
export const saveVouchers =
  ({add = [], change = [], alongWith = [], shownAtOnce}: Batch): AppThunk<Promise<Voucher[]>> =>
  async (dispatch, getState, {device}) => {
    const vouchers = selectVouchers(getState());
    if (add.length > 0 && vouchers.length + add.length > LIMITS.vouchers) {
      throw new TooManyVouchers();
    }
    const now = timestampOf(device.clock);
    const changes = new Map(change.map(fields => [fields.id, fields]));
    const updated = vouchers
      .filter(({id}) => changes.has(id))
      .map(voucher => withChange(voucher, changes.get(voucher.id) ?? {}, now));
    const added = add.map(fields => created(fields, now));
    const store = shownAtOnce ? commit : commitNow;
    await dispatch(store(vouchersSaved([...updated, ...added]), ...alongWith));
    return added;
  };

export const changeVoucher = (id: string, fields: Partial<Voucher>) =>
  saveVouchers({change: [{...fields, id}]});
