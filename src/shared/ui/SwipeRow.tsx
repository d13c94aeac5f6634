import {memo, useLayoutEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {GUTTER, themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {ListRow, type ListRowProps} from './ListRow';
import {layout} from './layout';
import {memoExceptChildren} from './memoExcept';
import {NextFrame} from './nextFrame';
import {MAX_BUTTON_TEXT_SCALE} from './textSize';

// One gesture and one animated value a row. The library's Swipeable has several of each, and
// mounting a screenful of them takes more than a frame.

const ACTION_WIDTH = 112;
const FLING_SECONDS = 0.1;
const SPRING = {duration: 120, dampingRatio: 1};

interface Slide {
  offset: SharedValue<number>;
  setOpen(open: boolean): void;
}

function comeToRest({offset, setOpen}: Slide, open: boolean) {
  'worklet';
  offset.set(
    withSpring(open ? -ACTION_WIDTH : 0, SPRING, finished => {
      if (finished && !open) scheduleOnRN(setOpen, false);
    }),
  );
}

const Slider = memoExceptChildren(function Slider(
  props: Pick<Slide, 'offset'> & {children: ReactNode},
) {
  const {offset, children} = props;
  const position = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
  return <Animated.View style={position}>{children}</Animated.View>;
});

/** Lies inside the row and over its content, so it can be added late, and taps still reach the row. */
const SwipeArea = memo(function SwipeArea(props: Slide & {enabled: boolean; open: boolean}) {
  const {offset, setOpen, enabled, open} = props;
  const pan = Gesture.Pan()
    .enabled(enabled)
    // The left edge is iOS's swipe back.
    .hitSlop({left: -GUTTER})
    .activeOffsetX([-10, 10])
    .failOffsetY([-20, 20])
    .onStart(() => scheduleOnRN(setOpen, true))
    .onChange(({changeX}) => offset.set(clamp(offset.get() + changeX, -ACTION_WIDTH, 0)))
    .onEnd(({velocityX}) =>
      comeToRest({offset, setOpen}, offset.get() + velocityX * FLING_SECONDS < -ACTION_WIDTH / 3),
    );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {open && (
          <AppPressable
            accessible={false}
            tabIndex={-1}
            onPress={() => comeToRest({offset, setOpen}, false)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </GestureDetector>
  );
});

interface Props extends Omit<ListRowProps, 'shortcut'> {
  /** Lists recycle rows, so an open one shuts when it comes to stand for something else. */
  identity: string;
  /** Without one, the row doesn't slide. */
  action?: Action;
  destructive?: boolean;
}

/** For a list, whose cell holds the action that lies behind the row. */
export function SwipeRow({identity, action, destructive, onPress, children, ...row}: Props) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [open, setOpen] = useState(false);
  const enabled = action !== undefined;

  useLayoutEffect(() => {
    if (!open) return;
    return () => {
      offset.set(0);
      setOpen(false);
    };
  }, [enabled, identity, offset, open]);

  return (
    <>
      {open && action && (
        <AppPressable
          role="button"
          aria-label={action.label}
          onPress={() => {
            setOpen(false);
            action.onPress();
          }}
          style={({pressed}) => [
            layout.centered,
            styles.action,
            destructive && styles.destructive,
            pressed && styles.pressed,
          ]}>
          <AppText
            kind="strong"
            tone="background"
            centered
            maxFontSizeMultiplier={MAX_BUTTON_TEXT_SCALE}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
      <Slider offset={offset}>
        {/* With a mouse, the end of a swipe also counts as a press. */}
        <ListRow {...row} shortcut={action} onPress={() => open || onPress()}>
          {children}
          <NextFrame>
            <SwipeArea offset={offset} setOpen={setOpen} enabled={enabled} open={open} />
          </NextFrame>
        </ListRow>
      </Slider>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    backgroundColor: palette.foreground,
  },
  destructive: {backgroundColor: palette.danger},
  pressed: {backgroundColor: palette.secondary},
}));
