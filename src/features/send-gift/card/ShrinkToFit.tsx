import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CORNER_RADIUS} from '../../../shared/theme';
import {useMeasuredSize} from '../../../shared/ui';

/** Shows something of a fixed width on a narrower screen, without laying it out anew. */
export function ShrinkToFit({width, children}: {width: number; children: ReactNode}) {
  const [room, measured] = useMeasuredSize();
  const [height, setHeight] = useState(0);
  const scale = Math.min(1, (room?.width || width) / width);
  return (
    <View {...measured}>
      <View
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
        style={[styles.scaled, {width, marginBottom: (scale - 1) * height, transform: [{scale}]}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scaled: {
    alignSelf: 'center',
    transformOrigin: 'top',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
