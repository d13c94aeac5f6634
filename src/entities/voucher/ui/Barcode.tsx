import {memo, useEffect, useMemo, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useStrings} from '../../../shared/i18n';
import {fireAndForget} from '../../../shared/lib';
import {PRINT} from '../../../shared/theme';
import {isBars, type DrawnFormat} from '../model/barcode';
import type * as Drawing from './drawBarcode';
import {BAR_HEIGHT, fitBars, fitSentBars, fitSquare} from './fitBarcode';

let loaded: typeof Drawing | undefined;

/** The encoder is megabytes of code, so it loads after start-up and before it is needed. */
export async function loadBarcodeDrawing() {
  if (!loaded) {
    loaded = await import('./drawBarcode');
    // Its first use builds its tables.
    loaded.drawBarcode('0', 'CODE128');
  }
  return loaded;
}

interface Props {
  value: string;
  format: DrawnFormat;
  maxWidth: number;
  /** Bars too dense for `maxWidth` are turned to run down this height. Without it, they never are. */
  maxHeight?: number;
  /** For an image that goes to someone else: dense bars are turned, however long that makes them. */
  forSending?: boolean;
}

/** Black bars with no ground of their own, for a white parent. */
export const Barcode = memo(function Barcode(props: Props) {
  const {value, format, maxWidth, maxHeight, forSending} = props;
  const {detail} = useStrings();
  const [drawing, setDrawing] = useState(loaded);

  useEffect(() => {
    if (!drawing) fireAndForget(loadBarcodeDrawing().then(setDrawing));
  }, [drawing]);

  const code = useMemo(() => drawing?.drawBarcode(value, format), [drawing, value, format]);
  if (!code) return <View style={[styles.level, styles.pending]} />;

  const room = {width: maxWidth, height: maxHeight, density: PixelRatio.get()};
  const fitRow = forSending ? fitSentBars : fitBars;
  const {turned, ...size} = (isBars(format) ? fitRow : fitSquare)(code, room);
  const {path, x, y, width, height} = code;
  const viewBox = turned ? [-y - height, x, height, width] : [x, y, width, height];
  return (
    <View
      accessible
      role="img"
      aria-label={detail.barcode}
      style={[styles.picture, !turned && styles.level]}>
      <Svg {...size} viewBox={viewBox.join(' ')} preserveAspectRatio="none">
        <Path
          d={path}
          fill={PRINT.black}
          fillRule="evenodd"
          transform={turned ? 'rotate(90)' : undefined}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {alignSelf: 'center'},
  // Turned bars have their own blank margin at the top.
  level: {marginTop: 20},
  pending: {height: BAR_HEIGHT},
});
