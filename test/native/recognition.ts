import type {Disk} from './disk';
import {nativeError} from './nativeModule';
import type {OS} from './phone';

/** ML Kit's number and Vision's name for what is printed on a picture. */
const SYMBOLOGIES = {
  CODE128: [1, 'Code128'],
  GS1_128: [1, 'Code128'],
  CODE39: [2, 'Code39'],
  CODE93: [4, 'Code93'],
  CODABAR: [8, 'Codabar'],
  DATA_MATRIX: [16, 'DataMatrix'],
  EAN13: [32, 'EAN13'],
  EAN8: [64, 'EAN8'],
  ITF: [128, 'I2of5'],
  QR: [256, 'QR'],
  UPC_A: [512, 'EAN13'],
  UPC_E: [1024, 'UPCE'],
  PDF417: [2048, 'PDF417'],
  AZTEC: [4096, 'Aztec'],
  UNKNOWN: [-1, 'MSIPlessey'],
};

function mlKit(open) {
  const recognizedLanguages = [{languageCode: 'ko'}];
  return {
    TextRecognition: {
      recognize: jest.fn(async (uri: string) => {
        const lines = open(uri).lines.map(line => ({
          ...line,
          recognizedLanguages,
          elements: [line],
        }));
        const text = lines.map(line => line.text).join('\n');
        return {text, blocks: text ? [{text, lines, recognizedLanguages}] : []};
      }),
    },
    BarcodeScanning: {
      scan: jest.fn(async (uri: string) =>
        open(uri).barcodes.map(({value, format, frame}) => ({
          value: format === 'GS1_128' ? `]C1${value}` : value,
          format: SYMBOLOGIES[format][0],
          frame,
        })),
      ),
    },
  };
}

function vision(open) {
  /** Whatever is mostly inside the band, with its box cut to the band. */
  function inBand(kind: string, uri: string, top: number, height: number) {
    const picture = open(uri);
    return picture[kind].flatMap(({frame, ...found}) => {
      const from = Math.max(frame.top - top, 0);
      const to = Math.min(frame.top + frame.height - top, height);
      const box = {
        x: frame.left / picture.width,
        y: 1 - to / height,
        width: frame.width / picture.width,
        height: (to - from) / height,
      };
      return to - from > frame.height / 2 ? [{...found, box}] : [];
    });
  }
  return {
    VisionIOS: {
      readLines: jest.fn(async (...band) => inBand('lines', ...band)),
      readBarcodes: jest.fn(async (...band) =>
        inBand('barcodes', ...band).map(({value, format, box}) => ({
          value: format === 'UPC_A' ? `0${value}` : (value ?? ''),
          symbology: `VNBarcodeSymbology${SYMBOLOGIES[format][1]}`,
          gs1: format === 'GS1_128',
          box,
        })),
      ),
    },
  };
}

/** Each platform's reader sees the `lines` and `barcodes` of a picture on the disk. */
export function createRecognitionModules(os: OS, disk: Disk) {
  function open(uri: string) {
    const picture = disk.read(uri);
    if (!picture) throw nativeError('Image', 'The file is not an image');
    return {lines: [], barcodes: [], ...picture};
  }
  return os === 'android' ? mlKit(open) : vision(open);
}
