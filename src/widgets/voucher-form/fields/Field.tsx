import {useEffect, useEffectEvent, useRef} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import type {FormField} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {
  Chip,
  LabelledField,
  layout,
  TextField,
  type Action,
  type TextFieldProps,
} from '../../../shared/ui';
import type {FieldState} from '../useFieldState';

interface AlternativesProps {
  label: string;
  choices: Action[];
}

interface Props extends Partial<TextFieldProps> {
  fields: FieldState;
  name: FormField;
  /** The text as it was understood, which replaces it when the user leaves the box. */
  understood?: string;
  /** What else the reader found, each one tap away. */
  alternatives?: AlternativesProps;
}

function Alternatives({label, choices}: AlternativesProps) {
  if (choices.length === 0) return null;
  return (
    <View style={styles.alternatives}>
      <LabelledField label={label}>
        <View role="group" aria-label={label} style={layout.wrap}>
          {choices.map(choice => (
            <Chip key={choice.label} {...choice} />
          ))}
        </View>
      </LabelledField>
    </View>
  );
}

export function Field({fields, name, understood, alternatives, note, onBlur, ...input}: Props) {
  const strings = useStrings().form;
  const box = useRef<TextInput>(null);
  const {values, scroller} = fields;
  const value = values[name];
  const text = typeof value === 'string' ? value : value.text;
  const type = (typed: string) =>
    fields.edit(name, typeof value === 'string' ? typed : {...value, text: typed});

  const revealError = useEffectEvent(() => {
    if (fields.firstWrongField() !== name) return;
    box.current?.focus();
    scroller.scrollTo(name);
  });
  useEffect(() => {
    if (fields.refusals > 0) revealError();
  }, [fields.refusals]);

  return (
    <TextField
      ref={box}
      frameRef={scroller.attach(name)}
      label={strings[name]}
      value={text}
      note={fields.noteOn(name) ?? note}
      footer={alternatives && <Alternatives {...alternatives} />}
      autoCorrect={false}
      onChangeText={type}
      onBlur={event => {
        if (understood && understood !== text) type(understood);
        fields.leave(name);
        onBlur?.(event);
      }}
      {...input}
    />
  );
}

const styles = StyleSheet.create({alternatives: {paddingTop: 8}});
