import {useState} from 'react';
import {parseTypedAmount} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {groupThousands} from '../../../shared/lib';
import {Chip} from '../../../shared/ui';
import type {VoucherForm} from '../useVoucherForm';
import {Field} from './Field';

/** Most vouchers have no amount, so they get a button in place of the box. */
export function AmountField({form}: {form: VoucherForm}) {
  const strings = useStrings().form;
  const [asked, setAsked] = useState(false);
  const {values, saved, reading} = form;
  if (!asked && !values.amount && !(saved ?? reading)?.amount) {
    return <Chip icon="money" label={strings.addAmount} onPress={() => setAsked(true)} />;
  }

  const typed = parseTypedAmount(values.amount);
  return (
    <Field
      form={form}
      name="amount"
      autoFocus={asked}
      keyboardType="number-pad"
      placeholder={strings.placeholders.amount}
      understood={'won' in typed ? groupThousands(typed.won) : undefined}
    />
  );
}
