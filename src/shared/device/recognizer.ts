export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  frame?: Frame;
}

export type ScannedFormat =
  | 'CODE128'
  | 'CODE39'
  | 'CODE93'
  | 'CODABAR'
  | 'EAN13'
  | 'EAN8'
  | 'ITF'
  | 'UPC_A'
  | 'UPC_E'
  | 'QR'
  | 'PDF417'
  | 'AZTEC'
  | 'DATA_MATRIX'
  | 'UNKNOWN';

export interface ScannedBarcode {
  value: string;
  format: ScannedFormat;
}

export interface RecognitionResult {
  lines: TextLine[];
  barcodes: ScannedBarcode[];
}

export interface Recognizer {
  /** `onProgress` gets what is read so far, for a caller that stops waiting or meets a rejection. */
  recognize(
    imageUri: string,
    onProgress?: (soFar: RecognitionResult) => void,
  ): Promise<RecognitionResult>;
}

interface Readers {
  readLines(imageUri: string): Promise<TextLine[]>;
  readBarcodes(imageUri: string): Promise<ScannedBarcode[]>;
}

/** Runs both readers side by side. One that fails doesn't cost the other's result. */
export function recognizerFrom({readLines, readBarcodes}: Readers): Recognizer {
  return {
    async recognize(imageUri, onProgress) {
      let soFar: RecognitionResult = {lines: [], barcodes: []};
      const add = (part: Partial<RecognitionResult>) => {
        soFar = {...soFar, ...part};
        onProgress?.(soFar);
      };
      await Promise.allSettled([
        readBarcodes(imageUri).then(barcodes => add({barcodes})),
        readLines(imageUri).then(lines => add({lines})),
      ]);
      return soFar;
    },
  };
}

const PATIENCE_MS = 30_000;

/** Never rejects or hangs: after a failure or 30 seconds, it gives whatever was read. */
export function recognizeInTime(recognizer: Recognizer, imageUri: string) {
  return new Promise<RecognitionResult>(resolve => {
    let soFar: RecognitionResult = {lines: [], barcodes: []};
    const settle = () => resolve(soFar);
    const timer = setTimeout(settle, PATIENCE_MS);
    void recognizer
      .recognize(imageUri, progress => (soFar = progress))
      .then(resolve, settle)
      .finally(() => clearTimeout(timer));
  });
}
