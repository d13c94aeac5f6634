import type {ReadResult} from 'zxing-wasm/reader';
import type {ScannedBarcode, ScannedFormat} from '../../src/shared/device';

const FORMATS: Partial<Record<ReadResult['format'], ScannedFormat>> = {
  Aztec: 'AZTEC',
  Codabar: 'CODABAR',
  Code39: 'CODE39',
  Code93: 'CODE93',
  Code128: 'CODE128',
  DataMatrix: 'DATA_MATRIX',
  EAN8: 'EAN8',
  EAN13: 'EAN13',
  ISBN: 'EAN13',
  ITF: 'ITF',
  PDF417: 'PDF417',
  QRCode: 'QR',
  UPCE: 'UPC_E',
};

export function barcodeOf(result: ReadResult): Required<ScannedBarcode> {
  const {text, format, symbology, symbologyIdentifier, extra, position} = result;
  const xs = Object.values(position).map(({x}) => x);
  const ys = Object.values(position).map(({y}) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    // The text of a UPC-E is its 13-digit form.
    value: format === 'UPCE' ? JSON.parse(extra).UPCE : text,
    format:
      symbologyIdentifier === ']C1'
        ? 'GS1_128'
        : (FORMATS[format] ?? FORMATS[symbology] ?? 'UNKNOWN'),
    frame: {left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top},
  };
}
