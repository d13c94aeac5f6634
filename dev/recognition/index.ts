import {wrap, type Remote} from 'comlink';
import {recognizerFrom, type Recognizer, type ScannedBarcode} from '../../src/shared/device';
import type {RecognitionWorker} from './worker';

let started: Remote<RecognitionWorker> | undefined;

const worker = () =>
  (started ??= wrap(new Worker(new URL('./worker.ts', import.meta.url), {type: 'module'})));

export const createBrowserRecognizer = (): Recognizer => ({
  ...recognizerFrom({
    readLines: imageUri => worker().readLines(imageUri),
    readBarcodes: imageUri => worker().readBarcodes(imageUri),
  }),
  hasBarcode: imageUri => worker().hasBarcode(imageUri),
});

/** Starts loading the engines, so that the first photo doesn't wait for them. */
export function warmUp(): void {
  void worker().warmUp();
}

export const scanBarcodes = (image: ImageData): Promise<ScannedBarcode[]> =>
  worker().scanBarcodes(image);
