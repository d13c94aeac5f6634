import {useLayoutState} from '@shopify/flash-list';
import {createContext, use, useEffect} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {USUAL_ROW_HEIGHT} from './listEntry';
import {memoExceptChildren} from './memoExcept';
import {inNextFrame} from './nextFrame';
import {useTextScale} from './textSize';

export const BuildAtOnceContext = createContext(false);

type PlaceProps = ViewProps & Pick<ViewStyle, 'top' | 'width' | 'height'>;

const Place = memoExceptChildren(function Place({top, width, height, ...cell}: PlaceProps) {
  return <View {...cell} style={[styles.cell, {top, width, height}]} />;
});

/**
 * Holds one row of a `RowList`. A screenful of new rows takes over a frame to build, so they start
 * blank and are built in slices.
 */
export function RowCell({style, onLayout, children, ...cell}: ViewProps) {
  const atOnce = use(BuildAtOnceContext);
  const [waited, setWaited] = useLayoutState(atOnce);
  useEffect(() => (waited ? undefined : inNextFrame(() => setWaited(true))), [setWaited, waited]);
  const built = waited || atOnce;
  const textScale = useTextScale();
  const {top, width} = StyleSheet.flatten(style);
  return (
    <Place
      {...cell}
      top={top}
      width={width}
      height={built ? undefined : USUAL_ROW_HEIGHT * textScale}
      // The list measures its rows whenever it draws. Only enlarged text makes a row wrap by itself.
      onLayout={textScale === 1 ? undefined : onLayout}>
      {built && children}
    </Place>
  );
}

const styles = StyleSheet.create({cell: {position: 'absolute'}});
