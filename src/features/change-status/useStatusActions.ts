import {useMemo} from 'react';
import {changeVoucher, NOT_USED, statusOf, type Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf, type Day} from '../../shared/lib';
import {selectToday, useAppDispatch, type AppThunk} from '../../shared/store';
import {timestampOf, useDevice} from '../../shared/device';
import {useToast} from '../../shared/ui';

/** Moves a voucher between Unused, Used and Expired, says where it went, and offers the way back. */
export function useStatusActions() {
  const dispatch = useAppDispatch();
  const {clock} = useDevice();
  const strings = useStrings();
  const toast = useToast();

  return useMemo(() => {
    const {common, usage} = strings;
    const apply = (id: string, changes: Partial<Voucher>) =>
      dispatch(changeVoucher(id, changes)).catch(error =>
        toast(common.notSaved(common.cause(failureOf(error)))),
      );

    const move =
      (voucher: Voucher, changes: Partial<Voucher>): AppThunk =>
      (_, getState, {device}) => {
        const touched = [...Object.keys(changes), 'updatedAt'] as (keyof Voucher)[];
        const before = Object.fromEntries(touched.map(key => [key, voucher[key]]));
        const destination = statusOf({...voucher, ...changes}, selectToday(getState()));
        device.haptics.tick();
        toast(usage.movedTo(strings.voucher.status[destination]), {
          label: common.undo,
          onPress: () => void apply(voucher.id, before),
        });
        void apply(voucher.id, changes);
      };

    return {
      markUsed: (voucher: Voucher) =>
        dispatch(move(voucher, {usedAt: timestampOf(clock), usedReason: 'used'})),
      markGifted: (voucher: Voucher, usedAt: string, giftMessage: string) =>
        dispatch(move(voucher, {usedAt, usedReason: 'gifted', giftMessage})),
      undoUsed: (voucher: Voucher) => dispatch(move(voucher, NOT_USED)),
      extend: (voucher: Voucher, expiryDate: Day) => dispatch(move(voucher, {expiryDate})),
    };
  }, [clock, dispatch, strings, toast]);
}
