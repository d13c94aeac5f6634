import BarcodeScanning, {BarcodeFormat, type Barcode} from '@react-native-ml-kit/barcode-scanning';
import TextRecognition, {TextRecognitionScript} from '@react-native-ml-kit/text-recognition';
import {recognizerFrom, type Frame, type ScannedFormat} from '../shared/device';
import {tellGs1Apart} from './barcodes';

const FORMATS: Partial<Record<BarcodeFormat, ScannedFormat>> = {
  [BarcodeFormat.CODE_128]: 'CODE128',
  [BarcodeFormat.CODE_39]: 'CODE39',
  [BarcodeFormat.CODE_93]: 'CODE93',
  [BarcodeFormat.CODABAR]: 'CODABAR',
  [BarcodeFormat.DATA_MATRIX]: 'DATA_MATRIX',
  [BarcodeFormat.EAN_13]: 'EAN13',
  [BarcodeFormat.EAN_8]: 'EAN8',
  [BarcodeFormat.ITF]: 'ITF',
  [BarcodeFormat.QR_CODE]: 'QR',
  [BarcodeFormat.UPC_A]: 'UPC_A',
  [BarcodeFormat.UPC_E]: 'UPC_E',
  [BarcodeFormat.PDF417]: 'PDF417',
  [BarcodeFormat.AZTEC]: 'AZTEC',
};

export const mlKitRecognizer = recognizerFrom({
  async readLines(imageUri) {
    // The Korean model reads Latin text too.
    const {blocks} = await TextRecognition.recognize(imageUri, TextRecognitionScript.KOREAN);
    return blocks.flatMap(block => block.lines.map(({text, frame}) => ({text, frame})));
  },
  async readBarcodes(imageUri) {
    // The frame comes from the patch.
    const found: (Barcode & {frame?: Frame})[] = await BarcodeScanning.scan(imageUri);
    // A code that holds bytes, not text, comes without a value.
    return found
      .filter(({value}) => value)
      .map(({value, format, frame}) =>
        tellGs1Apart({value, format: FORMATS[format] ?? 'UNKNOWN', frame}),
      );
  },
});
