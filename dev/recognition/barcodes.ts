import {prepareZXingModule, readBarcodes as decode, type ReaderOptions} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {ScannedBarcode, Size} from '../../src/shared/device';
import {levelView} from './findLines';
import {inPhotoPixels, render, viewOf, type View} from './pixels';
import {barcodeOf} from './zxingResult';

type Formats = NonNullable<ReaderOptions['formats']>;

// Extended Code 39 would turn +C into c, which is not what a till reads. UPC-A comes as EAN-13.
const BAR_FORMATS: Formats = [
  'Codabar',
  'Code39Std',
  'Code93',
  'Code128',
  'EAN8',
  'EAN13',
  'ITF',
  'UPCE',
];
const SQUARE_FORMATS: Formats = ['Aztec', 'DataMatrix', 'PDF417', 'QRCode'];
const PIXELS_FOR_SQUARES = 600_000;
// In a photo wider than this, no bar is as thin as a pixel.
const WIDEST_WITH_THIN_BARS = 600;

prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

export const scanBarcodes = async (image: ImageData) =>
  (await decode(image, {textMode: 'Plain', formats: [...BAR_FORMATS, ...SQUARE_FORMATS]})).map(
    barcodeOf,
  );

const widened = ({width, height}: Size) => ({width: 3 * width, height});

async function scanView(view: View, size: Size = view): Promise<ScannedBarcode[]> {
  const [x, y] = [view.width / size.width, view.height / size.height];
  const found = await scanBarcodes(render(view, undefined, size));
  return found.map(({frame: {left, top, width, height}, ...code}) => ({
    ...code,
    frame: inPhotoPixels(view, {
      left: left * x,
      top: top * y,
      width: width * x,
      height: height * y,
    }),
  }));
}

/** Tries the photo as it is, then widened for bars about a pixel thin, then made level. */
export async function readBarcodes(photo: ImageBitmap): Promise<ScannedBarcode[]> {
  const attempts = [
    () => scanView(viewOf(photo), photo),
    () => scanView(viewOf(photo), widened(photo)),
    () => scanView(levelView(photo).view),
  ];
  for (const attempt of attempts) {
    const found = await attempt();
    if (found.length) return found;
  }
  return [];
}

/**
 * Bars are cheap to look for, and need every pixel of width. Square codes cost several times more,
 * but have coarse cells. Nothing is levelled, which would cost more than both.
 */
export async function hasBarcode(photo: ImageBitmap): Promise<boolean> {
  const shows = async (formats: Formats, size: Size) => {
    const options = {formats, maxNumberOfSymbols: 1, tryInvert: false};
    return (await decode(render(viewOf(photo), undefined, size), options)).length > 0;
  };
  const scale = Math.min(1, Math.sqrt(PIXELS_FOR_SQUARES / (photo.width * photo.height)));
  const coarse = {width: Math.ceil(scale * photo.width), height: Math.ceil(scale * photo.height)};
  return (
    (await shows(BAR_FORMATS, photo.width > WIDEST_WITH_THIN_BARS ? photo : widened(photo))) ||
    shows(SQUARE_FORMATS, coarse)
  );
}
