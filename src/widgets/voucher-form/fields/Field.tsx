import {useEffect, useEffectEvent, useRef} from 'react';
import {View, type TextInput} from 'react-native';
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

interface Props extends Partial<TextFieldProps> {
  fields: FieldState;
  name: FormField;
  /** The text as it was understood, which replaces it when the user leaves the box. */
  understood?: string;
  /** What else the reader found, each one tap away. */
  alternatives?: {label: string; choices: Action[]};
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
    <View ref={scroller.attach(name)} style={layout.stack}>
      <TextField
        ref={box}
        label={strings[name]}
        value={text}
        note={fields.noteOn(name) ?? note}
        autoCorrect={false}
        onChangeText={type}
        onBlur={event => {
          if (understood && understood !== text) type(understood);
          fields.leave(name);
          onBlur?.(event);
        }}
        {...input}
      />
      {alternatives && alternatives.choices.length > 0 && (
        <LabelledField label={alternatives.label}>
          <View role="group" aria-label={alternatives.label} style={layout.wrap}>
            {alternatives.choices.map(choice => (
              <Chip key={choice.label} {...choice} />
            ))}
          </View>
        </LabelledField>
      )}
    </View>
  );
}
