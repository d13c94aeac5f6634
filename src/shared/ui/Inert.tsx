import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useDoubleTapShield} from './DoubleTapGuard';
import {layout} from './layout';

/** Keeps what lies under a dialog or another screen from focus and screen readers. */
export function Inert({covered, children}: {covered: boolean; children: ReactNode}) {
  useDoubleTapShield(covered);
  return (
    <View style={layout.fill} collapsable={false} aria-hidden={covered} {...{inert: covered}}>
      {children}
    </View>
  );
}
