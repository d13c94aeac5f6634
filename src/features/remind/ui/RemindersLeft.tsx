import {shallowEqual} from 'react-redux';
import {alertIdOf, selectAlertedIds} from '../../../entities/alert';
import {remindersDue, selectSettings} from '../../../entities/settings';
import type {Voucher} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {selectTimeZone, useAppSelector, type RootState} from '../../../shared/store';
import {AppText} from '../../../shared/ui';
import {selectReminderStatus} from '../model/status';
import {timeLabel} from '../model/twelveHourTime';

type Props = Pick<Voucher, 'id' | 'expiryDate'>;

const selectOffsetsLeft = (state: RootState, voucher: Props) =>
  remindersDue([{day: voucher.expiryDate}], selectSettings(state), {
    timeZone: selectTimeZone(state),
    after: state.alerts.alertedUpTo ?? 0,
  })
    .map(({daysLeft}) => daysLeft)
    .filter(
      daysLeft => daysLeft >= 0 && !selectAlertedIds(state).has(alertIdOf(voucher, daysLeft)),
    );

/** The reminders still to come for an unused voucher. */
export function RemindersLeft(voucher: Props) {
  const {reminders, reminderSettings} = useStrings();
  const offsets = useAppSelector(state => selectOffsetsLeft(state, voucher), shallowEqual);
  const time = useAppSelector(state => selectSettings(state).remindTime);
  const {permission, failing} = useAppSelector(selectReminderStatus);

  if (offsets.length === 0) return <AppText tone="secondary">{reminders.noneLeft}</AppText>;
  return (
    <>
      <AppText>{reminders.stillToCome(offsets, timeLabel(time, reminderSettings))}</AppText>
      {(failing || (permission ?? 'granted') !== 'granted') && (
        <AppText kind="small" tone="danger">
          {reminders.off}
        </AppText>
      )}
    </>
  );
}
