import {useCallback, useRef, useState, type ReactNode} from 'react';
import {View, type LayoutChangeEvent, type NativeScrollEvent, type ScrollView} from 'react-native';
import {drawnFormatOf, type Voucher} from '../../entities/voucher';
import {useTillMode} from '../../features/show-at-till';
import {BrandSwipe} from '../../features/step-through-brand';
import {GUTTER, SHADOW_OFFSET} from '../../shared/theme';
import {
  layout,
  PageScrollView,
  useMeasuredSize,
  useNextFrame,
  useUsualPageRoom,
} from '../../shared/ui';
import {Heading} from './Heading';
import {TillTicket} from './TillTicket';

/** A component of its own, so that a dialog or screen opening above doesn't redraw the ticket. */
function TillMode({shown}: {shown: string | null}) {
  useTillMode(shown);
  return null;
}

/** The ticket is drawn first, and what lies under it a moment later. */
const AfterTicket = ({children}: {children: ReactNode}) => useNextFrame(children, null);

/**
 * The heading and the ticket, with `children` under them. It opens with the code wholly in view,
 * and is in till mode until that scrolls away.
 */
export function TillScrollView({voucher, children}: {voucher: Voucher; children: ReactNode}) {
  const usualSize = useUsualPageRoom();
  const [size = usualSize, measured] = useMeasuredSize(usualSize);
  const room = {width: size.width - 2 * GUTTER, height: size.height - SHADOW_OFFSET};
  const scroller = useRef<ScrollView>(null);
  const ticketEnd = useRef(Infinity);
  const [inView, setInView] = useState(true);
  const noteScroll = useCallback(
    ({nativeEvent}: {nativeEvent: NativeScrollEvent}) =>
      setInView(nativeEvent.contentOffset.y < ticketEnd.current),
    [],
  );

  function revealTicket(event: LayoutChangeEvent) {
    const {y, height} = event.nativeEvent.layout;
    ticketEnd.current = y + height;
    // A photo that stands in for the bars may never fit, so the name is left in view above it.
    const overhang = drawnFormatOf(voucher) || !voucher.photo ? y + height - room.height : 0;
    scroller.current?.scrollTo({y: Math.max(0, Math.min(y, overhang)), animated: false});
  }

  return (
    <View {...measured} style={layout.fill}>
      <TillMode shown={inView && (voucher.barcodeValue || voucher.photo) ? voucher.id : null} />
      <PageScrollView ref={scroller} scrollEventThrottle={16} onScroll={noteScroll}>
        <BrandSwipe voucher={voucher}>
          <Heading voucher={voucher} />
          <View key={voucher.id} onLayout={revealTicket} style={layout.stack}>
            <TillTicket voucher={voucher} {...room} />
          </View>
          <AfterTicket>{children}</AfterTicket>
        </BrandSwipe>
      </PageScrollView>
    </View>
  );
}
