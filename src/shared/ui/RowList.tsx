import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useState, type Ref} from 'react';

// Holding on to a row would drag the view along when the list is sorted anew.
const FREE_TO_MOVE = {disabled: true};
const SPARE_PIXELS = 120;

/** A record, or a heading given as text. */
type Entry = {id: string} | string;

const idOf = (entry: Entry) => (typeof entry === 'string' ? entry : entry.id);

/**
 * Keys each row by the place it had when the view opened. A new view refills the rows in place, so
 * focus still moves down the list in order, and within a view a change redraws only its own row.
 */
function keysFor(view: string, entries: Entry[]) {
  const places = new Map(entries.map((entry, place) => [idOf(entry), place]));
  return {view, keyOf: (entry: Entry) => String(places.get(idOf(entry)) ?? idOf(entry))};
}

export type RowListControls<Item> = FlashListRef<Item>;

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<RowListControls<Item>>;
  data: Item[];
  /** Names what is listed, such as the tab, order and search. */
  view?: string;
}

export function RowList<Item extends Entry>({view = '', ...list}: Props<Item>) {
  const [keys, setKeys] = useState(() => keysFor(view, list.data));
  if (keys.view !== view) setKeys(keysFor(view, list.data));
  return (
    <FlashList
      keyExtractor={keys.keyOf}
      drawDistance={SPARE_PIXELS}
      maintainVisibleContentPosition={FREE_TO_MOVE}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
