import {memo, useRef, useState} from 'react';
import {changeVoucher, type Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, type RouteProps} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';
import {Page} from '../../shared/ui';
import {DatePickerDialog} from '../../widgets/month-grid';
import {RequireVoucher} from '../../widgets/require-voucher';
import {
  SaveBar,
  UnsavedChangesGuard,
  useVoucherForm,
  VoucherFields,
} from '../../widgets/voucher-form';

interface Props {
  voucher: Voucher;
  /** Keeps `voucher` at this value, until it is called with null. */
  hold(voucher: Voucher | null): void;
}

const EditForm = memo(function EditForm({voucher, hold}: Props) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const finished = useRef(false);
  const form = useVoucherForm({
    saved: voucher,
    async onSave(_, changes) {
      if (Object.keys(changes).length > 0) {
        // Its own change must not redraw a form that is about to close.
        hold(voucher);
        await dispatch(changeVoucher(voucher.id, changes)).finally(() => hold(null));
      }
      finished.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Page
      avoidsKeyboard
      title={strings.edit.title}
      onBack={navigation.goBack}
      footer={<SaveBar form={form} />}>
      <VoucherFields fields={form.fields} DatePicker={DatePickerDialog} />
      <UnsavedChangesGuard
        losses={form.changed ? [strings.form.discardChanges] : []}
        finished={finished}
      />
    </Page>
  );
});

export function EditPage({route}: RouteProps<'Edit'>) {
  const [held, hold] = useState<Voucher | null>(null);
  return (
    <RequireVoucher id={route.params.id}>
      {voucher => <EditForm voucher={held ?? voucher} hold={hold} />}
    </RequireVoucher>
  );
}
