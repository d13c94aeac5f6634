import type {BarcodeFormat, Voucher} from './voucher';

export type DrawnFormat = Exclude<BarcodeFormat, 'NONE'>;

/** ASCII 29, which ends a field of a GS1 code. */
export const GS1_SEPARATOR = '\x1d';

const PRINTABLE = /^[ -~]*$/;

/** What each kind of bars can hold. The square codes hold any text. */
const BAR_RULES = {
  CODE128: {pattern: PRINTABLE, problem: 'asciiOnly'},
  CODE39: {pattern: PRINTABLE, problem: 'asciiOnly'},
  CODE93: {pattern: PRINTABLE, problem: 'asciiOnly'},
  // "]C1" is a scanner's name for the format. Scanners drop a separator in the first three places.
  GS1_128: {pattern: new RegExp(`^(?!]C1)[ -~]{3}[ -~${GS1_SEPARATOR}]*$`), problem: 'gs1Shape'},
  // The letters at the ends are part of the value, so none is made up.
  CODABAR: {pattern: /^[A-D][\d$:/.+-]{2,}[A-D]$/, problem: 'codabarShape'},
  // An odd length would be drawn with a 0 in front.
  ITF: {pattern: /^(\d\d){2,}$/, problem: 'itfLength'},
  EAN13: {pattern: /^\d{13}$/, problem: 'ean13Length'},
  EAN8: {pattern: /^\d{8}$/, problem: 'ean8Length'},
  UPC_A: {pattern: /^\d{12}$/, problem: 'upcALength'},
  UPC_E: {pattern: /^[01]\d{7}$/, problem: 'upcELength'},
} as const;

type BarFormat = keyof typeof BAR_RULES;
type BarcodeProblem = (typeof BAR_RULES)[BarFormat]['problem'] | 'checkDigit' | 'brokenCharacter';

const WITH_CHECK_DIGIT: BarFormat[] = ['EAN13', 'EAN8', 'UPC_A', 'UPC_E'];

/** Whether the format is one row of bars, rather than a square code or none. */
export const isBars = (format: BarcodeFormat): format is BarFormat => format in BAR_RULES;

/** UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where. */
function expandUpcE(short: string): string {
  const place = Number(short[6]);
  if (place <= 2) return `${short.slice(0, 3)}${place}0000${short.slice(3, 6)}${short[7]}`;
  if (place <= 4) return `${short.slice(0, place + 1)}00000${short.slice(place + 1, 6)}${short[7]}`;
  return `${short.slice(0, 6)}0000${short.slice(6)}`;
}

const weightedSum = (digits: string) =>
  [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);

/** Why `format` can't draw exactly `value`, or null when it can. */
export function barcodeProblem(value: string, format: BarcodeFormat): BarcodeProblem | null {
  if (format === 'NONE') return null;
  // Half of a surrogate pair has no UTF-8 form.
  if (!isBars(format)) return /\p{Surrogate}/u.test(value) ? 'brokenCharacter' : null;

  const {pattern, problem} = BAR_RULES[format];
  if (!pattern.test(value)) return problem;
  if (!WITH_CHECK_DIGIT.includes(format)) return null;
  return weightedSum(format === 'UPC_E' ? expandUpcE(value) : value) % 10 ? 'checkDigit' : null;
}

/** Null when the voucher has no code that can be drawn. */
export function drawnFormatOf({barcodeValue, barcodeFormat}: Voucher): DrawnFormat | null {
  const drawable = barcodeValue !== '' && !barcodeProblem(barcodeValue, barcodeFormat);
  return drawable && barcodeFormat !== 'NONE' ? barcodeFormat : null;
}

/** Digits in fours, as vouchers print them, and GS1 fields apart. Any other code stays as it is. */
export const groupDigits = (value: string): string =>
  /^\d+$/.test(value) ? value.replace(/\d{4}(?=\d)/g, '$& ') : value.replaceAll(GS1_SEPARATOR, ' ');
