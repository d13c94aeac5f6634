import {allDataDeleted, type AppThunk} from '../../shared/store';

export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {vault, device: {photos, gifts, reminders}}) => {
    // Storage first, so that a failure leaves everything in place and in view.
    await vault.erase();
    dispatch(allDataDeleted());
    // A write queued before the reset could have put the old state back.
    await vault.erase();
    await Promise.all([
      reminders.clearAll(),
      gifts.clearSharedCopies(),
      photos.list().then(names => Promise.all(names.map(name => photos.remove(name)))),
    ]);
  };
