import {useLayoutEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';
import type {Size} from '../device';

/**
 * A view's size, known before its first frame is painted. Spread the second item on the view. If
 * the size is as `expected`, the view is drawn once and not twice.
 */
export function useMeasuredSize(expected?: Size) {
  const ref = useRef<View>(null);
  const [size, setSize] = useState(expected);
  const update = ({width, height}: Size) =>
    setSize(last => (last?.width === width && last.height === height ? last : {width, height}));

  useLayoutEffect(() => {
    const bounds = ref.current?.getBoundingClientRect();
    if (bounds) update(bounds);
  }, []);

  const onLayout = (event: LayoutChangeEvent) => update(event.nativeEvent.layout);
  return [size, {ref, onLayout}] as const;
}
