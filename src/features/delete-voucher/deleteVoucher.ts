import {draftDropped} from '../../entities/gift';
import {removeVoucher, selectVouchers, type Voucher} from '../../entities/voucher';
import {fireAndForget} from '../../shared/lib';
import type {AppThunk} from '../../shared/store';

/** The record goes first: cut short, this leaves a spare photo, never a voucher without one. */
export const deleteVoucher =
  ({id, photo}: Voucher): AppThunk<Promise<void>> =>
  async (dispatch, _, {device}) => {
    await dispatch(removeVoucher(id));
    dispatch(draftDropped(id));
    if (photo) fireAndForget(device.photos.remove(photo.name));
  };

/** Removes photos that no voucher has. Only for start-up, when none is waiting in Review. */
export const sweepPhotos =
  (): AppThunk<Promise<void>> =>
  async (_, getState, {device: {photos}}) => {
    const names = await photos.list();
    const inUse = new Set(selectVouchers(getState()).map(voucher => voucher.photo?.name));
    await Promise.all(names.filter(name => !inUse.has(name)).map(name => photos.remove(name)));
  };
