import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {layout, PageScrollView} from '../../shared/ui';
import {AmountField} from './fields/AmountField';
import {BarcodeField} from './fields/BarcodeField';
import {BrandField} from './fields/BrandField';
import {DateField, type DateFieldProps} from './fields/DateField';
import {Field} from './fields/Field';
import {LowerFields} from './fields/LowerFields';
import {MemoField} from './fields/MemoField';

const FieldList = memo(function FieldList({fields, DatePicker}: DateFieldProps) {
  return (
    <>
      <Field fields={fields} name="name" />
      <BrandField fields={fields} />
      <DateField fields={fields} DatePicker={DatePicker} />
      <BarcodeField fields={fields} />
      <LowerFields fields={fields}>
        <AmountField fields={fields} />
        <MemoField fields={fields} />
      </LowerFields>
    </>
  );
});

interface Props extends DateFieldProps {
  /** Scrolls with the fields, above them. */
  children?: ReactNode;
}

export function VoucherFields({fields, DatePicker, children}: Props) {
  const {attach, scrollViewProps} = fields.scroller;
  return (
    <PageScrollView {...scrollViewProps}>
      <View ref={attach('content')} style={layout.stack}>
        {children}
        <FieldList fields={fields} DatePicker={DatePicker} />
      </View>
    </PageScrollView>
  );
}
