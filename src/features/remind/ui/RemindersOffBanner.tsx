import {StyleSheet, View} from 'react-native';
import {selectSettings} from '../../../entities/settings';
import {useStrings} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/store';
import {GUTTER} from '../../../shared/theme';
import {Chip, Notice} from '../../../shared/ui';
import {changePermission, selectPermission} from '../model/permission';

export function RemindersOffBanner() {
  const {reminders, common} = useStrings();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPermission);
  const asked = useAppSelector(state => selectSettings(state).askedToNotify);

  const putOff = permission === 'undetermined' && asked;
  if (permission !== 'denied' && !putOff) return null;
  return (
    <View style={styles.banner}>
      <Notice glyph="bellOff" title={reminders.off} text={reminders.offHint}>
        <Chip
          label={putOff ? reminders.allow : common.openSettings}
          onPress={() => dispatch(changePermission())}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({banner: {paddingHorizontal: GUTTER, paddingVertical: 4}});
