import {useStrings} from '../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../shared/store';
import {Dialog} from '../../shared/ui';
import {repairsAcknowledged} from './status';

/** Tells the user what loading mended. */
export function RepairNotice() {
  const {common, storage} = useStrings();
  const dispatch = useAppDispatch();
  const repairs = useAppSelector(state => state.storage.repairs);
  if (!repairs) return null;

  const acknowledge = () => dispatch(repairsAcknowledged());
  const lines = repairs.restored ? [storage.restored] : [];
  if (repairs.reset) lines.push(storage.reset);
  if (repairs.rejected > 0) lines.push(storage.rejected(repairs.rejected));
  return (
    <Dialog
      closesOnBackdrop={false}
      title={storage.repairedTitle}
      lines={lines}
      onDismiss={acknowledge}
      actions={[{label: common.ok, kind: 'primary', onPress: acknowledge}]}
    />
  );
}
