import {FlatList, StyleSheet, View} from 'react-native';
import type {Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {GUTTER, SHADOW_OFFSET} from '../../shared/theme';
import {AppText, Icon, layout, SectionTitle} from '../../shared/ui';
import {useCardWidth, VoucherCard} from './VoucherCard';

const GAP = 16;

const renderCard = ({item}: {item: Voucher}) => <VoucherCard voucher={item} />;

export function ExpiringSoon({vouchers}: {vouchers: Voucher[]}) {
  const {home} = useStrings();
  const length = useCardWidth() + GAP;
  const [first, second] = vouchers;
  if (!first) {
    return (
      <View style={[layout.gutters, layout.row, styles.calm]}>
        <Icon name="check" size={20} tone="secondary" />
        <AppText kind="small" tone="secondary" style={layout.fill}>
          {home.nothingSoon}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <SectionTitle inset>{home.expiringSoon}</SectionTitle>
      {second ? (
        <FlatList
          horizontal
          data={vouchers}
          renderItem={renderCard}
          getItemLayout={(_, index) => ({index, length, offset: GUTTER + index * length})}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={[layout.gutters, styles.cards]}
        />
      ) : (
        <View style={[layout.gutters, styles.cards]}>
          <VoucherCard wide voucher={first} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calm: {gap: 8, paddingTop: 20},
  strip: {flexGrow: 0},
  cards: {gap: GAP, paddingBottom: SHADOW_OFFSET},
});
