import type {UnknownAction} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid/non-secure';
import {timestampOf} from '../../../shared/device';
import {afterPaint} from '../../../shared/lib';
import type {AppThunk} from '../../../shared/store';
import {selectIsFull, selectVoucher} from './selectors';
import {voucherAdded, voucherRemoved, voucherReplaced} from './slice';
import {NOT_USED, type Photo, type Voucher, type VoucherDetails} from './voucher';

export class TooManyVouchers extends Error {}

/** Shows a change at once, and takes it back and rejects if it can't be stored. */
const storeOrRevert =
  (change: UnknownAction, revert: UnknownAction): AppThunk<Promise<void>> =>
  async (dispatch, _, {vault}) => {
    dispatch(change);
    await afterPaint();
    try {
      await vault.save('vouchers');
    } catch (error) {
      dispatch(revert);
      throw error;
    }
  };

export const addVoucher =
  (details: VoucherDetails, photo: Photo | null): AppThunk<Promise<Voucher>> =>
  async (dispatch, getState, {device}) => {
    if (selectIsFull(getState())) throw new TooManyVouchers();
    const now = timestampOf(device.clock);
    const voucher = {id: nanoid(), ...details, photo, ...NOT_USED, createdAt: now, updatedAt: now};
    await dispatch(storeOrRevert(voucherAdded(voucher), voucherRemoved(voucher.id)));
    return voucher;
  };

export const changeVoucher =
  (id: string, changes: Partial<Voucher>): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const before = selectVoucher(getState(), id);
    if (!before) return;
    const after = {...before, updatedAt: timestampOf(device.clock), ...changes};
    await dispatch(storeOrRevert(voucherReplaced(after), voucherReplaced(before)));
  };

export const removeVoucher =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const voucher = selectVoucher(getState(), id);
    if (voucher) await dispatch(storeOrRevert(voucherRemoved(id), voucherAdded(voucher)));
  };
