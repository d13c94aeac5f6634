import {createContext, use, useCallback, type ComponentProps, type ReactElement} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useStatusActions} from '../../features/change-status';
import {PlainList, RowList, SectionTitle, useNextFrame, type RowListOptions} from '../../shared/ui';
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

// By context, since a new `renderItem` would redraw every row's cell.
const SelectedIds = createContext<Props['selectedIds']>(undefined);

function SelectableRow(row: Omit<ComponentProps<typeof VoucherRow>, 'selected'>) {
  return <VoucherRow {...row} selected={use(SelectedIds)?.has(row.voucher.id)} />;
}

function useRenderEntry(onToggle?: Props['onToggle']) {
  const statusActions = useStatusActions();
  return useCallback(
    ({item}: {item: Entry}) =>
      typeof item === 'string' ? (
        <SectionTitle inset>{item}</SectionTitle>
      ) : (
        <SelectableRow voucher={item} statusActions={statusActions} onToggle={onToggle} />
      ),
    [onToggle, statusActions],
  );
}

/** For a screen that is opened for one look at its vouchers. */
export function PlainVoucherList({entries, ...list}: Pick<Props, 'entries' | 'scrollsToTopOn'>) {
  return <PlainList {...list} data={entries} renderItem={useRenderEntry()} />;
}

export function VoucherList({entries, footer, selectedIds, onToggle, ...list}: Props) {
  const renderEntry = useRenderEntry(onToggle);
  // Rows that wait unseen under an empty list needn't hold up the frame.
  const lateIds = useNextFrame(selectedIds);
  return (
    <SelectedIds value={entries.length > 0 ? selectedIds : lateIds}>
      <RowList
        {...list}
        data={entries}
        renderItem={renderEntry}
        getItemType={typeOfEntry}
        ListFooterComponent={footer}
      />
    </SelectedIds>
  );
}
