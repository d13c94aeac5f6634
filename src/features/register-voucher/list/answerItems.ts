import {vouchersAnswered} from '../../../entities/library-memory';
import type {Reading} from '../../../entities/reading';
import {
  removeUnusedPhotos,
  saveVouchers,
  type NewVoucher,
  type Voucher,
  type VoucherChange,
  type VoucherDetails,
} from '../../../entities/voucher';
import {timestampOf} from '../../../shared/device';
import {fireAndForget, type Day} from '../../../shared/lib';
import type {AppThunk, RootState} from '../../../shared/store';
import {selectIsFillingList} from '../library/slice';
import {readingsOf, type ImportItem} from './item';
import {dismissItems, removeItems} from './removeItems';
import {isUnsaved, selectImportRows} from './rows';
import {itemsChanged, listFinished, selectImportItem} from './slice';

const hasUnsaved = (state: RootState) => selectImportRows(state).some(isUnsaved);

/** The list closes with its last unsaved voucher, and not under one who is going through the rest. */
const finishIfAnswered =
  (before: RootState): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (hasUnsaved(state) || selectIsFillingList(state)) return;
    if (hasUnsaved(before) || selectImportRows(state).length === 0) dispatch(listFinished());
  };

/** One commit. The items stay until it is stored, so that a failure loses nothing. */
const saveItems =
  (
    items: ImportItem[],
    batch: {add?: NewVoucher[]; change?: VoucherChange[]},
  ): AppThunk<Promise<Voucher[]>> =>
  async (dispatch, getState) => {
    const before = getState();
    const ids = items.map(({id}) => id);
    dispatch(itemsChanged({ids, saving: true}));
    try {
      const alongWith = [vouchersAnswered(readingsOf(items))];
      const added = await dispatch(saveVouchers({...batch, alongWith}));
      dispatch(removeItems(({id}) => ids.includes(id)));
      dispatch(finishIfAnswered(before));
      return added;
    } catch (error) {
      dispatch(itemsChanged({ids, saving: false}));
      throw error;
    }
  };

const unseenFieldsOf = (item: ImportItem | undefined) => ({
  photo: item?.photo ?? null,
  noExtension: item?.reading?.noExtension ?? false,
});

function detailsOf(reading: Reading): VoucherDetails {
  const {name, brand, expiryDate, barcodeValue, barcodeFormat, memo, amount} = reading;
  return {name, brand, expiryDate, barcodeValue, barcodeFormat, memo, amount};
}

export const saveTicked = (): AppThunk<Promise<Voucher[]>> => (dispatch, getState) => {
  const items = selectImportRows(getState()).flatMap(({item, ticked}) => (ticked ? item : []));
  const add = items.flatMap(item =>
    item.reading ? {...detailsOf(item.reading), ...unseenFieldsOf(item)} : [],
  );
  return dispatch(saveItems(items, {add}));
};

const overrules = (details: VoucherDetails, reading: Reading | undefined) =>
  (['expiryDate', 'barcodeValue'] as const).some(
    field => reading?.[field] && reading[field] !== details[field],
  );

/** With no item, the voucher was typed by hand. */
export const saveReviewed =
  (
    itemId: string | undefined,
    details: VoucherDetails,
    {asUsed}: {asUsed: boolean},
  ): AppThunk<Promise<Voucher[]>> =>
  (dispatch, getState, {device}) => {
    const item = selectImportItem(getState(), itemId);
    const voucher: NewVoucher = {
      ...details,
      ...unseenFieldsOf(item),
      differsFromPhoto: overrules(details, item?.reading),
      ...(asUsed && {usedAt: timestampOf(device.clock), usedReason: 'used'}),
    };
    return dispatch(item ? saveItems([item], {add: [voucher]}) : saveVouchers({add: [voucher]}));
  };

/** Gives a saved voucher the later date, and the picture that shows it. */
export const saveExtension =
  (item: ImportItem, voucher: Voucher, expiryDate: Day): AppThunk<Promise<void>> =>
  async dispatch => {
    const picture = item.photo && {photo: item.photo, differsFromPhoto: false};
    await dispatch(saveItems([item], {change: [{id: voucher.id, expiryDate, ...picture}]}));
    if (voucher.photo) fireAndForget(dispatch(removeUnusedPhotos([voucher.photo.name])));
  };

export const includeItem = ({id}: ImportItem, included: boolean) =>
  itemsChanged({ids: [id], included});

export const skipItem =
  (item: ImportItem): AppThunk =>
  (dispatch, getState) => {
    const before = getState();
    dispatch(includeItem(item, false));
    dispatch(dismissItems([item]));
    dispatch(finishIfAnswered(before));
  };
