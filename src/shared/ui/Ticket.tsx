import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {CORNER_RADIUS, BORDER_WIDTH, raised, PRESSED, themedStyles, usePalette} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';

interface Props {
  action?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Ticket({action, style, children}: Props) {
  const styles = useStyles();
  // Clipping on the outer view would cut its shadow off.
  const face = <View style={styles.face}>{children}</View>;
  if (!action) return <View style={[styles.ticket, style]}>{face}</View>;
  return (
    <AppPressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      style={({pressed}) => [styles.ticket, style, pressed && styles.pressed]}>
      {face}
    </AppPressable>
  );
}

/** The tear-off line. iOS can't dash one side of a border. */
export function Perforation() {
  const {foreground} = usePalette();
  return (
    <Svg width="100%" height={BORDER_WIDTH} aria-hidden>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={foreground}
        strokeWidth={BORDER_WIDTH}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

const useStyles = themedStyles(palette => ({
  ticket: {...raised(palette.foreground), backgroundColor: palette.background},
  face: {borderRadius: CORNER_RADIUS - BORDER_WIDTH, overflow: 'hidden'},
  pressed: PRESSED,
}));
