import type {ScannedBarcode, ScannedFormat} from '../../../shared/device';
import {barcodeProblem, LIMITS, type BarcodeFormat} from '../../voucher';
import type {Finding, Page} from '../page/page';
import {cheapest} from '../page/text';
import {printedCodes} from './printedCodes';

export interface BarcodeReading extends Finding {
  format: BarcodeFormat;
}

const NOTHING: BarcodeReading = {value: '', format: 'NONE', unsure: false};
const TWO_DIMENSIONAL: ScannedFormat[] = ['QR', 'PDF417', 'DATA_MATRIX', 'AZTEC', 'UNKNOWN'];
const DRAWN_AS: Partial<Record<ScannedFormat, BarcodeFormat>> = {
  CODE128: 'CODE128',
  EAN13: 'EAN13',
  UPC_A: 'EAN13',
  QR: 'QR',
  PDF417: 'PDF417',
};

/** The longest bars first, then a QR code, then the other square codes. */
const rank = ({value, format}: ScannedBarcode) =>
  TWO_DIMENSIONAL.includes(format) ? TWO_DIMENSIONAL.indexOf(format) : -value.length;

const isLink = (value: string) => /^https?:/i.test(value);

function fromScan(scan: ScannedBarcode, unsure: boolean): BarcodeReading {
  // UPC-A is the EAN-13 that starts with 0: the bars are the same.
  const value = scan.format === 'UPC_A' ? scan.value.padStart(13, '0') : scan.value;
  const format = DRAWN_AS[scan.format];
  return {value, format: format && !barcodeProblem(value, format) ? format : 'NONE', unsure};
}

function fromPrint(value: string): BarcodeReading {
  const isKoreanEan = value.startsWith('880') && !barcodeProblem(value, 'EAN13');
  return fromScan({value, format: isKoreanEan ? 'EAN13' : 'CODE128'}, true);
}

export function chooseBarcode(scans: readonly ScannedBarcode[], page: Page): BarcodeReading {
  const isStorable = ({value}: {value: string}) => value && value.length <= LIMITS.barcodeValue;
  const storable = scans.filter(isStorable);
  const best = cheapest(storable, rank);
  if (best) {
    const hasRival = storable.some(scan => scan.value !== best.value && rank(scan) === rank(best));
    return fromScan(best, hasRival || isLink(best.value));
  }
  const printed = printedCodes(page).find(isStorable);
  return printed ? fromPrint(printed.value) : NOTHING;
}
