import type {Frame, ScannedBarcode} from '../../../shared/device';
import {barcodeProblem, isBars, looksLikeKoreanEan, type BarcodeFormat} from '../../voucher';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {cheapest, keyOf, misreadCost, WHOLE_CHARACTER} from '../page/text';
import type {Code} from '../reading';
import {printedCodes, SHORTEST_BARE, type PrintedCode} from './printedCodes';

/** One code, with all that its bars and the print say about it. */
export interface FoundCode extends Code {
  /** A `live` code was seen by the viewfinder, and may not be in the photo at all. */
  source: 'scan' | 'live' | 'print';
  /** The lines that print it. */
  lines: Line[];
  label?: PrintedCode['label'];
  frame?: Frame;
  /** The number printed with these bars, where it is another. */
  contradiction?: Code;
}

const RETAIL_FORMATS: BarcodeFormat[] = ['EAN13', 'EAN8', 'UPC_A', 'UPC_E'];
const MOST_DIGITS_UNREAD = 2;

export const isSquare = ({format}: Code) => format !== 'NONE' && !isBars(format);
/** The kind that goods carry, though a few vouchers do too. */
export const isRetail = ({format}: Code) => RETAIL_FORMATS.includes(format);
export const isLink = ({value}: {value: string}) => /^(?:[a-z]+:\/\/|www\.|wifi:)/i.test(value);

/** Scanned bars of the kind that nearly every voucher has. */
export const isVoucherBars = (code: FoundCode) =>
  code.source === 'scan' && isBars(code.format) && !isRetail(code);

function codeOfScan({value, format}: ScannedBarcode): Code {
  const isDrawable = format !== 'UNKNOWN' && !barcodeProblem(value, format);
  return {value, format: isDrawable ? format : 'NONE'};
}

function codeOfPrint(value: string): Code {
  const isEan = looksLikeKoreanEan(value) && !barcodeProblem(value, 'EAN13');
  return codeOfScan({value, format: isEan ? 'EAN13' : 'CODE128'});
}

/** A key in which the letters that print confuses with digits are those digits. */
const shapeOf = (value: string) => keyOf(value).replace(/o/g, '0').replace(/[il]/g, '1');

/** Bars may add a prefix to the print, and small print may lose a digit without changing any. */
function agrees(bars: string, print: string): boolean {
  const unread = bars.length - print.length;
  return (
    bars.includes(print) ||
    (unread > 0 &&
      unread <= MOST_DIGITS_UNREAD &&
      misreadCost(bars, print) === unread * WHOLE_CHARACTER)
  );
}

function distinctPrinted(page: Page): FoundCode[] {
  const byValue = new Map<string, FoundCode>();
  for (const {value, line, label} of printedCodes(page)) {
    const code = byValue.get(value) ?? {...codeOfPrint(value), source: 'print', lines: [], label};
    code.lines.push(line);
    byValue.set(value, label === 'code' ? {...code, label} : code);
  }
  return [...byValue.values()];
}

/** A short number under a PIN's label stands for the voucher only when nothing else does. */
export const isShortPin = ({label, value}: FoundCode) =>
  label === 'pin' && value.length < SHORTEST_BARE;

/** The print that belongs to bars which it doesn't confirm: a like number, or the only one. */
function printAtOddsWith(scan: FoundCode, unmatched: FoundCode[]): FoundCode | undefined {
  const numbers = unmatched.filter(code => code.label !== 'pin');
  const halfWrong = (WHOLE_CHARACTER * scan.value.length) / 2;
  const isOnlyPair = numbers.length === 1 && !isRetail(scan) && !isSquare(scan);
  return cheapest(isOnlyPair ? numbers : unmatched, ({value}) => {
    const cost = misreadCost(value, scan.value);
    return isOnlyPair || cost <= halfWrong ? cost : Infinity;
  });
}

/** Compares bars with print, and gives each code once. */
export function findCodes(
  page: Page,
  scans: readonly ScannedBarcode[],
  source: 'scan' | 'live',
): FoundCode[] {
  const unmatched = new Map(distinctPrinted(page).map(code => [code, shapeOf(code.value)]));
  const scanned = [...new Map(scans.map(scan => [scan.value, scan])).values()].map(
    (scan): FoundCode => ({
      ...codeOfScan(scan),
      source,
      lines: [],
      frame: source === 'scan' ? scan.frame : undefined,
    }),
  );
  for (const scan of scanned) {
    const bars = shapeOf(scan.value);
    for (const [print, shape] of unmatched) {
      if (isShortPin(print) ? bars !== shape : !agrees(bars, shape)) continue;
      unmatched.delete(print);
      scan.lines.push(...print.lines);
      if (scan.label !== 'code') scan.label = print.label;
    }
    // A short code doesn't pass for one in print, unless its bars say so.
    if (scan.lines.length === 0) {
      scan.lines = page.lines.filter(line => shapeOf(line.key) === bars && !page.fieldOn(line));
    }
  }
  for (const scan of scanned) {
    const print =
      source === 'scan' && scan.lines.length === 0 && printAtOddsWith(scan, [...unmatched.keys()]);
    if (!print) continue;
    unmatched.delete(print);
    scan.lines = print.lines;
    scan.contradiction = {value: print.value, format: print.format};
  }
  return [...scanned, ...unmatched.keys()];
}
