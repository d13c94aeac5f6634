import {useMemo} from 'react';
import {changeVoucher, NOT_USED, statusOf, type Voucher} from '../../entities/voucher';
import {timestampOf, useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {selectToday, useAppStore} from '../../shared/store';
import {useCommit, useToast} from '../../shared/ui';

/** Moves a voucher between Unused, Used and Expired, says where it went, and offers the way back. */
export function useStatusActions() {
  const store = useAppStore();
  const commit = useCommit();
  const {clock, haptics} = useDevice();
  const strings = useStrings();
  const toast = useToast();

  return useMemo(() => {
    function offerUndo(voucher: Voucher, changes: Partial<Voucher>) {
      const touched = [...Object.keys(changes), 'differsFromPhoto'] as (keyof Voucher)[];
      const before = Object.fromEntries(touched.map(key => [key, voucher[key]]));
      const destination = statusOf({...voucher, ...changes}, selectToday(store.getState()));
      haptics.tick();
      toast(strings.usage.movedTo(strings.voucher.status[destination]), {
        label: strings.common.undo,
        onPress: () => void commit(changeVoucher(voucher.id, before)),
      });
    }

    function move(voucher: Voucher, changes: Partial<Voucher>) {
      offerUndo(voucher, changes);
      void commit(changeVoucher(voucher.id, changes));
    }

    return {
      offerUndo,
      markUsed: (voucher: Voucher) =>
        move(voucher, {usedAt: timestampOf(clock), usedReason: 'used'}),
      undoUsed: (voucher: Voucher) => move(voucher, NOT_USED),
      extend: (voucher: Voucher, expiryDate: Day) => move(voucher, {expiryDate}),
    };
  }, [clock, commit, haptics, store, strings, toast]);
}
