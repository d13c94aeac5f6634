import {use, useCallback, useEffect, useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useDevice} from '../../shared/device';
import {ScreenFocusContext} from '../../shared/ui';

/** Which of the listed vouchers are selected. One that a search hides is never acted on. */
export function useSelection(listed: Voucher[]) {
  const {haptics, system} = useDevice();
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const stop = useCallback(() => setIds(undefined), []);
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

  const takesBack = use(ScreenFocusContext) && ids !== undefined;
  useEffect(() => (takesBack ? system.onBack(stop) : undefined), [stop, system, takesBack]);

  const vouchers = ids ? listed.filter(({id}) => ids.has(id)) : [];
  return {
    /** Undefined while the user is not selecting. */
    ids,
    vouchers,
    hasAll: vouchers.length > 0 && vouchers.length === listed.length,
    selectAll: () => setIds(new Set(listed.map(({id}) => id))),
    selectNone: () => setIds(new Set()),
    toggle,
    stop,
  };
}

export type Selection = ReturnType<typeof useSelection>;
