import {StyleSheet} from 'react-native';
import type {TemplateKey} from '../../../entities/gift';
import type {Voucher} from '../../../entities/voucher';
import type {CardView} from '../../../shared/device';
import {BORDER_WIDTH, PALETTES} from '../../../shared/theme';
import {AppText} from '../../../shared/ui';
import {PixelArt} from '../art/PixelArt';
import type {ShownPhoto} from '../model/useCardPhoto';
import {CardPaper, TearLine, TicketHead} from './CardPaper';
import {CARD_WIDTH, FACE_PADDING, FACE_WIDTH} from './measures';
import {ShrinkToFit} from './ShrinkToFit';
import {VoucherStub} from './VoucherStub';

interface Props {
  ref: CardView;
  voucher: Voucher;
  template: TemplateKey;
  message: string;
  photo: ShownPhoto | null;
}

/** The gift as a printed ticket. What is sent is a capture of this very view. */
export function GiftCard({ref, voucher, template, message, photo}: Props) {
  return (
    <ShrinkToFit width={CARD_WIDTH}>
      <CardPaper ref={ref}>
        <TicketHead>
          <PixelArt template={template} width={FACE_WIDTH} />
          {message !== '' && (
            <AppText kind="strong" style={styles.message}>
              {message}
            </AppText>
          )}
        </TicketHead>
        <TearLine />
        <VoucherStub voucher={voucher} photo={photo} />
      </CardPaper>
    </ShrinkToFit>
  );
}

const styles = StyleSheet.create({
  message: {
    paddingHorizontal: FACE_PADDING,
    paddingVertical: 20,
    borderTopWidth: BORDER_WIDTH,
    borderColor: PALETTES.light.foreground,
  },
});
