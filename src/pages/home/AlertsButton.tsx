import {StyleSheet} from 'react-native';
import {Badge} from 'react-native-paper';
import {selectUnreadCount} from '../../entities/alert';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {FONT_FAMILIES} from '../../shared/theme';
import {IconOnlyButton} from '../../shared/ui';

export function AlertsButton() {
  const {alerts} = useStrings();
  const navigation = useAppNavigation();
  const unread = useAppSelector(selectUnreadCount);
  return (
    <IconOnlyButton
      icon="bell"
      label={alerts.title}
      hint={unread > 0 ? alerts.unreadCount(unread) : undefined}
      onPress={() => navigation.navigate('Alerts')}>
      {unread > 0 && (
        <Badge maxFontSizeMultiplier={1} style={styles.badge}>
          {unread > 99 ? '99+' : unread}
        </Badge>
      )}
    </IconOnlyButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    fontFamily: FONT_FAMILIES.pixel,
    fontSize: 12,
    lineHeight: 20,
  },
});
