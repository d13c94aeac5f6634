import {Platform} from 'react-native';
import type {Code, Reading} from '../../../entities/reading';
import {groupDigits, parseTypedCode, tidiedTextOf, typedCodeOf} from '../../../entities/voucher';
import {RescanButton, useRescan} from '../../../features/rescan-barcode';
import {useStrings, type Dictionary} from '../../../shared/i18n';
import type {FieldNote} from '../../../shared/ui';
import {flagOf} from '../readingFlags';
import type {VoucherForm} from '../useVoucherForm';
import {Field} from './Field';
import {FormatRow} from './FormatRow';

const rivalCodesOf = ({barcodeValue, barcodeFormat, otherCodes}: Reading): Code[] =>
  otherCodes.length > 0 ? [{value: barcodeValue, format: barcodeFormat}, ...otherCodes] : [];

function rescanNoteOf(found: Reading, strings: Dictionary): FieldNote {
  const {rescanNone, rescanFound} = strings.edit;
  if (!found.barcodeValue && !found.codeTooLong) return {text: rescanNone, problem: true};
  return flagOf(found, 'barcodeValue', strings) ?? {text: rescanFound};
}

export function BarcodeField({form}: {form: VoucherForm}) {
  const strings = useStrings();
  const typed = form.values.barcodeValue;
  const code = parseTypedCode(typed);
  const choose = ({value, format}: Code) => form.edit('barcodeValue', typedCodeOf(value, format));
  const rescan = useRescan(form.saved, code.value, choose);

  const reading = rescan.found ?? form.reading;
  const choices = (reading?.unsure.includes('barcodeValue') ? rivalCodesOf(reading) : [])
    .filter(other => other.value !== code.value)
    .map(other => ({label: groupDigits(other.value), onPress: () => choose(other)}));

  return (
    <>
      <Field
        form={form}
        name="barcodeValue"
        autoCapitalize="none"
        // Digits and Latin letters with no suggestions, which each platform names its own way.
        keyboardType={Platform.select({
          ios: 'numbers-and-punctuation',
          android: 'visible-password',
        })}
        understood={tidiedTextOf(typed)}
        note={rescan.found && rescan.isCurrent ? rescanNoteOf(rescan.found, strings) : undefined}
        alternatives={{label: strings.form.otherCodes, choices}}
      />
      <FormatRow
        format={code.format}
        onChoose={chosenFormat => form.edit('barcodeValue', {...typed, chosenFormat})}
      />
      {form.saved?.photo && <RescanButton busy={rescan.busy} onPress={rescan.start} />}
    </>
  );
}
