import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {layout, memoExceptChildren, PageScrollView} from '../../shared/ui';
import {AmountField} from './fields/AmountField';
import {BarcodeField} from './fields/BarcodeField';
import {BrandField} from './fields/BrandField';
import {DateField, type DateFieldProps} from './fields/DateField';
import {Field} from './fields/Field';
import {MemoField} from './fields/MemoField';

const FieldList = memo(function FieldList({fields, DatePicker}: DateFieldProps) {
  return (
    <>
      <Field fields={fields} name="name" />
      <BrandField fields={fields} />
      <DateField fields={fields} DatePicker={DatePicker} />
      <BarcodeField fields={fields} />
      <AmountField fields={fields} />
      <MemoField fields={fields} />
    </>
  );
});

interface Props extends DateFieldProps {
  /** Scrolls with the fields, above them. */
  children?: ReactNode;
}

export const VoucherFields = memoExceptChildren(function VoucherFields({
  fields,
  DatePicker,
  children,
}: Props) {
  const {attach, attachScrollView, keepFollowedInView} = fields.scroller;
  return (
    <View ref={attach('window')} style={layout.fill}>
      <PageScrollView ref={attachScrollView} onLayout={keepFollowedInView}>
        <View ref={attach('content')} style={layout.stack}>
          {children}
          <FieldList fields={fields} DatePicker={DatePicker} />
        </View>
      </PageScrollView>
    </View>
  );
});
