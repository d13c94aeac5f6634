import {useStrings} from '../../shared/i18n';
import {ActionButton, ButtonRow, Notice, Dialog, type Action} from '../../shared/ui';
import type {VoucherForm} from './useVoucherForm';

interface Props {
  form: VoucherForm;
  alternative?: Action;
  disabled?: boolean;
}

export function SaveBar({form, alternative, disabled}: Props) {
  const strings = useStrings();
  const {warning, failure} = form;
  const waiting = form.saving;
  return (
    <>
      {failure !== undefined && <Notice problem text={failure} />}
      <ButtonRow>
        {alternative && <ActionButton {...alternative} busy={waiting} />}
        <ActionButton
          kind="primary"
          label={strings.common.save}
          disabled={disabled}
          busy={waiting}
          onPress={form.submit}
        />
      </ButtonRow>
      {warning && (
        <Dialog
          closesOnBackdrop={false}
          title={warning.title}
          lines={warning.lines}
          onDismiss={warning.cancel}
          actions={[
            {label: strings.common.cancel, onPress: warning.cancel},
            {label: strings.form.saveAnyway, kind: 'primary', onPress: warning.proceed},
          ]}
        />
      )}
    </>
  );
}
