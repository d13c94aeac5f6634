import {useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {IconOnlyButton} from '../../shared/ui';
import {DeleteDialog} from './DeleteDialog';

export function DeleteButton({voucher, onDelete}: {voucher: Voucher; onDelete(): void}) {
  const {common} = useStrings();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconOnlyButton icon="bin" label={common.delete} onPress={() => setAsking(true)} />
      {asking && (
        <DeleteDialog vouchers={[voucher]} onDelete={onDelete} onCancel={() => setAsking(false)} />
      )}
    </>
  );
}
