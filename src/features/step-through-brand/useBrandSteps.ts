import {createSelector} from '@reduxjs/toolkit';
import useLatestCallback from 'use-latest-callback';
import {brandKeyOf, selectByExpiry, statusOf, type Voucher} from '../../entities/voucher';
import {useAppNavigation} from '../../shared/routes';
import {selectToday, useAppSelector, type RootState} from '../../shared/store';

/** This voucher and its brand's unused ones, soonest first. Having no brand is not a brand. */
const selectBrandVouchers = createSelector(
  [selectByExpiry, selectToday, (_: RootState, shown: Voucher) => shown],
  (vouchers, today, shown) => {
    const key = brandKeyOf(shown.brand);
    if (key === '') return [shown];
    return vouchers.filter(
      other =>
        brandKeyOf(other.brand) === key &&
        (other.id === shown.id || statusOf(other, today) === 'unused'),
    );
  },
);

/** Where a voucher stands among its brand's. `step` shows a neighbour, and goes round at the ends. */
export function useBrandSteps(voucher: Voucher) {
  const navigation = useAppNavigation();
  const vouchers = useAppSelector(state => selectBrandVouchers(state, voucher));
  const index = vouchers.findIndex(({id}) => id === voucher.id);
  const count = vouchers.length;
  const step = useLatestCallback((by: number) =>
    navigation.navigate('Voucher', {id: (vouchers.at((index + by) % count) ?? voucher).id}),
  );
  return {index, count, step};
}
