import '@shopify/flash-list/jestSetup';
import {ScrollView, View} from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock of View lacks this method.
View.prototype.getBoundingClientRect = () => ({width: 390, height: 844});
// Its mock of ScrollView lacks the tag by which a sheet finds it.
ScrollView.prototype._nativeTag = 1;
