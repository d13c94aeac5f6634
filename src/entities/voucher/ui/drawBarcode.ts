import {
  azteccode,
  code128,
  code39,
  code93ext,
  datamatrix,
  drawingSVG,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  qrcode,
  rationalizedCodabar,
  upca,
  upce,
} from '@bwip-js/react-native';
import type {BarcodeFormat} from '../model/voucher';

export type DrawnFormat = Exclude<BarcodeFormat, 'NONE'>;

// `quiet` is the blank margin that each standard asks for, in drawing units.
const SYMBOLOGIES = {
  CODE128: {encode: code128, quiet: 10, stretches: true},
  EAN13: {encode: ean13, quiet: 11, stretches: true},
  GS1_128: {encode: code128, quiet: 10, stretches: true},
  CODE39: {encode: code39, quiet: 10, stretches: true},
  CODE93: {encode: code93ext, quiet: 10, stretches: true},
  CODABAR: {encode: rationalizedCodabar, quiet: 10, stretches: true},
  EAN8: {encode: ean8, quiet: 10, stretches: true},
  ITF: {encode: interleaved2of5, quiet: 10, stretches: true},
  UPC_A: {encode: upca, quiet: 10, stretches: true},
  UPC_E: {encode: upce, quiet: 10, stretches: true},
  AZTEC: {encode: azteccode, quiet: 4, stretches: false},
  DATA_MATRIX: {encode: datamatrix, quiet: 4, stretches: false},
  PDF417: {encode: pdf417, quiet: 4, stretches: false},
  QR: {encode: qrcode, quiet: 8, stretches: false},
};

export function drawBarcode(value: string, format: DrawnFormat) {
  const {encode, quiet, stretches} = SYMBOLOGIES[format];
  const xml = encode(
    {
      bcid: format,
      text: value,
      scale: 1,
      paddingwidth: quiet,
      paddingheight: stretches ? 0 : quiet,
    },
    drawingSVG(),
  );
  const [width = 1, height = 1] = /viewBox="0 0 (\d+) (\d+)"/.exec(xml)?.slice(1).map(Number) ?? [];
  return {xml, width, height, stretches};
}
