import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  Barcode,
  drawnFormatOf,
  groupDigits,
  GS1_SEPARATOR,
  type Voucher,
} from '../../entities/voucher';
import {useDevice, type Size} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {BORDER_WIDTH, PRINT, TOUCH_TARGET} from '../../shared/theme';
import {AppPressable, AppText, Notice, Ticket, useToast} from '../../shared/ui';
import {PhotoButton} from './PhotoButton';
import {Stamp} from './Stamp';

// What fits on one line of the largest digits, on a 320 px screen.
const LARGE_DIGITS = 17;

function CopyableNumber({voucher: {barcodeValue, name}}: {voucher: Voucher}) {
  const {detail} = useStrings();
  const {clipboard} = useDevice();
  const toast = useToast();
  const digits = groupDigits(barcodeValue);
  const copy = () =>
    clipboard.copy(barcodeValue.replaceAll(GS1_SEPARATOR, '')).then(
      () => toast(detail.copied, undefined, name),
      () => toast(detail.notCopied, undefined, name),
    );
  return (
    <AppPressable
      role="button"
      aria-label={digits}
      accessibilityHint={detail.copyHint}
      onPress={copy}
      style={({pressed}) => [styles.number, pressed && styles.pressed]}>
      <AppText
        centered
        kind={digits.length > LARGE_DIGITS ? 'heading' : 'digits'}
        style={styles.digits}>
        {digits}
      </AppText>
    </AppPressable>
  );
}

/** What the cashier scans or types in. The size is the most that can be in view at once. */
export const TillTicket = memo(function TillTicket({
  voucher,
  width,
  height,
}: {voucher: Voucher} & Size) {
  const {detail} = useStrings();
  const {barcodeValue, photo} = voucher;
  const format = drawnFormatOf(voucher);
  return (
    <>
      <Stamp voucher={voucher} />
      {barcodeValue !== '' && (
        <Ticket style={styles.paper}>
          {format && (
            <Barcode
              value={barcodeValue}
              format={format}
              maxWidth={width - 2 * BORDER_WIDTH}
              maxHeight={height - 2 * BORDER_WIDTH}
            />
          )}
          <CopyableNumber voucher={voucher} />
        </Ticket>
      )}
      {!format && photo && <PhotoButton photo={photo} large />}
      {!barcodeValue && !photo && <Notice icon="coupon" text={detail.noBarcode} />}
    </>
  );
});

const styles = StyleSheet.create({
  paper: {backgroundColor: PRINT.white},
  number: {minHeight: TOUCH_TARGET, paddingHorizontal: 8, paddingVertical: 12},
  pressed: {opacity: 0.5},
  digits: {color: PRINT.black},
});
