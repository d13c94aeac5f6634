import {vouchersAnswered} from '../../../entities/library-memory';
import {removeUnusedPhotos} from '../../../entities/voucher';
import {fireAndForget} from '../../../shared/lib';
import type {AppThunk} from '../../../shared/store';
import {readingsOf, type ImportItem} from './item';
import {itemsRemoved, listClosed, selectImportItems} from './slice';

/** Their files go too, unless a voucher or another item has them. */
export const removeItems =
  (isGoing: (item: ImportItem) => boolean): AppThunk =>
  (dispatch, getState, {device: {photos}}) => {
    const going = selectImportItems(getState()).filter(isGoing);
    if (going.length === 0) return;
    dispatch(itemsRemoved(going.map(({id}) => id)));

    for (const {image, photo} of going) if (image && !photo) fireAndForget(photos.release(image));
    const names = going.flatMap(({photo}) => photo?.name ?? []);
    fireAndForget(dispatch(removeUnusedPhotos(names)));
  };

/** A search of the photo library won't offer these again. */
export const dismissItems = (items: ImportItem[]) => vouchersAnswered(readingsOf(items));

export const closeList = (): AppThunk => (dispatch, getState) => {
  dispatch(dismissItems(selectImportItems(getState()).filter(({included}) => included === false)));
  dispatch(removeItems(({alone}) => !alone));
  dispatch(listClosed());
};

/** An item of the list goes back to it. */
export const closeReview = (itemId: string | undefined) =>
  removeItems(({id, alone}) => id === itemId && alone === true);
