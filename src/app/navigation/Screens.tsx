import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AlertsPage} from '../../pages/alerts';
import {CameraPage} from '../../pages/camera';
import {DueVouchersPage} from '../../pages/due-vouchers';
import {EditPage} from '../../pages/edit';
import {GiftPage} from '../../pages/gift';
import {ImportPage} from '../../pages/import';
import {PhotoPage} from '../../pages/photo';
import {ReviewPage} from '../../pages/review';
import {VoucherPage} from '../../pages/voucher';
import type {StackRoutes} from '../../shared/routes';
import {ScreenFrame} from './ScreenFrame';
import {Tabs} from './Tabs';
import {usePreload} from './usePreload';

const Stack = createNativeStackNavigator<StackRoutes>();

// A browser hides the screen under a card, and a hidden list mounts every one of its rows.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

// From iOS 26 a swipe anywhere goes back. A screen with swipes of its own leaves that to its edge.
const OWN_SWIPES = {fullScreenGestureEnabled: false};

export const Screens = memo(function Screens() {
  const animation = useReducedMotion() ? 'none' : 'default';
  usePreload();
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, presentation, animation}}
      screenLayout={({route, navigation, children}) => (
        <ScreenFrame onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </ScreenFrame>
      )}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Camera" component={CameraPage} />
      <Stack.Screen name="Import" component={ImportPage} />
      <Stack.Screen name="Review" component={ReviewPage} />
      <Stack.Screen name="Voucher" component={VoucherPage} options={OWN_SWIPES} />
      <Stack.Screen name="Edit" component={EditPage} />
      <Stack.Screen name="Gift" component={GiftPage} />
      <Stack.Screen name="Photo" component={PhotoPage} options={OWN_SWIPES} />
      <Stack.Screen name="Alerts" component={AlertsPage} options={OWN_SWIPES} />
      <Stack.Screen name="DueVouchers" component={DueVouchersPage} options={OWN_SWIPES} />
    </Stack.Navigator>
  );
});
