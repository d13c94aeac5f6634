import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CORNER_RADIUS, GUTTER, TOUCH_TARGET, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {useDoubleTapShield} from './DoubleTapGuard';
import {layout} from './layout';
import {LiveText} from './LiveText';

// Any larger, and the snackbar would cover the barcode that it speaks of.
const WORDS = {tone: 'background', maxFontSizeMultiplier: 1.5} as const;
const FADE_IN = {toValue: 1, duration: 150, useNativeDriver: true};

export interface SnackbarContent {
  message: string;
  action?: Action;
  /** Names what the message is about, on a line of its own. */
  subject?: string;
}

interface Props extends SnackbarContent {
  /** The height of whatever the screen keeps at its foot. */
  clearance: number;
  onDismiss(): void;
}

function SnackbarAction({label, onPress, onDismiss}: Action & Pick<Props, 'onDismiss'>) {
  const styles = useStyles();
  useDoubleTapShield();
  return (
    <AppPressable
      role="button"
      aria-label={label}
      onPress={() => {
        onDismiss();
        onPress();
      }}
      style={({pressed}) => [layout.centered, styles.action, pressed && styles.pressed]}>
      <AppText kind="smallStrong" {...WORDS}>
        {label}
      </AppText>
    </AppPressable>
  );
}

/** It shares its frame with a closing screen or a changing list, where Paper's is too slow. */
export function Snackbar({message, action, subject, clearance, onDismiss}: Props) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  const reduceMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(reduceMotion ? 1 : 0));
  useEffect(() => Animated.timing(opacity, FADE_IN).start(), [opacity]);

  return (
    <Animated.View
      role="status"
      accessibilityLiveRegion="polite"
      style={[styles.bar, {bottom: bottom + clearance, left, right, opacity}]}>
      <View style={styles.words}>
        {subject !== undefined && (
          <AppText kind="smallStrong" {...WORDS} numberOfLines={1}>
            {subject}
          </AppText>
        )}
        <LiveText kind="small" {...WORDS}>
          {message}
        </LiveText>
      </View>
      {action && <SnackbarAction {...action} onDismiss={onDismiss} />}
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    ...layout.row,
    position: 'absolute',
    minHeight: 48,
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.foreground,
  },
  words: {flex: 1, paddingVertical: 4},
  action: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
  pressed: {opacity: 0.6},
}));
