import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useStrings} from '../../shared/i18n';
import type {TabRoutes} from '../../shared/routes';
import {CORNER_RADIUS, themedStyles} from '../../shared/theme';
import {
  AppPressable,
  AppText,
  Icon,
  memoExceptPress,
  type Action,
  type IconName,
} from '../../shared/ui';
import {ADD_BUTTON_SIZE, TabBarAddButton} from './TabBarAddButton';

const TABS: {name: keyof TabRoutes; icon: IconName}[] = [
  {name: 'Home', icon: 'home'},
  {name: 'Vouchers', icon: 'coupon'},
  {name: 'Calendar', icon: 'calendar'},
  {name: 'Settings', icon: 'cog'},
];

interface TabProps extends Action {
  icon: IconName;
  current: boolean;
  afterGap: boolean;
}

const Tab = memoExceptPress(function Tab({label, icon, current, afterGap, onPress}: TabProps) {
  const styles = useStyles();
  const tone = current ? 'foreground' : 'secondary';
  return (
    <AppPressable
      role="tab"
      aria-label={label}
      aria-selected={current}
      onPress={onPress}
      style={[styles.tab, afterGap && styles.afterGap]}>
      {({pressed}) => (
        <>
          <View style={[styles.pill, pressed && styles.pressed, current && styles.current]}>
            <Icon name={icon} size={26} tone={tone} />
          </View>
          <AppText kind={current ? 'tinyStrong' : 'tiny'} tone={tone} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </>
      )}
    </AppPressable>
  );
});

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {tabs} = useStrings();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({name, icon}, index) => (
          <Tab
            key={name}
            label={tabs[name]}
            icon={icon}
            current={state.routes[state.index]?.name === name}
            afterGap={index === TABS.length / 2}
            onPress={() => navigation.navigate(name, undefined, {merge: true})}
          />
        ))}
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
