import {memo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Thumbnail, useSummary, type Voucher} from '../../entities/voucher';
import {useAppNavigation} from '../../shared/routes';
import {GUTTER, SHADOW_OFFSET, BORDER_WIDTH} from '../../shared/theme';
import {AppText, layout, Perforation, Tag, Ticket} from '../../shared/ui';

const WIDTH = 156;
const GAP = 16;

const Card = memo(function Card({voucher}: {voucher: Voucher}) {
  const navigation = useAppNavigation();
  const {tag, label} = useSummary(voucher);
  return (
    <Ticket
      style={styles.card}
      action={{label, onPress: () => navigation.navigate('Voucher', {id: voucher.id})}}>
      <Thumbnail photo={voucher.photo} width={WIDTH - 2 * BORDER_WIDTH} height={112} />
      <Perforation />
      <View style={styles.stub}>
        <AppText kind="smallStrong" numberOfLines={1}>
          {voucher.name}
        </AppText>
        <View style={styles.facts}>
          <AppText kind="small" tone="secondary" numberOfLines={1} style={layout.fill}>
            {voucher.brand}
          </AppText>
          <Tag {...tag} />
        </View>
      </View>
    </Ticket>
  );
});

const renderCard = ({item}: {item: Voucher}) => <Card voucher={item} />;
const placeOf = (_: unknown, index: number) => ({
  index,
  length: WIDTH + GAP,
  offset: GUTTER + index * (WIDTH + GAP),
});

export function SoonStrip({vouchers}: {vouchers: Voucher[]}) {
  return (
    <FlatList
      horizontal
      data={vouchers}
      renderItem={renderCard}
      getItemLayout={placeOf}
      initialNumToRender={3}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
  cards: {paddingLeft: GUTTER, paddingRight: SHADOW_OFFSET, paddingBottom: SHADOW_OFFSET},
  card: {width: WIDTH, marginRight: GAP},
  stub: {gap: 2, padding: 10},
  facts: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
