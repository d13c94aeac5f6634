import {StyleSheet} from 'react-native';
import {Badge} from 'react-native-paper';
import {selectUnreadCount} from '../../entities/alert';
import {useStrings} from '../../shared/i18n';
import {useRoutes} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {FACES} from '../../shared/theme';
import {GlyphButton} from '../../shared/ui';

export function AlertsButton() {
  const {alerts} = useStrings();
  const routes = useRoutes();
  const unread = useAppSelector(selectUnreadCount);
  return (
    <GlyphButton
      glyph="bell"
      label={alerts.title}
      hint={unread > 0 ? alerts.unreadCount(unread) : undefined}
      onPress={() => routes.navigate('Alerts')}>
      {unread > 0 && (
        <Badge maxFontSizeMultiplier={1} style={styles.badge}>
          {unread > 99 ? '99+' : unread}
        </Badge>
      )}
    </GlyphButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    fontFamily: FACES.pixel,
    fontSize: 12,
    lineHeight: 20,
  },
});
