import type {AppThunk, RootState} from '../../../shared/store';
import {selectVouchers} from './selectors';

const photoNamesOf = (state: RootState) =>
  new Set(selectVouchers(state).map(voucher => voucher.photo?.name));

// Vouchers that were read from one picture share its file.
export const removeUnusedPhotos =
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
