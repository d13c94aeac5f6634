import {useStrings} from '../../shared/i18n';
import {ActionButton, ButtonRow, Dialog, LiveText, Notice, type Action} from '../../shared/ui';
import type {VoucherForm} from './useVoucherForm';

interface Props {
  form: VoucherForm;
  alternative?: Action;
  disabled?: boolean;
}

/** Says why Save scrolled instead of saving. */
function CheckHint() {
  return (
    <LiveText kind="smallStrong" centered>
      {useStrings().form.checkThenSave}
    </LiveText>
  );
}

export function SaveBar({form, alternative, disabled}: Props) {
  const strings = useStrings();
  const {warnings, failure, saving} = form;
  return (
    <>
      {failure !== undefined ? (
        <Notice problem text={failure} />
      ) : (
        form.awaitsCheck && <CheckHint />
      )}
      <ButtonRow>
        {alternative && <ActionButton {...alternative} busy={saving} />}
        <ActionButton
          kind="primary"
          label={strings.common.save}
          disabled={disabled}
          busy={saving}
          onPress={form.submit}
        />
      </ButtonRow>
      {warnings[0] && (
        <Dialog
          closesOnBackdrop={false}
          title={warnings[0].title}
          lines={warnings.map(({text}) => text)}
          onDismiss={form.dismissWarnings}
          actions={[
            {label: strings.common.cancel, onPress: form.dismissWarnings},
            {label: strings.form.saveAnyway, kind: 'primary', onPress: form.saveAnyway},
          ]}
        />
      )}
    </>
  );
}
