import {useCallback, type ReactElement} from 'react';
import type {Voucher} from '../../entities/voucher';
import {RowList, SectionTitle, type RowListOptions} from '../../shared/ui';
import {VoucherRow} from './VoucherRow';

/** A voucher, or the heading over those that follow. */
type Entry = Voucher | string;

const typeOfEntry = (entry: Entry) => typeof entry;

interface Props extends RowListOptions {
  entries: Entry[];
  footer?: ReactElement;
  /** While this is given, the rows are checkboxes. */
  selectedIds?: ReadonlySet<string>;
  /** Lets rows be selected, at first by a long press. */
  onToggle?(id: string): void;
}

export function VoucherList({entries, footer, selectedIds, onToggle, ...list}: Props) {
  const renderEntry = useCallback(
    ({item}: {item: Entry}) =>
      typeof item === 'string' ? (
        <SectionTitle inset>{item}</SectionTitle>
      ) : (
        <VoucherRow voucher={item} selected={selectedIds?.has(item.id)} onToggle={onToggle} />
      ),
    [onToggle, selectedIds],
  );
  return (
    <RowList
      {...list}
      data={entries}
      renderItem={renderEntry}
      getItemType={typeOfEntry}
      ListFooterComponent={footer}
    />
  );
}
