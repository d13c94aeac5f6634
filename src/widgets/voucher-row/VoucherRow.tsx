import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import {useMoves} from '../../features/move-voucher';
import {useStrings} from '../../shared/i18n';
import {useRoutes} from '../../shared/routes';
import {CORNER} from '../../shared/theme';
import {AppText, layout, SwipeRow, Tag} from '../../shared/ui';

export const VoucherRow = memo(function VoucherRow({voucher}: {voucher: Voucher}) {
  const {common, usage} = useStrings();
  const routes = useRoutes();
  const moves = useMoves();
  const {status, tag, when, label} = useSummary(voucher);
  const action =
    status === 'used'
      ? {label: common.undo, onPress: () => moves.undoUsed(voucher)}
      : {label: usage.markUsed, onPress: () => moves.markUsed(voucher)};

  return (
    <SwipeRow
      identity={`${voucher.id} ${status}`}
      label={label}
      action={action}
      onPress={() => routes.navigate('Voucher', {id: voucher.id})}>
      <Thumbnail photo={voucher.photo} width={48} height={48} corner={CORNER} />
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
