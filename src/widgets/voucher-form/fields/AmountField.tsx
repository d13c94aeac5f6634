import {useState} from 'react';
import {View} from 'react-native';
import {parseTypedAmount} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {groupThousands} from '../../../shared/lib';
import {Chip, layout} from '../../../shared/ui';
import type {FieldState} from '../useFieldState';
import {Field} from './Field';

/** Most vouchers have no amount, so they get a button in place of the box. */
export function AmountField({fields}: {fields: FieldState}) {
  const strings = useStrings().form;
  const [asked, setAsked] = useState(false);
  const {values, saved, reading} = fields;
  if (!asked && !values.amount && !(saved ?? reading)?.amount) {
    return (
      <View style={layout.wrap}>
        <Chip icon="plus" label={strings.addAmount} onPress={() => setAsked(true)} />
      </View>
    );
  }

  const typed = parseTypedAmount(values.amount);
  return (
    <Field
      fields={fields}
      name="amount"
      autoFocus={asked}
      keyboardType="number-pad"
      placeholder={strings.placeholders.amount}
      understood={'won' in typed ? groupThousands(typed.won) : undefined}
    />
  );
}
