import {StyleSheet, View} from 'react-native';
import type {useSummary, Voucher} from '../../entities/voucher';
import {AppText, layout, Tag, useLargeText} from '../../shared/ui';

function Fact({children, lines = 1}: {children: string; lines?: number}) {
  return (
    <AppText kind="small" tone="secondary" numberOfLines={lines} style={layout.shrink}>
      {children}
    </AppText>
  );
}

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
        {crowded ? (
          <View style={styles.facts}>
            {brand !== '' && <Fact>{brand}</Fact>}
            {!dDay && <Fact lines={2}>{when}</Fact>}
            {large && dDay}
            {balance && <AppText kind="smallStrong">{balance}</AppText>}
          </View>
        ) : (
          <Fact>{brand ? `${brand} · ${when}` : when}</Fact>
        )}
      </View>
      {!large && dDay}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
});
