import {useStrings} from '../../../shared/i18n';
import type {FieldState} from '../useFieldState';
import {Field} from './Field';

export function MemoField({fields}: {fields: FieldState}) {
  const {placeholders} = useStrings().form;
  const {saved, scroller} = fields;
  return (
    <Field
      fields={fields}
      name="memo"
      multiline
      visibleLines={saved?.memo ? 4 : 2}
      autoCorrect
      placeholder={placeholders.memo}
      // iOS scrolls to a one-line field by itself, but not to this one.
      onFocus={() => scroller.follow('memo')}
      onBlur={() => scroller.follow(null)}
    />
  );
}
