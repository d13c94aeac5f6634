import {LIMITS} from '../voucher';
import {chooseCodes, type ChosenCode} from './barcode/chooseCodes';
import {findCodes, isVoucherBars} from './barcode/findCodes';
import {pinMemos} from './barcode/pin';
import {brandBook} from './brand/brandBook';
import {cropOf} from './layout/crop';
import {pictureOf} from './layout/picture';
import {splitVouchers, type Part} from './layout/splitVouchers';
import {linesOf} from './page/lines';
import {messageLinesOf} from './page/messageLines';
import {pageOf} from './page/page';
import {readFields, shareMissingFields, type Fields} from './readFields';
import {
  READ_FIELDS,
  type ReaderContext,
  type ReaderInput,
  type ReaderResult,
  type Reading,
} from './reading';
import {chooseAmount} from './terms/amount';
import {rulesOutExtension} from './terms/noExtension';
import {looksUsed} from './terms/usedStamp';
import {voucherVerdict} from './voucherSigns';

const cut = (text: string, limit: number) =>
  text
    .slice(0, limit)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

const isStorable = ({value}: {value: string}) =>
  value !== '' && value.length <= LIMITS.barcodeValue;

function contentOf(input: ReaderInput) {
  if ('text' in input) {
    const page = pageOf(messageLinesOf(input.text), true);
    return {page, codes: findCodes(page, [], 'scan').filter(isStorable), hasLongCode: false};
  }
  const {lines, barcodes, liveBarcodes = [], size} = input;
  const page = pageOf(linesOf(lines), false);
  const scans = barcodes.length > 0 ? barcodes : liveBarcodes;
  const codes = findCodes(page, scans.filter(isStorable), scans === barcodes ? 'scan' : 'live');
  const hasLongCode = scans.some(({value}) => value.length > LIMITS.barcodeValue);
  return {page, size, codes: codes.filter(isStorable), hasLongCode};
}

/** One reading for each code of a pack, or one without a code. */
function readingsOf(fields: Fields, chosen: ChosenCode[], isInDoubt: boolean) {
  const {page, brand, expiry} = fields;
  const name = {...fields.name, unsure: fields.name.unsure || (isInDoubt && expiry.value !== '')};
  const amount = chooseAmount(fields);
  const shared = {
    name: cut(name.value, LIMITS.name),
    brand: cut(brand.value, LIMITS.brand),
    expiryDate: expiry.value,
    amount: amount.value,
    looksUsed: looksUsed(page),
    looksExpired: expiry.isPast,
    noExtension: rulesOutExtension(page),
    otherDates: expiry.others,
    otherBrand: brand.other && brand.other !== brand.value ? cut(brand.other, LIMITS.brand) : null,
  };
  const pack: Partial<ChosenCode>[] = chosen.length > 0 ? chosen : [{}];
  const memos = pinMemos(
    page,
    pack.map(({code}) => code?.value ?? ''),
  );
  return pack.map(({code, unsure, others = []}, index) => {
    const found = {
      name,
      brand,
      amount,
      expiryDate: expiry,
      barcodeValue: {value: code?.value, unsure},
    };
    return {
      ...shared,
      code,
      barcodeValue: code?.value ?? '',
      barcodeFormat: code?.format ?? 'NONE',
      memo: cut(memos[index]!, LIMITS.memo),
      unsure: READ_FIELDS.filter(field => found[field].value && found[field].unsure),
      otherCodes: others,
    };
  });
}

/** Reads every voucher in a recognised picture or in pasted text. */
export function readVouchers(
  input: ReaderInput,
  {today, savedBrands}: ReaderContext,
): ReaderResult {
  const {page, size, codes, hasLongCode} = contentOf(input);
  const book = brandBook(savedBrands, page.isKorean);
  const parts = splitVouchers(page, codes, today);
  const pageOfPart = ({lines}: Part) => (parts.length > 1 ? pageOf(lines, page.isExact) : page);
  const ownFields = parts.map(part => readFields(pageOfPart(part), part.codes, book, today));
  const vouchers = shareMissingFields(ownFields).map((fields, index) => ({
    fields,
    chosen: chooseCodes(parts[index]!.codes, fields.page),
    verdict: voucherVerdict(fields, parts[index]!.codes, today),
  }));

  const chosenCodes = vouchers.flatMap(({chosen}) => chosen.map(({code}) => code));
  const voucherCodes = [...chosenCodes, ...codes.filter(isVoucherBars)];
  const picture = size && page.lines[0]?.place && pictureOf(size, page, voucherCodes);
  const [first, ...rest] = vouchers.flatMap(({fields, chosen, verdict}) =>
    readingsOf(fields, chosen, verdict !== 'yes').map(({code, ...reading}): Reading => ({
      ...reading,
      crop: picture ? cropOf(fields, code, picture) : null,
      codeTooLong: hasLongCode && (!code || code.source === 'print'),
    })),
  );
  return {isVoucher: vouchers.some(({verdict}) => verdict !== 'no'), readings: [first!, ...rest]};
}
