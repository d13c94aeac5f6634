import {useEffect, useRef} from 'react';
import {FlatList, useWindowDimensions, type FlatListProps} from 'react-native';
import {layout} from './layout';
import {idOf, USUAL_ROW_HEIGHT, type ListEntry} from './listEntry';
import {useTextScale} from './textSize';
import {TITLE_BAR_HEIGHT} from './TitleBar';

interface Props<Item> extends Pick<FlatListProps<Item>, 'data' | 'renderItem'> {
  /** The list returns to its top when this changes. */
  scrollsToTopOn?: unknown;
  rowHeight?: number;
}

/**
 * For a screen that is opened for one look at its rows. It doesn't measure and recycle them as a
 * `RowList` does, and so opens in half the work.
 */
export function PlainList<Item extends ListEntry>(props: Props<Item>) {
  const {scrollsToTopOn, rowHeight = USUAL_ROW_HEIGHT, ...list} = props;
  const {height} = useWindowDimensions();
  const textScale = useTextScale();
  const ref = useRef<FlatList<Item>>(null);
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) ref.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollsToTopOn]);

  return (
    <FlatList
      ref={ref}
      keyExtractor={idOf}
      initialNumToRender={Math.round((height - TITLE_BAR_HEIGHT) / (rowHeight * textScale))}
      maxToRenderPerBatch={5}
      windowSize={7}
      onScroll={() => (hasScrolled.current = true)}
      contentContainerStyle={layout.listEnd}
      {...list}
    />
  );
}
