import {Fragment, memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {layout, NextFrame, PageScrollView} from '../../shared/ui';
import {AmountField} from './fields/AmountField';
import {BarcodeField} from './fields/BarcodeField';
import {BrandField} from './fields/BrandField';
import {DateField, type DateFieldProps} from './fields/DateField';
import {Field} from './fields/Field';
import {MemoField} from './fields/MemoField';

const FieldList = memo(function FieldList({fields, DatePicker}: DateFieldProps) {
  // For a new voucher, the last two are empty or lie below the fold.
  const Last = fields.saved ? Fragment : NextFrame;
  return (
    <>
      <Field fields={fields} name="name" />
      <BrandField fields={fields} />
      <DateField fields={fields} DatePicker={DatePicker} />
      <BarcodeField fields={fields} />
      <Last>
        <AmountField fields={fields} />
        <MemoField fields={fields} />
      </Last>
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
