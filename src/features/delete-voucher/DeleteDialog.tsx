import type {Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {useAppDispatch} from '../../shared/store';
import {Dialog, useSinglePress, useToast} from '../../shared/ui';
import {deleteVouchers} from './deleteVoucher';

interface Props {
  vouchers: Voucher[];
  /** Called as the user confirms, before the delete is stored. */
  onDelete(): void;
  onCancel(): void;
}

export function DeleteDialog({vouchers, onDelete, onCancel}: Props) {
  const {common, detail} = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const count = vouchers.length;

  const confirm = useSinglePress(async () => {
    onDelete();
    const outcome = await dispatch(deleteVouchers(vouchers)).then(
      () => detail.deletedToast(count),
      error => detail.notDeleted(common.cause(failureOf(error))),
    );
    toast(outcome, undefined, count === 1 ? vouchers[0]?.name : undefined);
  });

  return (
    <Dialog
      title={detail.deleteTitle(count)}
      lines={[detail.deleteHint(count)]}
      onDismiss={onCancel}
      actions={[
        {label: common.cancel, onPress: onCancel},
        {label: common.delete, kind: 'danger', onPress: confirm},
      ]}
    />
  );
}
