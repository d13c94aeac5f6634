import {recognizerFrom, type Frame, type ScannedFormat, type Size} from '../shared/device';
import {tellGs1Apart} from './barcodes';
import PhotoCodec from './specs/NativePhotoCodec';
import type {Box, Spec} from './specs/NativeVisionIOS';

// UPC-A comes as the EAN-13 with the same bars.
const FORMATS: Partial<Record<string, ScannedFormat>> = {
  VNBarcodeSymbologyAztec: 'AZTEC',
  VNBarcodeSymbologyCodabar: 'CODABAR',
  VNBarcodeSymbologyCode128: 'CODE128',
  VNBarcodeSymbologyCode39: 'CODE39',
  VNBarcodeSymbologyCode39FullASCII: 'CODE39',
  VNBarcodeSymbologyCode93: 'CODE93',
  VNBarcodeSymbologyDataMatrix: 'DATA_MATRIX',
  VNBarcodeSymbologyEAN13: 'EAN13',
  VNBarcodeSymbologyEAN8: 'EAN8',
  VNBarcodeSymbologyI2of5: 'ITF',
  VNBarcodeSymbologyITF14: 'ITF',
  VNBarcodeSymbologyPDF417: 'PDF417',
  VNBarcodeSymbologyQR: 'QR',
  VNBarcodeSymbologyUPCE: 'UPC_E',
};

// In widths of the image. One band holds a phone's screen, and the overlap holds any code.
const BAND_HEIGHT = 2.5;
const BAND_OVERLAP = 1;

/** Vision shrinks what it is given, so a long screenshot is read in overlapping bands. */
function bandsOf(image: Size) {
  const height = Math.round(image.width * BAND_HEIGHT);
  const overlap = image.width * BAND_OVERLAP;
  const count = Math.max(1, Math.ceil((image.height - overlap) / (height - overlap)));
  return Array.from({length: count}, (_, index) => {
    const top = index * (height - overlap);
    return {top, width: image.width, height: Math.min(height, image.height - top)};
  });
}

const frameOf = (box: Box, band: Size & {top: number}): Frame => ({
  left: Math.round(box.x * band.width),
  top: Math.round(band.top + (1 - box.y - box.height) * band.height),
  width: Math.round(box.width * band.width),
  height: Math.round(box.height * band.height),
});

const areaOf = ({width, height}: Frame) => width * height;

/** Whether `outer` is at least as large as `inner`, and holds its centre. */
function covers(outer: Frame, inner: Frame): boolean {
  const x = inner.left + inner.width / 2 - outer.left;
  const y = inner.top + inner.height / 2 - outer.top;
  return (
    areaOf(outer) >= areaOf(inner) && x >= 0 && x <= outer.width && y >= 0 && y <= outer.height
  );
}

async function readInBands<Found extends {box: Box}>(
  uri: string,
  read: (uri: string, top: number, height: number) => Promise<Found[]>,
) {
  let all: (Found & {frame: Frame})[] = [];
  for (const band of bandsOf(await PhotoCodec.measure(uri))) {
    const found = await read(uri, band.top, band.height);
    // Of two sightings of one thing, the smaller may be cut by its band's edge.
    const added = found
      .map(each => ({...each, frame: frameOf(each.box, band)}))
      .filter(each => !all.some(earlier => covers(earlier.frame, each.frame)));
    all = [
      ...all.filter(earlier => !added.some(each => covers(each.frame, earlier.frame))),
      ...added,
    ];
  }
  return all;
}

export const visionRecognizer = (vision: Spec) =>
  recognizerFrom({
    async readLines(imageUri) {
      const lines = await readInBands(imageUri, (...band) => vision.readLines(...band));
      return lines.map(({text, frame}) => ({text, frame}));
    },
    async readBarcodes(imageUri) {
      const codes = await readInBands(imageUri, async (...band) =>
        (await vision.readBarcodes(...band)).filter(({value}) => value),
      );
      return codes.map(({value, symbology, gs1, frame}) =>
        tellGs1Apart({value, format: FORMATS[symbology] ?? 'UNKNOWN', frame}, gs1),
      );
    },
  });
