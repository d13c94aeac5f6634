import type {ViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {memoExceptChildren} from './memoExcept';

/** Follows the window's insets. On Android, React Native's own misses a change of height. */
export const KeyboardAvoider = memoExceptChildren(function KeyboardAvoider(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
});
