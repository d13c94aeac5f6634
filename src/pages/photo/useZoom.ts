import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import type {Size} from '../../shared/device';

const SPRING = {duration: 150, dampingRatio: 1};

/** Pinch, drag and double tap for a picture of size `fitted`, centred in `room`. */
export function useZoom(fitted: Size, room: Size) {
  const scale = useSharedValue(1);
  const shift = useSharedValue({x: 0, y: 0});
  // A long screenshot starts as a sliver, and must still reach a readable size.
  const fillsWidth = room.width / fitted.width;
  const most = 4 * fillsWidth;

  const withinEdges = ({x, y}: {x: number; y: number}, zoom: number) => {
    'worklet';
    const spareX = Math.max(0, (fitted.width - room.width / zoom) / 2);
    const spareY = Math.max(0, (fitted.height - room.height / zoom) / 2);
    return {x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY)};
  };

  const pinch = Gesture.Pinch().onChange(({scaleChange}) => {
    scale.set(clamp(scale.get() * scaleChange, 1, most));
  });
  const drag = Gesture.Pan().onChange(({changeX, changeY}) => {
    const zoom = scale.get();
    const {x, y} = withinEdges(shift.get(), zoom);
    shift.set({x: x + changeX / zoom, y: y + changeY / zoom});
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(() => {
      scale.set(withSpring(scale.get() > 1 ? 1 : Math.max(2, fillsWidth), SPRING));
    });

  const style = useAnimatedStyle(() => {
    const {x, y} = withinEdges(shift.get(), scale.get());
    return {transform: [{scale: scale.get()}, {translateX: x}, {translateY: y}]};
  });

  return {
    style,
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    zoomBy: (factor: number) => scale.set(withSpring(clamp(scale.get() * factor, 1, most), SPRING)),
  };
}
