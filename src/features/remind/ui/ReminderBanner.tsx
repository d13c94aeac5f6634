import {selectSettings} from '../../../entities/settings';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {Chip, Notice} from '../../../shared/ui';
import {changePermission} from '../model/permission';
import {selectReminderStatus} from '../model/status';
import {syncRequested} from '../model/syncReminders';
import {HibernationBanner} from './HibernationBanner';

/** Names whatever on the phone stands between the user and their reminders. */
export function ReminderBanner({onHome}: {onHome?: boolean}) {
  const {reminders, common} = useStrings();
  const dispatch = useAppDispatch();
  const {permission, failing} = useAppSelector(selectReminderStatus);
  const asked = useAppSelector(state => selectSettings(state).askedToNotify);

  const putOff = permission === 'undetermined' && asked;
  if (permission === 'denied' || putOff) {
    return (
      <Notice inset icon="bellOff" title={reminders.off} text={reminders.offHint}>
        <Chip
          label={putOff ? reminders.allow : common.openSettings}
          onPress={() => dispatch(changePermission())}
        />
      </Notice>
    );
  }
  if (failing) {
    return (
      <Notice inset icon="bellOff" title={reminders.off} text={reminders.failingHint}>
        <Chip label={common.retry} onPress={() => dispatch(syncRequested())} />
      </Notice>
    );
  }
  return permission === 'granted' && <HibernationBanner dismissible={onHome} />;
}
