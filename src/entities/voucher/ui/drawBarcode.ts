import {code128, drawingSVG, ean13, pdf417, qrcode} from '@bwip-js/react-native';
import type {BarcodeFormat} from '../model/voucher';

export type DrawnFormat = Exclude<BarcodeFormat, 'NONE'>;

// `quiet` is the blank margin that each standard asks for, in drawing units.
const SYMBOLOGIES = {
  CODE128: {encode: code128, quiet: 10, stretches: true},
  EAN13: {encode: ean13, quiet: 11, stretches: true},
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
