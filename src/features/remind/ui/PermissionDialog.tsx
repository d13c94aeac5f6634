import {selectSettings, settingsChanged} from '../../../entities/settings';
import {selectHasVouchers} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, type RootState} from '../../../shared/store';
import {Dialog} from '../../../shared/ui';
import {askToNotify, selectPermission} from '../model/permission';

const selectTimeToAsk = (state: RootState) =>
  selectHasVouchers(state) &&
  !selectSettings(state).askedToNotify &&
  (selectPermission(state) ?? 'granted') !== 'granted';

/** Asks once, after the first voucher has given the user a reason to say yes. */
export function PermissionDialog() {
  const {reminders} = useStrings();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectTimeToAsk)) return null;

  const decline = () => dispatch(settingsChanged({askedToNotify: true}));
  return (
    <Dialog
      closesOnBackdrop={false}
      title={reminders.askTitle}
      lines={[reminders.askHint]}
      onDismiss={decline}
      actions={[
        {label: reminders.notNow, onPress: decline},
        {label: reminders.allow, kind: 'primary', onPress: () => dispatch(askToNotify())},
      ]}
    />
  );
}
