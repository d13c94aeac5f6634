import {useState, type ComponentType} from 'react';
import {Platform} from 'react-native';
import {parseTypedDate} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import type {Day} from '../../../shared/lib';
import {selectToday, useAppSelector} from '../../../shared/store';
import {IconOnlyButton} from '../../../shared/ui';
import type {FieldState} from '../useFieldState';
import {Field} from './Field';

interface DatePickerProps {
  title: string;
  chosen: Day | null;
  onChoose(day: Day): void;
  onClose(): void;
}

export interface DateFieldProps {
  fields: FieldState;
  /** Handed in by the page, since one widget may not import another. */
  DatePicker: ComponentType<DatePickerProps>;
}

type PickerButtonProps = Pick<DateFieldProps, 'DatePicker'> &
  Pick<DatePickerProps, 'chosen' | 'onChoose'>;

function PickerButton({DatePicker, ...picker}: PickerButtonProps) {
  const {pickDate} = useStrings().form;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <IconOnlyButton icon="calendar" label={pickDate} onPress={() => setPicking(true)} />
      {picking && <DatePicker {...picker} title={pickDate} onClose={() => setPicking(false)} />}
    </>
  );
}

export function DateField({fields, DatePicker}: DateFieldProps) {
  const strings = useStrings().form;
  const {reading, values} = fields;
  const typed = parseTypedDate(values.expiryDate, useAppSelector(selectToday));
  const day = 'day' in typed ? typed.day : undefined;
  const choose = (chosen: Day) => fields.edit('expiryDate', chosen);
  const choices = (reading?.otherDates.length ? [reading.expiryDate, ...reading.otherDates] : [])
    .filter(other => other && other !== day)
    .map(other => ({label: other, onPress: () => choose(other)}));

  return (
    <Field
      fields={fields}
      name="expiryDate"
      placeholder={strings.placeholders.expiryDate}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      understood={day}
      alternatives={{label: strings.otherDates, choices}}
      after={<PickerButton DatePicker={DatePicker} chosen={day ?? null} onChoose={choose} />}
    />
  );
}
