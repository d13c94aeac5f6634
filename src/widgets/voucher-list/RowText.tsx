import {StyleSheet, View} from 'react-native';
import type {useSummary, Voucher} from '../../entities/voucher';
import {AppText, layout, Tag, useLargeText} from '../../shared/ui';

interface Props {
  voucher: Voucher;
  summary: ReturnType<typeof useSummary>;
}

/** The date says no more than the D-day, so it gives way to a balance, and to large text. */
export function RowText({voucher: {name, brand}, summary: {status, tag, when, balance}}: Props) {
  const large = useLargeText();
  const unused = status === 'unused';
  const title = (
    <AppText kind="strong" numberOfLines={large ? 2 : 1}>
      {name}
    </AppText>
  );
  const shop = brand !== '' && (
    <AppText kind="small" tone="secondary" numberOfLines={1} style={layout.shrink}>
      {brand}
    </AppText>
  );
  const left = balance && <AppText kind="smallStrong">{balance}</AppText>;

  if (large) {
    return (
      <View style={layout.fill}>
        {title}
        <View style={styles.wrappingFacts}>
          {shop}
          {unused ? (
            <Tag {...tag} />
          ) : (
            <AppText kind="small" tone="secondary">
              {when}
            </AppText>
          )}
        </View>
        {left}
      </View>
    );
  }

  const spendable = unused && balance;
  return (
    <>
      <View style={layout.fill}>
        {title}
        <View style={styles.facts}>
          {shop}
          <AppText
            kind={spendable ? 'smallStrong' : 'small'}
            tone={spendable ? 'foreground' : 'secondary'}
            style={styles.whole}>
            {`${brand && ' · '}${spendable || when}`}
          </AppText>
        </View>
        {!unused && left}
      </View>
      {unused && <Tag {...tag} />}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row'},
  wrappingFacts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
  whole: {flexShrink: 0, maxWidth: '100%'},
});
