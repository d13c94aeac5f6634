import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectSettings} from '../../entities/settings';
import {selectSavedBrands, STATUSES, type Status} from '../../entities/voucher';
import {inBrandOrder, selectFound} from '../../features/find-vouchers';
import {useStrings} from '../../shared/i18n';
import {useTabSelector, type TabRoutes} from '../../shared/routes';
import {ChipChoices, EmptyState, IconOnlyButton, layout, Page} from '../../shared/ui';
import {VoucherList} from '../../widgets/voucher-list';
import {ListTools} from './ListTools';
import {SearchField} from './SearchField';
import {SelectionActions} from './SelectionActions';
import {useSelection} from './useSelection';

const EMPTY_ICONS = {unused: 'tickets', used: 'coffee', expired: 'hourglass'} as const;

function Finder() {
  const {list, tabs, voucher} = useStrings();
  const [tab, setTab] = useState<Status>('unused');
  const [query, setQuery] = useState('');
  const sortOrder = useTabSelector(state => selectSettings(state).sortOrder);
  const brandsToOrder = useTabSelector(state => sortOrder === 'brand' && selectSavedBrands(state));
  const found = useTabSelector(state => selectFound(state, query));
  const listed = found[tab];
  const selection = useSelection(listed);

  const entries = useMemo(() => {
    if (!brandsToOrder) return listed;
    const brands = inBrandOrder(listed, brandsToOrder);
    return brands.flatMap(({key, name, vouchers}) => [key ? name : list.noBrand, ...vouchers]);
  }, [brandsToOrder, list, listed]);

  const onStop = selection.ids && selection.stop;
  const onSelect = listed.length > 0 ? selection.selectNone : undefined;
  const tools = useMemo(
    () =>
      onStop ? (
        <IconOnlyButton icon="close" label={list.stopSelecting} onPress={onStop} />
      ) : (
        <ListTools sortOrder={sortOrder} onSelect={onSelect} />
      ),
    [list, onSelect, onStop, sortOrder],
  );

  const elsewhere = STATUSES.filter(status => found[status].length > 0).map(status => ({
    label: list.matchesElsewhere(voucher.status[status], found[status].length),
    onPress() {
      selection.stop();
      setTab(status);
    },
  }));
  const empty = query.trim() ? (
    <EmptyState title={list.noResults} hint={list.noResultsHint} actions={elsewhere} />
  ) : (
    <EmptyState icon={EMPTY_ICONS[tab]} {...list.empty[tab]} />
  );

  const view = `${tab} ${sortOrder} ${query}`;
  return (
    <Page
      avoidsKeyboard
      title={selection.ids ? list.selected(selection.vouchers.length) : tabs.Vouchers}
      tools={tools}>
      <View style={[layout.gutters, layout.stack, styles.controls]}>
        <SearchField query={query} onChange={setQuery} />
        {selection.ids ? (
          <SelectionActions selection={selection} tab={tab} />
        ) : (
          <ChipChoices
            tabs
            label={tabs.Vouchers}
            options={STATUSES}
            chosen={tab}
            labelOf={status => `${voucher.status[status]} ${found[status].length}`}
            onChoose={setTab}
          />
        )}
      </View>
      <VoucherList
        entries={entries}
        view={view}
        scrollsToTopOn={view}
        empty={empty}
        selectedIds={selection.ids}
        onToggle={selection.toggle}
      />
    </Page>
  );
}

export function VouchersPage({route}: BottomTabScreenProps<TabRoutes, 'Vouchers'>) {
  return <Finder key={route.params?.visit} />;
}

const styles = StyleSheet.create({controls: {paddingVertical: 8}});
