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

export const SYMBOLOGIES = [
  'CODE128',
  'EAN13',
  'QR',
  'PDF417',
  'GS1_128',
  'CODE39',
  'CODE93',
  'CODABAR',
  'EAN8',
  'ITF',
  'UPC_A',
  'UPC_E',
  'AZTEC',
  'DATA_MATRIX',
] as const;

export type ScannedFormat = (typeof SYMBOLOGIES)[number] | 'UNKNOWN';

export interface ScannedBarcode {
  /** A GS1-128 value has no `]C1` in front, and ASCII 29 between its fields. */
  value: string;
  format: ScannedFormat;
  /** In the image's pixels, like a line's. */
  frame?: Frame;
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
  /** One quick look, to tell which of thousands of photos are worth reading. */
  hasBarcode(imageUri: string): Promise<boolean>;
}

interface Readers {
  readLines(imageUri: string): Promise<TextLine[]>;
  readBarcodes(imageUri: string): Promise<ScannedBarcode[]>;
}

/** Runs both readers side by side. One that fails doesn't cost the other's result. */
export function recognizerFrom({readLines, readBarcodes}: Readers): Recognizer {
  return {
    hasBarcode: async imageUri => (await readBarcodes(imageUri)).length > 0,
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
