import {useMemo} from 'react';
import {GROUPS, type Group, type ImportRow} from '../../features/register-voucher';
import {RowList} from '../../shared/ui';
import {GroupHeading} from './GroupHeading';
import {ItemRow} from './ItemRow';
import {ListNotes} from './ListNotes';
import {NothingFound} from './NothingFound';

type Entry = {id: string} & ({row: ImportRow} | {group: Group; rows: ImportRow[]});

const entriesOf = (all: ImportRow[]): Entry[] =>
  GROUPS.flatMap(group => {
    const rows = all.filter(row => row.group === group);
    if (rows.length === 0) return [];
    return [{id: group, group, rows}, ...rows.map(row => ({id: row.item.id, row}))];
  });

const renderEntry = ({item: entry}: {item: Entry}) =>
  'row' in entry ? <ItemRow {...entry.row} /> : <GroupHeading {...entry} />;

export function ImportList({rows, onAddMore}: {rows: ImportRow[]; onAddMore(): void}) {
  const entries = useMemo(() => entriesOf(rows), [rows]);
  return (
    <RowList
      data={entries}
      renderItem={renderEntry}
      // Each new order is a new view, or a screen reader would take the rows as they were read.
      view={entries.map(({id}) => id).join()}
      ListHeaderComponent={rows.length > 0 ? <ListNotes rows={rows} /> : undefined}
      empty={<NothingFound onAddMore={onAddMore} />}
    />
  );
}
