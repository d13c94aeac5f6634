import {useState} from 'react';
import {selectSettings, settingsChanged} from '../../../entities/settings';
import {selectHasVouchers} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector, type RootState} from '../../../shared/store';
import {Dialog} from '../../../shared/ui';
import {askToNotify} from '../model/permission';
import {selectReminderStatus} from '../model/status';

const selectTimeToAsk = (state: RootState) =>
  selectHasVouchers(state) &&
  !selectSettings(state).askedToNotify &&
  selectReminderStatus(state).permission === 'undetermined';

/** Asks once, after the first voucher has given the user a reason to say yes. */
export function PermissionDialog() {
  const {reminders} = useStrings();
  const dispatch = useAppDispatch();
  // On a full disk the stored answer is rolled back, and the question must still close.
  const [answered, setAnswered] = useState(false);
  if (!useAppSelector(selectTimeToAsk) || answered) return null;

  function decline() {
    setAnswered(true);
    dispatch(settingsChanged({askedToNotify: true}));
  }

  function allow() {
    setAnswered(true);
    dispatch(askToNotify());
  }

  return (
    <Dialog
      closesOnBackdrop={false}
      title={reminders.askTitle}
      lines={[reminders.askHint]}
      onDismiss={decline}
      actions={[
        {label: reminders.notNow, onPress: decline},
        {label: reminders.allow, kind: 'primary', onPress: allow},
      ]}
    />
  );
}
