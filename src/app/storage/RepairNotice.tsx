import {useEffect} from 'react';
import {useStrings} from '../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../shared/store';
import {Dialog, useToast} from '../../shared/ui';
import {repairsAcknowledged} from './status';

/** Tells the user what loading mended, and when a change in the background could not be stored. */
export function RepairNotice() {
  const {common, storage} = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {repairs, writeFailure} = useAppSelector(state => state.storage);

  useEffect(() => {
    if (writeFailure && writeFailure !== 'handled')
      toast(common.notSaved(common.cause(writeFailure)));
  }, [common, toast, writeFailure]);

  if (!repairs) return null;
  const acknowledge = () => dispatch(repairsAcknowledged());
  const lines = repairs.restored ? [storage.restored] : [];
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
