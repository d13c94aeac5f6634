import {useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {useAppDispatch} from '../../shared/store';
import {IconOnlyButton, Dialog, useAsyncPress, useToast} from '../../shared/ui';
import {deleteVouchers} from './deleteVoucher';

export function DeleteButton({voucher, onDelete}: {voucher: Voucher; onDelete(): void}) {
  const {common, detail} = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const cancel = () => setAsking(false);

  const [confirm] = useAsyncPress(async () => {
    onDelete();
    await dispatch(deleteVouchers([voucher])).then(
      () => toast(detail.deletedToast, undefined, voucher.name),
      error => toast(detail.notDeleted(common.cause(failureOf(error))), undefined, voucher.name),
    );
  });

  return (
    <>
      <IconOnlyButton icon="bin" label={common.delete} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={detail.deleteTitle}
          lines={[detail.deleteHint]}
          onDismiss={cancel}
          actions={[
            {label: common.cancel, onPress: cancel},
            {label: common.delete, kind: 'danger', onPress: confirm},
          ]}
        />
      )}
    </>
  );
}
