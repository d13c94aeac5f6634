import {SCREENSHOT} from './media';

/** A screenshot with these lines, one under another, above a Code 128 barcode. */
export const voucherPicture = (lines: string[], code?: string) => ({
  ...SCREENSHOT,
  lines: lines.map((text, row) => ({
    text,
    frame: {left: 60, top: 600 + 70 * row, width: 30 * text.length, height: 36},
  })),
  barcodes: code
    ? [{value: code, format: 'CODE128', frame: {left: 60, top: 1300, width: 600, height: 160}}]
    : [],
});
