import {removeUnusedPhotos, vouchersDeleted, type Voucher} from '../../entities/voucher';
import {fireAndForget} from '../../shared/lib';
import {commit, type AppThunk} from '../../shared/store';

/** The records go first: cut short, this leaves a spare photo, never a voucher without one. */
export const deleteVouchers =
  (vouchers: Voucher[]): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(commit(vouchersDeleted(vouchers)));
    fireAndForget(dispatch(removeUnusedPhotos(vouchers.flatMap(({photo}) => photo?.name ?? []))));
  };

/** Removes photos that no voucher has. Only for start-up, when none is waiting to be saved. */
export const sweepPhotos =
  (isProtected: (name: string) => boolean): AppThunk<Promise<void>> =>
  async (dispatch, _, {device}) => {
    const names = await device.photos.list();
    await dispatch(removeUnusedPhotos(names.filter(name => !isProtected(name))));
  };
