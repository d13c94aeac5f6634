import {remindersDue, selectSettings} from '../../../entities/settings';
import {dDayLabel} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import type {Day} from '../../../shared/lib';
import {selectTimeZone, useAppSelector, type RootState} from '../../../shared/store';
import {AppText} from '../../../shared/ui';
import {selectPermission} from '../model/permission';

const selectOffsetsLeft = (state: RootState, day: Day) =>
  remindersDue([{day}], selectSettings(state), {
    timeZone: selectTimeZone(state),
    after: state.alerts.alertedUpTo ?? 0,
  })
    .flatMap(({daysLeft}) => (daysLeft < 0 ? [] : dDayLabel(daysLeft)))
    .join(' · ');

/** The reminders still to come for an unused voucher. */
export function RemindersLeft({expiryDate}: {expiryDate: Day}) {
  const {detail, reminders} = useStrings();
  const offsets = useAppSelector(state => selectOffsetsLeft(state, expiryDate));
  const time = useAppSelector(state => selectSettings(state).remindTime);
  const allowed = (useAppSelector(selectPermission) ?? 'granted') === 'granted';

  if (!offsets) return <AppText tone="secondary">{detail.noReminders}</AppText>;
  return (
    <>
      <AppText>{detail.remindersAt(offsets, time)}</AppText>
      {!allowed && (
        <AppText kind="small" tone="danger">
          {reminders.off}
        </AppText>
      )}
    </>
  );
}
