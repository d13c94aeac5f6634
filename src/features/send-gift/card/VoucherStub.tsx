import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {validityOf} from '../../../entities/gift';
import {
  balanceOf,
  Barcode,
  croppedAspectOf,
  drawnFormatOf,
  groupDigits,
  PhotoView,
  type Voucher,
} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {selectLanguage, useAppSelector} from '../../../shared/store';
import {BORDER_WIDTH, CORNER_RADIUS, PALETTES} from '../../../shared/theme';
import {AppText, layout} from '../../../shared/ui';
import type {ShownPhoto} from '../model/useCardPhoto';
import {TicketStub} from './CardPaper';
import {FACE_PADDING, FACE_WIDTH} from './measures';

const TEXT_WIDTH = FACE_WIDTH - 2 * FACE_PADDING;
/** The most that a photo takes beside the name. */
const SMALL_PHOTO = {width: 128, height: 168};
/** What fits on one line of the largest digits. */
const LARGE_DIGITS = 20;

function Title({voucher}: {voucher: Voucher}) {
  const strings = useStrings();
  const balance = balanceOf(voucher);
  return (
    <View style={[layout.shrink, styles.title]}>
      {voucher.brand !== '' && (
        <AppText kind="smallStrong" tone="secondary">
          {voucher.brand}
        </AppText>
      )}
      <AppText kind="heading">{voucher.name}</AppText>
      {balance !== null && (
        <AppText kind="strong" tone="danger">
          {strings.voucher.left(balance)}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  voucher: Voucher;
  photo: ShownPhoto | null;
}

/** All that the recipient needs at the till. */
export const VoucherStub = memo(function VoucherStub({voucher, photo}: Props) {
  const language = useAppSelector(selectLanguage);
  const format = drawnFormatOf(voucher);
  const digits = groupDigits(voucher.barcodeValue);
  return (
    <TicketStub band={validityOf(voucher, language)}>
      <View style={[layout.row, styles.heading]}>
        {photo && format && (
          <View style={styles.photoFrame}>
            <PhotoView
              {...photo}
              width={Math.min(SMALL_PHOTO.width, SMALL_PHOTO.height * croppedAspectOf(photo.photo))}
            />
          </View>
        )}
        <Title voucher={voucher} />
      </View>
      {format ? (
        <Barcode forSending value={voucher.barcodeValue} format={format} maxWidth={FACE_WIDTH} />
      ) : (
        photo && <PhotoView {...photo} width={TEXT_WIDTH} style={styles.largePhoto} />
      )}
      {digits !== '' && (
        <AppText
          centered
          kind={digits.length > LARGE_DIGITS ? 'section' : 'digits'}
          style={styles.digits}>
          {digits}
        </AppText>
      )}
    </TicketStub>
  );
});

const styles = StyleSheet.create({
  heading: {paddingTop: 20, paddingHorizontal: FACE_PADDING},
  title: {gap: 4},
  photoFrame: {
    borderWidth: BORDER_WIDTH,
    borderColor: PALETTES.light.tag,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  largePhoto: {alignSelf: 'center', marginTop: FACE_PADDING},
  digits: {marginTop: 8, paddingHorizontal: FACE_PADDING},
});
