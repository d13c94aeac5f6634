import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {selectSettings, settingsChanged} from '../../../entities/settings';
import {selectUnused} from '../../../entities/voucher';
import {useDevice} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import {addDays, fireAndForget} from '../../../shared/lib';
import {selectToday, useAppSelector, type RootState} from '../../../shared/store';
import {Chip, layout, Notice, useCommit} from '../../../shared/ui';

// Android waits about three months.
const SAFE_DAYS = 80;

const selectAtRisk = (state: RootState) =>
  (selectUnused(state).at(-1)?.expiryDate ?? '') > addDays(selectToday(state), SAFE_DAYS);

/** Only the user can exempt the app, so it asks once a voucher's reminders depend on that. */
export function HibernationBanner({dismissible}: {dismissible?: boolean}) {
  const {common, reminders} = useStrings();
  const {system} = useDevice();
  const commit = useCommit();
  const atRisk = useAppSelector(selectAtRisk);
  const dismissed = useAppSelector(state => selectSettings(state).hibernationDismissed);
  const [hibernates, setHibernates] = useState(false);

  useEffect(() => {
    const check = () => fireAndForget(system.hibernatesWhenUnused().then(setHibernates));
    check();
    return system.onForegroundChange(check);
  }, [system]);

  if (!hibernates || !atRisk || (dismissible && dismissed)) return null;
  const dismiss = () => commit(settingsChanged({hibernationDismissed: true}));
  return (
    <Notice inset icon="bellAsleep" title={reminders.hibernation} text={reminders.hibernationHint}>
      <View style={layout.row}>
        {dismissible && <Chip label={reminders.notNow} onPress={dismiss} />}
        <View style={layout.fill}>
          <Chip label={common.openSettings} onPress={() => fireAndForget(system.openSettings())} />
        </View>
      </View>
    </Notice>
  );
}
