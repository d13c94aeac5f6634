import type {RecognitionResult} from '../../shared/device';
import {LIMITS, type BarcodeFormat} from '../voucher';
import {chooseBarcode, type BarcodeReading} from './barcode/chooseBarcode';
import {brandBook} from './brand/brandBook';
import {chooseBrand, labelledBrand} from './brand/chooseBrand';
import {chooseExpiry} from './expiry/chooseExpiry';
import {withoutBrandTag} from './name/brandTag';
import {chooseTitle} from './name/chooseTitle';
import {respelled} from './name/respell';
import {pageOf} from './page/page';

const FIELDS = ['name', 'brand', 'expiryDate', 'barcodeValue'] as const;

export type ReadField = (typeof FIELDS)[number];

/** What Review is filled with. A field that was not found is empty. */
export interface Reading {
  name: string;
  brand: string;
  expiryDate: string;
  barcodeValue: string;
  barcodeFormat: BarcodeFormat;
  /** The filled fields that are guesses. */
  unsure: ReadField[];
  /** Up to three other likely expiry dates, likeliest first. */
  otherDates: string[];
}

const cut = (text: string, limit: number) =>
  text
    .slice(0, limit)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

export function readBarcode({lines, barcodes}: RecognitionResult): BarcodeReading {
  return chooseBarcode(barcodes, pageOf(lines));
}

export function readVoucher(
  {lines, barcodes}: RecognitionResult,
  {today, savedBrands = []}: {today: string; savedBrands?: readonly string[]},
): Reading {
  const page = pageOf(lines);
  const book = brandBook(savedBrands, page.isKorean);
  const labelled = labelledBrand(page);
  const title = chooseTitle(page, book, labelled);
  const brand = chooseBrand(page, book, labelled, title);
  const name = {
    value: respelled(withoutBrandTag(title.name, brand.value, book)),
    unsure: title.unsure,
  };
  const expiryDate = chooseExpiry(page, today);
  const barcodeValue = chooseBarcode(barcodes, page);
  const found = {name, brand, expiryDate, barcodeValue};
  return {
    name: cut(name.value, LIMITS.name),
    brand: cut(brand.value, LIMITS.brand),
    expiryDate: expiryDate.value,
    barcodeValue: barcodeValue.value,
    barcodeFormat: barcodeValue.format,
    unsure: FIELDS.filter(field => found[field].value && found[field].unsure),
    otherDates: expiryDate.others,
  };
}
