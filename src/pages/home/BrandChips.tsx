import {FlatList, StyleSheet} from 'react-native';
import type {BrandGroup} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {Chip, layout} from '../../shared/ui';

interface Props {
  brands: BrandGroup[];
  /** Undefined for all brands. */
  chosen?: BrandGroup;
  onChoose(brand?: BrandGroup): void;
}

const keyOf = (brand?: BrandGroup) => brand?.key ?? '*';

/** Answers "What do I have for here?" without typing. */
export function BrandChips({brands, chosen, onChoose}: Props) {
  const {home} = useStrings();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={home.brands}
      data={[undefined, ...brands]}
      keyExtractor={keyOf}
      renderItem={({item: brand}) => (
        <Chip
          role="radio"
          label={brand?.name ?? home.allBrands}
          count={brand?.vouchers.length}
          chosen={brand === chosen}
          onPress={() => onChoose(brand)}
        />
      )}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[layout.gutters, styles.chips]}
    />
  );
}

const styles = StyleSheet.create({strip: {flexGrow: 0, marginTop: 8}, chips: {gap: 8}});
