import {Platform} from 'react-native';
import type {Code, Reading} from '../../../entities/reading';
import {groupDigits, parseTypedCode, tidiedTextOf, typedCodeOf} from '../../../entities/voucher';
import {RescanButton, useRescan} from '../../../features/rescan-barcode';
import {useStrings, type Dictionary} from '../../../shared/i18n';
import type {FieldNote} from '../../../shared/ui';
import {flagOf} from '../readingFlags';
import type {FieldState} from '../useFieldState';
import {Field} from './Field';
import {FormatRow} from './FormatRow';
import {LowerFields} from './LowerFields';

/** The reader's own code, which undoes a slip, and its rivals where it was unsure. */
const codesOf = ({barcodeValue, barcodeFormat, unsure, otherCodes}: Reading): Code[] => [
  {value: barcodeValue, format: barcodeFormat},
  ...(unsure.includes('barcodeValue') ? otherCodes : []),
];

function rescanNoteOf(found: Reading, strings: Dictionary): FieldNote {
  const {rescanNone, rescanFound} = strings.edit;
  if (!found.barcodeValue && !found.codeTooLong) return {text: rescanNone};
  return flagOf(found, 'barcodeValue', strings) ?? {text: rescanFound};
}

export function BarcodeField({fields}: {fields: FieldState}) {
  const strings = useStrings();
  const typed = fields.values.barcodeValue;
  const code = parseTypedCode(typed);
  const choose = ({value, format}: Code) => fields.edit('barcodeValue', typedCodeOf(value, format));
  const rescan = useRescan(fields.saved, code.value, choose);

  const reading = rescan.found ?? fields.reading;
  const choices = (reading ? codesOf(reading) : [])
    .filter(({value}) => value && value !== code.value)
    .map(other => ({label: groupDigits(other.value), onPress: () => choose(other)}));

  return (
    <>
      <Field
        fields={fields}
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
      <LowerFields fields={fields}>
        <FormatRow
          format={code.format}
          onChoose={chosenFormat => fields.edit('barcodeValue', {...typed, chosenFormat})}
        />
      </LowerFields>
      {fields.saved?.photo && <RescanButton busy={rescan.busy} onPress={rescan.start} />}
    </>
  );
}
