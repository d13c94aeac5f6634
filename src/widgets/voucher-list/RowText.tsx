import {memo} from 'react';
import {View} from 'react-native';
import type {useSummary, Voucher} from '../../entities/voucher';
import {AppText, layout, Tag, useLargeText} from '../../shared/ui';

const FACT = {kind: 'small', tone: 'secondary', style: layout.shrink} as const;

interface Props {
  voucher: Voucher;
  summary: ReturnType<typeof useSummary>;
}

export const RowText = memo(function RowText({voucher: {name, brand}, summary}: Props) {
  const {status, tag, when, balance} = summary;
  const large = useLargeText();
  const dDay = status === 'unused' && <Tag {...tag} />;
  // A crowded line wraps rather than cut the brand, and drops a date that the D-day already tells.
  const crowded = large || balance !== null;
  const firstFact = crowded ? brand : [brand, when].filter(Boolean).join(' · ');
  return (
    <>
      <View style={layout.lines}>
        <AppText kind="strong" numberOfLines={large ? 2 : 1} style={layout.wholeLine}>
          {name}
        </AppText>
        {firstFact !== '' && (
          <AppText {...FACT} numberOfLines={1}>
            {firstFact}
          </AppText>
        )}
        {crowded && !dDay && (
          <AppText {...FACT} numberOfLines={2}>
            {when}
          </AppText>
        )}
        {large && dDay}
        {balance && <AppText kind="smallStrong">{balance}</AppText>}
      </View>
      {!large && dDay}
    </>
  );
});
