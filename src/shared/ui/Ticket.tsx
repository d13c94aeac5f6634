import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {CORNER_RADIUS, BORDER_WIDTH, raised, PRESSED, themedStyles, usePalette} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';

interface Props {
  action?: Action;
  /** Lays its parts side by side. */
  sideways?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Ticket({action, sideways, style, children}: Props) {
  const styles = useStyles();
  // Clipping on the outer view would cut its shadow off.
  const face = <View style={[styles.face, sideways && styles.sideways]}>{children}</View>;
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
export function Perforation({upright}: {upright?: boolean}) {
  const {foreground} = usePalette();
  return (
    <View aria-hidden style={upright ? {width: BORDER_WIDTH} : {height: BORDER_WIDTH}}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          {...(upright ? {x1: 1, x2: 1, y2: '100%'} : {x2: '100%', y1: 1, y2: 1})}
          stroke={foreground}
          strokeWidth={BORDER_WIDTH}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  ticket: {...raised(palette.foreground), backgroundColor: palette.background},
  face: {flexGrow: 1, borderRadius: CORNER_RADIUS - BORDER_WIDTH, overflow: 'hidden'},
  sideways: {flexDirection: 'row'},
  pressed: PRESSED,
}));
