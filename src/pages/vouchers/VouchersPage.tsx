import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectSettings, settingsChanged} from '../../entities/settings';
import {STATUSES, type Status} from '../../entities/voucher';
import {selectFound} from '../../features/find-vouchers';
import {useStrings} from '../../shared/i18n';
import type {TabRoutes} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {
  Chip,
  ChipChoices,
  EmptyState,
  Icon,
  IconOnlyButton,
  layout,
  Page,
  TextField,
  useCommit,
} from '../../shared/ui';
import {VoucherList} from '../../widgets/voucher-list';

const EMPTY_ICONS = {unused: 'tickets', used: 'coffee', expired: 'hourglass'} as const;

function Finder() {
  const {list, tabs, voucher} = useStrings();
  const commit = useCommit();
  const [tab, setTab] = useState<Status>('unused');
  const [query, setQuery] = useState('');
  const sortOrder = useAppSelector(state => selectSettings(state).sortOrder);
  const found = useAppSelector(state => selectFound(state, query));

  const view = `${tab} ${sortOrder} ${query}`;
  const toggleSort = () =>
    commit(settingsChanged({sortOrder: sortOrder === 'expiry' ? 'brand' : 'expiry'}));
  const elsewhere = STATUSES.filter(status => found[status].length > 0).map(status => ({
    label: list.matchesElsewhere(voucher.status[status], found[status].length),
    onPress: () => setTab(status),
  }));
  const empty = query.trim() ? (
    <EmptyState title={list.noResults} hint={list.noResultsHint} actions={elsewhere} />
  ) : (
    <EmptyState icon={EMPTY_ICONS[tab]} {...list.empty[tab]} />
  );

  return (
    <Page
      title={tabs.Vouchers}
      tools={
        <Chip icon="sort" label={list.sort[sortOrder]} hint={list.sortHint} onPress={toggleSort} />
      }>
      <View style={[layout.gutters, layout.stack, styles.controls]}>
        <TextField
          labelHidden
          label={list.search}
          placeholder={list.searchHint}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          before={<Icon name="search" size={21} tone="secondary" />}
          after={
            query !== '' && (
              <IconOnlyButton icon="close" label={list.clearSearch} onPress={() => setQuery('')} />
            )
          }
        />
        <ChipChoices
          tabs
          label={tabs.Vouchers}
          options={STATUSES}
          chosen={tab}
          labelOf={status => `${voucher.status[status]} ${found[status].length}`}
          onChoose={setTab}
        />
      </View>
      {found[tab].length > 0 ? (
        <VoucherList entries={found[tab]} view={view} scrollsToTopOn={view} />
      ) : (
        empty
      )}
    </Page>
  );
}

export function VouchersPage({route}: BottomTabScreenProps<TabRoutes, 'Vouchers'>) {
  return <Finder key={route.params?.visit} />;
}

const styles = StyleSheet.create({controls: {paddingVertical: 8}});
