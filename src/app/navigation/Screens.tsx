import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AlertsPage} from '../../pages/alerts';
import {CameraPage} from '../../pages/camera';
import {EditPage} from '../../pages/edit';
import {GiftPage} from '../../pages/gift';
import {PhotoPage} from '../../pages/photo';
import {ReviewPage} from '../../pages/review';
import {VoucherPage} from '../../pages/voucher';
import type {StackRoutes} from '../../shared/routes';
import {ScreenFrame} from './ScreenFrame';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// A browser hides the screen under a card, and a hidden list mounts every one of its rows.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export const Screens = memo(function Screens() {
  const animation = useReducedMotion() ? 'none' : 'default';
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
      <Stack.Screen name="Review" component={ReviewPage} />
      <Stack.Screen name="Voucher" component={VoucherPage} />
      <Stack.Screen name="Edit" component={EditPage} />
      <Stack.Screen name="Gift" component={GiftPage} />
      <Stack.Screen
        name="Photo"
        component={PhotoPage}
        options={{fullScreenGestureEnabled: false}}
      />
      <Stack.Screen name="Alerts" component={AlertsPage} />
    </Stack.Navigator>
  );
});
