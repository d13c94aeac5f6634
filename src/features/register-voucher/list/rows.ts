import {createSelector} from '@reduxjs/toolkit';
import type {Reading} from '../../../entities/reading';
import type {Voucher} from '../../../entities/voucher';
import {compareText, type Day} from '../../../shared/lib';
import {selectToday, type RootState} from '../../../shared/store';
import {extendedBy, identityOf, savedTwinOf, selectSavedIndex} from './duplicates';
import {fieldsToCheck, groupOf, type Group} from './groups';
import type {ImportItem} from './item';
import {selectImportItems} from './slice';

export interface ImportRow {
  item: ImportItem;
  group: Group;
  /** The voucher that is already saved with this code or picture. */
  twin?: Voucher;
  /** Whether Save stores it. Undefined for what only Review can save. */
  ticked?: boolean;
}

type ReadItem = ImportItem & {reading: Reading};

const isRead = (item: ImportItem): item is ReadItem => item.reading !== undefined;

/** Of one voucher's pictures, a used stamp tells most, then a later date, then a cleaner reading. */
function bestOfEachVoucher(items: ReadItem[], today: Day): Set<ImportItem> {
  const sureDateOf = ({expiryDate, unsure}: Reading) =>
    unsure.includes('expiryDate') ? '' : expiryDate;
  const compare = (a: ReadItem, b: ReadItem) =>
    Number(a.isVoucher) - Number(b.isVoucher) ||
    Number(a.reading.looksUsed) - Number(b.reading.looksUsed) ||
    compareText(sureDateOf(a.reading), sureDateOf(b.reading)) ||
    fieldsToCheck(b.reading, today).length - fieldsToCheck(a.reading, today).length;

  const best = new Map<string, ReadItem>();
  for (const item of items) {
    const rival = best.get(identityOf(item));
    if (!rival || compare(item, rival) > 0) best.set(identityOf(item), item);
  }
  return new Set(best.values());
}

const asksForAnswer = (group: Group) => group === 'toCheck' || group === 'extended';

// Indexing every saved voucher is slow, and a lone review has no need of it.
const selectIndexForList = (state: RootState) =>
  selectImportItems(state).every(({alone}) => alone) ? undefined : selectSavedIndex(state);

/** Derived, so that saving, editing or deleting a voucher regroups the list at once. */
export const selectImportRows = createSelector(
  [selectImportItems, selectIndexForList, selectToday],
  (all, saved, today): ImportRow[] => {
    if (!saved) return [];
    const items = all.filter(({alone, saving}) => !alone && !saving);
    const best = bestOfEachVoucher(items.filter(isRead), today);

    return items.map(item => {
      if (!isRead(item)) return {item, group: item.failure ? 'failed' : 'unread'};
      const twin = savedTwinOf(item, saved);
      const group = item.isVoucher && !best.has(item) ? 'duplicate' : groupOf(item, saved, today);
      if (asksForAnswer(group)) {
        return {item, twin, group: item.included === false ? 'skipped' : group};
      }
      const isClean = !item.reading.looksUsed && fieldsToCheck(item.reading, today).length === 0;
      return {item, twin, group, ...(isClean && {ticked: item.included ?? group === 'ready'})};
    });
  },
);

/** Whether leaving the list would lose it. */
export const isUnsaved = ({group, ticked}: ImportRow): boolean =>
  ticked || asksForAnswer(group) || group === 'unread';

export const selectExtendedBy = (state: RootState, item: ImportItem | undefined) =>
  item && isRead(item) ? extendedBy(item, selectSavedIndex(state), selectToday(state)) : undefined;
