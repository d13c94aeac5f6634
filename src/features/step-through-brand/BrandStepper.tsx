import {StyleSheet, View} from 'react-native';
import type {Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {TOUCH_TARGET} from '../../shared/theme';
import {IconOnlyButton, LiveText, useNextFrame} from '../../shared/ui';
import {useBrandSteps} from './useBrandSteps';

export function BrandStepper({voucher}: {voucher: Voucher}) {
  const {detail} = useStrings();
  const {index, count, step} = useBrandSteps(voucher);
  // The barcode is drawn first.
  const hasArrows = useNextFrame(true, false);
  if (count < 2) return null;
  return (
    <View style={[styles.stepper, !hasArrows && styles.roomForArrows]}>
      {hasArrows && <IconOnlyButton icon="left" label={detail.previous} onPress={() => step(-1)} />}
      <LiveText kind="smallStrong">{detail.position(index + 1, count)}</LiveText>
      {hasArrows && <IconOnlyButton icon="right" label={detail.next} onPress={() => step(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  roomForArrows: {minHeight: TOUCH_TARGET, paddingHorizontal: TOUCH_TARGET},
});
