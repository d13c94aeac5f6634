import {
  azteccode,
  code128,
  code39,
  code39ext,
  code93ext,
  datamatrix,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  rationalizedCodabar,
  upca,
  upce,
} from '@bwip-js/react-native';
import {GS1_SEPARATOR, isBars, type DrawnFormat} from '../model/barcode';
import {drawQr} from './drawQr';
import {pathDrawing, type CodeShape} from './pathDrawing';

// `quiet` is the blank margin that each standard asks for, in drawing units.
const QR_QUIET = 4;
const ENCODERS = {
  CODE128: {encode: code128, quiet: 10},
  EAN13: {encode: ean13, quiet: 11},
  GS1_128: {encode: code128, quiet: 10},
  CODE39: {encode: code39, quiet: 10},
  CODE93: {encode: code93ext, quiet: 10},
  CODABAR: {encode: rationalizedCodabar, quiet: 10},
  EAN8: {encode: ean8, quiet: 10},
  ITF: {encode: interleaved2of5, quiet: 10},
  UPC_A: {encode: upca, quiet: 10},
  UPC_E: {encode: upce, quiet: 10},
  AZTEC: {encode: azteccode, quiet: 4},
  DATA_MATRIX: {encode: datamatrix, quiet: 4},
  PDF417: {encode: pdf417, quiet: 4},
};

// Full ASCII respells $ / + and %, so it is kept for the values that plain Code 39 can't hold.
const NEEDS_FULL_ASCII = /[^\dA-Z .$/+%-]/;

/** GS1-128 is Code 128 with the sign FNC1 before each field. */
const withFnc1 = (value: string) =>
  (GS1_SEPARATOR + value).replaceAll('^', '^^').replaceAll(GS1_SEPARATOR, '^FNC1');

/** Adds the frame around the shape and its blank margin. */
const framed = ({path, width, height}: CodeShape, beside: number, above = beside) => ({
  path,
  x: -beside,
  y: -above,
  width: width + 2 * beside,
  height: height + 2 * above,
});

/** Draws a value that has no `barcodeProblem`. The thinnest bar is one unit wide. */
export function drawBarcode(value: string, format: DrawnFormat) {
  if (format === 'QR') return framed(drawQr(value), QR_QUIET);
  const {encode, quiet} = ENCODERS[format];
  const shape = (format === 'CODE39' && NEEDS_FULL_ASCII.test(value) ? code39ext : encode)(
    {
      bcid: format,
      text: value,
      scale: 1,
      ...(format === 'GS1_128' && {text: withFnc1(value), parsefnc: true}),
      // Scanners require its two check characters, and leave them out of the value.
      ...(format === 'CODE93' && {includecheck: true}),
    },
    pathDrawing(),
  );
  return framed(shape, quiet, isBars(format) ? 0 : quiet);
}
