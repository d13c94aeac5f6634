import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Voucher} from '../../entities/voucher';
import {GUTTER} from '../../shared/theme';
import {layout, memoExceptChildren} from '../../shared/ui';
import {useBrandSteps} from './useBrandSteps';

const STEP_DISTANCE = 64;
const FLING_SECONDS = 0.1;
/** The content follows the finger only so far, since no neighbour is drawn beside it. */
const FOLLOW = 0.4;

interface SwipeProps {
  enabled: boolean;
  step(by: number): void;
  children: ReactNode;
}

const Swipe = memoExceptChildren(function Swipe({enabled, step, children}: SwipeProps) {
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({transform: [{translateX: shift.get()}]}));
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    // Leaves the edge to iOS's swipe back.
    .hitSlop({left: -GUTTER})
    .onChange(({translationX}) => shift.set(translationX * FOLLOW))
    .onEnd(({translationX, velocityX}, completed) => {
      const reach = translationX + velocityX * FLING_SECONDS;
      if (completed && Math.abs(reach) > STEP_DISTANCE) scheduleOnRN(step, -Math.sign(reach));
      shift.set(withSpring(0, {duration: 120, dampingRatio: 1}));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[layout.stack, styles.content, shifted]}>{children}</Animated.View>
    </GestureDetector>
  );
});

/** A sideways swipe on `children` shows the brand's next or previous voucher. */
export function BrandSwipe({voucher, children}: {voucher: Voucher; children: ReactNode}) {
  const {count, step} = useBrandSteps(voucher);
  return (
    <Swipe enabled={count > 1} step={step}>
      {children}
    </Swipe>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
