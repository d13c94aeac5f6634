import {prepareZXingModule, readBarcodes as decode} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {ScannedBarcode, Size} from '../../src/shared/device';
import {levelView} from './findLines';
import {inPhotoPixels, render, viewOf, type View} from './pixels';
import {barcodeOf, READER_OPTIONS} from './zxingResult';

// In a photo wider than this, no bar is as thin as a pixel.
const WIDEST_WITH_THIN_BARS = 600;

prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

export const scanBarcodes = async (image: ImageData) =>
  (await decode(image, READER_OPTIONS)).map(barcodeOf);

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

/** Leaves out the levelling, which costs many times more than a scan. */
export async function hasBarcode(photo: ImageBitmap): Promise<boolean> {
  const sizes = photo.width > WIDEST_WITH_THIN_BARS ? [photo] : [photo, widened(photo)];
  for (const size of sizes) {
    const options = {...READER_OPTIONS, maxNumberOfSymbols: 1, tryInvert: false};
    if ((await decode(render(viewOf(photo), undefined, size), options)).length) return true;
  }
  return false;
}
