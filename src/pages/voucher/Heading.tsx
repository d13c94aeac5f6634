import {StyleSheet, View} from 'react-native';
import {useSummary, type Voucher} from '../../entities/voucher';
import {useDates, useStrings} from '../../shared/i18n';
import {AppText, layout, Tag} from '../../shared/ui';

export function Heading({voucher}: {voucher: Voucher}) {
  const strings = useStrings();
  const dates = useDates();
  const {status, tag, when} = useSummary(voucher);
  return (
    <View style={styles.heading}>
      {voucher.brand !== '' && (
        <AppText kind="small" tone="secondary">
          {voucher.brand}
        </AppText>
      )}
      <AppText kind="heading" role="heading" aria-level={2}>
        {voucher.name}
      </AppText>
      <View style={layout.wrap}>
        {status === 'unused' && <Tag label={strings.voucher.status.unused} />}
        <Tag {...tag} />
        <AppText kind="small" tone="secondary">
          {strings.detail.until(dates.format(voucher.expiryDate, 'full'))}
        </AppText>
      </View>
      {status !== 'unused' && <AppText kind="smallStrong">{when}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: 4}});
