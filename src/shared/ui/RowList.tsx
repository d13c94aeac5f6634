import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Freeze} from './Freeze';
import {Inert} from './Inert';
import {layout} from './layout';
import {idOf, type ListEntry} from './listEntry';
import {BuildAtOnceContext, RowCell} from './RowCell';

// Holding on to a row would drag the view along when the list is sorted anew.
const FREE_TO_MOVE = {disabled: true};
/** Pixels drawn ahead. Most views are replaced unscrolled, as a search's are at each keystroke. */
const DRAWN_AHEAD = {atFirst: 10, onceScrolled: 200};
/** The most rows that a tall screen shows. */
const SCREENFUL = 24;
// By default a new list draws two rows at a time, and measures them all after each pair.
const A_SCREENFUL_AT_ONCE = {initialDrawBatchSize: SCREENFUL};
// Scrolling leaves rows over for recycling, and each is refilled, out of sight, by every new view.
const SPARE_ROWS = 1;
const ROWS_IN_A_FRAME = 4;

/**
 * Keys the first rows by their places when the view opened. A new view refills them in place, so
 * focus still moves down the list in order, and within a view a change redraws only its own row.
 */
function keysFor(view: string, entries: ListEntry[]) {
  const places = new Map(entries.slice(0, SCREENFUL).map((entry, place) => [idOf(entry), place]));
  return {view, keyOf: (entry: ListEntry) => String(places.get(idOf(entry)) ?? idOf(entry))};
}

/** Under `empty` the last rows wait unseen, as refilling them is quicker than mounting new ones. */
function RowsOrEmpty({empty, children}: {empty: ReactNode; children: ReactNode}) {
  const isEmpty = Boolean(empty);
  return (
    <View style={layout.fill}>
      <Inert covered={isEmpty} style={isEmpty && styles.unseen}>
        <Freeze frozen={isEmpty}>{children}</Freeze>
      </Inert>
      {isEmpty && <View style={StyleSheet.absoluteFill}>{empty}</View>}
    </View>
  );
}

export interface RowListOptions {
  /** Names what is listed, such as the tab, order and search. */
  view?: string;
  /** The list returns to its top when this changes. */
  scrollsToTopOn?: unknown;
  header?: ReactNode;
  /** Fills the list's place while it has no rows. */
  empty?: ReactNode;
}

interface Props<Item> extends FlashListProps<Item>, RowListOptions {
  data: Item[];
}

export function RowList<Item extends ListEntry>(props: Props<Item>) {
  const {view = '', scrollsToTopOn, header, empty, ...list} = props;
  const [keys, setKeys] = useState(() => keysFor(view, list.data));
  if (keys.view !== view) setKeys(keysFor(view, list.data));
  const [scrolledView, setScrolledView] = useState<string>();
  const scrolled = scrolledView === view;
  // Scrolling would keep interrupting rows that are built in slices.
  const buildsAtOnce = scrolled || list.data.length <= ROWS_IN_A_FRAME;
  // A header can shrink by itself, and the list must then be drawn again to fill the gap.
  const [, setHeaderHeight] = useState<number>();

  const ref = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) ref.current.scrollToTop({animated: false});
  }, [scrollsToTopOn]);

  return (
    <RowsOrEmpty empty={list.data.length === 0 && empty}>
      <BuildAtOnceContext value={buildsAtOnce}>
        <FlashList
          ref={ref}
          keyExtractor={keys.keyOf}
          CellRendererComponent={RowCell}
          drawDistance={scrolled ? DRAWN_AHEAD.onceScrolled : DRAWN_AHEAD.atFirst}
          overrideProps={A_SCREENFUL_AT_ONCE}
          maxItemsInRecyclePool={SPARE_ROWS}
          maintainVisibleContentPosition={FREE_TO_MOVE}
          keyboardShouldPersistTaps="handled"
          onScroll={() => setScrolledView(view)}
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={layout.listEnd}
          ListHeaderComponent={
            header ? (
              <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
                {header}
              </View>
            ) : null
          }
          {...list}
        />
      </BuildAtOnceContext>
    </RowsOrEmpty>
  );
}

const styles = StyleSheet.create({
  unseen: {opacity: 0, pointerEvents: 'none'},
});
