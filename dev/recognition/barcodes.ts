import {prepareZXingModule, readBarcodes as decode, type ReadResult} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {ScannedBarcode, ScannedFormat} from '../../src/shared/device';
import {levelView} from './findLines';
import {render, viewOf} from './pixels';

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
  ITF14: 'ITF',
  PDF417: 'PDF417',
  QRCode: 'QR',
  UPCA: 'UPC_A',
  UPCE: 'UPC_E',
};

prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

export async function scanBarcodes(image: ImageData): Promise<ScannedBarcode[]> {
  const results = await decode(image, {textMode: 'Plain'});
  return results.map(({text, format}) => ({value: text, format: FORMATS[format] ?? 'UNKNOWN'}));
}

/** Tries the photo as it is, then widened for bars about a pixel thin, then made level. */
export async function readBarcodes(photo: ImageBitmap): Promise<ScannedBarcode[]> {
  const attempts = [
    () => render(viewOf(photo), undefined, photo),
    () => render(viewOf(photo), undefined, {width: 3 * photo.width, height: photo.height}),
    () => render(levelView(photo).view),
  ];
  for (const attempt of attempts) {
    const found = await scanBarcodes(attempt());
    if (found.length) return found;
  }
  return [];
}
