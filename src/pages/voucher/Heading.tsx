import {StyleSheet, View} from 'react-native';
import {useSummary, type Voucher} from '../../entities/voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {Copy, layout, Tag} from '../../shared/ui';

export function Heading({voucher}: {voucher: Voucher}) {
  const strings = useStrings();
  const dates = useDates();
  const {status, tag, when} = useSummary(voucher);
  return (
    <View style={styles.heading}>
      {voucher.brand !== '' && (
        <Copy kind="small" tone="secondary">
          {voucher.brand}
        </Copy>
      )}
      <Copy kind="heading" role="heading" aria-level={2}>
        {voucher.name}
      </Copy>
      <View style={layout.wrap}>
        {status === 'unused' && <Tag label={strings.voucher.status.unused} />}
        <Tag {...tag} />
        <Copy kind="small" tone="secondary">
          {strings.detail.until(dates.format(voucher.expiryDate, 'full'))}
        </Copy>
      </View>
      {status !== 'unused' && <Copy kind="smallStrong">{when}</Copy>}
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: 4}});
