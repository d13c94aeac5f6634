import {useMemo} from 'react';
import {
  NOT_USED,
  saveVouchers,
  statusOf,
  withChange,
  type Voucher,
  type VoucherChange,
} from '../../entities/voucher';
import {timestampOf, useDevice} from '../../shared/device';
import {useDates, useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {selectToday, useAppStore} from '../../shared/store';
import {useCommit, useToast} from '../../shared/ui';

/** The change that leads back from `after`, and touches no other field. */
function changeBack(before: Voucher, after: Voucher): VoucherChange {
  const change: Record<string, unknown> & VoucherChange = {id: before.id};
  for (const key of Object.keys(before) as (keyof Voucher)[]) {
    if (key !== 'updatedAt' && before[key] !== after[key]) change[key as string] = before[key];
  }
  return change;
}

/** Moves vouchers between Unused, Used and Expired, says where they went, and offers the way back. */
export function useStatusActions() {
  const store = useAppStore();
  const commit = useCommit();
  const {clock, haptics} = useDevice();
  const strings = useStrings();
  const dates = useDates();
  const toast = useToast();

  return useMemo(() => {
    const {common, list, usage} = strings;
    const today = () => selectToday(store.getState());
    const save = (change: VoucherChange[]) =>
      void commit(saveVouchers({change, shownAtOnce: true}));
    const usedNow = (usedReason: Voucher['usedReason']) => ({
      usedAt: timestampOf(clock),
      usedReason,
    });

    /** `ifUnmoved` is what to say of a change that leaves the voucher in its tab. */
    function announce(vouchers: Voucher[], changes: Partial<Voucher>, ifUnmoved?: string) {
      const [first] = vouchers;
      if (!first) return;
      const now = timestampOf(clock);
      const changed = (voucher: Voucher) => withChange(voucher, changes, now);
      const undo = () => save(vouchers.map(voucher => changeBack(voucher, changed(voucher))));
      const tab = statusOf(changed(first), today());
      const unmoved = tab === statusOf(first, today());
      haptics.tick();
      toast(
        unmoved && ifUnmoved ? ifUnmoved : usage.movedTo(strings.voucher.status[tab]),
        {label: common.undo, onPress: undo},
        vouchers.length === 1 ? first.name : list.count(vouchers.length),
      );
    }

    function change(vouchers: Voucher[], changes: Partial<Voucher>, ifUnmoved?: string) {
      announce(vouchers, changes, ifUnmoved);
      save(vouchers.map(({id}) => ({...changes, id})));
    }

    return {
      change,
      /** For a change that the caller has stored. */
      offerUndo: (voucher: Voucher, changes: Partial<Voucher>, ifUnmoved?: string) =>
        announce([voucher], changes, ifUnmoved),
      markUsed: (voucher: Voucher) => change([voucher], usedNow('used')),
      markAllUsed: (vouchers: Voucher[]) => change(vouchers, usedNow('used')),
      markRefunded: (voucher: Voucher) => change([voucher], usedNow('refunded')),
      undoUsed: (voucher: Voucher) => change([voucher], NOT_USED),
      extend: (voucher: Voucher, expiryDate: Day) =>
        change([voucher], {expiryDate}, usage.extendedTo(dates.brief(expiryDate, today()))),
    };
  }, [clock, commit, dates, haptics, store, strings, toast]);
}
