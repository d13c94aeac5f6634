import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import {useAppNavigation} from '../../shared/routes';
import {BORDER_WIDTH} from '../../shared/theme';
import {AppText, layout, Perforation, Tag, Ticket, useTextScale} from '../../shared/ui';

const WIDTH = 156;
const PICTURE_ASPECT = 19 / 14;
const WIDE_PICTURE_SIDE = 96;

/** A card grows half as fast as its text, so that the next one still shows. */
export const useCardWidth = () => (WIDTH * (1 + useTextScale())) / 2;

interface Props {
  voucher: Voucher;
  /** Fills the row, with its picture beside the text. */
  wide?: boolean;
}

export const VoucherCard = memo(function VoucherCard({voucher, wide}: Props) {
  const navigation = useAppNavigation();
  const {tag, label, balance} = useSummary(voucher);
  const width = useCardWidth();
  const inside = width - 2 * BORDER_WIDTH;
  return (
    <Ticket
      sideways={wide}
      style={!wide && {width}}
      action={{label, onPress: () => navigation.navigate('Voucher', {id: voucher.id})}}>
      <View style={layout.centered}>
        <Thumbnail
          photo={voucher.photo}
          width={wide ? WIDE_PICTURE_SIDE : inside}
          height={wide ? WIDE_PICTURE_SIDE : inside / PICTURE_ASPECT}
        />
      </View>
      <Perforation upright={wide} />
      <View style={styles.stub}>
        <AppText kind={wide ? 'strong' : 'smallStrong'} numberOfLines={2}>
          {voucher.name}
        </AppText>
        {balance && <AppText kind="smallStrong">{balance}</AppText>}
        <View style={styles.facts}>
          <AppText kind="small" tone="secondary" numberOfLines={1} style={layout.shrink}>
            {voucher.brand}
          </AppText>
          <Tag {...tag} />
        </View>
      </View>
    </Ticket>
  );
});

const styles = StyleSheet.create({
  stub: {flexGrow: 1, flexShrink: 1, gap: 2, padding: 10},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    marginTop: 'auto',
  },
});
