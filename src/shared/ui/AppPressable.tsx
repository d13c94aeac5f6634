import {use, useLayoutEffect, useRef} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {DoubleTapContext} from './DoubleTapGuard';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?(): void;
  /** When this changes, it is another control in the same place, as "Undo" after "Mark used". */
  identity?: string;
}

/** Everything that can be tapped, so that no double tap reaches what its first half revealed. */
export function AppPressable({identity, onPress, ...rest}: Props) {
  const guard = use(DoubleTapContext);
  const control = useRef(null);
  useLayoutEffect(() => () => guard.shield(control), [guard, identity]);
  return <Pressable {...rest} onPress={event => guard.admit(control, event) && onPress?.()} />;
}
