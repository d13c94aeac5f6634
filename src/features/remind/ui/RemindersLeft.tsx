import {remindersDue, selectSettings} from '../../../entities/settings';
import {dDayLabel} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import type {Day} from '../../../shared/lib';
import {selectTimeZone, useAppSelector, type RootState} from '../../../shared/store';
import {Copy} from '../../../shared/ui';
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

  if (!offsets) return <Copy tone="secondary">{detail.noReminders}</Copy>;
  return (
    <>
      <Copy>{detail.remindersAt(offsets, time)}</Copy>
      {!allowed && (
        <Copy kind="small" tone="danger">
          {reminders.off}
        </Copy>
      )}
    </>
  );
}
