import {useCallback, useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useDevice} from '../../shared/device';

/** Which of the listed vouchers are selected. One that a search hides is never acted on. */
export function useSelection(listed: Voucher[]) {
  const {haptics} = useDevice();
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const stop = useCallback(() => setIds(undefined), []);
  const selectNone = useCallback(() => setIds(new Set()), []);
  const toggle = useCallback(
    (id: string) => {
      haptics.tick();
      setIds(before => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      });
    },
    [haptics],
  );

  const vouchers = ids ? listed.filter(({id}) => ids.has(id)) : [];
  return {
    /** Undefined while the user is not selecting. */
    ids,
    vouchers,
    hasAll: vouchers.length > 0 && vouchers.length === listed.length,
    selectAll: () => setIds(new Set(listed.map(({id}) => id))),
    selectNone,
    toggle,
    stop,
  };
}

export type Selection = ReturnType<typeof useSelection>;
