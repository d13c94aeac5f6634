import {useEffect, useEffectEvent, useRef, useState, type ComponentType} from 'react';
import {Platform, View, type TextInput} from 'react-native';
import type {Reading} from '../../entities/reading';
import {BARCODE_FORMATS, parseTypedDate} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import type {Day} from '../../shared/lib';
import {selectToday, useAppSelector} from '../../shared/store';
import {
  LabelledField,
  Chip,
  ChipChoices,
  IconOnlyButton,
  layout,
  TextField,
  type FieldNote,
  type TextFieldProps,
} from '../../shared/ui';
import type {VoucherForm} from './useVoucherForm';

const TYPED_FIELDS = ['name', 'brand', 'expiryDate', 'barcodeValue', 'memo'] as const;

interface FieldProps extends Partial<TextFieldProps> {
  form: VoucherForm;
  reading?: Reading;
  name: (typeof TYPED_FIELDS)[number];
}

export function VoucherField({form, reading, name, ...input}: FieldProps) {
  const strings = useStrings().form;
  const box = useRef<TextInput>(null);

  const revealError = useEffectEvent(() => {
    if (TYPED_FIELDS.find(field => form.errors[field]) === name) box.current?.focus();
  });
  useEffect(() => {
    if (form.attempts > 0) revealError();
  }, [form.attempts]);

  function noteOf(): FieldNote | undefined {
    const asRead = reading && name !== 'memo' && !form.edited(name);
    const error = form.shownError(name);
    if (error) return {text: error, problem: true};
    if (asRead && !reading[name]) return {text: strings.notDetected, problem: true};
    return asRead && reading.unsure.includes(name) ? {text: strings.pleaseCheck} : undefined;
  }

  return (
    <TextField
      ref={box}
      label={strings[name]}
      value={form.values[name]}
      note={noteOf()}
      autoCorrect={false}
      onChangeText={text => form.edit({[name]: text})}
      onBlur={() => form.leave(name)}
      {...input}
    />
  );
}

interface Props {
  form: VoucherForm;
  reading?: Reading;
  DatePicker: ComponentType<{
    title: string;
    chosen: Day | null;
    onChoose(day: Day): void;
    onClose(): void;
  }>;
}

export function VoucherFields({form, reading, DatePicker}: Props) {
  const strings = useStrings().form;
  const [picking, setPicking] = useState(false);
  const {values} = form;
  const shared = {form, reading};

  const typedDate = parseTypedDate(values.expiryDate, useAppSelector(selectToday));
  const day = 'day' in typedDate ? typedDate.day : null;
  const otherDates = reading?.otherDates.length
    ? [reading.expiryDate, ...reading.otherDates].filter(other => other && other !== day)
    : [];

  function typeCode(barcodeValue: string) {
    // Nearly every voucher uses Code 128, so a number typed from scratch is drawn as that.
    const fromScratch =
      !values.barcodeValue && values.barcodeFormat === 'NONE' && !values.exactCode;
    form.edit(fromScratch ? {barcodeValue, barcodeFormat: 'CODE128'} : {barcodeValue});
  }

  return (
    <>
      <VoucherField {...shared} name="name" />
      <VoucherField {...shared} name="brand" />
      <VoucherField
        {...shared}
        name="expiryDate"
        placeholder="YYYY-MM-DD"
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        // Shows how the date was understood.
        onBlur={() =>
          day && day !== values.expiryDate ? form.edit({expiryDate: day}) : form.leave('expiryDate')
        }
        after={
          <IconOnlyButton
            icon="calendar"
            label={strings.pickDate}
            onPress={() => setPicking(true)}
          />
        }
      />
      {otherDates.length > 0 && (
        <LabelledField label={strings.otherDates}>
          <View role="group" aria-label={strings.otherDates} style={layout.wrap}>
            {otherDates.map(expiryDate => (
              <Chip key={expiryDate} label={expiryDate} onPress={() => form.edit({expiryDate})} />
            ))}
          </View>
        </LabelledField>
      )}
      <VoucherField
        {...shared}
        name="barcodeValue"
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        onChangeText={typeCode}
      />
      <LabelledField label={strings.barcodeFormat}>
        <ChipChoices
          label={strings.barcodeFormat}
          options={BARCODE_FORMATS}
          chosen={values.barcodeFormat}
          labelOf={format => (format === 'NONE' ? strings.noFormat : format)}
          onChoose={barcodeFormat => form.edit({barcodeFormat})}
        />
      </LabelledField>
      {picking && (
        <DatePicker
          title={strings.pickDate}
          chosen={day}
          onChoose={expiryDate => form.edit({expiryDate})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
