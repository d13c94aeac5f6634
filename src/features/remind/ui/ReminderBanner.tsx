import {selectSettings} from '../../../entities/settings';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {Chip, Notice} from '../../../shared/ui';
import {changePermission, selectPermission} from '../model/permission';
import {HibernationBanner} from './HibernationBanner';

/** Names whatever in the phone's settings stands between the user and their reminders. */
export function ReminderBanner({onHome}: {onHome?: boolean}) {
  const {reminders, common} = useStrings();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPermission);
  const asked = useAppSelector(state => selectSettings(state).askedToNotify);

  if (permission === 'granted') return <HibernationBanner dismissible={onHome} />;
  const putOff = permission === 'undetermined' && asked;
  if (permission !== 'denied' && !putOff) return null;
  return (
    <Notice inset icon="bellOff" title={reminders.off} text={reminders.offHint}>
      <Chip
        label={putOff ? reminders.allow : common.openSettings}
        onPress={() => dispatch(changePermission())}
      />
    </Notice>
  );
}
