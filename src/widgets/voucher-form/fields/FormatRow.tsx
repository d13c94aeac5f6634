import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BARCODE_FORMATS, type BarcodeFormat} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {GUTTER} from '../../../shared/theme';
import {ChipChoices, Dialog, ValueRow} from '../../../shared/ui';

/** The same in every language. A format that is not here reads well as it is. */
const READABLE_NAMES: Partial<Record<BarcodeFormat, string>> = {
  GS1_128: 'GS1-128',
  CODABAR: 'Codabar',
  UPC_A: 'UPC-A',
  UPC_E: 'UPC-E',
  AZTEC: 'Aztec',
  DATA_MATRIX: 'Data Matrix',
};

interface Props {
  format: BarcodeFormat;
  onChoose(format: BarcodeFormat): void;
}

export function FormatRow({format, onChoose}: Props) {
  const {common, form} = useStrings();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const nameOf = (option: BarcodeFormat) =>
    option === 'NONE' ? form.noFormat : (READABLE_NAMES[option] ?? option);

  return (
    <View style={styles.toEdges}>
      <ValueRow
        label={form.barcodeFormat}
        value={nameOf(format)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title={form.barcodeFormat}
          lines={[form.formatHint]}
          onDismiss={close}
          actions={[{label: common.close, onPress: close}]}>
          <ChipChoices
            label={form.barcodeFormat}
            options={BARCODE_FORMATS}
            chosen={format}
            labelOf={nameOf}
            onChoose={chosen => {
              onChoose(chosen);
              close();
            }}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({toEdges: {marginHorizontal: -GUTTER, marginVertical: -8}});
