import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {CORNER_RADIUS} from '../../shared/theme';
import {AppText, layout, SwipeRow, Tag} from '../../shared/ui';

export const VoucherRow = memo(function VoucherRow({voucher}: {voucher: Voucher}) {
  const {common, usage} = useStrings();
  const navigation = useAppNavigation();
  const statusActions = useStatusActions();
  const {status, tag, when, label} = useSummary(voucher);
  const action =
    status === 'used'
      ? {label: common.undo, onPress: () => statusActions.undoUsed(voucher)}
      : {label: usage.markUsed, onPress: () => statusActions.markUsed(voucher)};

  return (
    <SwipeRow
      identity={`${voucher.id} ${status}`}
      label={label}
      action={action}
      onPress={() => navigation.navigate('Voucher', {id: voucher.id})}>
      <Thumbnail photo={voucher.photo} width={48} height={48} corner={CORNER_RADIUS} />
      <View style={layout.fill}>
        <AppText kind="strong" numberOfLines={1}>
          {voucher.name}
        </AppText>
        <View style={styles.facts}>
          <AppText kind="small" tone="secondary" numberOfLines={1} style={styles.brand}>
            {voucher.brand}
          </AppText>
          <AppText kind="small" tone="secondary" style={styles.when}>
            {voucher.brand ? ` · ${when}` : when}
          </AppText>
        </View>
      </View>
      {status === 'unused' && <Tag {...tag} />}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  facts: {flexDirection: 'row'},
  // A long brand gives way, so that the date always shows.
  brand: {flexShrink: 1},
  when: {flexShrink: 0, maxWidth: '100%'},
});
