import {StyleSheet} from 'react-native';
import {usePalette} from '../theme';
import {AppPressable} from './AppPressable';

/** Hidden from screen readers and the Tab key, which have the overlay's own buttons. */
export function Backdrop({onPress}: {onPress?(): void}) {
  const {backdrop} = usePalette();
  return (
    <AppPressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, {backgroundColor: backdrop}]}
    />
  );
}
