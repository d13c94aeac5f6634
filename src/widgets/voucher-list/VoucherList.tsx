import type {ReactElement} from 'react';
import type {Voucher} from '../../entities/voucher';
import {RowList, SectionTitle} from '../../shared/ui';
import {VoucherRow} from './VoucherRow';

/** A voucher, or the heading over those that follow. */
export type Entry = Voucher | string;

const renderEntry = ({item}: {item: Entry}) =>
  typeof item === 'string' ? (
    <SectionTitle inset>{item}</SectionTitle>
  ) : (
    <VoucherRow voucher={item} />
  );
const typeOfEntry = (entry: Entry) => typeof entry;

interface Props {
  entries: Entry[];
  view?: string;
  scrollsToTopOn?: unknown;
  header?: ReactElement;
  footer?: ReactElement;
}

export function VoucherList({entries, header, footer, ...list}: Props) {
  return (
    <RowList
      {...list}
      data={entries}
      renderItem={renderEntry}
      getItemType={typeOfEntry}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
