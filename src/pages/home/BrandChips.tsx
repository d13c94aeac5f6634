import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {BrandGroup} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {Chip, layout} from '../../shared/ui';

/** Undefined stands for all brands. */
type BrandKey = string | undefined;

interface BrandChipProps {
  brandKey: BrandKey;
  label: string;
  count?: number;
  chosen: boolean;
  onChoose(key: BrandKey): void;
}

const BrandChip = memo(function BrandChip({brandKey, onChoose, ...chip}: BrandChipProps) {
  return <Chip {...chip} role="radio" onPress={() => onChoose(brandKey)} />;
});

interface Props {
  brands: BrandGroup[];
  chosenKey: BrandKey;
  onChoose(key: BrandKey): void;
}

/** Answers "What do I have for here?" without typing. */
export function BrandChips({brands, chosenKey, onChoose}: Props) {
  const {home} = useStrings();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={home.brands}
      data={[undefined, ...brands]}
      keyExtractor={brand => brand?.key ?? '*'}
      renderItem={({item: brand}) => (
        <BrandChip
          brandKey={brand?.key}
          label={brand?.name ?? home.allBrands}
          count={brand?.vouchers.length}
          chosen={brand?.key === chosenKey}
          onChoose={onChoose}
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
