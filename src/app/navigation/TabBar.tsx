import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useStrings} from '../../shared/i18n';
import type {TabRoutes} from '../../shared/routes';
import {CORNER_RADIUS, themedStyles} from '../../shared/theme';
import {AppPressable, AppText, Icon, type IconName} from '../../shared/ui';
import {ADD_BUTTON_SIZE, TabBarAddButton} from './TabBarAddButton';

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
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({name, icon}, index) => {
          const current = state.routes[state.index]?.name === name;
          const tone = current ? 'foreground' : 'secondary';
          return (
            <AppPressable
              key={name}
              role="tab"
              aria-label={tabs[name]}
              aria-selected={current}
              onPress={() => navigation.navigate(name, undefined, {merge: true})}
              style={[styles.tab, index === TABS.length / 2 && styles.afterGap]}>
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
      <TabBarAddButton />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {backgroundColor: palette.background},
  tabs: {flexDirection: 'row'},
  afterGap: {marginLeft: ADD_BUTTON_SIZE},
  tab: {flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 12},
  pill: {
    paddingHorizontal: 11,
    paddingVertical: 3,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.background,
  },
  pressed: {backgroundColor: palette.field},
  current: {backgroundColor: palette.tag},
}));
