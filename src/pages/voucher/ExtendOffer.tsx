import {useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useStrings} from '../../shared/i18n';
import {Chip, Notice} from '../../shared/ui';
import {DatePickerDialog} from '../../widgets/month-grid';

export function ExtendOffer({voucher}: {voucher: Voucher}) {
  const {usage} = useStrings();
  const statusActions = useStatusActions();
  const [picking, setPicking] = useState(false);
  return (
    <Notice icon="hourglass" text={usage.mayExtend}>
      <Chip label={usage.newDate} onPress={() => setPicking(true)} />
      {picking && (
        <DatePickerDialog
          title={usage.newDate}
          chosen={null}
          onChoose={day => statusActions.extend(voucher, day)}
          onClose={() => setPicking(false)}
        />
      )}
    </Notice>
  );
}
