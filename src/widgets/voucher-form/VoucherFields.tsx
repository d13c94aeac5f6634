import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {useStrings} from '../../shared/i18n';
import {layout, PageScrollView} from '../../shared/ui';
import {AmountField} from './fields/AmountField';
import {BarcodeField} from './fields/BarcodeField';
import {BrandField} from './fields/BrandField';
import {DateField, type DateFieldProps} from './fields/DateField';
import {Field} from './fields/Field';

interface Props extends DateFieldProps {
  /** Scrolls with the fields, above them. */
  children?: ReactNode;
  reading?: unknown;
}

export function VoucherFields({form, DatePicker, children}: Props) {
  const strings = useStrings().form;
  const {attach, attachScrollView, isBelowFold, scrollTo} = form.scroller;
  const inMemo = useRef(false);
  // iOS scrolls to a one-line field by itself, but not to the memo.
  const followMemo = () => inMemo.current && isBelowFold('memo') && scrollTo('memo');

  return (
    <View ref={attach('window')} style={layout.fill}>
      <PageScrollView ref={attachScrollView} onLayout={followMemo}>
        <View ref={attach('content')} style={layout.stack}>
          {children}
          <Field form={form} name="name" />
          <BrandField form={form} />
          <DateField form={form} DatePicker={DatePicker} />
          <BarcodeField form={form} />
          <AmountField form={form} />
          <Field
            form={form}
            name="memo"
            multiline
            visibleLines={2}
            autoCorrect
            placeholder={strings.placeholders.memo}
            onFocus={() => {
              inMemo.current = true;
              followMemo();
            }}
            onBlur={() => (inMemo.current = false)}
          />
        </View>
      </PageScrollView>
    </View>
  );
}
