import {nanoid} from 'nanoid/non-secure';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectExpiringSoon, selectUnused, selectUnusedBrands} from '../../entities/voucher';
import {NewPhotosBanner} from '../../features/register-voucher';
import {ReminderBanner} from '../../features/remind';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation, useTabSelector} from '../../shared/routes';
import {AppText, Chip, layout} from '../../shared/ui';
import {VoucherList} from '../../widgets/voucher-list';
import {BrandChips} from './BrandChips';
import {ExpiringSoon} from './ExpiringSoon';

const LATER_ROWS = 5;

function UnusedCount({count}: {count: number}) {
  const {figure, caption} = useStrings().home.unusedCount(count);
  return (
    <View accessible style={[layout.gutters, styles.count]}>
      <AppText kind="hero">{figure}</AppText>
      <AppText style={layout.fill}>{` ${caption}`}</AppText>
    </View>
  );
}

/** What expires next or, with a brand's chip chosen, all that can be spent there. */
export function Overview() {
  const {home} = useStrings();
  const navigation = useAppNavigation();
  const unused = useTabSelector(selectUnused);
  const soon = useTabSelector(selectExpiringSoon);
  const brands = useTabSelector(selectUnusedBrands);
  const [brandKey, setBrandKey] = useState<string>();
  const brand = brands.find(({key}) => key === brandKey);
  // Its last voucher is spent. One that is added later must not bring the filter back.
  if (brandKey !== undefined && !brand) setBrandKey(undefined);

  const entries = useMemo(() => {
    if (brand) return [brand.name, ...brand.vouchers];
    const later = unused.slice(soon.length, soon.length + LATER_ROWS);
    return later.length > 0 ? [home.later, ...later] : [];
  }, [brand, home, soon, unused]);
  const showsAll = unused.length > 0 && unused.length <= soon.length + LATER_ROWS;

  const header = (
    <>
      <ReminderBanner onHome />
      <NewPhotosBanner />
      <UnusedCount count={unused.length} />
      {brands.length > 0 && (
        <BrandChips brands={brands} chosenKey={brandKey} onChoose={setBrandKey} />
      )}
      {!brand && <ExpiringSoon vouchers={soon} />}
    </>
  );
  const seeAll = (
    <View style={[layout.gutters, styles.seeAll]}>
      <Chip
        label={home.seeAll}
        onPress={() => navigation.navigate('Vouchers', {visit: nanoid()})}
      />
    </View>
  );
  return (
    <VoucherList
      entries={entries}
      view={brandKey}
      header={header}
      footer={brand || showsAll ? undefined : seeAll}
    />
  );
}

const styles = StyleSheet.create({
  count: {flexDirection: 'row', alignItems: 'baseline'},
  seeAll: {paddingTop: 16},
});
