import {MAX_PHOTOS_AT_ONCE, type PickedImage, type ScannedBarcode} from '../../../shared/device';
import {fireAndForget} from '../../../shared/lib';
import type {AppThunk} from '../../../shared/store';
import {isUnread, newItem, splitItem, type ImportItem, type ImportSource} from './item';
import {readInput, readPictures} from './readItems';
import {itemsAdded, selectImportList} from './slice';

export const MAX_TEXT_LENGTH = 20_000;

/** The route that shows what was added, and its params. Null when the list is open already. */
export type ScreenToOpen = [name: 'Import' | 'Review', params?: {itemId: string}] | null;

const addItems =
  (items: ImportItem[], overLimit?: number): AppThunk<ScreenToOpen> =>
  (dispatch, getState) => {
    const {isOpen} = selectImportList(getState());
    const only = items.length === 1 && !isOpen ? items[0] : undefined;
    dispatch(itemsAdded({items: only ? [{...only, alone: true}] : items, overLimit}));
    dispatch(readPictures(items.filter(isUnread)));
    if (isOpen) return null;
    return only ? ['Review', {itemId: only.id}] : ['Import'];
  };

/** Why this text won't be read, if it won't. */
export function textProblem(text: string): 'empty' | 'tooLong' | null {
  // A character is one or two units, so the rest of a huge text needn't be counted.
  if ([...text.slice(0, 2 * MAX_TEXT_LENGTH + 1)].length > MAX_TEXT_LENGTH) return 'tooLong';
  return text.trim() === '' ? 'empty' : null;
}

const itemsInText =
  (source: ImportSource, text: string): AppThunk<ImportItem[]> =>
  dispatch =>
    splitItem(newItem({source, text}), dispatch(readInput({text})));

export const importText =
  (source: ImportSource, text: string): AppThunk<ScreenToOpen> =>
  dispatch =>
    dispatch(addItems(dispatch(itemsInText(source, text))));

interface Pictures {
  images: PickedImage[];
  liveBarcodes?: ScannedBarcode[];
  /** How many more the phone has already dropped. */
  leftOut?: number;
  /** What was shared along with them: mostly a caption, and sometimes a voucher itself. */
  text?: string;
}

export const importPictures =
  (source: ImportSource, pictures: Pictures): AppThunk<ScreenToOpen> =>
  (dispatch, _, {device: {photos}}) => {
    const {images, liveBarcodes, leftOut = 0, text = ''} = pictures;
    // Older Android pickers ignore the limit.
    const extra = images.slice(MAX_PHOTOS_AT_ONCE);
    extra.forEach(image => fireAndForget(photos.release(image)));

    const inText = textProblem(text) ? [] : dispatch(itemsInText(source, text));
    const items = [
      ...images.slice(0, MAX_PHOTOS_AT_ONCE).map(image => newItem({source, image, liveBarcodes})),
      ...inText.filter(({isVoucher, reading}) => isVoucher && reading?.barcodeValue),
    ];
    return dispatch(addItems(items, leftOut + extra.length));
  };
