import {
  isAnswered,
  markOf,
  selectLibraryMemory,
  vouchersAnswered,
  type Find,
} from '../../../entities/library-memory';
import type {Reading} from '../../../entities/reading';
import {recognizeInTime, type LibraryPhoto, type PickedImage} from '../../../shared/device';
import {fireAndForget} from '../../../shared/lib';
import {selectToday, type AppThunk, type RootState} from '../../../shared/store';
import {savedTwinOf, selectSavedIndex} from '../list/duplicates';
import {groupOf} from '../list/groups';
import {importPhoto} from '../list/importPhoto';
import {newItem, splitItem} from '../list/item';
import {readInput} from '../list/readItems';
import {itemsAdded} from '../list/slice';
import {selectListedSearch, selectSearch} from './slice';

// As wide as most screenshots, whose bars then stay sharp.
const SHORT_EDGE = 1080;

/** Text costs many times what the look for a barcode does, so it is read only after one. */
const readIfBarcoded =
  (image: PickedImage): AppThunk<Promise<Reading[] | null>> =>
  async (dispatch, _, {device: {photos, recognizer}}) => {
    if (!(await recognizer.hasBarcode(image.uri))) return [];
    const size = await photos.measure(image);
    const recognized = await recognizeInTime(recognizer, image.uri);
    // Not even the barcode that was just seen, so the recogniser failed or ran out of time.
    if (recognized.lines.length + recognized.barcodes.length === 0) return null;
    const {isVoucher, readings} = dispatch(readInput({...recognized, size}));
    return isVoucher ? readings : [];
  };

const sightingOf = (reading: Reading) => ({
  mark: markOf(reading),
  lastDay: reading.unsure.includes('expiryDate') ? '' : reading.expiryDate,
});

const wasDismissedOrDeleted = (state: RootState, reading: Reading) =>
  isAnswered(sightingOf(reading), selectLibraryMemory(state).answered) &&
  !savedTwinOf({reading}, selectSavedIndex(state));

function isNews(state: RootState, reading: Reading) {
  const group = groupOf({reading, isVoucher: true}, selectSavedIndex(state), selectToday(state));
  return group !== 'duplicate' && group !== 'spent';
}

const addToList =
  (libraryId: string, image: PickedImage, readings: Reading[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {photos}}) => {
    const {photo} = await importPhoto(photos, image);
    if (!selectListedSearch(getState())) return photos.remove(photo.name);
    const item = newItem({source: 'library', libraryId, photo});
    dispatch(itemsAdded({items: splitItem(item, {readings, isVoucher: true})}));
  };

/** Resolves to the new vouchers in a photo, or to null if it didn't open. */
export const lookAtPhoto =
  (photo: LibraryPhoto): AppThunk<Promise<Find[] | null>> =>
  async (dispatch, getState, {device: {photoLibrary, photos}}) => {
    const image = await photoLibrary.copy(photo, SHORT_EDGE);
    if (!image) return null;
    try {
      const readings = await dispatch(readIfBarcoded(image)).catch(() => null);
      if (!readings) return null;
      const offered = readings.filter(reading => !wasDismissedOrDeleted(getState(), reading));
      if (offered.length > 0 && selectListedSearch(getState())) {
        await dispatch(addToList(photo.id, image, offered));
      }
      // Its other pictures, from before it was used, must not count as news.
      if (selectSearch(getState()))
        dispatch(vouchersAnswered(offered.filter(({looksUsed}) => looksUsed)));
      return offered
        .filter(reading => isNews(getState(), reading))
        .map(reading => ({photoId: photo.id, ...sightingOf(reading)}));
    } finally {
      fireAndForget(photos.release(image));
    }
  };
