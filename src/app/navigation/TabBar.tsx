import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useStrings} from '../../shared/i18n';
import type {TabRoutes} from '../../shared/routes';
import {CORNER_RADIUS, themedStyles} from '../../shared/theme';
import {AppPressable, AppText, Icon, type IconName} from '../../shared/ui';

const TABS: {name: keyof TabRoutes; icon: IconName}[] = [
  {name: 'Home', icon: 'home'},
  {name: 'Vouchers', icon: 'coupon'},
  {name: 'Calendar', icon: 'calendar'},
  {name: 'Settings', icon: 'cog'},
];

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {tabs} = useStrings();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon}) => {
        const current = state.routes[state.index]?.name === name;
        const tone = current ? 'foreground' : 'secondary';
        return (
          <AppPressable
            key={name}
            role="tab"
            aria-label={tabs[name]}
            aria-selected={current}
            onPress={() => navigation.navigate(name, undefined, {merge: true})}
            style={styles.tab}>
            {({pressed}) => (
              <>
                <View style={[styles.pill, pressed && styles.pressed, current && styles.current]}>
                  <Icon name={icon} size={26} tone={tone} />
                </View>
                <AppText
                  kind={current ? 'tinyStrong' : 'tiny'}
                  tone={tone}
                  maxFontSizeMultiplier={1.3}>
                  {tabs[name]}
                </AppText>
              </>
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {flexDirection: 'row', backgroundColor: palette.background},
  tab: {flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 12},
  pill: {
    paddingHorizontal: 15,
    paddingVertical: 3,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.background,
  },
  pressed: {backgroundColor: palette.field},
  current: {backgroundColor: palette.tag},
}));
