import {useStrings} from '../../../shared/i18n';
import type {VoucherForm} from '../useVoucherForm';
import {Field} from './Field';

export function BrandField({form}: {form: VoucherForm}) {
  const strings = useStrings().form;
  const {reading, values} = form;
  const choices = (reading?.otherBrand ? [reading.brand, reading.otherBrand] : [])
    .filter(brand => brand && brand !== values.brand)
    .map(brand => ({label: brand, onPress: () => form.edit('brand', brand)}));
  return <Field form={form} name="brand" alternatives={{label: strings.otherBrand, choices}} />;
}
