import {useSyncExternalStore} from 'react';
import {Keyboard, KeyboardAvoidingView, Platform, type ViewProps} from 'react-native';

function onKeyboardChange(listener: () => void) {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map(event =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

// Edge to edge, Android reports a hidden keyboard as tall as the system bars, and a gap would stay.
const mayPad = () => Platform.OS !== 'android' || Keyboard.isVisible();

export function KeyboardAvoider(props: ViewProps) {
  const enabled = useSyncExternalStore(onKeyboardChange, mayPad);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
