import {useLeaveQuestion} from '../../features/confirm-leave';
import {dismissItems, isUnsaved, type ImportRow} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {useAppDispatch} from '../../shared/store';
import {Dialog} from '../../shared/ui';

/** Asks before unsaved vouchers are dropped. Those found in the photo library can wait on Home. */
export function LeaveGuard({rows}: {rows: ImportRow[]}) {
  const {form, importList} = useStrings();
  const dispatch = useAppDispatch();
  const unsaved = rows.filter(isUnsaved).map(({item}) => item);
  const question = useLeaveQuestion(unsaved.length > 0);
  if (!question) return null;

  const lost = unsaved.filter(({source}) => source !== 'library');
  const canWait = unsaved.length > 0 && lost.length === 0;
  const discard = () => {
    dispatch(dismissItems(canWait ? unsaved : lost));
    question.leave();
  };
  return (
    <Dialog
      title={form.discardTitle}
      lines={[canWait ? importList.canWait(unsaved.length) : importList.unsaved(lost.length)]}
      onDismiss={question.stay}
      actions={[
        canWait
          ? {label: importList.later, onPress: question.leave}
          : {label: importList.stay, onPress: question.stay},
        {label: form.discard, kind: 'danger', onPress: discard},
      ]}
    />
  );
}
