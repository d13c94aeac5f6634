import type {ViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

/** Follows the window's insets. On Android, React Native's own misses a change of height. */
export function KeyboardAvoider(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
