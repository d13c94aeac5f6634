import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {groupByStatus, selectByExpiry} from '../../entities/voucher';
import {selectToday, type RootState} from '../../shared/store';
import {search} from './search';

/** Each tab's matches, soonest to expire first. */
export const selectFound = createSelector(
  [selectByExpiry, selectToday, (_: RootState, query: string) => query],
  (vouchers, today, query) => groupByStatus(search(vouchers, query), today),
  // The default would keep a result for every query ever typed.
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);
