import {expose} from 'comlink';
import {hasBarcode, readBarcodes, scanBarcodes} from './barcodes';
import {readLines} from './readLines';
import {loadEngines} from './tesseract';

const fromUri =
  <T>(read: (photo: ImageBitmap) => Promise<T>) =>
  async (imageUri: string) => {
    const response = await fetch(imageUri);
    const photo = await createImageBitmap(await response.blob());
    return read(photo).finally(() => photo.close());
  };

const recognition = {
  readLines: fromUri(readLines),
  readBarcodes: fromUri(readBarcodes),
  hasBarcode: fromUri(hasBarcode),
  scanBarcodes,
  warmUp: loadEngines,
};

export type RecognitionWorker = typeof recognition;

expose(recognition);
