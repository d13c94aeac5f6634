import {useLayoutState} from '@shopify/flash-list';
import {createContext, use, useLayoutEffect} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useNextFrame} from './nextFrame';
import {useTextScale} from './textSize';

export const ScrolledContext = createContext(false);

/**
 * Holds one row of a `RowList`. A screenful of new rows takes over a frame to build, so they start
 * blank and are built in slices. Not in a scrolled list: scrolling would keep interrupting that.
 */
export function RowCell({style, onLayout, children, ...cell}: ViewProps) {
  const scrolled = use(ScrolledContext);
  const built = useNextFrame(true, scrolled) || scrolled;
  const [measuredAsBuilt, measureAgain] = useLayoutState(built);
  useLayoutEffect(() => {
    if (measuredAsBuilt !== built) measureAgain(built);
  }, [built, measureAgain, measuredAsBuilt]);

  // The list measures its rows whenever it draws. Only enlarged text makes a row wrap by itself.
  const watched = useTextScale() !== 1;
  return (
    <View
      {...cell}
      style={[style, !built && styles.waiting]}
      onLayout={watched ? onLayout : undefined}>
      {built && children}
    </View>
  );
}

const styles = StyleSheet.create({waiting: {height: 68}});
