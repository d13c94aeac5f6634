import {View, type ViewProps} from 'react-native';
import {useDoubleTapShield} from './DoubleTapGuard';
import {layout} from './layout';

/** Keeps what lies under a dialog or another screen from focus and screen readers. */
export function Inert({covered, style, children}: {covered: boolean} & ViewProps) {
  useDoubleTapShield(covered);
  return (
    <View
      style={[layout.fill, style]}
      collapsable={false}
      aria-hidden={covered}
      {...{inert: covered}}>
      {children}
    </View>
  );
}
