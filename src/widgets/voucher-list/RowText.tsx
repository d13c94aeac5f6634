import {StyleSheet, View} from 'react-native';
import type {useSummary, Voucher} from '../../entities/voucher';
import {AppText, layout, Tag, useLargeText} from '../../shared/ui';

interface Props {
  voucher: Voucher;
  summary: ReturnType<typeof useSummary>;
}

export function RowText({voucher: {name, brand}, summary: {status, tag, when, balance}}: Props) {
  const large = useLargeText();
  const dDay = status === 'unused' && <Tag {...tag} />;
  // A crowded line wraps rather than cut the brand, and drops a date that the D-day already tells.
  const crowded = large || balance !== null;
  return (
    <>
      <View style={layout.fill}>
        <AppText kind="strong" numberOfLines={large ? 2 : 1}>
          {name}
        </AppText>
        <View style={[styles.facts, crowded && styles.wrapping]}>
          {brand !== '' && (
            <AppText kind="small" tone="secondary" numberOfLines={1} style={layout.shrink}>
              {brand}
            </AppText>
          )}
          {!(crowded && dDay) && (
            <AppText kind="small" tone="secondary" style={styles.uncut}>
              {brand && !crowded ? ` · ${when}` : when}
            </AppText>
          )}
          {large && dDay}
          {balance && <AppText kind="smallStrong">{balance}</AppText>}
        </View>
      </View>
      {!large && dDay}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', columnGap: 12},
  uncut: {flexShrink: 0, maxWidth: '100%'},
});
