import {memo, useEffect, useMemo, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {useStrings} from '../../../shared/i18n';
import {fireAndForget} from '../../../shared/lib';
import {layout, useMeasuredSize} from '../../../shared/ui';
import type * as Drawing from './drawBarcode';

const BAR_HEIGHT = 132;
const MAX_SQUARE = 240;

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

/** Whole device pixels for each bar keep the edges sharp, which scanners like. */
function snapToPixels(scale: number): number {
  const pixels = Math.floor(scale * PixelRatio.get());
  return pixels === 0 ? scale : pixels / PixelRatio.get();
}

interface Props {
  value: string;
  format: Drawing.DrawnFormat;
}

export const Barcode = memo(function Barcode({value, format}: Props) {
  const {detail} = useStrings();
  const [drawing, setDrawing] = useState(loaded);
  const [room, measured] = useMeasuredSize();
  const code = useMemo(() => drawing?.drawBarcode(value, format), [drawing, value, format]);

  useEffect(() => {
    if (!drawing) fireAndForget(loadBarcodeDrawing().then(setDrawing));
  }, [drawing]);

  let picture;
  if (code && room) {
    const tallest = code.stretches ? Infinity : MAX_SQUARE / code.height;
    const scale = snapToPixels(Math.min(room.width / code.width, tallest));
    picture = (
      <View accessible role="img" aria-label={detail.barcode}>
        <SvgXml
          xml={code.xml}
          width={code.width * scale}
          height={code.stretches ? BAR_HEIGHT : code.height * scale}
          preserveAspectRatio="none"
        />
      </View>
    );
  }
  return (
    <View {...measured} style={[layout.centered, styles.room]}>
      {picture}
    </View>
  );
});

const styles = StyleSheet.create({room: {minHeight: BAR_HEIGHT}});
