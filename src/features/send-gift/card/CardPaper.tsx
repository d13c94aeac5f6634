import type {ReactNode} from 'react';
import {StyleSheet, Text, TextInput, View, type TextProps} from 'react-native';
import type {CardView} from '../../../shared/device';
import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  PaletteContext,
  PALETTES,
  PRINT,
  SHADOW_OFFSET,
} from '../../../shared/theme';
import {AppText, Perforation, TextSizeContext} from '../../../shared/ui';
import {CARD_WIDTH, FACE_PADDING, FACE_WIDTH} from './measures';

const NOTCH = 20;
const MARGIN = (CARD_WIDTH - FACE_WIDTH - SHADOW_OFFSET) / 2 - BORDER_WIDTH;

const UnscaledText = (props: TextProps) => <Text {...props} allowFontScaling={false} />;
const PRINTED_SIZE = {scale: 1, Text: UnscaledText, TextInput};

/** The ticket and the ground that it lies on, which follow neither the theme nor the text size. */
export function CardPaper({ref, children}: {ref: CardView; children: ReactNode}) {
  return (
    <PaletteContext value={PALETTES.light}>
      <TextSizeContext value={PRINTED_SIZE}>
        <View ref={ref} collapsable={false} accessibilityIgnoresInvertColors style={styles.ground}>
          <View style={styles.ticket}>
            {/* A plain view, which any way of capturing draws, unlike `boxShadow`. */}
            <View style={styles.shadow} />
            <View style={styles.face}>{children}</View>
          </View>
        </View>
      </TextSizeContext>
    </PaletteContext>
  );
}

/** The perforation, with a notch punched out of the ticket at each end. */
export function TearLine() {
  return (
    <View style={styles.tearLine}>
      <Perforation />
      <View style={[styles.notch, {left: -1.5 * NOTCH}]} />
      <View style={[styles.notch, {right: -1.5 * NOTCH}]} />
    </View>
  );
}

/** The part above the tear line. */
export const TicketHead = ({children}: {children: ReactNode}) => (
  <View style={styles.head}>{children}</View>
);

/** The part below it: white for the scanner, over a black band with one line of text. */
export const TicketStub = ({band, children}: {band: string; children: ReactNode}) => (
  <>
    <View style={styles.stub}>{children}</View>
    <AppText centered kind="strong" tone="background" style={styles.band}>
      {band}
    </AppText>
  </>
);

const {background, foreground, tag} = PALETTES.light;
const INNER_RADIUS = CORNER_RADIUS - BORDER_WIDTH;

const styles = StyleSheet.create({
  ground: {width: CARD_WIDTH, padding: MARGIN, backgroundColor: tag},
  // It cuts off the notches' outer halves.
  ticket: {paddingRight: SHADOW_OFFSET, paddingBottom: SHADOW_OFFSET, overflow: 'hidden'},
  shadow: {
    position: 'absolute',
    left: SHADOW_OFFSET,
    top: SHADOW_OFFSET,
    right: 0,
    bottom: 0,
    borderRadius: CORNER_RADIUS,
    backgroundColor: foreground,
  },
  // The outline is padding and not a border, so that the notches can cut through it.
  face: {padding: BORDER_WIDTH, borderRadius: CORNER_RADIUS, backgroundColor: foreground},
  head: {
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: background,
  },
  stub: {paddingBottom: FACE_PADDING, backgroundColor: PRINT.white},
  band: {paddingTop: 12, paddingBottom: 6},
  tearLine: {zIndex: 1, backgroundColor: PRINT.white},
  notch: {
    position: 'absolute',
    top: (BORDER_WIDTH - NOTCH) / 2,
    width: 2 * NOTCH,
    height: NOTCH,
    borderWidth: BORDER_WIDTH,
    borderColor: foreground,
    borderRadius: NOTCH / 2,
    backgroundColor: tag,
  },
});
