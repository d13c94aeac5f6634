import {nanoid} from 'nanoid/non-secure';
import {StyleSheet, View} from 'react-native';
import {selectExpiringSoon, selectHasVouchers, selectUnused} from '../../entities/voucher';
import {AddButton, CLEAR_OF_ADD_BUTTON} from '../../features/register-voucher';
import {ReminderBanner} from '../../features/remind';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {
  Chip,
  AppText,
  layout,
  Page,
  EmptyState,
  PageScrollView,
  SectionTitle,
} from '../../shared/ui';
import {VoucherRow} from '../../widgets/voucher-row';
import {AlertsButton} from './AlertsButton';
import {SoonStrip} from './SoonStrip';

const LATER_ROWS = 5;

function Overview() {
  const {home} = useStrings();
  const navigation = useAppNavigation();
  const unused = useAppSelector(selectUnused);
  const soon = useAppSelector(selectExpiringSoon);
  const later = unused.slice(soon.length, soon.length + LATER_ROWS);
  const showsAll = unused.length > 0 && unused.length === soon.length + later.length;

  return (
    <PageScrollView bleed contentContainerStyle={CLEAR_OF_ADD_BUTTON}>
      <ReminderBanner onHome />
      <View accessible style={[layout.gutters, styles.count]}>
        <AppText kind="hero">{unused.length}</AppText>
        <AppText style={layout.fill}>{` ${home.unusedCount(unused.length)}`}</AppText>
      </View>
      <SectionTitle inset>{home.expiringSoon}</SectionTitle>
      {soon.length > 0 ? (
        <SoonStrip vouchers={soon} />
      ) : (
        <AppText tone="secondary" style={layout.gutters}>
          {home.nothingSoon}
        </AppText>
      )}
      {later.length > 0 && <SectionTitle inset>{home.later}</SectionTitle>}
      {/* Keyed by place: a swipe row costs more to mount than to refill. */}
      {later.map((voucher, place) => (
        <VoucherRow key={place} voucher={voucher} />
      ))}
      {!showsAll && (
        <View style={[layout.gutters, styles.more]}>
          <Chip
            label={home.seeAll}
            onPress={() => navigation.navigate('Vouchers', {visit: nanoid()})}
          />
        </View>
      )}
    </PageScrollView>
  );
}

export function HomePage() {
  const {appName, home} = useStrings();
  const navigation = useAppNavigation();
  const hasVouchers = useAppSelector(selectHasVouchers);
  const addFirst = {
    label: home.addFirst,
    onPress: () => navigation.navigate('Tabs', {adding: true}),
  };

  return (
    <Page title={appName} tools={<AlertsButton />}>
      {hasVouchers ? (
        <Overview />
      ) : (
        <>
          <ReminderBanner onHome />
          <EmptyState
            icon="tickets"
            title={home.emptyTitle}
            hint={home.emptyHint}
            actions={[addFirst]}
          />
        </>
      )}
      <AddButton />
    </Page>
  );
}

const styles = StyleSheet.create({
  count: {flexDirection: 'row', alignItems: 'baseline', gap: 4},
  more: {paddingTop: 16},
});
