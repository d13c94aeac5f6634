import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CalendarPage} from '../../pages/calendar';
import {HomePage} from '../../pages/home';
import {SettingsPage} from '../../pages/settings';
import {VouchersPage} from '../../pages/vouchers';
import type {RouteProps, TabRoutes} from '../../shared/routes';
import {ScreenFrame} from './ScreenFrame';
import {TabBar} from './TabBar';
import {TabOverlays} from './TabOverlays';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(props: RouteProps<'Tabs'>) {
  return (
    <TabOverlays {...props}>
      <Tab.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children}) => <ScreenFrame>{children}</ScreenFrame>}
        tabBar={bar => <TabBar {...bar} />}>
        <Tab.Screen name="Home" component={HomePage} />
        <Tab.Screen name="Vouchers" component={VouchersPage} />
        <Tab.Screen name="Calendar" component={CalendarPage} />
        <Tab.Screen name="Settings" component={SettingsPage} />
      </Tab.Navigator>
    </TabOverlays>
  );
}
