import type {AppThunk} from '../../../shared/store';
import {selectVouchers} from './selectors';

// Vouchers that were read from one picture share its file, saved or not.
export const removeUnusedPhotos =
  (names: string[]): AppThunk<Promise<void>> =>
  async (_, getState, {device: {photos}, persistence, unsavedPhotosOf}) => {
    const namesInUse = () =>
      new Set([
        ...selectVouchers(getState()).map(({photo}) => photo?.name),
        ...unsavedPhotosOf(getState()),
      ]);
    const inUse = namesInUse();
    const unused = [...new Set(names)].filter(name => !inUse.has(name));
    // A delete that is still being stored may yet be rolled back, and need its photo.
    await persistence.flush().catch(() => {});
    const stillInUse = namesInUse();
    await Promise.all(
      unused.filter(name => !stillInUse.has(name)).map(name => photos.remove(name)),
    );
  };
