import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {changeVoucher, codeFields, type Voucher} from '../../entities/voucher';
import {RescanButton} from '../../features/rescan-barcode';
import {useStrings} from '../../shared/i18n';
import {useRoutes, type RouteProps} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';
import {Page, Scroller} from '../../shared/ui';
import {DatePrompt} from '../../widgets/month-grid';
import {
  LeaveGuard,
  SaveBar,
  useVoucherForm,
  VoucherField,
  VoucherFields,
} from '../../widgets/voucher-form';
import {VoucherGate} from '../../widgets/voucher-gate';

function EditForm({voucher}: {voucher: Voucher}) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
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
      if (routes.isFocused()) routes.goBack();
    },
  });

  return (
    <Page title={strings.edit.title} onBack={routes.goBack} footer={<SaveBar form={form} />}>
      <Scroller ref={scroller} onLayout={followMemo}>
        <VoucherFields form={form} DatePicker={DatePrompt} />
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
      </Scroller>
      <LeaveGuard losses={form.changed ? [strings.form.discardChanges] : []} finished={finished} />
    </Page>
  );
}

export function EditPage({route}: RouteProps<'Edit'>) {
  return (
    <VoucherGate id={route.params.id}>{voucher => <EditForm voucher={voucher} />}</VoucherGate>
  );
}
