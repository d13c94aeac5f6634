import {useLayoutState} from '@shopify/flash-list';
import {createContext, use, useEffect} from 'react';
import {View, type ViewProps} from 'react-native';
import {USUAL_ROW_HEIGHT} from './listEntry';
import {inNextFrame} from './nextFrame';
import {useTextScale} from './textSize';

export const BuildAtOnceContext = createContext(false);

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
  return (
    <View
      {...cell}
      style={[style, !built && {height: USUAL_ROW_HEIGHT * textScale}]}
      // The list measures its rows whenever it draws. Only enlarged text makes a row wrap by itself.
      onLayout={textScale === 1 ? undefined : onLayout}>
      {built && children}
    </View>
  );
}
