import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {changeVoucher, codeFields, type Voucher} from '../../entities/voucher';
import {RescanButton} from '../../features/rescan-barcode';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, type RouteProps} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';
import {Page, PageScrollView} from '../../shared/ui';
import {DatePickerDialog} from '../../widgets/month-grid';
import {
  UnsavedChangesGuard,
  SaveBar,
  useVoucherForm,
  VoucherField,
  VoucherFields,
} from '../../widgets/voucher-form';
import {RequireVoucher} from '../../widgets/require-voucher';

function EditForm({voucher}: {voucher: Voucher}) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const finished = useRef(false);
  const scroller = useRef<ScrollView>(null);
  const inMemo = useRef(false);
  // iOS scrolls to a one-line field by itself, but not to the memo.
  const followMemo = () => inMemo.current && scroller.current?.scrollToEnd();
  const form = useVoucherForm({
    base: voucher,
    stored: true,
    async onSave(details) {
      await dispatch(changeVoucher(voucher.id, details));
      finished.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Page title={strings.edit.title} onBack={navigation.goBack} footer={<SaveBar form={form} />}>
      <PageScrollView ref={scroller} onLayout={followMemo}>
        <VoucherFields form={form} DatePicker={DatePickerDialog} />
        {voucher.photo && (
          <RescanButton
            photo={voucher.photo}
            onFound={(code, barcodeFormat) => form.edit({...codeFields(code), barcodeFormat})}
          />
        )}
        <VoucherField
          form={form}
          name="memo"
          multiline
          autoCorrect
          onFocus={() => {
            inMemo.current = true;
            followMemo();
          }}
          onBlur={() => {
            inMemo.current = false;
            form.leave('memo');
          }}
        />
      </PageScrollView>
      <UnsavedChangesGuard
        losses={form.changed ? [strings.form.discardChanges] : []}
        finished={finished}
      />
    </Page>
  );
}

export function EditPage({route}: RouteProps<'Edit'>) {
  return (
    <RequireVoucher id={route.params.id}>
      {voucher => <EditForm voucher={voucher} />}
    </RequireVoucher>
  );
}
