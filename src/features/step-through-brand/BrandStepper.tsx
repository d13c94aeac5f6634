import {StyleSheet, View} from 'react-native';
import type {Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {IconOnlyButton, LiveText} from '../../shared/ui';
import {useBrandSteps} from './useBrandSteps';

export function BrandStepper({voucher}: {voucher: Voucher}) {
  const {detail} = useStrings();
  const {index, count, step} = useBrandSteps(voucher);
  if (count < 2) return null;
  return (
    <View style={styles.stepper}>
      <IconOnlyButton icon="left" label={detail.previous} onPress={() => step(-1)} />
      <LiveText kind="smallStrong">{detail.position(index + 1, count)}</LiveText>
      <IconOnlyButton icon="right" label={detail.next} onPress={() => step(1)} />
    </View>
  );
}

const styles = StyleSheet.create({stepper: {flexDirection: 'row', alignItems: 'center'}});
