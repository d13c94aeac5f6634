import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSummary, type Voucher} from '../../entities/voucher';
import {BrandStepper} from '../../features/step-through-brand';
import {useDates, useStrings} from '../../shared/i18n';
import {AppText, layout, Tag} from '../../shared/ui';

export const Heading = memo(function Heading({voucher}: {voucher: Voucher}) {
  const strings = useStrings();
  const dates = useDates();
  const {status, tag} = useSummary(voucher);
  return (
    <View style={styles.heading}>
      {voucher.brand !== '' && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText kind="small" tone="secondary">
              {voucher.brand}
            </AppText>
          </View>
          <BrandStepper voucher={voucher} />
        </View>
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
    </View>
  );
});

const styles = StyleSheet.create({heading: {gap: 4}});
