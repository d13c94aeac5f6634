import {useState} from 'react';
import {usualExtensionOf, type Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useDates, useStrings} from '../../shared/i18n';
import {selectToday, useAppSelector} from '../../shared/store';
import {Chip, Dialog} from '../../shared/ui';
import {DatePickerDialog} from '../../widgets/month-grid';

export function ExtendDialog({voucher, onClose}: {voucher: Voucher; onClose(): void}) {
  const {common, usage} = useStrings();
  const dates = useDates();
  const {extend} = useStatusActions();
  const today = useAppSelector(selectToday);
  const [picking, setPicking] = useState(false);
  const usualDate = usualExtensionOf(voucher, today);

  function extendAsUsual() {
    onClose();
    extend(voucher, usualDate);
  }

  return picking ? (
    <DatePickerDialog
      title={usage.newDate}
      chosen={voucher.expiryDate < today ? null : voucher.expiryDate}
      earliest={today}
      onChoose={day => day !== voucher.expiryDate && extend(voucher, day)}
      onClose={onClose}
    />
  ) : (
    <Dialog
      title={usage.extendTitle}
      lines={[usage.threeMonthsHint(dates.format(usualDate, 'full'))]}
      onDismiss={onClose}
      actions={[
        {label: common.cancel, onPress: onClose},
        {label: usage.threeMonths, kind: 'primary', onPress: extendAsUsual},
      ]}>
      <Chip label={usage.anotherDate} onPress={() => setPicking(true)} />
    </Dialog>
  );
}
