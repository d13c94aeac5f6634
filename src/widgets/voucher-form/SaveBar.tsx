import {useStrings} from '../../shared/i18n';
import {
  ActionButton,
  ButtonRow,
  Dialog,
  LiveText,
  Notice,
  useDoubleTapShield,
  useSinglePress,
  type Action,
} from '../../shared/ui';
import type {VoucherForm} from './useVoucherForm';

interface Props {
  form: VoucherForm;
  alternative?: Action;
  disabled?: boolean;
}

/** Says why Save scrolled instead of saving. A double tap doesn't save past it. */
function CheckHint() {
  useDoubleTapShield();
  return (
    <LiveText kind="smallStrong" centered>
      {useStrings().form.checkThenSave}
    </LiveText>
  );
}

export function SaveBar({form, alternative, disabled}: Props) {
  const strings = useStrings();
  const {warnings, failure, fieldToCheck} = form;
  // One for all the buttons, so that none acts while a save is under way.
  const press = useSinglePress(async (action: () => unknown) => action());
  return (
    <>
      {failure !== undefined ? (
        <Notice problem text={failure} />
      ) : (
        fieldToCheck && <CheckHint key={fieldToCheck} />
      )}
      <ButtonRow>
        {alternative && (
          <ActionButton label={alternative.label} onPress={() => void press(alternative.onPress)} />
        )}
        <ActionButton
          kind="primary"
          label={strings.common.save}
          disabled={disabled}
          onPress={() => void press(form.submit)}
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
            {
              label: strings.form.saveAnyway,
              kind: 'primary',
              onPress: () => void press(form.saveAnyway),
            },
          ]}
        />
      )}
    </>
  );
}
