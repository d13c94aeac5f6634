import {readVouchers, type ReaderInput, type ReaderResult} from '../../../entities/reading';
import {selectSavedBrands} from '../../../entities/voucher';
import {recognizeInTime} from '../../../shared/device';
import {createTaskQueues, failureOf, fireAndForget} from '../../../shared/lib';
import {selectToday, type AppThunk} from '../../../shared/store';
import {importPhoto, PhotoRefused} from './importPhoto';
import {splitItem, type ImportItem} from './item';
import {itemRead, itemsChanged, itemsRetried, selectImportItem} from './slice';

/** Reads as of today, and in the user's own spelling of brands. */
export const readInput =
  (input: ReaderInput): AppThunk<ReaderResult> =>
  (_, getState) =>
    readVouchers(input, {
      today: selectToday(getState()),
      savedBrands: selectSavedBrands(getState()),
    });

/** The item may be removed at any await, and then nothing of it is left behind. */
const readPicture =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {photos, recognizer}}) => {
    const current = () => selectImportItem(getState(), id);
    const {image, liveBarcodes} = current() ?? {};
    if (!image) return;
    try {
      const {photo, size} = await importPhoto(photos, image);
      if (!current()) return await photos.remove(photo.name);
      dispatch(itemsChanged({ids: [id], photo}));
      fireAndForget(photos.release(image));

      const recognized = await recognizeInTime(recognizer, photos.uriOf(photo.name));
      const item = current();
      if (!item) return;
      const result = dispatch(readInput({...recognized, size, liveBarcodes}));
      dispatch(itemRead({id, items: splitItem(item, result)}));
    } catch (error) {
      const failure = error instanceof PhotoRefused ? error.reason : failureOf(error);
      dispatch(itemsChanged({ids: [id], failure}));
    }
  };

const queueOf = createTaskQueues();

/** One picture at a time, so that a hundred take no more memory than one. */
export const readPictures =
  (items: ImportItem[]): AppThunk =>
  (dispatch, _, services) => {
    const inTurn = queueOf(services);
    for (const {id} of items) fireAndForget(inTurn(() => dispatch(readPicture(id))));
  };

export const retryItems =
  (items: ImportItem[]): AppThunk =>
  dispatch => {
    dispatch(itemsRetried(items.map(({id}) => id)));
    dispatch(readPictures(items));
  };
