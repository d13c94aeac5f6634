import {useStrings} from '../../../shared/i18n';
import type {FieldState} from '../useFieldState';
import {Field} from './Field';

export function BrandField({fields}: {fields: FieldState}) {
  const strings = useStrings().form;
  const {reading, values} = fields;
  const choices = (reading?.otherBrand ? [reading.brand, reading.otherBrand] : [])
    .filter(brand => brand && brand !== values.brand)
    .map(brand => ({label: brand, onPress: () => fields.edit('brand', brand)}));
  return <Field fields={fields} name="brand" alternatives={{label: strings.otherBrand, choices}} />;
}
