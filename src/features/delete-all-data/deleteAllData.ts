import {allDataDeleted, type AppThunk} from '../../shared/store';

export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {persistence, device: {photos, gifts, reminders}}) => {
    dispatch(allDataDeleted());
    // Storage first, so that a failure leaves everything in place.
    await persistence.purge();
    await Promise.all([
      reminders.clearAll(),
      gifts.clearSharedCopies(),
      photos.list().then(names => Promise.all(names.map(name => photos.remove(name)))),
    ]);
  };
