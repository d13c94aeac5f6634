import type {RecognitionResult, ScannedBarcode, Size} from '../../shared/device';
import type {Day} from '../../shared/lib';
import type {BarcodeFormat, Photo} from '../voucher';

interface RecognizedPicture extends RecognitionResult {
  /** Of the image that was recognised, in the frames' pixels. Without it there is no crop. */
  size?: Size;
  /** What the viewfinder saw just before the photo. Trusted only where the print confirms it. */
  liveBarcodes?: ScannedBarcode[];
}

export type ReaderInput = RecognizedPicture | {text: string};

export interface ReaderContext {
  today: Day;
  /** The user's own brands, whose spelling is kept. */
  savedBrands?: readonly string[];
}

export const READ_FIELDS = ['name', 'brand', 'expiryDate', 'barcodeValue', 'amount'] as const;

export type ReadField = (typeof READ_FIELDS)[number];

export interface Code {
  value: string;
  format: BarcodeFormat;
}

/** One voucher, as Review is filled with it. A field that was not found is empty. */
export interface Reading {
  name: string;
  brand: string;
  expiryDate: Day | '';
  barcodeValue: string;
  barcodeFormat: BarcodeFormat;
  /** In won, for a voucher that can be spent in parts. */
  amount: number | null;
  /** Its PIN, as "PIN 390215". */
  memo: string;
  /** It bears a "used" stamp or status. */
  looksUsed: boolean;
  /** Its last day is past, and is plainly printed as such. */
  looksExpired: boolean;
  noExtension: boolean;
  /** The whole picture when that is the card alone. Null when the voucher's place is not known. */
  crop: Photo['crop'];
  /** The filled fields that are guesses. */
  unsure: ReadField[];
  /** Up to three of each, likeliest first. */
  otherCodes: Code[];
  otherDates: Day[];
  /** The known brand that the print resembles or, where the brand was mended, the print. */
  otherBrand: string | null;
  /** `barcodeValue` lacks a scanned code because that is longer than a voucher can hold. */
  codeTooLong: boolean;
}

export interface ReaderResult {
  /** True in doubt too, and then each reading has a field that is empty or `unsure`. */
  isVoucher: boolean;
  /** In reading order. What is not a voucher has one as well, for a user who knows better. */
  readings: [Reading, ...Reading[]];
}
