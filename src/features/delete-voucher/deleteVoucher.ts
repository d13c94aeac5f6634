import {selectVouchers, vouchersDeleted, type Voucher} from '../../entities/voucher';
import {fireAndForget} from '../../shared/lib';
import {commit, type AppThunk, type RootState} from '../../shared/store';

const photoNamesOf = (state: RootState) =>
  new Set(selectVouchers(state).map(voucher => voucher.photo?.name));

// Vouchers that were read from one picture share its file.
const removeUnusedPhotos =
  (names: string[]): AppThunk<Promise<void>> =>
  async (_, getState, {device: {photos}, persistence}) => {
    const inUse = photoNamesOf(getState());
    const unused = [...new Set(names)].filter(name => !inUse.has(name));
    // A delete that is still being stored may yet be rolled back, and need its photo.
    await persistence.flush().catch(() => {});
    const stillInUse = photoNamesOf(getState());
    await Promise.all(
      unused.filter(name => !stillInUse.has(name)).map(name => photos.remove(name)),
    );
  };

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
