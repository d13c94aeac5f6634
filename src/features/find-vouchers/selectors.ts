import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {selectSettings} from '../../entities/settings';
import {
  groupByStatus,
  selectByExpiry,
  selectSavedBrands,
  type Voucher,
} from '../../entities/voucher';
import {selectToday, type RootState} from '../../shared/store';
import {search} from './search';

const selectBrandRanks = createSelector([selectSavedBrands], brands => {
  const {compare} = new Intl.Collator('ko', {sensitivity: 'base'});
  const ranks = new Map<string, number>();
  let rank = 0;
  [...brands].sort(compare).forEach((brand, index, sorted) => {
    if (compare(brand, sorted[index - 1] ?? brand) !== 0) rank++;
    ranks.set(brand, rank);
  });
  return ranks;
});

// The sort is stable, so one brand's vouchers stay in expiry order.
const selectByBrand = createSelector([selectByExpiry, selectBrandRanks], (vouchers, ranks) => {
  const rankOf = ({brand}: Voucher) => ranks.get(brand) ?? ranks.size;
  return [...vouchers].sort((a, b) => rankOf(a) - rankOf(b));
});

const selectSorted = (state: RootState) =>
  selectSettings(state).sortOrder === 'brand' ? selectByBrand(state) : selectByExpiry(state);

export const selectFound = createSelector(
  [selectSorted, selectToday, (_: RootState, query: string) => query],
  (vouchers, today, query) => groupByStatus(search(vouchers, query), today),
  // The default would keep a result for every query ever typed.
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);
