import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

// Holding on to a row would drag the view along when the list is sorted anew.
const FREE_TO_MOVE = {disabled: true};
const SPARE_PIXELS = 120;
const END_SPACE = {paddingBottom: 20};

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

interface Props<Item> extends FlashListProps<Item> {
  data: Item[];
  /** Names what is listed, such as the tab, order and search. */
  view?: string;
  /** The list returns to its top when this changes. */
  scrollsToTopOn?: unknown;
}

export function RowList<Item extends Entry>({view = '', scrollsToTopOn, ...list}: Props<Item>) {
  const [keys, setKeys] = useState(() => keysFor(view, list.data));
  if (keys.view !== view) setKeys(keysFor(view, list.data));

  const ref = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) ref.current.scrollToTop({animated: false});
  }, [scrollsToTopOn]);

  return (
    <FlashList
      ref={ref}
      keyExtractor={keys.keyOf}
      drawDistance={SPARE_PIXELS}
      maintainVisibleContentPosition={FREE_TO_MOVE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={END_SPACE}
      {...list}
    />
  );
}
