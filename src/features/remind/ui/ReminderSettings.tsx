import {useState} from 'react';
import {REMINDER_TOGGLES, selectSettings, settingsChanged} from '../../../entities/settings';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {ToggleRow, useCommit, ValueRow} from '../../../shared/ui';
import {changePermission} from '../model/permission';
import {selectReminderStatus} from '../model/status';
import {timeLabel} from '../model/twelveHourTime';
import {TimePickerDialog} from './TimePickerDialog';

export function ReminderSettings() {
  const strings = useStrings().reminderSettings;
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const settings = useAppSelector(selectSettings);
  const {permission} = useAppSelector(selectReminderStatus);
  const [choosingTime, setChoosingTime] = useState(false);

  return (
    <>
      {REMINDER_TOGGLES.map(({setting, daysLeft}) => (
        <ToggleRow
          key={setting}
          label={daysLeft === 0 ? strings.expiryDay : strings.daysBefore(daysLeft)}
          on={settings[setting]}
          onPress={() => commit(settingsChanged({[setting]: !settings[setting]}))}
        />
      ))}
      <ValueRow
        label={strings.time}
        value={timeLabel(settings.remindTime, strings)}
        onPress={() => setChoosingTime(true)}
      />
      <ValueRow
        label={strings.permission}
        value={strings.permissionStatus[permission ?? 'undetermined']}
        onPress={() => dispatch(changePermission())}
      />
      {choosingTime && (
        <TimePickerDialog
          time={settings.remindTime}
          onChoose={remindTime => commit(settingsChanged({remindTime}))}
          onClose={() => setChoosingTime(false)}
        />
      )}
    </>
  );
}
