import {StyleSheet, View} from 'react-native';
import {Barcode, drawnFormatOf, groupDigits, type Voucher} from '../../entities/voucher';
import {useStrings} from '../../shared/i18n';
import {PRINT} from '../../shared/theme';
import {AppText, layout, Notice, Ticket} from '../../shared/ui';
import {PhotoButton} from './PhotoButton';

// What fits on one line of the largest digits, on a 320 px screen.
const LARGE_DIGITS = 17;

/** What the cashier scans or types in. */
export function TillTicket({voucher}: {voucher: Voucher}) {
  const {detail} = useStrings();
  const {barcodeValue, photo} = voucher;
  const format = drawnFormatOf(voucher);
  const digits = groupDigits(barcodeValue);

  if (!barcodeValue && !photo) return <Notice icon="coupon" text={detail.noBarcode} />;
  return (
    <View style={layout.stack}>
      {!format && photo && <PhotoButton photo={photo} large />}
      {barcodeValue !== '' && (
        <Ticket>
          <View style={styles.paper}>
            {format && <Barcode value={barcodeValue} format={format} maxWidth={272} />}
            <AppText
              selectable
              centered
              kind={digits.length > LARGE_DIGITS ? 'heading' : 'digits'}
              style={styles.digits}>
              {digits}
            </AppText>
          </View>
        </Ticket>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: 8,
    paddingTop: 24,
    paddingBottom: 16,
    paddingHorizontal: 2,
    backgroundColor: PRINT.white,
  },
  digits: {paddingHorizontal: 8, color: PRINT.black},
});
