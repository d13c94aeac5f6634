import {View, type ViewProps} from 'react-native';
import {useDoubleTapShield} from './DoubleTapGuard';
import {layout} from './layout';

/** The props that keep a view from focus and screen readers. */
export const inertIf = (inert: boolean) => ({'aria-hidden': inert, inert});

/** For what can lie under a dialog or another screen. */
export function Inert({covered, style, children}: {covered: boolean} & ViewProps) {
  useDoubleTapShield(covered);
  return (
    <View style={[layout.fill, style]} collapsable={false} {...inertIf(covered)}>
      {children}
    </View>
  );
}
