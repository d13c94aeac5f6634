import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {AddSheet} from '../../features/register-voucher';
import {PermissionDialog} from '../../features/remind';
import {CalendarPage} from '../../pages/calendar';
import {HomePage} from '../../pages/home';
import {SettingsPage} from '../../pages/settings';
import {VouchersPage} from '../../pages/vouchers';
import type {RouteProps, TabRoutes} from '../../shared/routes';
import {ScreenFrame} from './ScreenFrame';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Shown only while no screen is on top, so the question waits for the end of a review. */
function Overlays({route, navigation}: RouteProps<'Tabs'>) {
  if (!useIsFocused()) return null;
  if (!route.params?.adding) return <PermissionDialog />;
  return <AddSheet onClose={() => navigation.setParams({adding: false})} />;
}

export function Tabs(props: RouteProps<'Tabs'>) {
  return (
    <>
      <Tab.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children}) => <ScreenFrame>{children}</ScreenFrame>}
        tabBar={bar => <TabBar {...bar} />}>
        <Tab.Screen name="Home" component={HomePage} />
        <Tab.Screen name="Vouchers" component={VouchersPage} />
        <Tab.Screen name="Calendar" component={CalendarPage} />
        <Tab.Screen name="Settings" component={SettingsPage} />
      </Tab.Navigator>
      <Overlays {...props} />
    </>
  );
}
