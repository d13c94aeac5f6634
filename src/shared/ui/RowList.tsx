import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {Ref} from 'react';

// Holding on to a row would drag the view along when the list is sorted anew.
const FREE_TO_MOVE = {disabled: true};

export type RowListControls<Item> = FlashListRef<Item>;

/** A list of any length. Rows are recycled by position, so a new order mounts nothing. */
export function RowList<Item>(props: FlashListProps<Item> & {ref?: Ref<RowListControls<Item>>}) {
  return (
    <FlashList
      maintainVisibleContentPosition={FREE_TO_MOVE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
