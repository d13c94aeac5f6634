import {memo} from 'react';
import {View} from 'react-native';
import {alertDeleted, alertRead, type Alert} from '../../entities/alert';
import {selectVoucher} from '../../entities/voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {wallClock} from '../../shared/lib';
import {useAppNavigation} from '../../shared/routes';
import {selectTimeZone, selectToday, useAppDispatch, useAppSelector} from '../../shared/store';
import {GUTTER, themedStyles} from '../../shared/theme';
import {AppText, Icon, layout, NextFrame, SwipeRow, useCommit} from '../../shared/ui';

const ICONS = {soon: 'hourglass', today: 'alarm', expired: 'warning'} as const;
const ICON_SIZE = 32;

export const AlertRow = memo(function AlertRow({alert}: {alert: Alert}) {
  const styles = useStyles();
  const {alerts, common, reminders} = useStrings();
  const dates = useDates();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const {day, time} = wallClock(Date.parse(alert.firedAt), useAppSelector(selectTimeZone));

  const voucher = useAppSelector(state => selectVoucher(state, alert.voucherId));
  const {name, brand} = voucher ?? {name: alert.voucherName, brand: alert.voucherBrand};
  const news = reminders.daysLeft(alert.type === 'expired' ? -1 : alert.offsetDays);
  const when = `${dates.brief(day, today)} ${time}`;
  const spoken = [name, brand, news, when, !alert.read && alerts.unread];

  function open() {
    dispatch(alertRead(alert.id));
    navigation.navigate('Voucher', {id: alert.voucherId});
  }

  return (
    <SwipeRow
      destructive
      identity={alert.id}
      label={spoken.filter(Boolean).join(', ')}
      action={{label: common.delete, onPress: () => commit(alertDeleted(alert.id))}}
      onPress={open}>
      <NextFrame>
        <View style={styles.icon}>
          <Icon
            name={ICONS[alert.type]}
            size={ICON_SIZE}
            tone={alert.read ? 'secondary' : 'foreground'}
          />
        </View>
      </NextFrame>
      <View style={[layout.lines, styles.words]}>
        {brand !== '' && (
          <AppText kind="small" tone="secondary" numberOfLines={1} style={layout.wholeLine}>
            {brand}
          </AppText>
        )}
        <AppText kind={alert.read ? 'plain' : 'strong'} numberOfLines={1} style={layout.wholeLine}>
          {name}
        </AppText>
        <AppText kind={alert.read ? 'small' : 'smallStrong'} tone="secondary">
          {news}
        </AppText>
        <AppText kind="small" tone="secondary">
          {when}
        </AppText>
      </View>
      <View style={[styles.dot, !alert.read && styles.unread]} />
    </SwipeRow>
  );
});

const useStyles = themedStyles(palette => ({
  icon: {position: 'absolute', left: GUTTER, top: 0, bottom: 0, justifyContent: 'center'},
  words: {marginLeft: ICON_SIZE + 12, justifyContent: 'space-between', columnGap: 8},
  dot: {width: 8, height: 8},
  unread: {backgroundColor: palette.danger},
}));
